import { Router } from 'express';
import { z } from 'zod';
import { describeOrganization } from '../../rules/accounts/views.js';
import {
  describeLogo,
  LOGO_BYTES,
  readLogo,
} from '../../rules/accounts/logo.js';
import { requireAdmin, requireMember } from '../middleware/guards.js';
import { byRule, jsonBody } from '../middleware/input.js';
import { findLogo, replaceLogo } from '../services/logos.js';

function readFile(base64) {
  const result = readLogo(Buffer.from(base64, 'base64'));
  return { ...result, value: { mediaType: result.value, base64 } };
}

export function logoRoutes(context) {
  const replace = async ({ member }, logo) => ({
    organization: describeOrganization(
      await replaceLogo(context, member, logo),
    ),
  });

  return Router()
    .get('/org/logo', requireMember(context), async ({ caller }, response) => {
      const logo = await findLogo(context, caller.member);
      response.json({ logo: describeLogo(logo) });
    })
    .post(
      '/org/logo',
      requireAdmin(context),
      jsonBody({ base64: byRule(readFile, z.base64()) }, 2 * LOGO_BYTES),
      async ({ caller, body: { base64: logo } }, response) => {
        response.json(await replace(caller, logo));
      },
    )
    .delete(
      '/org/logo',
      requireAdmin(context),
      async ({ caller }, response) => {
        response.json(await replace(caller, null));
      },
    );
}
