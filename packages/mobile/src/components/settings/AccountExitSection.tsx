// Signing out and deleting the account. Both ask first.

import { ActivityIndicator } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { useDialog } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import { getErrorMessage } from '../../services/apiError';
import { LogOutIcon, TrashIcon } from '../common/icons';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

export function AccountExitSection() {
  const { contributions, session, toasts } = useRuntime().services;
  const showDialog = useDialog();
  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () =>
      toasts.showToast({
        message: 'Your account was deleted.',
        tone: 'success',
      }),
    onError: error =>
      toasts.showToast({ message: getErrorMessage(error), tone: 'error' }),
  });

  async function confirmSignOut() {
    const hasQueuedWrites = contributions.store.getState().queuedWriteCount > 0;
    const actionId = await showDialog({
      title: 'Sign out?',
      message: hasQueuedWrites
        ? 'Reports and votes that are still waiting will be sent when you sign in again.'
        : 'Alerts keep working without an account.',
      actions: [{ id: 'signOut', label: 'Sign out' }],
    });
    if (actionId) await session.signOut();
  }

  async function confirmDeletion() {
    const actionId = await showDialog({
      title: 'Delete your account?',
      message:
        'Your account and votes are removed for good. Your reports stay on the map, from a “deleted user”.',
      actions: [
        { id: 'delete', label: 'Delete account', variant: 'destructive' },
      ],
    });
    if (actionId) deletion.mutate();
  }

  return (
    <RowGroup>
      <Row
        icon={LogOutIcon}
        color="accent"
        title="Sign out"
        trailing={null}
        onPress={confirmSignOut}
      />
      <Row
        icon={TrashIcon}
        color="redText"
        title="Delete account"
        trailing={
          deletion.isPending && <ActivityIndicator aria-label="Deleting" />
        }
        onPress={deletion.isPending ? undefined : confirmDeletion}
      />
    </RowGroup>
  );
}
