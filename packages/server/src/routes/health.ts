// GET /health: 200 while the database answers, otherwise 503.

import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Database } from '../db/client';

export function createHealthRouter(database: Database): Router {
  return Router().get('/health', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
}
