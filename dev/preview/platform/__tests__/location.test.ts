import { expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createTestClock } from '../../../../packages/mobile/test/testClock';
import { createDrivePlayer } from '../../../simulation/drivePlayer';
import {
  GRANTED_PERMISSIONS,
  INITIAL_PROCESS_STATE,
} from '../../phone/phoneState';
import { createLocation } from '../location';

const POSITION = { lat: 52.12345, lng: 5.12345 };
const LOCKED_WITH_TASK = {
  screen: 'locked',
  ongoingStatus: { title: '', body: '' },
};

async function watchLocation({ permissions = {}, ...state } = {}) {
  const clock = createTestClock();
  const store = createStore(() => ({
    ...INITIAL_PROCESS_STATE,
    ...state,
    permissions: { ...GRANTED_PERMISSIONS, ...permissions },
  }));
  const location = createLocation(
    store,
    createDrivePlayer(clock, { position: POSITION })
  );
  const fixes = [];
  const errorCodes = [];
  location.watchPosition(
    fix => fixes.push(fix),
    code => errorCodes.push(code)
  );
  await clock.advanceTime(0);
  return { store, location, fixes, errorCodes };
}

it('delivers fixes to a locked phone while the background task runs', async () => {
  const { fixes } = await watchLocation(LOCKED_WITH_TASK);
  expect(fixes).toMatchObject([POSITION]);
});

it('delivers no fix to a locked phone without the background task', async () => {
  const { fixes } = await watchLocation({ screen: 'locked' });
  expect(fixes).toEqual([]);
});

it('delivers no fix to a locked phone without the "always" permission', async () => {
  const permissions = { backgroundLocation: 'blocked' };
  const { fixes } = await watchLocation({ ...LOCKED_WITH_TASK, permissions });
  expect(fixes).toEqual([]);
});

it('rounds an approximate location and omits its speed', async () => {
  const { fixes } = await watchLocation({
    permissions: { isLocationPrecise: false },
  });
  expect(fixes).toMatchObject([{ lat: 52.12, lng: 5.12, speedMps: null }]);
});

it('reports a permission that is revoked during the watch', async () => {
  const { store, errorCodes } = await watchLocation();
  store.setState({
    permissions: { ...GRANTED_PERMISSIONS, location: 'blocked' },
  });
  expect(errorCodes).toEqual(['permissionDenied']);
});

it('refuses a second watch', async () => {
  const { location } = await watchLocation();
  expect(() => location.watchPosition()).toThrow('already running');
});
