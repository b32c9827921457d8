import { createEmitter } from '../../../services/emitter';
import { createLinks } from '../links';

function createFixture(launchUrl) {
  const emitter = createEmitter();
  const links = createLinks({
    onUrlOpened: emitter.subscribe,
    takeLaunchUrl: async () => launchUrl,
  });
  return { emitter, links };
}

describe('getInitialUrl', () => {
  it('returns the launch URL to every caller', async () => {
    const { links } = createFixture('highbeam://drive/start');
    await links.getInitialUrl();
    expect(await links.getInitialUrl()).toBe('highbeam://drive/start');
  });

  it('returns a link that arrived before the app subscribed', async () => {
    const { emitter, links } = createFixture(null);
    emitter.emit('highbeam://drive/start');
    expect(await links.getInitialUrl()).toBe('highbeam://drive/start');
  });

  it('returns null when iOS resolves the launch URL as undefined', async () => {
    expect(await createFixture(undefined).links.getInitialUrl()).toBeNull();
  });
});
