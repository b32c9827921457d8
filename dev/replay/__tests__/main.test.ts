import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';

const ENTRY_PATH = path.join(import.meta.dirname, '../main.ts');
const EXPECTED_OUTPUT =
  '{"t":51000,"kind":"camera","id":"a","distanceM":398,"speech":"Speed camera in 400 metres, limit 50"}\n';

const cameras = [
  {
    id: 'a',
    type: 'fixed',
    lat: 52.1,
    lng: 5.1,
    limitKmh: 50,
    directionDeg: 0,
  },
];
const fixes = [
  {
    t: 51_000,
    lat: 52.09642,
    lng: 5.1,
    speedMps: 14,
    headingDeg: 0,
    accuracyM: 5,
  },
];

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'highbeam-replay-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeInput(fileName: string, content: object): string {
  writeFileSync(
    path.join(inputDirectory, fileName),
    `\uFEFF${JSON.stringify(content)}`
  );
  return fileName;
}

function runReplay(...args: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', ENTRY_PATH, ...args],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: inputDirectory },
    }
  );
  return { status, stdout, stderr };
}

describe('replay command', () => {
  it('prints one JSON line for each alert', () => {
    expect(runReplay(writeInput('scenario.json', { cameras, fixes }))).toEqual({
      status: 0,
      stdout: EXPECTED_OUTPUT,
      stderr: '',
    });
  });

  it('takes the fixes from --drive', () => {
    const { stdout } = runReplay(
      writeInput('cameras.json', { cameras }),
      '--drive',
      writeInput('drive.json', { fixes })
    );
    expect(stdout).toBe(EXPECTED_OUTPUT);
  });

  it.each([
    [
      'invalid.json: fixes[0].lat',
      [writeInput('invalid.json', { fixes: [{ t: 0 }] })],
    ],
    ['missing.json: ENOENT', ['missing.json']],
    ['Usage: npm run replay', []],
  ])('exits with status 1 and "%s"', (message, args) => {
    expect(runReplay(...args)).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});
