import { buildCamera } from '../../../test/fixtures';
import { buildErrorResponse } from '../../../test/serverStubs';
import { flushPromises } from '../../../test/testClock';
import { listRequests, signInTestUser } from '../../../test/testServices';
import { getPoint } from '../engine/__tests__/scenario';
import { launchDrive } from './testDrive';

async function launchSignedIn(camera = { status: 'pending' }) {
  const app = await launchDrive(camera);
  await signInTestUser(app.platform, app.services);
  app.platform.server.stubRoute('POST /votes', {
    status: 200,
    body: { camera: buildCamera({ ...camera, id: app.cameraId }) },
  });
  return {
    ...app,
    passCamera: () => app.driveBetween(-45, 5),
    getPrompt: () => app.getState().confirmationPrompt,
    listVotes: () =>
      listRequests(app.platform, 'POST /votes').map(({ body }) => body),
  };
}

describe('"Still there?"', () => {
  it.each([
    ['pending', { status: 'pending' }],
    ['mobile', { type: 'mobile' }],
    ['long-unconfirmed', { lastConfirmedAt: '2026-04-01T00:00:00.000Z' }],
  ])('is asked after a %s camera', async (_, camera) => {
    const { cameraId, getPrompt, passCamera } = await launchSignedIn(camera);
    await passCamera();
    expect(getPrompt().target.id).toBe(cameraId);
  });

  it('is asked after an event', async () => {
    const { platform, getPrompt, driveBetween } = await launchSignedIn();
    const event = platform.server.addEvent(getPoint(0, 1000));
    await driveBetween(955, 1005);
    expect(getPrompt().target.id).toBe(event.id);
  });

  it('is not asked after a recently confirmed fixed camera', async () => {
    const { getPrompt, passCamera } = await launchSignedIn({
      status: 'active',
    });
    await passCamera();
    expect(getPrompt()).toBeNull();
  });

  it('is not asked of a signed-out driver', async () => {
    const { services, getPrompt, passCamera } = await launchSignedIn();
    await services.session.signOut();
    await passCamera();
    expect(getPrompt()).toBeNull();
  });

  it('is not asked with drive mode off', async () => {
    const { drive, getPrompt, passCamera } = await launchSignedIn();
    await drive.stopDrive();
    await passCamera();
    expect(getPrompt()).toBeNull();
  });

  it('is not asked about the driver’s own report', async () => {
    const { platform, services, cameraId, getPrompt, passCamera } =
      await launchSignedIn();
    const camera = buildCamera({
      id: cameraId,
      status: 'pending',
      createdAt: '2026-05-01T00:00:00.000Z',
    });
    platform.server.stubRoute('GET /account/reports', {
      status: 200,
      body: { cameras: [camera], events: [] },
    });
    await services.contributions.refreshContributions();
    await passCamera();
    expect(getPrompt()).toBeNull();
  });

  it('is not asked about a camera that the driver has voted on', async () => {
    const { services, cameraId, getPrompt, passCamera } =
      await launchSignedIn();
    await services.contributions.castVote({ id: cameraId, kind: 'camera' }, 1);
    await passCamera();
    expect(getPrompt()).toBeNull();
  });

  it('disappears after ten seconds, with its notification', async () => {
    const { platform, getPrompt, passCamera } = await launchSignedIn();
    await passCamera();
    await platform.clock.advanceTime(9999);
    expect(platform.notifications.visibleById.has('confirmation')).toBe(true);
    await platform.clock.advanceTime(1);
    expect(platform.notifications.visibleById.has('confirmation')).toBe(false);
    expect(getPrompt()).toBeNull();
  });

  it('gives way to the next alert', async () => {
    const { platform, getPrompt, passCamera, driveBetween } =
      await launchSignedIn();
    platform.server.addCamera(getPoint(0, 420));
    await passCamera();
    expect(getPrompt()).not.toBeNull();
    await driveBetween(15, 25);
    expect(getPrompt()).toBeNull();
  });

  it('casts one vote for a double tap', async () => {
    const { drive, cameraId, listVotes, passCamera } = await launchSignedIn();
    await passCamera();
    drive.answerConfirmationPrompt(1);
    drive.answerConfirmationPrompt(-1);
    await flushPromises();
    expect(listVotes()).toEqual([
      { targetId: cameraId, targetKind: 'camera', value: 1 },
    ]);
  });

  it.each([
    ['voteUp', 1],
    ['voteDown', -1],
  ])('casts the notification action %s as %i', async (actionId, value) => {
    const { platform, listVotes, passCamera } = await launchSignedIn();
    await passCamera();
    platform.notifications.emitAction({
      notificationId: 'confirmation',
      actionId,
    });
    await flushPromises();
    expect(listVotes()).toMatchObject([{ value }]);
  });

  it('casts no vote when dismissed', async () => {
    const { drive, getPrompt, listVotes, passCamera } = await launchSignedIn();
    await passCamera();
    drive.answerConfirmationPrompt(null);
    await flushPromises();
    expect(getPrompt()).toBeNull();
    expect(listVotes()).toEqual([]);
  });

  it('shows why a vote was refused', async () => {
    const { platform, services, drive, passCamera } = await launchSignedIn();
    platform.server.stubRoute(
      'POST /votes',
      buildErrorResponse('not_found', { message: 'It is gone.' })
    );
    await passCamera();
    drive.answerConfirmationPrompt(1);
    await flushPromises();
    expect(services.toasts.store.getState().toast.message).toBe('It is gone.');
  });
});
