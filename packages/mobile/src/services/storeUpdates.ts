import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/** Like `setState`, but notifies no subscriber when every value is the same. */
export function setIfChanged<State extends object>(
  store: StoreApi<State>,
  changes: Partial<State>
): void {
  const nextState = { ...store.getState(), ...changes };
  if (!shallow(store.getState(), nextState)) store.setState(nextState);
}
