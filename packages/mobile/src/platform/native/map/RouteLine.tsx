// The route's polyline.

import { memo } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapViewProps } from '../../mapTypes';
import { convertToCoordinate } from './mapConversions';

const STROKE_WIDTH_PT = 6;

export const RouteLine = memo(function RouteLine({
  points,
  color,
}: NonNullable<MapViewProps['routeLine']>) {
  return (
    <Polyline
      coordinates={points.map(convertToCoordinate)}
      strokeColor={color}
      strokeWidth={STROKE_WIDTH_PT}
    />
  );
});
