// Chimes and speech. Without sound, a message takes as long as it would aloud.

import type {
  Clock,
  Speech,
} from '../../../packages/mobile/src/platform/types';
import type { LogActivity, PhoneStore } from '../phone/phoneState';
import {
  findLocalVoice,
  isAudioAllowed,
  playChimeTones,
  startUtterance,
} from './browserAudio';

const CHIME_DURATION_MS = 450;
const SPEECH_MS_PER_CHARACTER = 65;

export function createSpeech(
  store: PhoneStore,
  logActivity: LogActivity,
  clock: Clock
): Speech {
  const isAudible = () => store.getState().isSoundOn && isAudioAllowed();
  let endUtterance: (() => void) | null = null;

  // Browsers load their voices in the background after the first query.
  if (store.getState().isSoundOn) findLocalVoice();

  return {
    acquireAudio: async () => store.setState({ hasAudioFocus: true }),
    releaseAudio: async () => store.setState({ hasAudioFocus: false }),
    playChime(kind) {
      logActivity('chime', kind);
      if (isAudible()) playChimeTones(kind);
      return new Promise(resolve =>
        clock.setTimeout(resolve, CHIME_DURATION_MS)
      );
    },
    speakText(text) {
      logActivity('speech', text);
      store.setState({ utterance: text });
      const voice = isAudible() ? findLocalVoice() : undefined;
      return new Promise(resolve => {
        function handleEnd() {
          stopOutput();
          endUtterance = null;
          store.setState({ utterance: null });
          resolve();
        }
        const stopOutput = voice
          ? startUtterance(text, voice, handleEnd)
          : clock.setTimeout(handleEnd, text.length * SPEECH_MS_PER_CHARACTER);
        endUtterance = handleEnd;
      });
    },
    stopSpeaking: async () => endUtterance?.(),
  };
}
