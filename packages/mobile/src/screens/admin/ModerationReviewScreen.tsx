// One camera under review: its place, the reasons given, and a moderator's actions.

import { getCameraLimit } from '@highbeam/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { CheckIcon, EyeOffIcon } from '../../components/common/icons';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { PROBLEM_LABELS } from '../../components/detail/problemLabels';
import { ReportOverview } from '../../components/detail/ReportOverview';
import { CorrectionForm } from '../../components/report/CorrectionForm';
import { useDialog } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import { formatCount, formatLimit } from '../../helpers/format';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { getErrorMessage } from '../../services/apiError';
import type { ScreenProps } from '../types';

interface ModerationAction {
  sendRequest: () => Promise<void>;
  result: 'hidden' | 'restored' | 'corrected';
}

export function ModerationReviewScreen({
  route,
}: ScreenProps<'ModerationReview'>) {
  const { camera } = route.params;
  const { moderation, toasts } = useRuntime().services;
  const queryClient = useQueryClient();
  const showDialog = useDialog();
  const {
    mutate: runAction,
    error,
    isPending,
    isSuccess,
    variables: latestAction,
  } = useMutation({
    mutationFn: (action: ModerationAction) => action.sendRequest(),
    onSuccess: (_data, { result }) =>
      toasts.showToast({ message: `Camera ${result}`, tone: 'success' }),
    // A refusal can also mean that the queue is out of date.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: ['moderation'] }),
  });
  const pendingResult = isPending ? latestAction.result : null;
  useCloseWhen(isSuccess);

  async function confirmHide() {
    const actionId = await showDialog({
      title: 'Hide this camera?',
      message:
        'Drivers will no longer see it or be alerted. You can restore it later.',
      actions: [{ id: 'hide', label: 'Hide camera', variant: 'destructive' }],
    });
    if (actionId)
      runAction({
        sendRequest: () => moderation.hideCamera(camera.id),
        result: 'hidden',
      });
  }

  async function confirmRestore() {
    const actionId = await showDialog({
      title: 'Restore this camera?',
      message:
        'It becomes active, and its down-votes and problems are cleared.',
      actions: [{ id: 'restore', label: 'Restore camera' }],
    });
    if (actionId)
      runAction({
        sendRequest: () => moderation.restoreCamera(camera.id),
        result: 'restored',
      });
  }

  const footer = (
    <>
      {error && <Banner tone="red" message={getErrorMessage(error)} />}
      <ButtonRow>
        {camera.status !== 'hidden' && (
          <Button
            icon={EyeOffIcon}
            label="Hide"
            variant="destructive"
            isDisabled={isPending}
            isLoading={pendingResult === 'hidden'}
            onPress={confirmHide}
          />
        )}
        <Button
          icon={CheckIcon}
          label="Restore"
          isDisabled={isPending}
          isLoading={pendingResult === 'restored'}
          onPress={confirmRestore}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScrollScreen title="Review camera" footer={footer}>
      <ReportOverview
        report={camera}
        status={camera.status}
        note={camera.note}
      />
      <Section title="What drivers say">
        <RowGroup>
          <Row
            title="Votes"
            value={`${camera.upVotes} up · ${camera.downVotes} down`}
          />
          {camera.problems.map(({ kind, limitKmh, count }) => {
            const limit = getCameraLimit({ ...camera, limitKmh });
            return (
              <Row
                key={`${kind}:${limitKmh}`}
                title={PROBLEM_LABELS[kind]}
                subtitle={limit ? `Should be ${formatLimit(limit)}` : undefined}
                value={formatCount(count, 'driver')}
              />
            );
          })}
          <Row title="Reported by" value={camera.submitter} />
        </RowGroup>
      </Section>
      <CorrectionForm
        camera={camera}
        isSaving={pendingResult === 'corrected'}
        isDisabled={isPending}
        onSave={correction =>
          runAction({
            sendRequest: () => moderation.correctCamera(camera.id, correction),
            result: 'corrected',
          })
        }
      />
    </ScrollScreen>
  );
}
