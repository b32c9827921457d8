// The app's permissions, shown in the simulator and in the phone's system settings.

import type {
  PermissionKind,
  PermissionResult,
} from '../../../packages/mobile/src/platform/types';
import { usePhone, usePhoneState } from './PhoneContext';
import { SegmentedControl } from './SegmentedControl';
import { Switch } from './Switch';

const PERMISSIONS: { kind: PermissionKind; label: string }[] = [
  { kind: 'location', label: 'Location while using' },
  { kind: 'backgroundLocation', label: 'Location always' },
  { kind: 'notifications', label: 'Notifications' },
];
const RESULT_LABELS: Record<PermissionResult, string> = {
  granted: 'Allowed',
  denied: 'Ask',
  blocked: 'Refused',
};

export function PermissionControls() {
  const { setPermissions } = usePhone().phone;
  const permissions = usePhoneState(state => state.permissions);
  return (
    <>
      {PERMISSIONS.map(({ kind, label }) => (
        <SegmentedControl
          key={kind}
          label={label}
          options={RESULT_LABELS}
          value={permissions[kind]}
          onChange={result => setPermissions({ [kind]: result })}
        />
      ))}
      <Switch
        label="Precise location"
        isOn={permissions.isLocationPrecise}
        onChange={isOn => setPermissions({ isLocationPrecise: isOn })}
      />
      <Switch
        label="Location services"
        isOn={permissions.areLocationServicesEnabled}
        onChange={isOn => setPermissions({ areLocationServicesEnabled: isOn })}
      />
    </>
  );
}
