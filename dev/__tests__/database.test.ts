import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  createTemporaryDatabase,
  ensureDevelopmentDatabase,
} from '../database';

afterEach(() => vi.unstubAllEnvs());

test('a temporary database is dropped despite an open connection', async () => {
  const { url, drop } = await createTemporaryDatabase('test');
  await new pg.Client(url).on('error', () => {}).connect();
  await drop();
  await expect(new pg.Client(url).connect()).rejects.toMatchObject({
    code: '3D000',
  });
});

test('the development database is the one that DATABASE_URL names', async () => {
  const { url, drop } = await createTemporaryDatabase('test');
  onTestFinished(drop);
  vi.stubEnv('DATABASE_URL', url);
  expect(await ensureDevelopmentDatabase()).toBe(url);
});

test('with no server, two lines say what to start or set', async () => {
  const emptyDirectory = await mkdtemp(path.join(tmpdir(), 'highbeam-'));
  onTestFinished(() => rm(emptyDirectory, { recursive: true }));
  vi.stubEnv('DATABASE_URL', '');
  vi.stubEnv('PGHOST', emptyDirectory);
  await expect(ensureDevelopmentDatabase()).rejects.toThrow(
    /^Cannot connect to PostgreSQL at .*\nStart it .* set DATABASE_URL=.*$/
  );
});

test('a malformed DATABASE_URL is named', async () => {
  vi.stubEnv('DATABASE_URL', 'highbeam_dev');
  await expect(ensureDevelopmentDatabase()).rejects.toThrow(
    'DATABASE_URL is not a valid postgres:// URL.'
  );
});
