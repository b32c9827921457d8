// Who is signed in, and what they can open. Signed out, an invitation to sign in.

import { useNavigation } from '@react-navigation/native';
import { useContributions, useUser } from '../../hooks/useStores';
import {
  GiftIcon,
  ListIcon,
  ShieldCheckIcon,
  UserRoundIcon,
} from '../common/icons';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

function useReportsSubtitle(): string | undefined {
  const failedCount = useContributions(state => state.failedWrites.length);
  const queuedCount = useContributions(state => state.queuedWriteCount);
  if (failedCount > 0) return `${failedCount} not sent`;
  return queuedCount > 0 ? `${queuedCount} waiting to send` : undefined;
}

export function AccountSection() {
  const navigation = useNavigation();
  const user = useUser();
  const reportsSubtitle = useReportsSubtitle();

  if (!user) {
    return (
      <RowGroup>
        <Row
          icon={UserRoundIcon}
          title="Sign in"
          subtitle="Report, vote and invite. Alerts need no account."
          onPress={() => navigation.navigate('SignIn')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <Row icon={UserRoundIcon} title={user.nickname} subtitle={user.email} />
      <Row
        icon={ListIcon}
        title="My reports"
        subtitle={reportsSubtitle}
        onPress={() => navigation.navigate('MyReports')}
      />
      <Row
        icon={GiftIcon}
        title="Invite friends"
        onPress={() => navigation.navigate('Invite')}
      />
      {user.isModerator && (
        <Row
          icon={ShieldCheckIcon}
          title="Moderation queue"
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
    </RowGroup>
  );
}
