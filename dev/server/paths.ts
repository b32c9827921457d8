// Where the preview and the browser tests keep generated files.

import path from 'node:path';

export const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../.cache');
