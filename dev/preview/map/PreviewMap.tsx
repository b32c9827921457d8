// The app's map component on MapLibre. The simulator uses it for its own map too.

import type { LatLng } from '@highbeam/shared';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { MapViewProps } from '../../../packages/mobile/src/platform/mapTypes';
import { MAP_PALETTES } from './mapPalette';
import { createMapStyle } from './mapStyle';
import { MarkerView } from './MarkerView';
import { mountMap, type MountedMap } from './mountMap';
import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export interface MapRenderOptions {
  hasBaseMap: boolean;
  isAnimated: boolean;
  hasOsmCredit: boolean;
}

interface PreviewMapProps extends MapViewProps, MapRenderOptions {
  onPress?: (position: LatLng) => void;
}

export function PreviewMap({ ref, ...props }: PreviewMapProps) {
  const { colorScheme, hasBaseMap, markers, userMarker } = props;
  const { top, right, bottom, left } = props.padding ?? NO_PADDING;
  const { points, color } = props.routeLine ?? {};
  const containerRef = useRef<HTMLDivElement>(null);
  const mountedMapRef = useRef<MountedMap>(null);
  const [map, setMap] = useState<MountedMap['map']>();

  // The map and the markers outlive a render, so they call the latest handlers.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  const handleMarkerPress = useCallback(
    (markerId: string) => propsRef.current.onMarkerPress?.(markerId),
    []
  );

  useLayoutEffect(() => {
    const {
      initialCamera,
      isInteractive = true,
      isAnimated,
    } = propsRef.current;
    const mountedMap = mountMap({
      container: containerRef.current!,
      initialCamera,
      isInteractive,
      isAnimated,
      onViewportChange: viewport =>
        propsRef.current.onViewportChange?.(viewport),
      onUserPan: () => propsRef.current.onUserPan?.(),
      onPress: position => propsRef.current.onPress?.(position),
      onLongPress: position => propsRef.current.onLongPress?.(position),
    });
    mountedMapRef.current = mountedMap;
    setMap(mountedMap.map);
    return mountedMap.unmount;
  }, []);

  useLayoutEffect(() => {
    const routeLine = points && color ? { points, color } : null;
    mountedMapRef.current?.setStyle(
      createMapStyle({ colorScheme, hasBaseMap, routeLine })
    );
  }, [colorScheme, hasBaseMap, points, color]);

  useLayoutEffect(() => {
    mountedMapRef.current?.camera.setPadding({ top, right, bottom, left });
  }, [top, right, bottom, left]);

  useImperativeHandle(ref, () => mountedMapRef.current!.camera, []);

  return (
    <div
      className="map"
      style={{ colorScheme, background: MAP_PALETTES[colorScheme].background }}
    >
      <div
        ref={containerRef}
        data-testid="map"
        data-route-point-count={points?.length ?? 0}
      />
      {map &&
        markers.map(marker => (
          <MarkerView
            key={marker.id}
            map={map}
            onPress={props.onMarkerPress && handleMarkerPress}
            {...marker}
          />
        ))}
      {map && userMarker && (
        <MarkerView map={map} isAnimated={props.isAnimated} {...userMarker} />
      )}
      {props.hasOsmCredit && (
        <small className="map-credit" style={{ left, bottom }}>
          © OpenStreetMap contributors
        </small>
      )}
    </div>
  );
}
