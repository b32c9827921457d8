// Account fields and requests, validated alike by the forms and the server.

import { z } from 'zod';
import { DELETED_USER_NICKNAME } from '../communityRules';
import { countCharacters, fitsLength, isPrintable } from './text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const MIN_NICKNAME_LENGTH = 3;
export const MAX_NICKNAME_LENGTH = 20;
export const INVITE_CODE_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
// Zod's pattern refuses "r&d@example.com" and domains such as "müller.example".
const EMAIL_PATTERN =
  /^[\w#$&'*+/=?^~-]+(\.[\w#$&'*+/=?^~-]+)*@([\p{L}\d][\p{L}\p{M}\d-]*\.)+\p{L}[\p{L}\p{M}\d-]+$/u;
// These reorder letters on screen, which would let a nickname pose as another.
const BIDI_OVERRIDE_PATTERN = /[\u202d\u202e]/;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Accepts a code as typed or pasted: any case, spaced, hyphenated or full-width. */
function normalizeCode(code: string): string {
  return code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

/**
 * Returns the form in which nicknames are compared: without case, width
 * variants or invisible characters. Converting through upper case folds
 * letters such as "ß" and "ς".
 */
export function getNicknameKey(nickname: string): string {
  const visibleText = nickname
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  return collapseWhitespace(visibleText)
    .replace(/İ/g, 'i')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase();
}

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, 'That email address is too long.')
  .regex(EMAIL_PATTERN, 'Enter an email address like name@example.com.');

const currentPasswordSchema = z
  .string('Enter your password.')
  .normalize('NFKC')
  .min(1, 'Enter your password.')
  .refine(
    password => fitsLength(password, MAX_PASSWORD_LENGTH),
    `Your password can have up to ${MAX_PASSWORD_LENGTH} characters.`
  )
  .refine(isPrintable, 'Your password has a character that can’t be used.');

const passwordSchema = currentPasswordSchema
  .refine(
    password => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Your password needs at least ${MIN_PASSWORD_LENGTH} characters.`
  )
  .describe(`${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`);

const nicknameSchema = z
  .string('Enter a nickname.')
  .normalize('NFC')
  .overwrite(collapseWhitespace)
  .refine(
    nickname => isPrintable(nickname) && !BIDI_OVERRIDE_PATTERN.test(nickname),
    'Your nickname has a character that can’t be used.'
  )
  .refine(
    nickname =>
      countCharacters(nickname) >= MIN_NICKNAME_LENGTH &&
      countCharacters(getNicknameKey(nickname)) >= MIN_NICKNAME_LENGTH,
    `Your nickname needs at least ${MIN_NICKNAME_LENGTH} characters.`
  )
  .refine(
    nickname => fitsLength(nickname, MAX_NICKNAME_LENGTH),
    `Your nickname can have up to ${MAX_NICKNAME_LENGTH} characters.`
  )
  .refine(
    nickname => getNicknameKey(nickname) !== DELETED_USER_NICKNAME,
    'That nickname is reserved. Choose another.'
  )
  .describe(`${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters.`);

export const inviteCodeSchema = z
  .string('Enter the invite code as text.')
  .overwrite(normalizeCode)
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`
  );

export const resetCodeSchema = z
  .string('Enter the code from the email.')
  .overwrite(normalizeCode)
  .regex(
    new RegExp(`^[0-9]{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`
  );

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  nickname: nicknameSchema,
  inviteCode: z
    .string('Enter the invite code as text.')
    .nullable()
    .transform(code => code?.trim() || undefined)
    .pipe(inviteCodeSchema.optional())
    .optional(),
});

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const resetCodeRequestSchema = z.object({ email: emailSchema });

export const resetRequestSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  password: passwordSchema,
});

export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type ResetRequest = z.infer<typeof resetRequestSchema>;
