// Timers that keep firing while the screen is locked.

import BackgroundTimer from 'react-native-background-timer';
import type { Clock, OperatingSystem } from '../types';

// React Native's Android timers run on display frames and stop with the activity.
const androidClock: Clock = {
  now: Date.now,
  setTimeout(callback, delayMs) {
    const timerId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timerId);
  },
  setInterval(callback, intervalMs) {
    const timerId = BackgroundTimer.setInterval(callback, intervalMs);
    return () => BackgroundTimer.clearInterval(timerId);
  },
};

// React Native's iOS timers run whenever the process does. BackgroundTimer would
// hold a background task for each timer's full delay, even after it is cleared.
const iosClock: Clock = {
  now: Date.now,
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  setInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};

export function createClock(os: OperatingSystem): Clock {
  return os === 'android' ? androidClock : iosClock;
}
