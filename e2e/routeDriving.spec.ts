// Driving a route: progress, leaving it, tunnels, arrival and restarts.

import {
  getButton,
  getDriveStatus,
  getDriveToggle,
  getInstrument,
  getVisibleByTestId,
  getVisibleText,
  openRoutePreview,
  panMapEast,
  pressButton,
} from './support/driverScreens';
import { expect, requireRouting, test } from './support/fixtures';
import { getPoint } from './support/positions';
import { DESTINATION_NAME, fetchTownRoute } from './support/townRoute';

const CAMERA_SPEECH = 'Speed camera in 400 metres, limit 50';

const getProgress = phone => getVisibleByTestId(phone, 'route-progress');

/** Returns on the map, with the route active and the clock frozen. */
async function startRoute(phone, placeName = DESTINATION_NAME) {
  await openRoutePreview(phone, placeName);
  await pressButton(phone, 'Start');
  await expect(getProgress(phone)).toContainText('Arrive');
  await phone.setClockFrozen(true);
}

test.beforeEach(requireRouting);

test('progress counts down to the arrival', async ({ api, openPhone }) => {
  const { getPointAt } = await fetchTownRoute(api);
  await api.createCamera(getPointAt(300));
  await api.createCamera(getPointAt(900));
  const phone = await openPhone();
  await startRoute(phone);
  await expect(getProgress(phone)).toHaveText(/1\.2 km.*2 cameras/);

  await phone.driveRoute({ speedKmh: 90, untilProgress: 0.5 });
  await expect(getProgress(phone)).toHaveText(/5\d0 m.*1 camera/);

  await phone.continueDrive();
  await expect(
    getVisibleText(phone, `You have arrived at ${DESTINATION_NAME}`)
  ).toBeVisible();
  await expect(getProgress(phone)).toBeHidden();
  await expect(getDriveToggle(phone)).toBeChecked();
});

test('a U-turn plans a new route and repeats no alert', async ({
  api,
  openPhone,
}) => {
  const { getPointAt } = await fetchTownRoute(api);
  await api.createCamera(getPointAt(450));
  const phone = await openPhone();
  await startRoute(phone);
  await phone.driveRoute({ untilProgress: 0.1 });
  expect(await phone.getSpeech()).toEqual([CAMERA_SPEECH]);

  await phone.driveTo(getPointAt(60));
  await expect(getProgress(phone)).toHaveText(/1\.[2-9] km.*1 camera/);
  await phone.driveRoute({ untilProgress: 0.7 });

  await expect(getProgress(phone)).toContainText('0 cameras');
  expect(await phone.getSpeech()).toEqual([CAMERA_SPEECH]);
});

test('a route survives a restart with no network', async ({
  api,
  openPhone,
}) => {
  const { getPointAt } = await fetchTownRoute(api);
  await api.createCamera(getPointAt(550));
  const phone = await openPhone();
  await startRoute(phone);

  await phone.setNetwork('offline');
  await phone.restartApp();
  await phone.driveRoute({ untilProgress: 0.2 });

  await expect(getProgress(phone)).toHaveText(/[89]\d0 m.*1 camera/);
  expect(await phone.getSpeech()).toEqual([CAMERA_SPEECH]);
});

test('a camera in a tunnel is announced from an estimated position', async ({
  api,
  openPhone,
  town,
}) => {
  const { points } = town.drives.find(drive => drive.id === 'tunnel');
  await api.createCamera(getPoint(2880, 440));
  const phone = await openPhone({ position: points[0] });
  await startRoute(phone, 'Beacon Lodge');

  await phone.driveRoute({ speedKmh: 80, untilProgress: 0.4 });

  await expect(getDriveStatus(phone)).toContainText('Estimated position');
  await expect(getInstrument(phone, 'Speed unknown')).toContainText('—');
  expect(await phone.getSpeech()).toEqual([CAMERA_SPEECH]);
});

test('starting a route during a drive recentres a panned map', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isDriveModeOn: true });
  await panMapEast(phone);
  await expect(getButton(phone, 'Recentre')).toBeVisible();

  await startRoute(phone);

  await expect(getButton(phone, 'Recentre')).toBeHidden();
});
