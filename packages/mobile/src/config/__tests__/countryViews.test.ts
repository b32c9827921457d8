import { findCountryCode } from '@highbeam/shared';
import { COUNTRY_VIEWS } from '../countryViews';

test('each view is centred inside its own country', () => {
  expect(Object.values(COUNTRY_VIEWS).map(findCountryCode)).toEqual(
    Object.keys(COUNTRY_VIEWS)
  );
});
