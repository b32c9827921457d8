// How the simulator's controls and the phone's system screens reach the phone.

import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../../../packages/mobile/src/drive/runtime';
import type { PhoneState } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/startPhone';

export interface RunningPhone {
  phone: SimulatedPhone;
  runtime: Runtime;
}

export const PhoneContext = createContext<RunningPhone | null>(null);

export function usePhone(): RunningPhone {
  const runningPhone = use(PhoneContext);
  if (!runningPhone) throw new Error('usePhone needs a PhoneContext provider');
  return runningPhone;
}

export function usePhoneState<Value>(
  selector: (state: PhoneState) => Value
): Value {
  return useStore(usePhone().phone.store, selector);
}
