// Speech and chimes. The native module owns audio focus for a whole message, so
// the TTS library's ducking and silent-switch options must stay off.

import Tts, { type TtsEvent } from 'react-native-tts';
import type { ChimeKind, OperatingSystem, Speech } from '../types';
import { DEFAULT_VOICE_LANGUAGE_TAG } from './locale';
import type { Spec } from './specs/NativeHighbeamDevice';

const CHIME_RESOURCE_NAMES: Record<ChimeKind, string> = {
  alert: 'chime_alert',
  speeding: 'chime_speeding',
};

// Subscribing to `tts-error`, which iOS does not support, is a native error there.
const UTTERANCE_END_EVENTS: Record<OperatingSystem, string[]> = {
  android: ['tts-finish', 'tts-cancel', 'tts-error'],
  ios: ['tts-finish', 'tts-cancel'],
};

async function initializeEngine(languageTag: string): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setDefaultLanguage(languageTag).catch(() =>
    Tts.setDefaultLanguage(DEFAULT_VOICE_LANGUAGE_TAG)
  );
}

export function createSpeech(
  os: OperatingSystem,
  nativeModule: Spec,
  languageTag: string
): Speech {
  // Without an English voice the default one speaks; without an engine `speak` rejects.
  const initialization = initializeEngine(languageTag).catch(error =>
    console.warn(`TTS initialization failed for ${languageTag}`, error)
  );
  let activeUtterance: { id: string | number; resolve(): void } | null = null;
  let stopCount = 0;

  for (const eventName of UTTERANCE_END_EVENTS[os]) {
    Tts.addListener(eventName, ({ utteranceId }: TtsEvent) => {
      if (activeUtterance?.id === utteranceId) activeUtterance.resolve();
    });
  }

  return {
    acquireAudio: () => nativeModule.acquireAudio(),
    releaseAudio: () => nativeModule.releaseAudio(),
    playChime: kind => nativeModule.playSound(CHIME_RESOURCE_NAMES[kind]),
    async speakText(text) {
      const stopCountAtStart = stopCount;
      await initialization;
      if (stopCount !== stopCountAtStart) return;
      // `speak` resolves when the utterance is queued, not when it ends.
      const id = await Tts.speak(text);
      await new Promise<void>(resolve => {
        activeUtterance = { id, resolve };
      });
    },
    async stopSpeaking() {
      stopCount += 1;
      activeUtterance?.resolve();
      nativeModule.stopSound();
      await Tts.stop(false);
    },
  };
}
