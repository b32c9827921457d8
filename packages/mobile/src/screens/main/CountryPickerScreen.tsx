// Chooses the country that the map shows when there is no location.

import { Screen } from '../../components/common/Screen';
import { CountryList } from '../../components/settings/CountryList';
import type { ScreenProps } from '../types';

export function CountryPickerScreen({
  navigation,
}: ScreenProps<'CountryPicker'>) {
  return (
    <Screen title="Map country">
      <CountryList onSelected={navigation.goBack} />
    </Screen>
  );
}
