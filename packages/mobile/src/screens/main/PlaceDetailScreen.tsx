// A search result, with quick ways to route to it and to report there.

import { getDistanceM } from '@highbeam/shared';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { PlusIcon } from '../../components/common/icons';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { RoutingButtons } from '../../components/detail/RoutingButtons';
import { createDestinationMarker } from '../../components/map/markers';
import { MiniMap } from '../../components/map/MiniMap';
import { formatDistance, formatPlaceLocation } from '../../helpers/format';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useDistanceUnit, useDriveState } from '../../hooks/useStores';
import type { ScreenProps } from '../types';

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const { place } = route.params;
  const openReport = useOpenReport();
  const distanceUnit = useDistanceUnit();
  const distanceText = useDriveState(
    ({ position }) =>
      position && formatDistance(getDistanceM(position, place), distanceUnit)
  );

  return (
    <ScrollScreen
      title="Place"
      footer={<RoutingButtons destination={{ ...place, label: place.name }} />}
    >
      <MiniMap
        center={place}
        markers={[createDestinationMarker(place)]}
        height={240}
      />
      <View>
        <AppText role="heading" variant="title">
          {place.name}
        </AppText>
        <AppText color="textSecondary">{formatPlaceLocation(place)}</AppText>
      </View>
      <RowGroup>
        {distanceText !== null && (
          <Row title="Distance from you" value={distanceText} />
        )}
        <Row
          icon={PlusIcon}
          title="Report something here"
          onPress={() => openReport(place)}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
