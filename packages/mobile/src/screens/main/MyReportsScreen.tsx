// The user's reports with their status, and the writes that were refused.

import { FlatList, StyleSheet, View } from 'react-native';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Banner } from '../../components/common/Banner';
import { MapPinIcon } from '../../components/common/icons';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen, ScrollScreen } from '../../components/common/Screen';
import { Separator } from '../../components/common/Separator';
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '../../components/common/StateMessage';
import { FailedWriteList } from '../../components/report/FailedWriteList';
import { OwnReportRow } from '../../components/report/OwnReportRow';
import { useContributionsQuery } from '../../hooks/useContributionsQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useContributions, useIsOnline, useUser } from '../../hooks/useStores';
import { spacing } from '../../theme/theme';

export function MyReportsScreen() {
  const user = useUser();
  const isOnline = useIsOnline();
  const reports = useContributions(state => state.reports);
  const { error, isPending, refetch } = useContributionsQuery();
  const refreshProps = usePullToRefresh(refetch);

  if (!user) {
    return (
      <ScrollScreen title="My reports">
        <SignInPrompt message="Sign in to see and edit your reports." />
      </ScrollScreen>
    );
  }

  function renderEmptyState() {
    if (isPending) return <LoadingState label="Loading your reports" />;
    if (error)
      return (
        <ErrorState
          title="Your reports did not load"
          error={error}
          onRetry={refetch}
        />
      );
    return (
      <EmptyState
        icon={MapPinIcon}
        title="No reports yet"
        message="Tap the yellow button on the map to report a camera or a hazard."
      />
    );
  }

  return (
    <Screen title="My reports">
      <FlatList
        data={reports}
        keyExtractor={report => report.id}
        {...refreshProps}
        renderItem={({ item }) => <OwnReportRow report={item} />}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={renderEmptyState()}
        ListHeaderComponent={
          <View style={styles.notices}>
            <OfflineBanner />
            {error && isOnline && reports.length > 0 && (
              <Banner
                tone="amber"
                message="This list may be out of date."
                actions={[{ label: 'Try again', onPress: refetch }]}
              />
            )}
            <FailedWriteList />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
