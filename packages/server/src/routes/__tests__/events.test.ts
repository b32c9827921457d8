import { HOUR_MS, MINUTE_MS } from '@highbeam/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  startCommunityApi,
  UNCOVERED_POSITION,
  type CommunityApi,
} from '../../../test/communityApi';

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

function getLifetimeHours(event) {
  return (Date.parse(event.expiresAt) - Date.parse(event.createdAt)) / HOUR_MS;
}

describe('lifetime', () => {
  test.each([
    ['police', 2],
    ['traffic', 1],
    ['crash', 3],
    ['hazard', 4],
  ])('%s leaves its tile after %i h', async (type, lifetimeHours) => {
    const { event } = await api.createEvent({ type });

    api.clock.advanceTime(lifetimeHours * HOUR_MS - MINUTE_MS);
    expect(await api.findInTile(event)).toEqual(event);
    api.clock.advanceTime(MINUTE_MS);
    expect(await api.findInTile(event)).toBeUndefined();
  });

  test('counts from when the event was seen', async () => {
    const { event } = await api.createEvent({ ageS: 5400 });

    const remainingMs = Date.parse(event.expiresAt) - api.clock.now().getTime();
    expect(Math.ceil(remainingMs / MINUTE_MS)).toBe(30);
    expect(getLifetimeHours(event)).toBe(2);
  });

  test.each([7200, 1e300])('police seen %d s ago is refused', async ageS => {
    expect(await api.postEvent(await api.createUser(), { ageS })).toMatchObject(
      { status: 422, body: { code: 'expired' } }
    );
  });

  test.each([
    [1, 2.5],
    [4, 4],
    [5, 4],
  ])('%i up-votes make it %f h', async (voteCount, expectedHours) => {
    const { event } = await api.createEvent();

    await api.addVotes(event, Array(voteCount).fill(1));

    expect(getLifetimeHours(await api.findInTile(event))).toBe(expectedHours);
  });

  test('toggling a vote gains nothing', async () => {
    const { event } = await api.createEvent();
    const voter = await api.createUser();

    for (const value of [1, -1, 1, -1, 1])
      await api.postVote(voter, event, value);

    expect(getLifetimeHours(await api.findInTile(event))).toBe(2.5);
  });
});

describe('ending', () => {
  test('a net of three down-votes removes the event', async () => {
    const { event } = await api.createEvent();

    await api.addVotes(event, [1, -1, -1, -1]);
    expect(await api.findInTile(event)).toBeDefined();
    await api.addVotes(event, [-1]);
    expect(await api.findInTile(event)).toBeUndefined();
  });

  test('a changed vote does not revive a removed event', async () => {
    const { event } = await api.createEvent();
    const [voter] = await api.addVotes(event, [-1, -1, -1]);

    expect((await api.postVote(voter, event, 1)).status).toBe(404);
  });

  test('deleting a down-voter does not revive a removed event', async () => {
    const { event } = await api.createEvent();
    const [voter] = await api.addVotes(event, [-1, -1, -1]);

    expect((await api.send('DELETE /account', voter)).status).toBe(204);

    expect(await api.findInTile(event)).toBeUndefined();
  });

  test('an up-vote does not revive an expired event', async () => {
    const { event } = await api.createEvent();
    api.clock.advanceTime(2 * HOUR_MS);

    const response = await api.postVote(await api.createUser(), event, 1);

    expect(response.status).toBe(404);
  });

  test.each(['PATCH', 'DELETE'])(
    '%s of an ended event gets 404',
    async method => {
      const { owner, event } = await api.createEvent();
      api.clock.advanceTime(2 * HOUR_MS);

      const response = await api.send(`${method} /events/${event.id}`, owner, {
        note: 'Late',
      });

      expect(response.status).toBe(404);
    }
  );

  test('deleting removes the event from its tile', async () => {
    const { owner, event } = await api.createEvent();
    expect(await api.findInTile(event)).toBeDefined();

    await api.send(`DELETE /events/${event.id}`, owner);

    expect(await api.findInTile(event)).toBeUndefined();
  });
});

describe('editing', () => {
  test('a move changes the tile', async () => {
    const { owner, event } = await api.createEvent();
    expect(await api.findInTile(event)).toBeDefined();

    const { body } = await api.send(`PATCH /events/${event.id}`, owner, {
      lng: 21,
    });

    expect(await api.findInTile(event)).toBeUndefined();
    expect(await api.findInTile(body.event)).toEqual(body.event);
  });

  test('a new direction clears the up-votes and their extension', async () => {
    const { owner, event } = await api.createEvent();
    await api.addVotes(event, [1, 1, -1]);

    const { body } = await api.send(`PATCH /events/${event.id}`, owner, {
      directionDeg: 90,
    });

    expect(body.event).toMatchObject({
      upVotes: 0,
      downVotes: 1,
      expiresAt: event.expiresAt,
    });
  });

  test('a new note keeps the up-votes', async () => {
    const { owner, event } = await api.createEvent();
    await api.addVotes(event, [1]);

    const { body } = await api.send(`PATCH /events/${event.id}`, owner, {
      type: event.type,
      note: 'Two cars',
    });

    expect(body.event).toMatchObject({ note: 'Two cars', upVotes: 1 });
  });

  test('the type cannot change', async () => {
    const { owner, event } = await api.createEvent();

    const response = await api.send(`PATCH /events/${event.id}`, owner, {
      type: 'hazard',
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'type' } });
  });

  test('a move out of coverage is refused', async () => {
    const { owner, event } = await api.createEvent();

    const { body } = await api.send(
      `PATCH /events/${event.id}`,
      owner,
      UNCOVERED_POSITION
    );

    expect(body.code).toBe('not_covered');
  });
});

test('an event outside coverage is refused', async () => {
  const { body } = await api.postEvent(
    await api.createUser(),
    UNCOVERED_POSITION
  );

  expect(body.code).toBe('not_covered');
});

test('a note that is only a link is stored as null', async () => {
  const { event } = await api.createEvent({ note: 'https://example.com' });

  expect(event.note).toBeNull();
});
