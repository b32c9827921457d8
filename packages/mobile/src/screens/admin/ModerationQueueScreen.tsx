// The cameras that need a moderator: disputed, with a problem, or hidden.

import {
  CAMERA_DISPUTE_NET_VOTES,
  MAX_MODERATION_SECTION_LENGTH,
  type ModerationCamera,
} from '@highbeam/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { AppText } from '../../components/common/AppText';
import { ShieldCheckIcon } from '../../components/common/icons';
import { PressableSurface } from '../../components/common/PressableSurface';
import { Screen } from '../../components/common/Screen';
import { Separator } from '../../components/common/Separator';
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '../../components/common/StateMessage';
import { Surface } from '../../components/common/Surface';
import { PROBLEM_LABELS } from '../../components/detail/problemLabels';
import { ReportSummary } from '../../components/report/ReportSummary';
import { useRuntime } from '../../context/RuntimeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useUser } from '../../hooks/useStores';
import { hasErrorCode } from '../../services/apiError';
import { spacing } from '../../theme/theme';
import type { ScreenProps } from '../types';

const GROUP_TITLES = [
  'Disputed',
  'Problems reported',
  'Hidden cameras',
] as const;

function getGroupTitle(
  camera: ModerationCamera
): (typeof GROUP_TITLES)[number] {
  if (camera.status === 'hidden') return 'Hidden cameras';
  const isDisputed =
    camera.upVotes - camera.downVotes <= CAMERA_DISPUTE_NET_VOTES;
  return isDisputed ? 'Disputed' : 'Problems reported';
}

function groupCameras(cameras: ModerationCamera[]) {
  return GROUP_TITLES.map(title => ({
    title,
    data: cameras.filter(camera => getGroupTitle(camera) === title),
  })).filter(group => group.data.length > 0);
}

/** The server truncates each group, so a full one may have more cameras. */
function formatGroupSize(cameraCount: number): string {
  return cameraCount < MAX_MODERATION_SECTION_LENGTH
    ? String(cameraCount)
    : `newest ${cameraCount}`;
}

export function ModerationQueueScreen({
  navigation,
}: ScreenProps<'ModerationQueue'>) {
  const { moderation } = useRuntime().services;
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const {
    data: cameras,
    error,
    refetch,
  } = useQuery({
    queryKey: ['moderation', userId],
    queryFn: () => moderation.fetchQueue(),
    enabled: userId !== undefined,
  });
  const refreshProps = usePullToRefresh(refetch);

  // The moderator flag was revoked: Settings reloads the account and drops its link.
  useEffect(() => {
    if (hasErrorCode(error, 'forbidden'))
      void queryClient.invalidateQueries({ queryKey: ['account'] });
  }, [error, queryClient]);

  function renderEmptyState() {
    if (userId === undefined)
      return (
        <SignInPrompt message="Sign in as a moderator to see the queue." />
      );
    if (error)
      return (
        <ErrorState
          title="The queue did not load"
          error={error}
          onRetry={refetch}
        />
      );
    if (!cameras) return <LoadingState label="Loading the queue" />;
    return (
      <EmptyState
        icon={ShieldCheckIcon}
        title="Nothing to review"
        message="Cameras appear here when drivers dispute them or report a problem."
      />
    );
  }

  return (
    <Screen title="Moderation queue">
      <SectionList
        sections={cameras && !error ? groupCameras(cameras) : []}
        keyExtractor={camera => camera.id}
        {...refreshProps}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={renderEmptyState()}
        renderSectionHeader={({ section }) => (
          <Surface color="grouped" style={styles.groupHeader}>
            <AppText role="heading" variant="label">
              {section.title} ({formatGroupSize(section.data.length)})
            </AppText>
          </Surface>
        )}
        renderItem={({ item: camera }) => (
          <PressableSurface
            onPress={() => navigation.navigate('ModerationReview', { camera })}
            style={styles.row}
          >
            <ReportSummary
              report={camera}
              status={camera.status}
              caption={`${camera.upVotes} up · ${camera.downVotes} down`}
            />
            {camera.problems.length > 0 && (
              <AppText variant="secondary" color="textSecondary">
                {[
                  ...new Set(
                    camera.problems.map(({ kind }) => PROBLEM_LABELS[kind])
                  ),
                ].join(' · ')}
              </AppText>
            )}
          </PressableSurface>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { gap: spacing.sm, padding: spacing.lg },
});
