// Every setting, the account, and the pages that hang off them.

import { COUNTRY_NAMES } from '@highbeam/shared';
import { useQuery } from '@tanstack/react-query';
import {
  BluetoothIcon,
  GlobeIcon,
  InfoIcon,
  MapPinIcon,
} from '../../components/common/icons';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { AccountExitSection } from '../../components/settings/AccountExitSection';
import { AccountSection } from '../../components/settings/AccountSection';
import { AlertSections } from '../../components/settings/AlertSections';
import { DisplaySections } from '../../components/settings/DisplaySections';
import { PermissionSection } from '../../components/settings/PermissionSection';
import { useRuntime } from '../../context/RuntimeContext';
import { useSetting, useUser } from '../../hooks/useStores';
import type { ScreenProps } from '../types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { session } = useRuntime().services;
  const user = useUser();
  const countryCode = useSetting('manualCountryCode');

  // Picks up a changed moderator flag. On failure the last known account stays.
  useQuery({
    queryKey: ['account', user?.id],
    queryFn: () => session.refreshUser().then(() => null),
    enabled: user !== null,
  });

  return (
    <ScrollScreen title="Settings">
      <AccountSection />
      <AlertSections />
      <DisplaySections />
      <PermissionSection />
      <RowGroup>
        <Row
          icon={BluetoothIcon}
          title="Automation guides"
          subtitle="Start drive mode with your car"
          onPress={() => navigation.navigate('AutomationGuides')}
        />
        <Row
          icon={GlobeIcon}
          title="Country rules"
          subtitle="Where camera warnings are restricted"
          onPress={() => navigation.navigate('CountryRules')}
        />
        <Row
          icon={MapPinIcon}
          title="Map country"
          subtitle={
            countryCode
              ? COUNTRY_NAMES[countryCode]
              : 'Shown when your location is unknown'
          }
          onPress={() => navigation.navigate('CountryPicker')}
        />
        <Row
          icon={InfoIcon}
          title="About Highbeam"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {user && <AccountExitSection />}
    </ScrollScreen>
  );
}
