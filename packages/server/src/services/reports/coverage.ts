// Finds a report's country, and refuses positions outside the covered set.

import {
  findCountryCode,
  isSupportedCountry,
  NOT_COVERED_MESSAGE,
  type LatLng,
  type SupportedCountryCode,
} from '@highbeam/shared';
import { ServiceError } from '../../errors';

export function requireCoveredCountry(position: LatLng): SupportedCountryCode {
  const countryCode = findCountryCode(position);
  if (!isSupportedCountry(countryCode)) {
    throw new ServiceError('not_covered', NOT_COVERED_MESSAGE);
  }
  return countryCode;
}
