// Shows the values that the app gives to the native widgets.

import type { WidgetSnapshot } from '../../../packages/mobile/src/platform/types';

export function WidgetCard({ snapshot }: { snapshot: WidgetSnapshot | null }) {
  if (!snapshot) {
    return (
      <article className="lock-card" aria-label="Widget">
        <h2>Highbeam</h2>
        <p>Drive mode is off</p>
      </article>
    );
  }
  return (
    <article className="lock-card widget" aria-label="Widget">
      <p className="widget-speed" data-status={snapshot.status}>
        <strong>{snapshot.speedText}</strong> {snapshot.unitText}
      </p>
      <div className="widget-target">
        <h2>{snapshot.headline}</h2>
        <strong>{snapshot.distanceText}</strong>
      </div>
      {snapshot.limitText && (
        <p className="widget-limit">{snapshot.limitText}</p>
      )}
    </article>
  );
}
