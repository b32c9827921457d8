// Making a report: its position, direction, limit and note.

import { getDistanceM, movePoint } from '@highbeam/shared';
import { getButton, getInstrument } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint, START } from './support/positions';
import {
  answerDialog,
  chooseOptions,
  fillFields,
  getField,
  getFieldError,
  getHeading,
  getOwnReports,
  getText,
  getToast,
  openMyReports,
  pressButtons,
  submitReport,
} from './support/screenActions';

const NOTE_LABEL = 'Note (optional)';
const KANSAS = { lat: 38.5, lng: -98.2 };

/** Returns the map's scale, where the world is 256 points wide at zoom 0. */
function getMetresPerPoint({ center, zoom }) {
  const equatorLengthM = 40_075_017;
  return (
    (equatorLengthM * Math.cos((center.lat * Math.PI) / 180)) /
    (256 * 2 ** zoom)
  );
}

async function sendCamera(phone, api) {
  await pressButtons(phone, 'Send report');
  await expect.poll(api.listCameras).toHaveLength(1);
  const [{ id }] = await api.listCameras();
  return api.getCamera(id);
}

test('Acceptance check 2: create report', async ({ api, openPhone }) => {
  const phone = await openPhone({ user: await api.createUser() });

  await submitReport(phone, 'Speed camera', '50 km/h');

  await expect(getToast(phone)).toHaveText('Report sent. Thank you!');
  const [camera] = await api.listCameras();
  expect(camera).toMatchObject({
    ...START,
    type: 'fixed',
    limitKmh: 50,
    status: 'pending',
  });
  await expect(phone.getMarker(camera.id)).toHaveCSS('opacity', '0.55');
  await openMyReports(phone);
  await expect(getOwnReports(phone)).toHaveText([/Speed camera.*Pending/]);
});

test('a long press reports at the pressed point', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({ user: await api.createUser() });
  await expect.poll(phone.getMapViewport).toMatchObject({ zoom: 15 });
  const metresPerPoint = getMetresPerPoint(await phone.getMapViewport());
  const { x, y, width, height } = await phone.getMarker('user').boundingBox();

  await phone.longPressMap({ x: x + width / 2 - 100, y: y + height / 2 });

  const camera = await sendCamera(phone, api);
  expect(getDistanceM(camera, getPoint(0, -100 * metresPerPoint))).toBeLessThan(
    10
  );
});

test('a moved pin sets the position', async ({ api, openPhone }) => {
  const phone = await openPhone({ user: await api.createUser() });
  const pickerMap = phone.page.getByRole('dialog').locator(phone.map);
  const getPinPosition = async () =>
    JSON.parse(await pickerMap.getAttribute('data-viewport')).center;
  await pressButtons(phone, 'Report', 'Move the pin');

  await pickerMap.dragTo(pickerMap, {
    sourcePosition: { x: 100, y: 150 },
    targetPosition: { x: 100, y: 350 },
    steps: 4,
  });
  await expect
    .poll(async () => getDistanceM(await getPinPosition(), START))
    .toBeGreaterThan(50);
  const pinPosition = await getPinPosition();
  await pressButtons(phone, 'Use this position');

  expect(getDistanceM(await sendCamera(phone, api), pinPosition)).toBeLessThan(
    1
  );
});

test('position and heading come from the first tap', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({ user: await api.createUser() });
  await phone.driveTo(getPoint(0, 100));
  await pressButtons(phone, 'Report');

  await phone.driveTo(getPoint(100, 100));
  await chooseOptions(phone, 'My way');

  const camera = await sendCamera(phone, api);
  expect(camera.directionDeg).toBe(90);
  expect(getDistanceM(camera, getPoint(0, 100))).toBeLessThan(15);
});

test('exact degrees end at 359', async ({ api, openPhone }) => {
  const phone = await openPhone({ user: await api.createUser() });
  await pressButtons(phone, 'Report');
  await chooseOptions(phone, 'Exact');

  await fillFields(phone, { Degrees: '360' });
  await expect(getFieldError(phone, 'Degrees')).toContainText('from 0 to 359');
  await fillFields(phone, { Degrees: ' 359° ' });

  expect(await sendCamera(phone, api)).toMatchObject({ directionDeg: 359 });
});

test('a note holds 140 emoji', async ({ api, openPhone }) => {
  const note = '👮🏽‍♀️'.repeat(140);
  const phone = await openPhone({ user: await api.createUser() });
  await pressButtons(phone, 'Report');

  await fillFields(phone, { [NOTE_LABEL]: `${note}!` });
  await expect(getFieldError(phone, NOTE_LABEL)).toContainText('up to 140');
  await fillFields(phone, { [NOTE_LABEL]: note });

  await expect(getText(phone, /^140 \/ 140/)).toBeVisible();
  expect(await sendCamera(phone, api)).toMatchObject({ note });
});

test('a note loses its links and nothing else', async ({ api, openPhone }) => {
  const phone = await openPhone({ user: await api.createUser() });
  await pressButtons(phone, 'Report');

  await fillFields(phone, {
    [NOTE_LABEL]: 'Slow down.It is icy https://example.com/a example.org',
  });
  await pressButtons(phone, 'Send report');

  await openMyReports(phone);
  await expect(getText(phone, 'Slow down.It is icy')).toBeVisible();
});

test('leaving a changed draft asks first', async ({ openPhone }) => {
  const phone = await openPhone();
  await pressButtons(phone, 'Report');
  await fillFields(phone, { [NOTE_LABEL]: 'Behind the sign' });

  await pressButtons(phone, 'Back');
  await answerDialog(phone, 'Keep editing');
  await expect(getField(phone, NOTE_LABEL)).toHaveValue('Behind the sign');

  await pressButtons(phone, 'Back');
  await answerDialog(phone, 'Discard');
  await expect(getHeading(phone, 'New report')).toBeHidden();
});

test('a double tap on Send stores one report', async ({ api, openPhone }) => {
  const phone = await openPhone({ user: await api.createUser() });
  await pressButtons(phone, 'Report');
  await chooseOptions(phone, 'Police');

  // Both taps arrive before the next render, as on a busy JavaScript thread.
  await getButton(phone, 'Send report').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(getToast(phone)).toHaveText('Report sent. Thank you!');
  await phone.runClock(1000);
  expect(await api.listEvents()).toHaveLength(1);
});

test('a second phone shows and speaks a US limit of 55 mph as 55', async ({
  api,
  openPhone,
}) => {
  const reporter = await openPhone({
    user: await api.createUser(),
    position: KANSAS,
    regionSpeedUnit: 'mph',
  });
  await submitReport(reporter, '55 mph');
  await expect(getToast(reporter)).toHaveText('Report sent. Thank you!');
  const driver = await openPhone({
    position: movePoint(KANSAS, 180, 500),
    regionSpeedUnit: 'mph',
    isDriveModeOn: true,
  });

  await driver.setClockFrozen(true);
  await driver.driveTo(movePoint(KANSAS, 180, 300));

  await expect(getInstrument(driver, 'Limit 55 mph').first()).toBeVisible();
  expect(await driver.getSpeech()).toEqual([
    expect.stringMatching(/^Speed camera in \d+ feet, limit 55$/),
  ]);
});
