import { flushPromises } from '../../../test/testClock';
import { createTestPlatform } from '../../../test/testPlatform';
import { startServices } from '../../../test/testServices';

test('the answer to a prompt is published', async () => {
  const { permissions } = await startServices(
    createTestPlatform({ permissions: { location: 'denied' } })
  );
  await permissions.requestPermission('location');
  expect(permissions.store.getState().location).toBe('granted');
});

test('a change in the system settings is seen on return to the app', async () => {
  const { platform, permissions } = await startServices();
  platform.lifecycle.setForeground(false);
  platform.permissions.setStatus({ location: 'blocked' });

  platform.lifecycle.setForeground(true);
  await flushPromises();

  expect(permissions.store.getState().location).toBe('blocked');
});

test('a refresh that finds no change keeps the state', async () => {
  const { permissions } = await startServices();
  const status = permissions.store.getState();
  await permissions.refreshStatus();
  expect(permissions.store.getState()).toBe(status);
});
