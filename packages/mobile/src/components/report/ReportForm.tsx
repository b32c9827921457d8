// The page that creates or edits a report. It asks before discarding changes.

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useDialog } from '../../context/DialogContext';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useDuplicateOffer } from '../../hooks/useDuplicateOffer';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import type { ReportDraft, WriteOutcome } from '../../services/types';
import { SubmitButton } from '../account/SubmitButton';
import { Banner } from '../common/Banner';
import { InfoIcon } from '../common/icons';
import { ScrollScreen } from '../common/Screen';
import { ReportFields, type ReportFieldsProps } from './ReportFields';
import { createReportFormValues, reportFormSchema } from './reportFormSchema';

const INVALID_POSITION_MESSAGE =
  'The pin is off the map. Move it onto the road, then try again.';

interface ReportFormProps extends ReportFieldsProps {
  title: string;
  notice?: string;
  submitLabel: string;
  sentMessage: string;
  initialDraft: ReportDraft;
  onSubmit: (draft: ReportDraft) => Promise<WriteOutcome>;
}

export function ReportForm({
  title,
  notice,
  submitLabel,
  sentMessage,
  initialDraft,
  onSubmit,
  ...fieldsProps
}: ReportFormProps) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showOutcome = useOutcomeToast();
  const offerAlternatives = useDuplicateOffer();
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({
    defaultValues: createReportFormValues(initialDraft),
    mode: 'onChange',
    resolver: zodResolver(reportFormSchema),
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    const actionId = await showDialog({
      title: 'Discard your changes?',
      actions: [{ id: 'discard', label: 'Discard', variant: 'destructive' }],
      dismissLabel: 'Keep editing',
    });
    if (actionId) navigation.dispatch(data.action);
  });

  useCloseWhen(isFinished);

  async function sendDraft(draft: ReportDraft) {
    const outcome = await onSubmit(draft);
    if (outcome.status !== 'refused') {
      showOutcome(outcome, sentMessage);
      setIsFinished(true);
    } else if (outcome.error.camera) {
      setIsFinished(
        await offerAlternatives(outcome.error.camera, draft.directionDeg)
      );
    } else {
      form.setError('root', { message: outcome.error.message });
    }
  }

  const submitForm = useExclusiveAction(form.handleSubmit(sendDraft));

  const errorMessage = errors.position
    ? INVALID_POSITION_MESSAGE
    : errors.root?.message;
  const footer = (
    <>
      {errorMessage !== undefined && (
        <Banner tone="red" message={errorMessage} />
      )}
      <SubmitButton
        label={submitLabel}
        isLoading={isSubmitting || isFinished}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen title={title} footer={footer}>
        {notice !== undefined && (
          <Banner tone="accent" icon={InfoIcon} message={notice} />
        )}
        <ReportFields {...fieldsProps} />
      </ScrollScreen>
    </FormProvider>
  );
}
