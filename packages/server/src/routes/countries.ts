// GET /countries: the countries in which reports are accepted.

import { COUNTRY_NAMES, type Country } from '@highbeam/shared';
import { Router } from 'express';

const countries: Country[] = Object.entries(COUNTRY_NAMES).map(
  ([code, name]) => ({ code, name, supported: true })
);

export function createCountriesRouter(): Router {
  return Router().get('/countries', (_request, response) => {
    response.set('Cache-Control', 'public, max-age=3600').json({ countries });
  });
}
