// Says what is wrong with a camera.

import {
  PROBLEM_KINDS,
  problemRequestSchema,
  type ProblemKind,
} from '@highbeam/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { SubmitButton } from '../../components/account/SubmitButton';
import { ChipGroup } from '../../components/common/ChipGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { PROBLEM_LABELS } from '../../components/detail/problemLabels';
import { LimitPicker } from '../../components/report/LimitPicker';
import { ReportSummary } from '../../components/report/ReportSummary';
import { useRuntime } from '../../context/RuntimeContext';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import type { ScreenProps } from '../types';

const REVIEW_EFFECT = 'A moderator will take a look.';
const PROBLEM_EFFECTS: Record<ProblemKind, string> = {
  gone: REVIEW_EFFECT,
  wrong_position: REVIEW_EFFECT,
  wrong_limit: 'The limit changes once a moderator has checked it.',
  both_directions:
    'Drivers are alerted in both directions at once. This counts as one of today’s reports.',
};

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  const { camera } = route.params;
  const { contributions } = useRuntime().services;
  const showOutcome = useOutcomeToast();
  const [kind, setKind] = useState<ProblemKind>('gone');
  const [limitKmh, setLimitKmh] = useState<number | null>(null);
  const problem =
    kind === 'wrong_limit' && limitKmh !== null ? { kind, limitKmh } : { kind };
  const submission = useMutation({
    mutationFn: () => contributions.reportProblem(camera.id, problem),
    onSuccess: outcome => showOutcome(outcome, 'Thanks for letting us know.'),
  });
  useCloseWhen(submission.isSuccess && submission.data.status !== 'refused');

  const options = PROBLEM_KINDS.filter(
    value => value !== 'both_directions' || camera.directionDeg !== null
  ).map(value => ({ value, label: PROBLEM_LABELS[value] }));

  return (
    <ScrollScreen
      title="Report problem"
      footer={
        <SubmitButton
          label="Send"
          isDisabled={!problemRequestSchema.safeParse(problem).success}
          isLoading={submission.isPending}
          onPress={submission.mutate}
        />
      }
    >
      <ReportSummary report={camera} status={camera.status} />
      <Section title="What is wrong?" footnote={PROBLEM_EFFECTS[kind]}>
        <ChipGroup
          isStacked
          label="Problem"
          options={options}
          selectedValue={kind}
          onSelect={setKind}
        />
      </Section>
      {kind === 'wrong_limit' && (
        <Section title="Choose the right limit">
          <LimitPicker
            isRequired
            position={camera}
            limitKmh={limitKmh}
            onChange={setLimitKmh}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}
