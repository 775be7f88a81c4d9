import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { Refusal } from '../../rules/support/refusal.js';

export const healthRoutes = ({ db, log }) =>
  Router()
    // Phones probe this to learn whether they are online, so it touches nothing.
    .get('/ping', (_request, response) => response.sendStatus(204))
    .get('/health', async (_request, response) => {
      try {
        await db.execute(sql`select 1`);
      } catch (err) {
        log.error({ err }, 'the database does not answer');
        throw new Refusal(503, 'server_error', 'The database does not answer.');
      }
      response.json({ status: 'ok' });
    });
