// `npm run dev [-- --region FILE.osm.pbf] [--empty]`: the server and the simulator.

import { parseArgs } from 'node:util';
import { startDevServer } from './server/startDevServer';
import { PRACTICE_TOWN_PATH } from './town/practiceTown';

try {
  const { values } = parseArgs({
    options: {
      region: { type: 'string', default: PRACTICE_TOWN_PATH },
      empty: { type: 'boolean', default: false },
    },
  });
  const devServer = await startDevServer({
    filePath: values.region,
    isSeeded: !values.empty,
    onStatus: console.log,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      await devServer.close();
      process.exit(0);
    });
  }
  console.log(`\nHighbeam is running at ${devServer.urls.join(' and ')}`);
  console.log('Open it in a browser. Ctrl-C stops it.');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
