import { movePoint } from '@highbeam/shared';
import { expect, it } from 'vitest';
import { createRouteDrive } from '../routeDrive';

const getPoint = (northM, eastM = 0) =>
  movePoint(movePoint({ lat: 52, lng: 5 }, 0, northM), 90, eastM);

function listTunnels(tunnelLine) {
  const route = {
    destination: { label: 'Home' },
    points: [getPoint(0), getPoint(1000)],
  };
  return createRouteDrive(route, 50, [tunnelLine]).tunnels;
}

it('finds a tunnel that is mapped against the driving direction', () => {
  expect(listTunnels([getPoint(600), getPoint(200)])).toEqual([
    { startM: expect.closeTo(200, 0), endM: expect.closeTo(600, 0) },
  ]);
});

it('ignores a tunnel that crosses under the route', () => {
  expect(listTunnels([getPoint(500, -100), getPoint(500, 100)])).toEqual([]);
});

it('ignores a bypass tunnel whose two portals are on the route', () => {
  expect(
    listTunnels([getPoint(200), getPoint(400, 150), getPoint(600)])
  ).toEqual([]);
});
