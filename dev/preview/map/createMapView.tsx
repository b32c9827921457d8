// Binds the preview's render options to the map component that the app is handed.

import type { MapComponent } from '../../../packages/mobile/src/platform/mapTypes';
import { PreviewMap, type MapRenderOptions } from './PreviewMap';

export function createMapView(options: MapRenderOptions): MapComponent {
  return function MapView(props) {
    return <PreviewMap {...props} {...options} />;
  };
}
