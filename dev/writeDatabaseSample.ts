// Writes a small SQL dump with rows in every table, which each later release
// must open. Run it once per release that has a new migration:
// npx tsx dev/writeDatabaseSample.ts

import { getTileId } from '@highbeam/shared';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import {
  banUser,
  setModerator,
} from '../packages/server/src/services/accounts/operatorActions';
import { importRegion } from '../packages/server/src/services/region/importRegion';
import { startTestServer } from '../packages/server/test/testServer';
import { sendRequest } from './api/sendRequest';
import { insertUsers } from './insertUsers';
import { runPostgresProgram } from './postgresPrograms';
import { encodeOsmPbf } from './town/osmPbfWriter';

const SAMPLE_PATH = path.join(
  import.meta.dirname,
  'databaseSamples',
  manifest.version
);
const LOGIN = { email: 'sample@example.com', password: 'sample pässword' };
const CENTER = { lat: 51.759248, lng: 19.455983 };

const server = await startTestServer({ mailer: { sendMail: async () => {} } });
const scratchDirectory = await mkdtemp(path.join(tmpdir(), 'highbeam-'));

async function callApi(requestLine: string, token?: string, body?: object) {
  const response = await sendRequest(server.url, requestLine, { token, body });
  if (response.status >= 300) {
    throw new Error(`${requestLine} failed with status ${response.status}`);
  }
  return response.body;
}

async function importPlaces(): Promise<void> {
  const filePath = path.join(scratchDirectory, 'sample.osm.pbf');
  const extract = encodeOsmPbf({
    nodes: [
      { id: 1, ...CENTER, tags: { place: 'city', name: 'Łódź' } },
      { id: 2, ...CENTER, lat: 51.76 },
    ],
    ways: [
      { id: 1, nodeIds: [1, 2], tags: { highway: 'primary', name: 'Długa' } },
    ],
  });
  await writeFile(filePath, extract);
  const { databaseUrl } = server;
  await importRegion({ filePath, databaseUrl, regionDir: null });
}

/** Returns the token of the LOGIN account, and its first camera's id. */
async function createCommunityData() {
  const [first, second, abuser] = await insertUsers(server.context.database, 3);
  const { token } = await callApi('POST /auth/register', undefined, {
    ...LOGIN,
    nickname: 'Żaneta',
    inviteCode: first.inviteCode,
  });
  await setModerator(server.context, LOGIN.email, true);
  await banUser(server.context, abuser.email);
  await callApi('POST /auth/reset-code', undefined, { email: first.email });

  const { camera } = await callApi('POST /cameras', token, {
    ...CENTER,
    type: 'fixed',
    limitKmh: 50,
    directionDeg: 270,
    note: "Za szkołą, by O'Neill's 🚸",
  });
  const { event } = await callApi('POST /events', second.token, {
    ...CENTER,
    type: 'hazard',
    note: 'Gołoledź',
  });
  const { camera: hiddenCamera } = await callApi('POST /cameras', first.token, {
    ...CENTER,
    type: 'radar',
  });
  await callApi('POST /cameras', second.token, { ...CENTER, type: 'mobile' });

  const cameraVote = { targetId: camera.id, targetKind: 'camera', value: 1 };
  const eventVote = { targetId: event.id, targetKind: 'event', value: -1 };
  await callApi('POST /votes', first.token, cameraVote);
  await callApi('POST /votes', second.token, cameraVote);
  await callApi('POST /votes', token, eventVote);
  await callApi(`POST /cameras/${camera.id}/problems`, first.token, {
    kind: 'wrong_limit',
    limitKmh: 70,
  });
  await callApi(`POST /moderation/${hiddenCamera.id}/hide`, token);
  await callApi('DELETE /account', second.token);
  return { token, cameraId: camera.id };
}

try {
  await importPlaces();
  const { token, cameraId } = await createCommunityData();
  const responses: Record<string, unknown> = {};
  for (const requestPath of [
    '/account',
    '/account/reports',
    '/account/votes',
    '/moderation',
    `/cameras/${cameraId}`,
    `/cameras?geohash=${getTileId(CENTER)}`,
    `/events?geohash=${getTileId(CENTER)}`,
    '/search?q=dluga+lodz',
  ]) {
    responses[requestPath] = await callApi(`GET ${requestPath}`, token);
  }
  const dump = await runPostgresProgram('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    `--dbname=${server.databaseUrl}`,
  ]);
  // Comments, blank lines and psql commands are removed, so that pg can run it.
  await writeFile(`${SAMPLE_PATH}.sql`, dump.replace(/^(--.*|\\.*)?\n/gm, ''));
  const expected = { recordedAt: new Date(), login: LOGIN, token, responses };
  await writeFile(
    `${SAMPLE_PATH}.json`,
    `${JSON.stringify(expected, null, 2)}\n`
  );
} finally {
  await server.close();
  await rm(scratchDirectory, { recursive: true });
}
