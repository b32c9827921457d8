// Lets any view ask a question in the app's own dialog and await the answer.

import { createContext, use } from 'react';

export interface DialogAction {
  id: string;
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
}

export interface DialogRequest {
  title: string;
  message?: string;
  actions: DialogAction[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

/** Resolves with the chosen action's id, or null when dismissed. */
export type ShowDialog = (request: DialogRequest) => Promise<string | null>;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useDialog requires a DialogHost parent.');
  return showDialog;
}
