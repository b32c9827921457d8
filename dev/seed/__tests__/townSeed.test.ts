import { CAMERA_TYPES, EVENT_TYPES, listTilesInBounds } from '@highbeam/shared';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../packages/server/test/testServer';
import { loadRegion } from '../../region/loadRegion';
import { indexTargets, replayDrive } from '../../replay/replayDrive';
import { createTrack } from '../../simulation/tracks';
import { MODERATOR_LOGIN, TEST_LOGINS } from '../../testLogins';
import { PRACTICE_TOWN_PATH } from '../../town/practiceTown';
import { seedDatabase } from '../seedDatabase';

const region = await loadRegion(PRACTICE_TOWN_PATH);
let server;
let cameras;
let events;

async function fetchTiles(kind) {
  const geohash = listTilesInBounds(region.bounds).join(',');
  const { body } = await request(server.url)
    .get(`/${kind}`)
    .query({ geohash })
    .expect(200);
  return body[kind];
}

async function signIn({ email, password }) {
  const { body } = await request(server.url)
    .post('/auth/login')
    .send({ email, password })
    .expect(200);
  return body;
}

beforeAll(async () => {
  server = await startTestServer();
  await seedDatabase(server.context, region);
  cameras = await fetchTiles('cameras');
  events = await fetchTiles('events');
});

afterAll(() => server?.close());

describe('the seeded town', () => {
  test.each(TEST_LOGINS)('$nickname can sign in', async login => {
    const { user } = await signIn(login);
    expect(user).toMatchObject({
      nickname: login.nickname,
      isModerator: login.isModerator,
    });
  });

  test('has cameras of every type', () => {
    expect(new Set(cameras.map(camera => camera.type))).toEqual(
      new Set(CAMERA_TYPES)
    );
  });

  test('has live events of every type', () => {
    expect(new Set(events.map(event => event.type))).toEqual(
      new Set(EVENT_TYPES)
    );
  });

  test('has mostly active cameras and some pending ones', () => {
    const pendingCount = cameras.filter(
      camera => camera.status === 'pending'
    ).length;
    expect(pendingCount).toBeGreaterThan(1);
    expect(pendingCount).toBeLessThan(cameras.length / 3);
  });

  test('has one camera in each section of the moderation queue', async () => {
    const { token } = await signIn(MODERATOR_LOGIN);
    const { body } = await request(server.url)
      .get('/moderation')
      .auth(token, { type: 'bearer' });
    expect(body.cameras).toMatchObject([
      { status: 'pending', upVotes: 0, downVotes: 3 },
      { status: 'active', problems: [{ kind: 'wrong_limit' }] },
      { status: 'hidden' },
    ]);
  });
});

describe('the simulator drives', () => {
  const findDrive = driveId => region.drives.find(({ id }) => id === driveId);

  function listAlerts(driveId) {
    const drive = findDrive(driveId);
    const track = createTrack(drive);
    const speedMps = drive.speedKmh / 3.6;
    const fixes = [];
    for (
      let elapsedS = 0;
      elapsedS * speedMps < track.endOffset;
      elapsedS += 1
    ) {
      if (track.isInTunnel(elapsedS * speedMps)) continue;
      const { position, headingDeg } = track.getPose(elapsedS * speedMps);
      fixes.push({
        ...position,
        t: elapsedS * 1000,
        speedMps,
        headingDeg,
        accuracyM: 5,
      });
    }
    const targets = indexTargets([
      ...cameras.map(camera => ({
        ...camera,
        kind: 'camera',
        lastConfirmedAtMs: 0,
      })),
      ...events.map(event => ({
        ...event,
        kind: 'event',
        expiresAtMs: Infinity,
      })),
    ]);
    return replayDrive({
      fixes,
      targets,
      route: drive.destination ? drive.points : null,
    });
  }

  const listSpeech = driveId => listAlerts(driveId).map(alert => alert.speech);

  test('the first drive alerts within 10 seconds', () => {
    expect(listAlerts(region.drives[0].id)[0].t).toBeLessThan(10_000);
  });

  test('the first drive announces exactly one camera', () => {
    expect(listSpeech('first-alert')).toEqual([
      'Speed camera in 400 metres, limit 50',
    ]);
  });

  test('the speeding drive gets a speed warning', () => {
    expect(listAlerts('speeding').map(alert => alert.kind)).toContain(
      'speeding'
    );
  });

  test('the motorway drive announces only the two ends of the section', () => {
    expect(listSpeech('motorway')).toEqual(
      Array(2).fill('Average speed camera in 400 metres, limit 100')
    );
  });

  test('the drive in the opposite direction is silent', () => {
    expect(listAlerts('opposite-direction')).toEqual([]);
  });

  test('the tunnel drive alerts while there are no fixes', () => {
    const drive = findDrive('tunnel');
    const alertOffsetsM = listAlerts('tunnel').map(
      ({ t }) => (t * drive.speedKmh) / 3600
    );
    expect(alertOffsetsM.map(createTrack(drive).isInTunnel)).toEqual([true]);
  });

  test('the hairpin drive announces its camera once, 400 m ahead by road', () => {
    expect(listSpeech('hairpins')).toEqual([
      'Speed camera in 400 metres, limit 40',
    ]);
  });
});
