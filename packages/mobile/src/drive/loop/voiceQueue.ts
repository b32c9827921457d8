// Plays messages one at a time: a chime, then the words. Every call into the
// speech engine has a timeout, because some engines never report an end.

import type { ChimeKind, Clock, Speech } from '../../platform/types';
import { attemptCall } from './platformCalls';

const AUDIO_CALL_TIMEOUT_MS = 2000;
const UTTERANCE_TIMEOUT_MS = 10_000;

export interface VoiceMessage {
  chime: ChimeKind;
  /** Called when the message's turn comes. True drops it, chime included. */
  isObsolete?(): boolean;
  /** Called after the chime. Null leaves the words out. */
  composeText(): string | null;
}

export interface VoiceQueue {
  enqueueMessage(message: VoiceMessage): void;
  /** Drops the waiting messages, ends the current one and releases the audio. */
  clearMessages(): void;
  isIdle(): boolean;
}

export function createVoiceQueue(speech: Speech, clock: Clock): VoiceQueue {
  let waitingMessages: VoiceMessage[] = [];
  let currentMessage: VoiceMessage | undefined;
  let isDraining = false;
  let abandonUtterance: (() => void) | null = null;

  /** `result` is false when `call` fails, times out or is abandoned. */
  function startCall(call: () => unknown, timeoutMs = AUDIO_CALL_TIMEOUT_MS) {
    let abandonCall = () => {};
    const result = new Promise<boolean>(resolve => {
      abandonCall = () => resolve(false);
      void attemptCall(call).then(resolve);
    });
    const cancelTimeout = clock.setTimeout(abandonCall, timeoutMs);
    return { result: result.finally(cancelTimeout), abandonCall };
  }

  async function acquireAudio(): Promise<void> {
    await speech.acquireAudio();
    // Focus granted after the timeout would otherwise duck music for good.
    if (!isDraining) await speech.releaseAudio();
  }

  async function playMessage(message: VoiceMessage): Promise<void> {
    if (message.isObsolete?.()) return;
    await startCall(() => speech.playChime(message.chime)).result;
    const text = message === currentMessage ? message.composeText() : null;
    if (text === null) return;

    const utterance = startCall(
      () => speech.speakText(text),
      UTTERANCE_TIMEOUT_MS
    );
    abandonUtterance = utterance.abandonCall;
    const hasFinished = await utterance.result;
    abandonUtterance = null;
    if (!hasFinished) await startCall(() => speech.stopSpeaking()).result;
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    // Audio focus is refused during a phone call, which must not cost an alert.
    await startCall(acquireAudio).result;
    while (waitingMessages.length > 0) {
      const [message] = waitingMessages.splice(0, 1);
      currentMessage = message;
      await attemptCall(() => playMessage(message));
    }
    await startCall(() => speech.releaseAudio()).result;
    isDraining = false;
    if (waitingMessages.length > 0) void drainQueue();
  }

  return {
    enqueueMessage(message) {
      waitingMessages.push(message);
      if (!isDraining) void drainQueue();
    },
    clearMessages() {
      waitingMessages = [];
      currentMessage = undefined;
      abandonUtterance?.();
    },
    isIdle: () => !isDraining,
  };
}
