import { createTestPlatform } from '../../../test/testPlatform';
import { startServices } from '../../../test/testServices';

const getReceivedCode = ({ invites }) => invites.store.getState().receivedCode;

test('an invite link that launches the app gives its code', async () => {
  const app = await startServices(
    createTestPlatform({ initialUrl: 'highbeam://invite/K7M2PQ9X' })
  );
  expect(getReceivedCode(app)).toBe('K7M2PQ9X');
});

test.each([
  ['highbeam://invite/K7M2PQ9X', 'K7M2PQ9X'],
  ['Highbeam://Invite/k7m2pq9x/?source=chat', 'K7M2PQ9X'],
  ['highbeam://invite/K7M2PQ9X.', 'K7M2PQ9X'],
  ['highbeam://invite/K7M2PQ9XY', null],
  ['highbeam://invite/', null],
  ['highbeam://drive/start', null],
  ['https://example.com/highbeam://invite/K7M2PQ9X', null],
])('the link %s gives the code %p', async (url, expectedCode) => {
  const app = await startServices();
  app.platform.links.emitUrl(url);
  expect(getReceivedCode(app)).toBe(expectedCode);
});

test('a shared invitation ends with a link that gives its code', async () => {
  const app = await startServices();
  await app.invites.shareInvite('K7M2PQ9X');

  app.platform.links.emitUrl(
    app.platform.sharing.sharedTexts[0].split(' ').at(-1)
  );

  expect(getReceivedCode(app)).toBe('K7M2PQ9X');
});
