// A modal system surface. It covers the app's own modals and makes the app inert.

import type { ReactNode } from 'react';

interface SystemDialogProps {
  label: string;
  className: string;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement) {
  dialog.showModal();
  dialog.focus();
  return () => dialog.close();
}

export function SystemDialog({
  label,
  className,
  children,
}: SystemDialogProps) {
  return (
    <dialog
      ref={showModal}
      className={className}
      aria-label={label}
      closedby="none"
      tabIndex={-1}
    >
      {children}
    </dialog>
  );
}
