// `npm run moderator`: grants or revokes moderator rights, or bans an account.

import { emailSchema } from '@highbeam/shared';
import { z } from 'zod';
import { readSettings, SettingsError } from '../config/settings';
import { createDatabase } from '../db/client';
import { isDatabaseUnavailable } from '../db/errors';
import { ServiceError } from '../errors';
import { banUser, setModerator } from '../services/accounts/operatorActions';
import type { ServiceContext } from '../services/serviceContext';
import { createTileWriter } from '../services/tiles/tileWriter';

const ACTIONS = ['grant', 'revoke', 'ban'] as const;
const argumentsSchema = z.tuple([z.enum(ACTIONS), emailSchema]);

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the confirmation to print. */
async function runAction(
  context: ServiceContext,
  [action, email]: z.infer<typeof argumentsSchema>
): Promise<string> {
  switch (action) {
    case 'grant':
      await setModerator(context, email, true);
      return `${email} is now a moderator.`;
    case 'revoke':
      await setModerator(context, email, false);
      return `${email} is no longer a moderator.`;
    case 'ban':
      await banUser(context, email);
      return `${email} is banned. Their tokens, votes, events and pending cameras are removed.`;
  }
}

const { data: parsedArguments } = argumentsSchema.safeParse(
  process.argv.slice(2)
);
if (!parsedArguments) {
  exitWithError(`Usage: npm run moderator -- ${ACTIONS.join('|')} EMAIL`);
}

try {
  const database = createDatabase(readSettings(process.env), { timeoutMs: 0 });
  const tiles = createTileWriter(database);
  const now = () => new Date();
  console.log(await runAction({ database, tiles, now }, parsedArguments));
  await database.$client.end();
} catch (error) {
  if (error instanceof SettingsError || error instanceof ServiceError) {
    exitWithError(error.message);
  }
  if (isDatabaseUnavailable(error)) {
    exitWithError('Cannot reach the database that DATABASE_URL names.');
  }
  throw error;
}
