// `npm run docs:openapi`: regenerates docs/openapi.json.

import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { buildOpenApiDocument, OPENAPI_PATH } from './openApiDocument';

const json = JSON.stringify(buildOpenApiDocument());
await writeFile(OPENAPI_PATH, await format(json, { parser: 'json' }));
console.log(`Wrote ${OPENAPI_PATH}`);
