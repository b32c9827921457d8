import { expect, test } from 'vitest';
import { createNode, loadFixtureRegion } from './extractFixture';

const [SOUTH_ID, CAMERA_ID, NORTH_ID] = [1, 2, 3];

function createEnforcement(fromId, enforcement = 'maxspeed') {
  return {
    id: fromId,
    members: [
      { type: 'node', id: fromId, role: 'from' },
      { type: 'node', id: CAMERA_ID, role: 'device' },
    ],
    tags: { type: 'enforcement', enforcement },
  };
}

/** Loads a camera on, or `eastM` beside, a road that is drawn from south to north. */
async function loadCamera({
  cameraTags = {},
  roadTags = {},
  relations = [],
  eastM = 0,
}) {
  const nodeIds =
    eastM === 0 ? [SOUTH_ID, CAMERA_ID, NORTH_ID] : [SOUTH_ID, NORTH_ID];
  const { cameras } = await loadFixtureRegion({
    nodes: [
      createNode(SOUTH_ID, 0, -1000),
      createNode(CAMERA_ID, eastM, 0, {
        highway: 'speed_camera',
        ...cameraTags,
      }),
      createNode(NORTH_ID, 0, 1000),
    ],
    ways: [{ id: 1, nodeIds, tags: { highway: 'primary', ...roadTags } }],
    relations,
  });
  expect(cameras).toHaveLength(1);
  return cameras[0];
}

test('prefers the camera’s limit to the road’s', async () => {
  const camera = await loadCamera({
    cameraTags: { maxspeed: '30 mph' },
    roadTags: { maxspeed: '80' },
  });
  expect(camera.limitKmh).toBe(50);
});

test('takes the road’s limit when the camera has none', async () => {
  const camera = await loadCamera({ roadTags: { maxspeed: '80' } });
  expect(camera.limitKmh).toBe(80);
});

test('ignores the ambiguous direction tag', async () => {
  const camera = await loadCamera({ cameraTags: { direction: '180' } });
  expect(camera.directionDeg).toBeNull();
});

test('takes the direction from an enforcement relation', async () => {
  const camera = await loadCamera({ relations: [createEnforcement(NORTH_ID)] });
  expect(camera.directionDeg).toBe(180);
});

test('gives a roadside device the bearing of its road', async () => {
  const camera = await loadCamera({
    relations: [createEnforcement(SOUTH_ID)],
    eastM: 25,
  });
  expect(camera.directionDeg).toBe(0);
});

test('a device in two opposed relations checks both directions', async () => {
  const camera = await loadCamera({
    relations: [createEnforcement(SOUTH_ID), createEnforcement(NORTH_ID)],
  });
  expect(camera.directionDeg).toBeNull();
});

test('takes the direction of the one-way road that the camera is part of', async () => {
  const camera = await loadCamera({ roadTags: { oneway: '-1' } });
  expect(camera.directionDeg).toBe(180);
});

test('takes no direction from a one-way road that is only nearby', async () => {
  const camera = await loadCamera({ roadTags: { oneway: 'yes' }, eastM: 8 });
  expect(camera.directionDeg).toBeNull();
});

test.each([
  ['average_speed', 'average'],
  ['traffic_signals', 'redlight'],
])('enforcement=%s gives the type %s', async (enforcement, expectedType) => {
  const camera = await loadCamera({
    relations: [createEnforcement(SOUTH_ID, enforcement)],
  });
  expect(camera.type).toBe(expectedType);
});

test('keeps a camera that has no road nearby', async () => {
  const camera = await loadCamera({
    roadTags: { name: 'Far Road' },
    eastM: 500,
  });
  expect(camera.roadName).toBeNull();
});
