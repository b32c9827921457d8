// `npm run town:generate`: rewrites the practice town's extract from its plan.

import { writeFile } from 'node:fs/promises';
import { buildTown } from './buildTown';
import { encodeOsmPbf } from './osmPbfWriter';
import { PRACTICE_TOWN_PATH } from './practiceTown';

const extract = encodeOsmPbf(buildTown());
await writeFile(PRACTICE_TOWN_PATH, extract);
console.log(`Wrote ${extract.length} bytes to ${PRACTICE_TOWN_PATH}`);
