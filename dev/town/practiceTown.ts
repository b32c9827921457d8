// Where the practice town's extract is stored.

import path from 'node:path';

export const PRACTICE_TOWN_PATH = path.join(
  import.meta.dirname,
  'practice-town.osm.pbf'
);
