// The settings that decide when and how alerts are given.

import { convertFromKmh, REPORT_TYPES } from '@highbeam/shared';
import { useNavigation } from '@react-navigation/native';
import { ALERT_DISTANCES_M, MAX_TOLERANCE_KMH } from '../../config/settings';
import { useRuntime } from '../../context/RuntimeContext';
import { formatDistance } from '../../helpers/format';
import { useDistanceUnit, useSetting } from '../../hooks/useStores';
import { ChipGroup } from '../common/ChipGroup';
import { Icon } from '../common/Icon';
import { MinusIcon, PlusIcon, VolumeIcon } from '../common/icons';
import { RoundButton } from '../common/RoundButton';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

function ToleranceRow() {
  const { updateSettings } = useRuntime().services.settings;
  const toleranceKmh = useSetting('toleranceKmh');
  const mphSuffix =
    useSetting('units') === 'mph'
      ? ` (${convertFromKmh(toleranceKmh, 'mph').toFixed(1)} mph)`
      : '';
  return (
    <Row
      title="Speed tolerance"
      subtitle={`${toleranceKmh} km/h${mphSuffix} over the limit`}
      trailing={
        <>
          <RoundButton
            color="card"
            icon={MinusIcon}
            label="Decrease tolerance"
            isDisabled={toleranceKmh <= 0}
            onPress={() => updateSettings({ toleranceKmh: toleranceKmh - 1 })}
          />
          <RoundButton
            color="card"
            icon={PlusIcon}
            label="Increase tolerance"
            isDisabled={toleranceKmh >= MAX_TOLERANCE_KMH}
            onPress={() => updateSettings({ toleranceKmh: toleranceKmh + 1 })}
          />
        </>
      }
    />
  );
}

export function AlertSections() {
  const navigation = useNavigation();
  const { drive, services } = useRuntime();
  const { updateSettings } = services.settings;
  const distanceUnit = useDistanceUnit();
  const selectedDistanceM = useSetting('alertDistanceM');
  const isEarlierAtSpeed = useSetting('earlierAtSpeed');
  const isVoiceOn = useSetting('voice');
  const categoryCount = useSetting('categories').length;
  const distanceOptions = ALERT_DISTANCES_M.map(value => ({
    value,
    label: formatDistance(value, distanceUnit),
  }));

  return (
    <>
      <Section title="Alert distance">
        <ChipGroup
          label="Alert distance"
          options={distanceOptions}
          selectedValue={selectedDistanceM}
          onSelect={alertDistanceM => updateSettings({ alertDistanceM })}
        />
      </Section>
      <Section title="Alerts">
        <RowGroup>
          <SwitchRow
            title="Earlier at speed"
            subtitle="At least 15 seconds of warning"
            isOn={isEarlierAtSpeed}
            onChange={earlierAtSpeed => updateSettings({ earlierAtSpeed })}
          />
          <ToleranceRow />
          <Row
            title="Alert categories"
            value={
              categoryCount === REPORT_TYPES.length
                ? 'All'
                : `${categoryCount} of ${REPORT_TYPES.length}`
            }
            onPress={() => navigation.navigate('AlertCategories')}
          />
          <SwitchRow
            title="Voice alerts"
            subtitle="When off, only a chime sounds"
            isOn={isVoiceOn}
            onChange={voice => updateSettings({ voice })}
          />
          <Row
            color="accent"
            title="Test the voice"
            trailing={<Icon icon={VolumeIcon} color="accent" />}
            onPress={drive.playVoiceTest}
          />
        </RowGroup>
      </Section>
    </>
  );
}
