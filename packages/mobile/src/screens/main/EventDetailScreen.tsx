// A road event with its expiry, voting and routing. It never names its author.

import { useCallback } from 'react';
import { ClockIcon, FlagIcon } from '../../components/common/icons';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/StateMessage';
import { ReportOverview } from '../../components/detail/ReportOverview';
import { RoutingButtons } from '../../components/detail/RoutingButtons';
import { VoteSection } from '../../components/detail/VoteSection';
import { useDialog } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import { formatClockTime, formatRelativeTime } from '../../helpers/dates';
import { formatDirection, REPORT_TYPE_LABELS } from '../../helpers/format';
import { useCastVote } from '../../hooks/useCastVote';
import { useIsOwnReport } from '../../hooks/useStores';
import { useTargetQuery } from '../../hooks/useTargetQuery';
import type { ScreenProps } from '../types';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { eventId } = route.params;
  const { clock } = useRuntime().platform;
  const showDialog = useDialog();
  const isOwn = useIsOwnReport(eventId);
  const castVote = useCastVote({ id: eventId, kind: 'event' });
  const { event, record } = useTargetQuery(
    useCallback(
      targets => ({
        event: targets.findTarget(eventId),
        record: targets.findEvent(eventId),
      }),
      [eventId]
    )
  );

  async function reportProblem() {
    const actionId = await showDialog({
      title: 'Is this report wrong?',
      message:
        'This counts as a vote against it. Enough of those take it off the map.',
      actions: [{ id: 'voteDown', label: 'It is wrong or gone' }],
    });
    if (actionId) await castVote(-1);
  }

  if (event?.kind !== 'event') {
    return (
      <ScrollScreen title="Road event">
        <EmptyState
          icon={ClockIcon}
          title="This report has ended"
          message="It expired, was deleted, or drivers said that it is gone."
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title="Road event"
      footer={
        <RoutingButtons
          destination={{ ...event, label: REPORT_TYPE_LABELS[event.type] }}
        />
      }
    >
      <ReportOverview
        report={event}
        status={event.isQueued ? 'waiting' : 'live'}
        note={record?.note}
      />
      <VoteSection target={event} totals={record} />
      <RowGroup>
        <Row title="Direction" value={formatDirection(event.directionDeg)} />
        {record && (
          <Row
            title="Seen at"
            value={formatClockTime(Date.parse(record.createdAt))}
          />
        )}
        <Row
          title="Expires"
          value={`${formatClockTime(event.expiresAtMs)}, ${formatRelativeTime(event.expiresAtMs, clock.now())}`}
        />
        {!isOwn && (
          <Row
            icon={FlagIcon}
            color="accent"
            title="Report problem"
            onPress={reportProblem}
          />
        )}
      </RowGroup>
    </ScrollScreen>
  );
}
