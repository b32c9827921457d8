import { buildReport } from '../../../../test/fixtures';
import {
  buildErrorResponse,
  delayNextResponse,
} from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import {
  listRequests,
  signInTestUser,
  startServices,
  startSignedIn,
} from '../../../../test/testServices';

const getUser = ({ session }) => session.store.getState().user;
const listKeysOfUser = ({ platform, user }) =>
  [...platform.storage.rows.keys()].filter(key => key.includes(user.id));

function spyOnExpiry({ session }) {
  const listener = jest.fn();
  session.onSessionExpired(listener);
  return listener;
}

test('the user stays signed in after a restart with no network', async () => {
  const { platform, user } = await startSignedIn();
  const app = await startServices(platform.restartApp({ isConnected: false }));
  expect(getUser(app)).toEqual(user);
});

test('the user is reloaded at launch', async () => {
  const { platform, user } = await startSignedIn();
  platform.server.stubRoute('GET /account', {
    status: 200,
    body: { user: { ...user, isModerator: true } },
  });
  const app = await startServices(platform.restartApp());
  expect(getUser(app).isModerator).toBe(true);
});

test('a 401 clears the stored token', async () => {
  const app = await startSignedIn();
  app.platform.server.stubRoute(
    'GET /account',
    buildErrorResponse('unauthorized')
  );

  await app.session.refreshUser().catch(() => {});
  await flushPromises();

  expect(getUser(app)).toBeNull();
  expect([...app.platform.storage.rows.values()].join()).not.toContain(
    app.token
  );
});

test('an expiry with no listener reaches only the first later one', async () => {
  const app = await startSignedIn();
  app.platform.server.stubRoute('*', buildErrorResponse('unauthorized'));

  await app.session.refreshUser().catch(() => {});

  expect(spyOnExpiry(app)).toHaveBeenCalledTimes(1);
  expect(spyOnExpiry(app)).not.toHaveBeenCalled();
});

test('parallel 401s announce the expiry once', async () => {
  const app = await startSignedIn();
  const onExpiry = spyOnExpiry(app);
  app.platform.server.stubRoute('*', buildErrorResponse('unauthorized'));

  await Promise.allSettled([
    app.session.refreshUser(),
    app.contributions.refreshContributions(),
  ]);

  expect(onExpiry).toHaveBeenCalledTimes(1);
});

test('a wrong password is not an expired session', async () => {
  const app = await startSignedIn();
  const onExpiry = spyOnExpiry(app);
  app.platform.server.stubRoute(
    'POST /auth/login',
    buildErrorResponse('unauthorized')
  );

  const result = app.session.signIn({
    email: 'other@example.com',
    password: 'wrong',
  });

  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onExpiry).not.toHaveBeenCalled();
  expect(getUser(app)).toEqual(app.user);
});

test.each([
  ['401', () => buildErrorResponse('unauthorized')],
  ['user', user => ({ status: 200, body: { user } })],
])(
  'a late %s for an old token leaves the new session alone',
  async (_name, buildResponse) => {
    const app = await startSignedIn();
    app.platform.server.stubRoute('GET /account', buildResponse(app.user));
    const releaseResponse = delayNextResponse(
      app.platform.server,
      'GET /account'
    );
    const lateRequest = app.session.refreshUser().catch(() => {});
    await flushPromises();
    await app.session.signOut();
    const { user } = await signInTestUser(app.platform, app);

    releaseResponse();
    await lateRequest;

    expect(getUser(app)).toEqual(user);
  }
);

test('signing out offline takes effect at once', async () => {
  const app = await startSignedIn();
  app.platform.network.setConnected(false);

  await app.session.signOut();

  expect(getUser(app)).toBeNull();
  expect(getUser(await startServices(app.platform.restartApp()))).toBeNull();
});

test('a token signed out offline is revoked once, on a later launch', async () => {
  const { platform, session, token } = await startSignedIn();
  platform.network.setConnected(false);
  await session.signOut();

  const secondLaunch = await startServices(
    platform.restartApp({ isConnected: true })
  );
  const thirdLaunch = await startServices(secondLaunch.platform.restartApp());

  expect(
    listRequests(secondLaunch.platform, 'POST /auth/logout')
  ).toMatchObject([{ headers: { authorization: `Bearer ${token}` } }]);
  expect(listRequests(thirdLaunch.platform, 'POST /auth/logout')).toEqual([]);
});

test('a token that is already invalid is not revoked again', async () => {
  const { platform, session } = await startSignedIn();
  platform.server.stubRoute(
    'POST /auth/logout',
    buildErrorResponse('unauthorized')
  );

  await session.signOut();
  await platform.clock.advanceTime(120_000);

  expect(listRequests(platform, 'POST /auth/logout')).toHaveLength(1);
});

test('signing out leaves only the queue of the account on the phone', async () => {
  const app = await startSignedIn();
  app.platform.network.setConnected(false);
  await app.contributions.submitReport(buildReport());

  await app.session.signOut();

  expect(listKeysOfUser(app)).toEqual([`writeQueue:${app.user.id}`]);
});

test('deleting the account removes all of its rows', async () => {
  const app = await startSignedIn();
  await app.contributions.submitReport(buildReport(), { holdMs: 5000 });
  app.platform.server.stubRoute('DELETE /account', { status: 204 });

  await app.session.deleteAccount();

  expect(getUser(app)).toBeNull();
  expect(listKeysOfUser(app)).toEqual([]);
});

test('a deletion that fails keeps the user signed in', async () => {
  const app = await startSignedIn();
  app.platform.network.setConnected(false);

  await expect(app.session.deleteAccount()).rejects.toMatchObject({
    code: 'network',
  });

  expect(getUser(app)).toEqual(app.user);
});
