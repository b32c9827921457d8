// Device outputs that record what the app did: speech, notifications and widgets.

import type {
  BackgroundTask,
  ChimeKind,
  Clock,
  LocalNotification,
  NotificationAction,
  Notifications,
  OngoingStatus,
  Sharing,
  Speech,
  Widget,
  WidgetSnapshot,
} from '../src/platform/types';
import { createEmitter } from '../src/services/emitter';

export interface TestSpeech extends Speech {
  spokenTexts: string[];
  chimes: ChimeKind[];
  /** The name of each method called, in order. */
  calls: (keyof Speech)[];
  hasAudioFocus: boolean;
  /** The clock time that an utterance takes. With `Infinity` it never ends. */
  utteranceDurationMs: number;
}

export function createTestSpeech(clock: Clock): TestSpeech {
  let endUtterance = () => {};
  const speech: TestSpeech = {
    spokenTexts: [],
    chimes: [],
    calls: [],
    hasAudioFocus: false,
    utteranceDurationMs: 0,
    async acquireAudio() {
      speech.calls.push('acquireAudio');
      speech.hasAudioFocus = true;
    },
    async releaseAudio() {
      speech.calls.push('releaseAudio');
      speech.hasAudioFocus = false;
    },
    async playChime(kind) {
      speech.calls.push('playChime');
      speech.chimes.push(kind);
    },
    async speakText(text) {
      speech.calls.push('speakText');
      speech.spokenTexts.push(text);
      if (speech.utteranceDurationMs === 0) return;
      await new Promise<void>(resolve => {
        const cancelTimer = clock.setTimeout(
          resolve,
          speech.utteranceDurationMs
        );
        endUtterance = () => {
          cancelTimer();
          resolve();
        };
      });
    },
    async stopSpeaking() {
      speech.calls.push('stopSpeaking');
      endUtterance();
    },
  };
  return speech;
}

export interface TestNotifications extends Notifications {
  /** Every notification shown, in order. */
  history: LocalNotification[];
  /** The notifications that have not been cancelled or replaced. */
  visibleById: Map<string, LocalNotification>;
  emitAction(action: NotificationAction): void;
}

export function createTestNotifications(): TestNotifications {
  const actions = createEmitter<NotificationAction>();
  const history: LocalNotification[] = [];
  const visibleById = new Map<string, LocalNotification>();
  return {
    history,
    visibleById,
    async showNotification(notification) {
      history.push(notification);
      visibleById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      visibleById.delete(id);
    },
    onAction: actions.subscribe,
    emitAction: actions.emit,
  };
}

export interface TestBackgroundTask extends BackgroundTask {
  isRunning: boolean;
  /** Every status passed to `startTask` and `updateStatus`, in order. */
  statuses: OngoingStatus[];
}

export function createTestBackgroundTask(): TestBackgroundTask {
  const task: TestBackgroundTask = {
    isRunning: false,
    statuses: [],
    async startTask(status) {
      task.isRunning = true;
      task.statuses.push(status);
    },
    async updateStatus(status) {
      task.statuses.push(status);
    },
    async stopTask() {
      task.isRunning = false;
    },
  };
  return task;
}

export interface TestWidget extends Widget {
  snapshots: (WidgetSnapshot | null)[];
}

export function createTestWidget(): TestWidget {
  const snapshots: (WidgetSnapshot | null)[] = [];
  return { snapshots, publishSnapshot: snapshot => snapshots.push(snapshot) };
}

export interface TestSharing extends Sharing {
  copiedTexts: string[];
  sharedTexts: string[];
}

export function createTestSharing(): TestSharing {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  return {
    copiedTexts,
    sharedTexts,
    copyText: async text => void copiedTexts.push(text),
    shareText: async text => void sharedTexts.push(text),
  };
}
