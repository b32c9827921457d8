// Validates a request's body, query or path parameters against a schema.

import type { z } from 'zod';
import { ServiceError } from '../errors';

// zod calls this only for issues that have no message in the schema.
const describeIssue: z.core.$ZodErrorMap = issue => {
  if (issue.code === 'unrecognized_keys') {
    return `${issue.keys[0]} cannot be set`;
  }
  const field = issue.path?.join('.');
  if (!field) return 'The request body must be a JSON object';
  return `${field} is ${issue.input === undefined ? 'required' : 'not valid'}`;
};

/** Returns the parsed input, or throws `invalid` for its first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const [field] = issue.code === 'unrecognized_keys' ? issue.keys : issue.path;
  throw new ServiceError('invalid', issue.message, {
    field: field?.toString(),
  });
}
