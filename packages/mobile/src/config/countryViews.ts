// The map view that shows each covered country on a phone.

import type { LatLng, SupportedCountryCode } from '@highbeam/shared';

interface CountryView extends LatLng {
  zoom: number;
}

export const DEFAULT_VIEW: CountryView = { lat: 49, lng: 9, zoom: 3.5 };

export const COUNTRY_VIEWS: Record<SupportedCountryCode, CountryView> = {
  AD: { lat: 42.54, lng: 1.58, zoom: 10 },
  AR: { lat: -36.5, lng: -63.6, zoom: 4 },
  AT: { lat: 47.6, lng: 13.4, zoom: 5.7 },
  AU: { lat: -27, lng: 134, zoom: 3.3 },
  BE: { lat: 50.6, lng: 4.5, zoom: 6.9 },
  BG: { lat: 42.7, lng: 25.4, zoom: 6.1 },
  BR: { lat: -14.2, lng: -52, zoom: 3.4 },
  CA: { lat: 54, lng: -96, zoom: 2.7 },
  CL: { lat: -35.7, lng: -71.5, zoom: 4 },
  CO: { lat: 4.6, lng: -73.5, zoom: 5 },
  CZ: { lat: 49.8, lng: 15.5, zoom: 6.1 },
  DE: { lat: 51.2, lng: 10.4, zoom: 5.4 },
  DK: { lat: 56, lng: 10.5, zoom: 6.3 },
  EE: { lat: 58.6, lng: 25, zoom: 6.1 },
  ES: { lat: 40.2, lng: -3.2, zoom: 5.1 },
  FI: { lat: 64.5, lng: 26, zoom: 4.3 },
  FR: { lat: 46.6, lng: 2.2, zoom: 5.1 },
  GB: { lat: 54.3, lng: -3, zoom: 4.9 },
  GR: { lat: 38.6, lng: 23.4, zoom: 5.7 },
  HR: { lat: 44.7, lng: 15.6, zoom: 6 },
  HU: { lat: 47.2, lng: 19.5, zoom: 6.1 },
  IE: { lat: 53.4, lng: -8.1, zoom: 6.2 },
  IS: { lat: 64.9, lng: -19, zoom: 5.4 },
  IT: { lat: 42.3, lng: 12.5, zoom: 5.1 },
  LT: { lat: 55.2, lng: 23.9, zoom: 6.2 },
  LU: { lat: 49.8, lng: 6.1, zoom: 8.8 },
  LV: { lat: 56.9, lng: 24.6, zoom: 6 },
  MT: { lat: 35.93, lng: 14.38, zoom: 10 },
  MX: { lat: 23.6, lng: -102, zoom: 3.9 },
  NL: { lat: 52.2, lng: 5.3, zoom: 6.7 },
  NO: { lat: 64.5, lng: 12.5, zoom: 3.8 },
  NZ: { lat: -41, lng: 172.8, zoom: 4.7 },
  PL: { lat: 52, lng: 19.1, zoom: 5.5 },
  PT: { lat: 39.6, lng: -8, zoom: 6.1 },
  RO: { lat: 45.9, lng: 25, zoom: 5.6 },
  RS: { lat: 44.1, lng: 20.9, zoom: 6.4 },
  SE: { lat: 62, lng: 16.5, zoom: 4 },
  SI: { lat: 46.1, lng: 15, zoom: 7.1 },
  SK: { lat: 48.7, lng: 19.7, zoom: 6.3 },
  UA: { lat: 48.8, lng: 31.2, zoom: 4.7 },
  US: { lat: 39.5, lng: -97, zoom: 3 },
  ZA: { lat: -29, lng: 24.7, zoom: 4.8 },
};
