// Reports that the server refuses, and what the app offers instead.

import { DAILY_REPORT_LIMIT } from '@highbeam/shared';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import {
  answerDialog,
  getOption,
  getText,
  getToast,
  submitReport,
} from './support/screenActions';

const ZURICH = { lat: 47.37, lng: 8.54 };

test('Acceptance check 4: duplicate', async ({
  allowHttpError,
  api,
  openPhone,
}) => {
  allowHttpError(409);
  const camera = await api.createCamera(getPoint(30));
  const phone = await openPhone({ user: await api.createUser() });

  await submitReport(phone, 'Speed camera');

  await expect(
    phone.page
      .getByRole('dialog', { name: 'Already on the map' })
      .getByRole('button')
  ).toHaveText(['Vote for this camera', 'Close']);
  await answerDialog(phone, 'Vote for this camera');
  await expect(getToast(phone)).toHaveText('Thanks, your vote counts.');
  expect(await api.listCameras()).toHaveLength(1);
  expect(await api.getCamera(camera.id)).toMatchObject({ upVotes: 1 });
});

test('"It checks my direction too" makes an opposed camera two-way', async ({
  allowHttpError,
  api,
  openPhone,
}) => {
  allowHttpError(409);
  const camera = await api.createCamera({ ...getPoint(70), directionDeg: 180 });
  const phone = await openPhone({ user: await api.createUser() });
  await phone.driveTo(getPoint(60));

  await submitReport(phone, 'My way');
  await answerDialog(phone, 'It checks my direction too');

  await expect(getToast(phone)).toContainText('alerts in both directions');
  expect(await api.listCameras()).toMatchObject([
    { id: camera.id, directionDeg: null },
  ]);
});

test('a report outside the supported countries is refused', async ({
  allowHttpError,
  api,
  openPhone,
}) => {
  allowHttpError(422);
  const phone = await openPhone({
    user: await api.createUser(),
    position: ZURICH,
  });

  await submitReport(phone, 'Radar');

  await expect(getText(phone, 'Not yet covered here')).toBeInViewport();
});

test('a report over the daily limit is refused and stays in the form', async ({
  allowHttpError,
  api,
  openPhone,
}) => {
  allowHttpError(429);
  const user = await api.createUser();
  for (let index = 0; index < DAILY_REPORT_LIMIT; index++) {
    await api.createEvent({ ...getPoint(5000), user });
  }
  const phone = await openPhone({ user });

  await submitReport(phone, 'Crash');

  await expect(getText(phone, /limit of 20 reports a day/)).toBeInViewport();
  await expect(getOption(phone, 'Crash')).toBeChecked();
});
