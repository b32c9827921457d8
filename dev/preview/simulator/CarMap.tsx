// The car's true position and its drive on a small map, which also places the car.

import { latitudeSchema, longitudeSchema, type LatLng } from '@highbeam/shared';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { MapHandle } from '../../../packages/mobile/src/platform/mapTypes';
import { THEMES } from '../../../packages/mobile/src/theme/theme';
import { isRecordedDrive } from '../../simulation/tracks';
import { usePhone, usePhoneState } from '../controls/PhoneContext';
import { PreviewMap } from '../map/PreviewMap';
import { Section } from './Section';
import { TextForm } from './TextForm';

const INITIAL_ZOOM = 14;
const FIT_MARGIN_PT = 28;

function parsePosition(text: string): LatLng {
  const [lat, lng, ...extraValues] = text.split(/[\s,]+/).map(Number);
  if (
    extraValues.length > 0 ||
    !latitudeSchema.safeParse(lat).success ||
    !longitudeSchema.safeParse(lng).success
  ) {
    throw new Error('Enter a latitude and a longitude, such as 48.137, 11.575');
  }
  return { lat, lng };
}

export function CarMap({ colorScheme }: { colorScheme: 'light' | 'dark' }) {
  const { player, region } = usePhone().phone;
  const { drive, position, headingDeg } = useStore(player.store);
  const hasBaseMap = usePhoneState(state => state.hasBaseMap);
  const mapRef = useRef<MapHandle>(null);
  const points = isRecordedDrive(drive) ? drive.fixes : drive?.points;

  useEffect(() => {
    if (points) mapRef.current?.fitPoints(points, FIT_MARGIN_PT);
  }, [points]);

  const { mutate: placeCarAtText, error } = useMutation({
    async mutationFn(text: string) {
      const center = parsePosition(text);
      player.placeCar(center);
      mapRef.current?.moveCamera({ center }, 0);
    },
  });

  return (
    <Section
      title="Car"
      accessory={<span className="secondary">Click the map to place it</span>}
      error={error}
    >
      <div className="car-map">
        <PreviewMap
          ref={mapRef}
          initialCamera={{
            center: position,
            zoom: INITIAL_ZOOM,
            headingDeg: 0,
          }}
          colorScheme={colorScheme}
          markers={[]}
          userMarker={{
            ...position,
            id: 'car',
            image: headingDeg === null ? 'user_dot' : 'user_arrow',
            rotationDeg: headingDeg ?? undefined,
            opacity: 1,
            zIndex: 1,
          }}
          routeLine={
            points && { points, color: THEMES[colorScheme].colors.accent }
          }
          hasBaseMap={hasBaseMap}
          hasOsmCredit={!region.isPracticeTown}
          isAnimated={false}
          onPress={player.placeCar}
        />
      </div>
      <TextForm
        label="Latitude and longitude"
        placeholder={`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`}
        submitLabel="Place"
        onSubmit={placeCarAtText}
      />
    </Section>
  );
}
