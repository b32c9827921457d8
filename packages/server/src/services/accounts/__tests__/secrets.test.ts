import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { expect, test } from 'vitest';
import { hashSecret, verifySecret } from '../secrets';

test('compression does not queue behind a burst of password checks', async () => {
  const storedHash = await hashSecret('password');
  let finishedCount = 0;
  const checks = Array.from({ length: 20 }, async () => {
    await verifySecret(storedHash, 'password');
    finishedCount++;
  });
  await checks[0];

  await promisify(gzip)('tile');

  expect(finishedCount).toBeLessThan(checks.length / 2);
  await Promise.all(checks);
});
