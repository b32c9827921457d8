import { lookup } from 'node:dns/promises';
import { expect, test } from 'vitest';
import { hashSecret, verifySecret } from '../secrets';

test('a host lookup does not queue behind a burst of password checks', async () => {
  const storedHash = await hashSecret('password');
  let finishedCount = 0;
  const checks = Array.from({ length: 20 }, async () => {
    await verifySecret(storedHash, 'password');
    finishedCount++;
  });
  await checks[0];

  await lookup('localhost');

  expect(finishedCount).toBeLessThan(checks.length / 2);
  await Promise.all(checks);
});
