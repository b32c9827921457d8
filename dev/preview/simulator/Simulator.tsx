// The simulator page: controls, the phone in its frame, and what the phone did.

import { useState } from 'react';
import { PhoneContext, type RunningPhone } from '../controls/PhoneContext';
import { THEME_VARIABLES } from '../controls/themeVariables';
import { ActivityLog } from './ActivityLog';
import { CarMap } from './CarMap';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { PhoneToolbar } from './PhoneToolbar';
import { SpeechCaption } from './SpeechCaption';
import { SystemBars } from './SystemBars';

export function Simulator() {
  const [runningPhone, setRunningPhone] = useState<RunningPhone | null>(null);
  const [isLandscape, setIsLandscape] = useState(false);
  const [isDark, setIsDark] = useState(
    () => matchMedia('(prefers-color-scheme: dark)').matches
  );
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <PhoneContext value={runningPhone}>
      <div
        className="themed simulator"
        style={{ ...THEME_VARIABLES, colorScheme }}
      >
        <aside className="sidebar" aria-label="Controls">
          {runningPhone && <ControlPanel />}
        </aside>
        <main className="stage">
          <PhoneFrame isLandscape={isLandscape} onPhoneStart={setRunningPhone}>
            {runningPhone ? (
              <SystemBars colorScheme={colorScheme} />
            ) : (
              <p className="phone-loading">Starting Highbeam…</p>
            )}
          </PhoneFrame>
          {runningPhone && (
            <>
              <SpeechCaption />
              <PhoneToolbar
                isDark={isDark}
                onToggleDark={() => setIsDark(!isDark)}
                onRotate={() => setIsLandscape(!isLandscape)}
              />
            </>
          )}
        </main>
        <aside className="sidebar" aria-label="Car and activity">
          {runningPhone && (
            <>
              <CarMap colorScheme={colorScheme} />
              <ActivityLog />
            </>
          )}
        </aside>
      </div>
    </PhoneContext>
  );
}
