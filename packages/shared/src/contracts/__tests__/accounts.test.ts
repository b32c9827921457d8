import { expect, test } from 'vitest';
import {
  getNicknameKey,
  loginRequestSchema,
  registerRequestSchema,
  resetCodeSchema,
} from '../accounts';

const VALID_REQUEST = {
  email: 'driver@example.com',
  password: 'long enough',
  nickname: 'Driver',
};

test.each([
  ['email', ' Driver@Example.com ', 'driver@example.com'],
  ['email', "o'neil+car@example.co.uk", "o'neil+car@example.co.uk"],
  ['email', 'R&D@example.com', 'r&d@example.com'],
  ['email', 'info@Mu\u0308ller.example', 'info@m\u00fcller.example'],
  ['password', ' spaces stay ', ' spaces stay '],
  ['nickname', '  Night \u00a0 Owl\n', 'Night Owl'],
  ['nickname', 'Rene\u0301e', 'Ren\u00e9e'],
  ['nickname', '👩🏽‍🚒'.repeat(20), '👩🏽‍🚒'.repeat(20)],
  ['inviteCode', ' abcd-2345 ', 'ABCD2345'],
  ['inviteCode', ' ', undefined],
  ['inviteCode', null, undefined],
])('%s %j parses to %j', (field, input, expected) => {
  expect(
    registerRequestSchema.parse({ ...VALID_REQUEST, [field]: input })[field]
  ).toBe(expected);
});

test.each([
  ['email', '', 'Enter your email'],
  ['email', 'driver@example', 'email address like'],
  ['email', 'first,second@example.com', 'email address like'],
  ['password', undefined, 'Enter your password'],
  ['password', '1234567', 'password needs at least 8'],
  ['password', 'x'.repeat(129), 'password can have up to 128'],
  ['nickname', '🚗🚕', 'nickname needs at least 3'],
  ['nickname', '\u200b\u200b\u3164\u200b', 'nickname needs at least 3'],
  ['nickname', 'x'.repeat(21), 'nickname can have up to 20'],
  ['nickname', 'Deleted  USER', 'nickname is reserved'],
  ['nickname', 'Null\0byte', 'nickname has a character'],
  ['nickname', '\u202eresu deteled', 'nickname has a character'],
  ['inviteCode', 'ABC', 'invite code has 8'],
])('%s %j is refused with "%s"', (field, input, expectedMessage) => {
  const { error } = registerRequestSchema.safeParse({
    ...VALID_REQUEST,
    [field]: input,
  });

  expect(error.issues[0]).toMatchObject({
    path: [field],
    message: expect.stringContaining(expectedMessage),
  });
});

test.each([
  ['Straße', 'STRASSE'],
  ['οδηγος', 'ΟΔΗΓΟΣ'],
  ['İpek', 'ipek'],
  ['Marta', 'Ｍａｒｔａ'],
  ['Marta', 'Mar\u200bta'],
])('the nicknames %s and %s are equal', (first, second) => {
  expect(getNicknameKey(first)).toBe(getNicknameKey(second));
});

test('sign-in applies no minimum password length', () => {
  expect(
    loginRequestSchema.safeParse({ ...VALID_REQUEST, password: 'x' }).success
  ).toBe(true);
});

test('a reset code may be typed with spaces', () => {
  expect(resetCodeSchema.parse(' 012 345\n')).toBe('012345');
});
