import { userInfo } from 'node:os';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';

const DATABASE_URL = 'postgres://highbeam@127.0.0.1/highbeam';

test('defaults to loopback with no trusted proxy, mail or routing', () => {
  expect(readSettings({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: 0,
    smtpUrl: null,
    regionDir: null,
    valhallaUrl: null,
  });
});

test('connects as the process’s user when nothing names a database user', () => {
  const { databaseUrl } = readSettings({
    DATABASE_URL: 'postgres:///highbeam?host=/run/postgresql',
  });
  expect(new URL(databaseUrl).searchParams.get('user')).toBe(
    userInfo().username
  );
});

test('ignores spaces and line ends around a value', () => {
  expect(readSettings({ DATABASE_URL, PORT: ' 8080\r' }).port).toBe(8080);
});

test('treats an empty value as unset', () => {
  expect(readSettings({ DATABASE_URL, SMTP_URL: '' }).smtpUrl).toBeNull();
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL is required'],
  [{ DATABASE_URL: 'mysql://127.0.0.1' }, 'DATABASE_URL must start with'],
  [{ PORT: '80a' }, 'PORT must be an integer from 0 to 65535'],
  [{ PORT: '70000' }, 'PORT must be an integer from 0 to 65535'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be an integer'],
  [{ LOG_LEVEL: 'verbose' }, 'LOG_LEVEL must be one of'],
  [{ SMTP_URL: '127.0.0.1:25' }, 'SMTP_URL must be an smtp://'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM is required when SMTP_URL'],
  [{ VALHALLA_URL: 'valhalla' }, 'VALHALLA_URL must be an http://'],
  [
    { VALHALLA_URL: 'http://127.0.0.1', REGION_DIR: 'region' },
    'VALHALLA_URL cannot be set together with REGION_DIR',
  ],
])('names the invalid variable in %j', (variables, expectedMessage) => {
  expect(() => readSettings({ DATABASE_URL, ...variables })).toThrow(
    expectedMessage
  );
});

test('does not repeat an invalid value, which may hold a password', () => {
  expect(() => readSettings({ DATABASE_URL: 'user:hunter2@host' })).toThrow(
    /^(?!.*hunter2)/s
  );
});
