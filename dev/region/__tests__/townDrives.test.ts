import { expect, onTestFinished, test } from 'vitest';
import { startTemporaryRouting } from '../../../bench/support/routing';
import { getRoutingSkipReason } from '../../../packages/server/test/routingSupport';
import { createTrack } from '../../simulation/tracks';
import { PRACTICE_TOWN_PATH } from '../../town/practiceTown';
import { loadRegion } from '../loadRegion';

test('a drive with a destination is as long as the route to it', async ({
  skip,
}) => {
  const skipReason = await getRoutingSkipReason();
  if (skipReason) skip(skipReason);
  const routing = await startTemporaryRouting(PRACTICE_TOWN_PATH);
  onTestFinished(routing.close);
  const { drives } = await loadRegion(PRACTICE_TOWN_PATH);

  expect.assertions(2);
  for (const drive of drives.filter(({ destination }) => destination)) {
    const route = await routing.engine.findRoute({
      from: drive.points[0],
      to: drive.destination,
    });
    expect(route.distanceM / createTrack(drive).endOffset).toBeCloseTo(1, 2);
  }
});
