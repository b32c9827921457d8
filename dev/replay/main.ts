// `npm run replay`: prints the alerts of a drive, one JSON line each.

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseRecording } from './parseRecording';
import { parseScenario } from './parseScenario';
import { replayDrive, type ReplayInput } from './replayDrive';

const USAGE = 'Usage: npm run replay -- SCENARIO.json [--drive FILE]';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function parseFile<Result>(
  filePath: string,
  parseText: (text: string) => Result
): Result {
  // npm runs scripts in the package root and keeps the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  try {
    return parseText(new TextDecoder().decode(readFileSync(absolutePath)));
  } catch (error) {
    exitWithError(`${filePath}: ${(error as Error).message}`);
  }
}

function parseCommandLine() {
  try {
    return parseArgs({
      options: { drive: { type: 'string' } },
      allowPositionals: true,
    });
  } catch (error) {
    exitWithError(`${(error as Error).message}\n${USAGE}`);
  }
}

function loadReplayInput(): ReplayInput {
  const { values, positionals } = parseCommandLine();
  if (positionals.length !== 1) {
    exitWithError(
      `Expected one scenario file, received ${positionals.length}.\n${USAGE}`
    );
  }
  const recordedFixes =
    values.drive === undefined
      ? undefined
      : parseFile(values.drive, parseRecording);
  return parseFile(positionals[0], text => parseScenario(text, recordedFixes));
}

for (const alert of replayDrive(loadReplayInput())) {
  console.log(JSON.stringify(alert));
}
