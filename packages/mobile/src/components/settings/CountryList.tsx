// The covered countries by name. Choosing one centres the map on it.

import {
  COUNTRY_NAMES,
  isSupportedCountry,
  type SupportedCountryCode,
} from '@highbeam/shared';
import { FlatList } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useSetting } from '../../hooks/useStores';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';
import { Separator } from '../common/Separator';

const COUNTRY_CODES = Object.keys(COUNTRY_NAMES)
  .filter(isSupportedCountry)
  .sort((first, second) =>
    COUNTRY_NAMES[first].localeCompare(COUNTRY_NAMES[second])
  );

export function CountryList({ onSelected }: { onSelected: () => void }) {
  const { updateSettings } = useRuntime().services.settings;
  const selectedCode = useSetting('manualCountryCode');

  function selectCountry(manualCountryCode: SupportedCountryCode) {
    updateSettings({ manualCountryCode });
    onSelected();
  }

  return (
    <FlatList
      data={COUNTRY_CODES}
      extraData={selectedCode}
      keyExtractor={code => code}
      ItemSeparatorComponent={Separator}
      renderItem={({ item: code }) => (
        <Row
          title={COUNTRY_NAMES[code]}
          trailing={
            code === selectedCode && <Badge label="Selected" tone="accent" />
          }
          onPress={() => selectCountry(code)}
        />
      )}
    />
  );
}
