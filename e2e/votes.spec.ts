// Voting on reports, and the problems that count as votes.

import { getButton } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import {
  answerDialog,
  chooseOptions,
  getText,
  pressButtons,
} from './support/screenActions';

const NEARBY = getPoint(200);

async function openDetail(openPhone, user, target) {
  const phone = await openPhone({ user });
  await phone.getMarker(target.id).click();
  return phone;
}

test('Acceptance check 3: activation', async ({ api, openPhone }) => {
  const camera = await api.createCamera(NEARBY);
  const firstVoter = await openDetail(
    openPhone,
    await api.createUser(),
    camera
  );
  await pressButtons(firstVoter, /^Vote up/);
  await expect(
    getButton(firstVoter, 'Vote up: Still there, 1, your vote')
  ).toBeVisible();
  await pressButtons(firstVoter, 'Back');
  await expect(firstVoter.getMarker(camera.id)).toHaveCSS('opacity', '0.55');

  const secondVoter = await openDetail(
    openPhone,
    await api.createUser(),
    camera
  );
  await pressButtons(secondVoter, /^Vote up/);

  await expect(getText(secondVoter, 'Active')).toBeVisible();
  await expect(firstVoter.getMarker(camera.id)).toHaveCSS('opacity', '1');
});

test('Acceptance check 11: own-vote refusal', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const camera = await api.createCamera({ ...NEARBY, user });

  const phone = await openDetail(openPhone, user, camera);

  await expect(getButton(phone, /^Vote up/)).toBeDisabled();
  await expect(getButton(phone, /^Vote down/)).toBeDisabled();
});

test('a changed vote replaces the earlier one', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const camera = await api.createCamera(NEARBY);
  await api.castVote(camera, 1, user);
  const phone = await openDetail(openPhone, user, camera);
  await expect(
    getButton(phone, 'Vote up: Still there, 1, your vote')
  ).toBeVisible();

  await pressButtons(phone, /^Vote down/);

  await expect(
    getButton(phone, 'Vote down: Not there, 1, your vote')
  ).toBeVisible();
  await expect(getButton(phone, 'Vote up: Still there, 0')).toBeVisible();
});

test('a vote that an edit has cleared is no longer shown as the user’s', async ({
  api,
  openPhone,
}) => {
  const [owner, voter] = [await api.createUser(), await api.createUser()];
  const camera = await api.createCamera({ ...NEARBY, user: owner });
  await api.castVote(camera, 1, voter);
  const phone = await openPhone({ user: voter });
  await api.sendRequest(`PATCH /cameras/${camera.id}`, {
    user: owner,
    body: { limitKmh: 70 },
  });

  await phone.getMarker(camera.id).click();

  await expect(getButton(phone, 'Vote up: Still there, 0')).toBeVisible();
});

test('reporting a camera as gone casts a down-vote', async ({
  api,
  openPhone,
}) => {
  const camera = await api.createCamera(NEARBY);
  const phone = await openDetail(openPhone, await api.createUser(), camera);

  await pressButtons(phone, 'Report problem');
  await chooseOptions(phone, 'It is gone');
  await pressButtons(phone, 'Send');

  await expect(
    getButton(phone, 'Vote down: Not there, 1, your vote')
  ).toBeVisible();
});

test('a problem that is an event’s third down-vote ends it', async ({
  api,
  openPhone,
}) => {
  const event = await api.createEvent(NEARBY);
  await api.addVotes(event, -2);
  const phone = await openDetail(openPhone, await api.createUser(), event);

  await pressButtons(phone, 'Report problem');
  await answerDialog(phone, 'It is wrong or gone');

  await expect(getText(phone, 'This report has ended')).toBeVisible();
  expect(await api.listEvents()).toEqual([]);
});
