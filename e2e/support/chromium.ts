// Finds the installed Chromium. The tests never download a browser.

import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // The address bar's pages would load in every context, and cost as much as the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The argument replaces Playwright's own, so these repeat the ones that matter here.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGUMENTS = [
  // No host name resolves, so that nothing can leave this machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  // Only WebGL needs the emulated GPU; compositing on it costs far more CPU.
  '--disable-gpu',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(directory => path.join(directory, name))
  ).find(candidatePath => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.'
  );
}
