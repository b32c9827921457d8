// Stands in for an app that Highbeam opened: the system settings or a navigator.

import type { ReactNode } from 'react';
import { usePhone } from '../controls/PhoneContext';
import { SystemDialog } from './SystemDialog';

interface OtherAppProps {
  title: string;
  children: ReactNode;
}

export function OtherApp({ title, children }: OtherAppProps) {
  const { store } = usePhone().phone;
  return (
    <SystemDialog label={title} className="system-screen other-app">
      <h1>{title}</h1>
      {children}
      <button
        className="button primary large"
        onClick={() => store.setState({ screen: 'app' })}
      >
        Back to Highbeam
      </button>
    </SystemDialog>
  );
}
