import { expect, test } from 'vitest';
import { z } from 'zod';
import { parseInput } from '../parseInput';

const schema = z.object({
  lat: z.number(),
  note: z.string().max(3, 'The note is too long').optional(),
});

test.each([
  [{}, 'lat is required', 'lat'],
  [{ lat: '1' }, 'lat is not valid', 'lat'],
  [{ lat: 1, note: 'long' }, 'The note is too long', 'note'],
  [undefined, 'The request body must be a JSON object', undefined],
])('refuses %j with "%s"', (input, message, field) => {
  expect(() => parseInput(schema, input)).toThrow(
    expect.objectContaining({ code: 'invalid', message, extras: { field } })
  );
});
