// Synthesizes the chimes that precede voice alerts.

import wavefile from 'wavefile';
import type { ChimeKind } from '../../packages/mobile/src/platform/types';

const SAMPLE_RATE_HZ = 22_050;
/** Longer than the half second that a waking Bluetooth link drops. */
const DURATION_S = 0.8;
const ATTACK_S = 0.006;
const DECAY_TIME_CONSTANT_S = 0.13;
const FADE_OUT_S = 0.08;
const OVERTONE_GAIN = 0.25;
const NOTE_AMPLITUDE = 17_000;

interface Note {
  startS: number;
  frequencyHz: number;
}

export const CHIME_NOTES: Record<ChimeKind, Note[]> = {
  alert: [
    { startS: 0.1, frequencyHz: 784 },
    { startS: 0.32, frequencyHz: 1175 },
  ],
  speeding: [
    { startS: 0.1, frequencyHz: 1480 },
    { startS: 0.28, frequencyHz: 1480 },
    { startS: 0.46, frequencyHz: 1480 },
  ],
};

function sampleNote({ startS, frequencyHz }: Note, timeS: number): number {
  const elapsedS = timeS - startS;
  if (elapsedS < 0) return 0;
  const envelope =
    Math.min(1, elapsedS / ATTACK_S) *
    Math.exp(-elapsedS / DECAY_TIME_CONSTANT_S);
  const phase = 2 * Math.PI * frequencyHz * timeS;
  return envelope * (Math.sin(phase) + OVERTONE_GAIN * Math.sin(2 * phase));
}

/** Returns a mono, 16-bit WAV file. */
export function synthesizeChime(notes: Note[]): Uint8Array {
  const samples = Int16Array.from(
    { length: DURATION_S * SAMPLE_RATE_HZ },
    (_, index) => {
      const timeS = index / SAMPLE_RATE_HZ;
      const fadeGain = Math.min(1, (DURATION_S - timeS) / FADE_OUT_S);
      const level = notes.reduce(
        (sum, note) => sum + sampleNote(note, timeS),
        0
      );
      return Math.round(level * fadeGain * NOTE_AMPLITUDE);
    }
  );
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return file.toBuffer();
}
