// A new report reaches the drivers near it, with no action of theirs.

import { getButton } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import { submitReport } from './support/screenActions';

test('police reported on one server process is heard through another', async ({
  api,
  openPhone,
  secondServer,
}) => {
  const driver = await openPhone({ server: secondServer, isDriveModeOn: true });
  // With its clock frozen the phone cannot poll, so only the socket can tell it.
  await driver.setClockFrozen(true);
  await driver.driveTo(getPoint(100));
  const reporter = await openPhone({
    user: await api.createUser(),
    position: getPoint(600),
  });

  await submitReport(reporter, 'Police');
  await expect(getButton(driver, 'Police')).toBeAttached();
  await driver.driveTo(getPoint(300));

  expect(await driver.getSpeech()).toEqual(['Police reported in 400 metres']);
});

test('polling delivers an event where sockets are blocked', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({
    network: 'socketsBlocked',
    isDriveModeOn: true,
  });
  await api.createEvent({ ...getPoint(1000), type: 'crash' });

  await phone.driveTo(getPoint(700));

  expect(await phone.getSpeech()).toEqual(['Crash reported in 400 metres']);
  await expect(phone.page.getByText(/^Offline/)).toBeHidden();
});
