// The time on the phone's clock.

import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { usePhone } from './PhoneContext';

function subscribeToSeconds(listener: () => void) {
  const interval = setInterval(listener, 1000);
  return () => clearInterval(interval);
}

export function ClockTime({ format }: { format: string }) {
  const { clock } = usePhone().phone.platform;
  return useSyncExternalStore(subscribeToSeconds, () =>
    dayjs(clock.now()).format(format)
  );
}
