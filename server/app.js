import express from 'express';
import helmet from 'helmet';
import { answerError, refuseUnknownRoute } from './middleware/errors.js';
import { logRequests } from './middleware/requestLog.js';
import { accountRoutes } from './routes/account.js';
import { authRoutes } from './routes/auth.js';
import { digestRoutes } from './routes/digest.js';
import { healthRoutes } from './routes/health.js';
import { logoRoutes } from './routes/logo.js';
import { organizationRoutes } from './routes/organization.js';
import { connectionRoutes } from './routes/connections.js';
import { passkeyRoutes } from './routes/passkeys.js';
import { syncRoutes } from './routes/sync.js';
import { teamRoutes } from './routes/team.js';

const ROUTES = [
  healthRoutes,
  authRoutes,
  passkeyRoutes,
  accountRoutes,
  digestRoutes,
  organizationRoutes,
  logoRoutes,
  teamRoutes,
  connectionRoutes,
  syncRoutes,
];

function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

// The context is {db, mailer, clock, settings, log}, and every route and service takes it.
export function createApp(context) {
  return express()
    .set('trust proxy', context.settings.trustProxy)
    .set('etag', false)
    .use(logRequests(context), helmet(), forbidCaching)
    .use(ROUTES.map(routes => routes(context)))
    .use(refuseUnknownRoute, answerError);
}
