// Sound output through the Web Audio and Web Speech APIs.

import type { ChimeKind } from '../../../packages/mobile/src/platform/types';

const CHIME_FREQUENCIES_HZ: Record<ChimeKind, number[]> = {
  alert: [784, 1175],
  speeding: [1319, 1319, 1319],
};
const NOTE_DURATION_S = 0.15;

let audioContext: AudioContext | undefined;

/** Browsers refuse to play sound before the first click or key press. */
export function isAudioAllowed(): boolean {
  return window.parent.navigator.userActivation.hasBeenActive;
}

/** Remote voices are excluded, because they send the text to an outside service. */
export function findLocalVoice(): SpeechSynthesisVoice | undefined {
  const voices = speechSynthesis
    .getVoices()
    .filter(voice => voice.localService && voice.lang.startsWith('en'));
  return (
    voices.find(voice => voice.default) ??
    voices.find(voice => voice.lang === 'en-GB') ??
    voices.at(0)
  );
}

export function playChimeTones(kind: ChimeKind): void {
  const context = (audioContext ??= new AudioContext());
  CHIME_FREQUENCIES_HZ[kind].forEach((frequency, noteIndex) => {
    const startS = context.currentTime + noteIndex * NOTE_DURATION_S;
    const endS = startS + NOTE_DURATION_S;
    const envelope = new GainNode(context);
    envelope.gain
      .setValueAtTime(0.25, startS)
      .exponentialRampToValueAtTime(0.001, endS);
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startS);
    oscillator.stop(endS);
  });
}

/** Calls `onEnd` when the speech ends or fails. Returns a function that stops it. */
export function startUtterance(
  text: string,
  voice: SpeechSynthesisVoice,
  onEnd: () => void
): () => void {
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.voice = voice;
  utterance.onend = utterance.onerror = onEnd;
  speechSynthesis.speak(utterance);
  return () => {
    utterance.onend = utterance.onerror = null;
    speechSynthesis.cancel();
  };
}
