// Each permission's status. A missing one says what it costs and can be granted.

import { useGrantPermission } from '../../hooks/useGrantPermission';
import { useLocationProblem } from '../../hooks/useLocationProblem';
import { usePermissionStatus } from '../../hooks/useStores';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

interface PermissionRowProps {
  title: string;
  /** What the user loses; null when the permission is granted. */
  problem: string | null;
  onFix: () => void;
}

function PermissionRow({ title, problem, onFix }: PermissionRowProps) {
  if (problem === null)
    return (
      <Row title={title} trailing={<Badge label="Allowed" tone="green" />} />
    );
  return (
    <Row
      title={title}
      subtitle={problem}
      trailing={<Badge label="Turn on" tone="amber" />}
      onPress={onFix}
    />
  );
}

export function PermissionSection() {
  const status = usePermissionStatus();
  const grantPermission = useGrantPermission();
  const locationProblem = useLocationProblem();

  return (
    <Section title="Permissions">
      <RowGroup>
        <PermissionRow
          title="Location"
          problem={locationProblem?.message ?? null}
          onFix={() => locationProblem?.fixAction.onPress()}
        />
        <PermissionRow
          title="Location all the time"
          problem={
            status.backgroundLocation === 'granted'
              ? null
              : 'Drive mode stops when Highbeam leaves the screen.'
          }
          onFix={() =>
            grantPermission(
              status.location === 'granted' ? 'backgroundLocation' : 'location'
            )
          }
        />
        <PermissionRow
          title="Notifications"
          problem={
            status.notifications === 'granted'
              ? null
              : 'Alerts are only spoken and shown in the app.'
          }
          onFix={() => grantPermission('notifications')}
        />
      </RowGroup>
    </Section>
  );
}
