// A titled group of controls in a sidebar.

import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
  /** The failure of the section's last action. */
  error?: Error | null;
  children: ReactNode;
}

export function Section({ title, accessory, error, children }: SectionProps) {
  return (
    <section className="section" aria-label={title}>
      <div className="field-row">
        <h2>{title}</h2>
        {accessory}
      </div>
      {children}
      {error && (
        <p className="error" role="alert">
          {error.message}
        </p>
      )}
    </section>
  );
}
