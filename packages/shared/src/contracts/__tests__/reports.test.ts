import { expect, test } from 'vitest';
import {
  createCameraRequestSchema,
  createEventRequestSchema,
  editCameraRequestSchema,
  problemRequestSchema,
} from '../reports';

const VALID_REQUEST = { type: 'fixed', lat: 52.1, lng: 5.1 };

test.each([
  ['lat', 52.12345678, 52.123457],
  ['lng', -180, -180],
  ['limitKmh', 5, 5],
  ['limitKmh', 160, 160],
  ['directionDeg', 359, 359],
  ['note', ' \n', null],
  ['note', ' One\r\ntwo ', 'One\ntwo'],
])('%s %j parses to %j', (field, input, expected) => {
  expect(
    createCameraRequestSchema.parse({ ...VALID_REQUEST, [field]: input })[field]
  ).toBe(expected);
});

test.each([
  ['id', '42', 'id'],
  ['type', 'police', 'camera type'],
  ['lat', 90.1, 'latitude'],
  ['lng', '5.1', 'longitude'],
  ['limitKmh', 0, 'speed limit'],
  ['limitKmh', 52, 'speed limit'],
  ['limitKmh', 165, 'speed limit'],
  ['directionDeg', 360, 'direction'],
  ['directionDeg', 0.5, 'direction'],
  ['note', 'Null\0byte', 'note'],
  ['note', 'Lone \ud83d', 'note'],
])(
  '%s %j is refused with a message that names the %s',
  (field, input, label) => {
    const { error } = createCameraRequestSchema.safeParse({
      ...VALID_REQUEST,
      [field]: input,
    });

    expect(error.issues[0]).toMatchObject({
      path: [field],
      message: expect.stringContaining(`The ${label} `),
    });
  }
);

function isNoteValid(note: string) {
  return createCameraRequestSchema.safeParse({ ...VALID_REQUEST, note })
    .success;
}

test.each(['x', 'e\u0301', '🇳🇱', '👩🏻‍❤️‍💋‍👨🏼'])(
  'a note holds exactly 140 of %s',
  character => {
    expect(isNoteValid(character.repeat(140))).toBe(true);
    expect(isNoteValid(character.repeat(141))).toBe(false);
  }
);

test('a note cannot hold thousands of combining marks', () => {
  expect(isNoteValid(`x${'\u0301'.repeat(3000)}`)).toBe(false);
});

test('an edit contains only the fields that were sent', () => {
  expect(editCameraRequestSchema.parse({ limitKmh: null })).toStrictEqual({
    limitKmh: null,
  });
});

test('ageS cannot be negative', () => {
  const { error } = createEventRequestSchema.safeParse({
    ...VALID_REQUEST,
    type: 'police',
    ageS: -1,
  });

  expect(error.issues[0].path).toEqual(['ageS']);
});

test('wrong_limit requires the right limit', () => {
  const { error } = problemRequestSchema.safeParse({ kind: 'wrong_limit' });

  expect(error.issues[0].path).toEqual(['limitKmh']);
});
