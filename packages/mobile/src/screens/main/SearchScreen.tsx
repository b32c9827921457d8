// Finds a destination as the user types, and lists recent ones before that.

import { MIN_SEARCH_LENGTH, type Place } from '@highbeam/shared';
import { useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import {
  ClockIcon,
  MapPinIcon,
  SearchIcon,
} from '../../components/common/icons';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Separator } from '../../components/common/Separator';
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '../../components/common/StateMessage';
import { SearchInput } from '../../components/route/SearchInput';
import { useRuntime } from '../../context/RuntimeContext';
import { formatPlaceLocation } from '../../helpers/format';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { spacing } from '../../theme/theme';
import type { ScreenProps } from '../types';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { search } = useRuntime().services;
  const recentPlaces = useStore(search.store, state => state.recentPlaces);
  const [text, setText] = useState('');
  const query = text.trim();
  const isSearching = query.length >= MIN_SEARCH_LENGTH;
  const results = usePlaceSearch(query);

  function openPlace(place: Place) {
    Keyboard.dismiss();
    search.addRecentPlace(place);
    navigation.navigate('PlaceDetail', { place });
  }

  function renderEmptyState() {
    if (!isSearching)
      return (
        <EmptyState
          icon={SearchIcon}
          title="Where to?"
          message={`Type at least ${MIN_SEARCH_LENGTH} letters of a town, street or place.`}
        />
      );
    if (results.isLoading) return <LoadingState label="Searching" />;
    if (results.error)
      return (
        <ErrorState
          title="Search is unavailable"
          error={results.error}
          onRetry={results.refetch}
        />
      );
    return (
      <EmptyState
        icon={MapPinIcon}
        title="No places found"
        message="Check the spelling, or add the town’s name."
      />
    );
  }

  const recentHeader = (
    <View style={styles.recentHeader}>
      <AppText role="heading" variant="label">
        Recent
      </AppText>
      <Button
        label="Clear"
        variant="plain"
        onPress={search.clearRecentPlaces}
      />
    </View>
  );

  return (
    <Screen title={<SearchInput text={text} onChange={setText} />}>
      <FlatList
        data={isSearching ? results.places : recentPlaces}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={place => place.id}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={renderEmptyState()}
        ListHeaderComponent={
          !isSearching && recentPlaces.length > 0 ? recentHeader : null
        }
        renderItem={({ item: place }) => (
          <Row
            icon={isSearching ? MapPinIcon : ClockIcon}
            title={place.name}
            subtitle={formatPlaceLocation(place)}
            onPress={() => openPlace(place)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  recentHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
  },
});
