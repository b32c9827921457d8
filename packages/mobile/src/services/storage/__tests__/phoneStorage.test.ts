import fc from 'fast-check';
import { createTestStorage } from '../../../../test/testStorage';
import { MAX_ROW_CHARACTERS, openPhoneStorage } from '../phoneStorage';
import { ROW_SCHEMAS } from '../schema';

const ALERT = {
  targetId: 'a',
  lat: 52,
  lng: 5,
  firedAtMs: 1,
  hasLeftRange: false,
};
const encodeValue = (value, version = 1) => JSON.stringify({ version, value });

test('an unchanged value is not written again', async () => {
  const disk = createTestStorage();
  await (await openPhoneStorage(disk)).getRow('alertLog').writeValue([ALERT]);

  await (
    await openPhoneStorage(disk)
  )
    .getRow('alertLog')
    .writeValue([{ ...ALERT }]);

  expect(disk.writes).toHaveLength(1);
});

test('a slow write is not overtaken by a later one', async () => {
  const disk = createTestStorage();
  const { setItem } = disk;
  disk.setItem = async (key, text) => {
    if (text.includes('first')) await new Promise(setImmediate);
    await setItem(key, text);
  };
  const row = (await openPhoneStorage(disk)).getRow('tokensToRevoke');

  await Promise.all([row.writeValue(['first']), row.writeValue(['second'])]);

  expect(disk.rows.get('tokensToRevoke')).toBe(encodeValue(['second']));
});

test('a damaged list item costs only that item', async () => {
  const disk = createTestStorage({
    alertLog: encodeValue([{ targetId: 7 }, ALERT]),
  });
  const storage = await openPhoneStorage(disk);
  expect(storage.getRow('alertLog').readValue()).toEqual([ALERT]);
});

test('a row that the system cannot read costs only that row', async () => {
  const disk = createTestStorage({
    alertLog: encodeValue([ALERT]),
    activeRoute: 'unreadable',
    tokensToRevoke: encodeValue(['token']),
  });
  const { getMany } = disk;
  disk.getMany = keys =>
    keys.includes('activeRoute')
      ? Promise.reject(new Error('Row too big'))
      : getMany(keys);

  const storage = await openPhoneStorage(disk);

  expect(storage.getRow('alertLog').readValue()).toEqual([ALERT]);
  expect(storage.getRow('tokensToRevoke').readValue()).toEqual(['token']);
});

test('a row that Android could not read back is kept off the disk', async () => {
  const disk = createTestStorage({ tokensToRevoke: encodeValue(['outdated']) });
  const row = (await openPhoneStorage(disk)).getRow('tokensToRevoke');

  const isSaved = await row.writeValue(['x'.repeat(MAX_ROW_CHARACTERS)]);

  expect(isSaved).toBe(false);
  expect(disk.rows.size).toBe(0);
});

test.each(Object.keys(ROW_SCHEMAS))(
  'no text makes reading the row %s throw',
  async name => {
    const texts = fc.oneof(
      fc.string(),
      fc.json(),
      fc.jsonValue().map(value => encodeValue(value))
    );
    await fc.assert(
      fc.asyncProperty(texts, async text => {
        const storage = await openPhoneStorage(
          createTestStorage({ [name]: text })
        );
        expect(storage.getRow(name).readValue).not.toThrow();
      }),
      { seed: 1, numRuns: 50 }
    );
  }
);

describe('migrations', () => {
  const migrations = [
    { tokensToRevoke: tokens => tokens.split(',') },
    { alertLog: () => [] },
    { tokensToRevoke: tokens => tokens.map(token => token.toUpperCase()) },
  ];

  async function readTokens(text) {
    const storage = await openPhoneStorage(
      createTestStorage({ tokensToRevoke: text }),
      migrations
    );
    return storage.getRow('tokensToRevoke').readValue();
  }

  test('an old row passes through each later migration in order', async () => {
    expect(await readTokens(encodeValue('a,b', 1))).toEqual(['A', 'B']);
  });

  test('a row skips the migrations that it has had', async () => {
    expect(await readTokens(encodeValue(['a'], 3))).toEqual(['A']);
  });

  test('a row that a migration throws on gives its default', async () => {
    expect(await readTokens(encodeValue(7, 1))).toEqual([]);
  });

  test('a row is written with the current version', async () => {
    const disk = createTestStorage();
    await (
      await openPhoneStorage(disk, migrations)
    )
      .getRow('tokensToRevoke')
      .writeValue(['a']);
    expect(disk.rows.get('tokensToRevoke')).toBe(encodeValue(['a'], 4));
  });
});
