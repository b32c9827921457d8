// The two ways to go somewhere: Highbeam's own route, or another navigator.

import { useNavigation } from '@react-navigation/native';
import type { Destination } from '../../services/types';
import { Button } from '../common/Button';
import { RouteIcon } from '../common/icons';
import { HandoffRow } from '../route/HandoffRow';

export function RoutingButtons({
  destination: { lat, lng, label },
}: {
  destination: Destination;
}) {
  const navigation = useNavigation();
  const destination = { lat, lng, label };
  return (
    <HandoffRow destination={destination}>
      <Button
        icon={RouteIcon}
        label="Route here"
        onPress={() => navigation.navigate('RoutePreview', { destination })}
      />
    </HandoffRow>
  );
}
