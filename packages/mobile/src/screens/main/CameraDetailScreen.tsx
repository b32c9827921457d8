// Everything known about a camera, with voting, problems and routing.

import { getCameraLimit } from '@highbeam/shared';
import { Banner } from '../../components/common/Banner';
import {
  CloudOffIcon,
  FlagIcon,
  MapPinIcon,
} from '../../components/common/icons';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '../../components/common/StateMessage';
import { ReportOverview } from '../../components/detail/ReportOverview';
import { RoutingButtons } from '../../components/detail/RoutingButtons';
import { VoteSection } from '../../components/detail/VoteSection';
import { formatDate } from '../../helpers/dates';
import {
  formatDirection,
  formatLimit,
  REPORT_TYPE_LABELS,
  UNKNOWN_VALUE_TEXT,
} from '../../helpers/format';
import { useCameraDetail } from '../../hooks/useCameraDetail';
import { useIsOwnReport, useUser } from '../../hooks/useStores';
import type { ScreenProps } from '../types';

export function CameraDetailScreen({
  navigation,
  route,
}: ScreenProps<'CameraDetail'>) {
  const { cameraId } = route.params;
  const { camera, detail, error, isRemoved, refetch } =
    useCameraDetail(cameraId);
  const user = useUser();
  const isOwn = useIsOwnReport(cameraId);

  if (isRemoved) {
    return (
      <ScrollScreen title="Camera">
        <EmptyState
          icon={MapPinIcon}
          title="No longer on the map"
          message="This camera was deleted, or hidden by a moderator."
        />
      </ScrollScreen>
    );
  }
  if (!camera) {
    return (
      <ScrollScreen title="Camera">
        {error ? (
          <ErrorState
            title="The camera did not load"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <LoadingState label="Loading the camera" />
        )}
      </ScrollScreen>
    );
  }

  const limit = getCameraLimit(camera);
  const submitter = isOwn ? user?.nickname : detail?.submitter;
  return (
    <ScrollScreen
      title="Camera"
      footer={
        <RoutingButtons
          destination={{ ...camera, label: REPORT_TYPE_LABELS[camera.type] }}
        />
      }
    >
      {error && (
        <Banner
          icon={CloudOffIcon}
          message="Showing saved details. The votes and the submitter did not load."
          actions={[{ label: 'Try again', onPress: refetch }]}
        />
      )}
      <ReportOverview
        report={camera}
        status={camera.isQueued ? 'waiting' : camera.status}
        note={detail?.note}
      />
      <VoteSection target={camera} totals={detail} />
      <RowGroup>
        <Row title="Limit" value={limit ? formatLimit(limit) : 'Not known'} />
        <Row title="Direction" value={formatDirection(camera.directionDeg)} />
        <Row
          title="Last confirmed"
          value={formatDate(camera.lastConfirmedAtMs)}
        />
        <Row title="Reported by" value={submitter ?? UNKNOWN_VALUE_TEXT} />
        <Row
          icon={FlagIcon}
          color="accent"
          title="Report problem"
          onPress={() => navigation.navigate('ReportProblem', { camera })}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
