// What the phone has chimed, spoken, notified, shared and handed off, newest first.

import dayjs from 'dayjs';
import { Icon, type IconName } from '../controls/Icon';
import { usePhone, usePhoneState } from '../controls/PhoneContext';
import type { ActivityKind } from '../phone/phoneState';
import { findLocalVoice } from '../platform/browserAudio';
import { Section } from './Section';

const KIND_STYLES: Record<ActivityKind, { label: string; icon: IconName }> = {
  chime: { label: 'Chime', icon: 'chime' },
  speech: { label: 'Spoken', icon: 'volume' },
  notification: { label: 'Notification', icon: 'bell' },
  share: { label: 'Shared', icon: 'share' },
  clipboard: { label: 'Copied', icon: 'clipboard' },
  handoff: { label: 'Handed off', icon: 'handoff' },
};

export function ActivityLog() {
  const { store } = usePhone().phone;
  const activity = usePhoneState(state => state.activity);
  const hasSpoken = activity.some(({ kind }) => kind === 'speech');
  const clearButton = (
    <button
      className="text-button"
      onClick={() => store.setState({ activity: [] })}
    >
      Clear
    </button>
  );

  return (
    <Section title="Activity" accessory={activity.length > 0 && clearButton}>
      {activity.length === 0 && (
        <p className="secondary">
          Whatever the phone says, notifies, shares or hands off appears here.
        </p>
      )}
      {hasSpoken && !findLocalVoice() && (
        <p className="secondary">
          This browser has no offline English voice, so only the chimes sound.
        </p>
      )}
      <ol className="list">
        {activity.toReversed().map(({ id, kind, text, detail, timeMs }) => (
          <li key={id} className="activity-entry" data-kind={kind}>
            <span className="activity-icon">
              <Icon name={KIND_STYLES[kind].icon} />
            </span>
            <div>
              <p className="field-row secondary">
                {KIND_STYLES[kind].label}
                <time>{dayjs(timeMs).format('H:mm:ss')}</time>
              </p>
              <strong>{text}</strong>
              {detail && <p>{detail}</p>}
            </div>
          </li>
        ))}
      </ol>
    </Section>
  );
}
