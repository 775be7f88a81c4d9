import { Router } from 'express';
import {
  describeMember,
  describeMembership,
} from '../../rules/accounts/views.js';
import { requireMember, requireSignIn } from '../middleware/guards.js';
import { checkId, DISPLAY_NAME, jsonBody } from '../middleware/input.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { issuePhoneKey } from '../services/knownPhones.js';
import { findOrganization } from '../services/organizationSummary.js';
import { setDisplayName } from '../services/team.js';

export function accountRoutes(context) {
  const { db } = context;
  const router = Router().param('id', checkId);
  const signedIn = requireSignIn(context);

  router.get('/me', signedIn, async ({ caller }, response) => {
    const { user, member } = caller;
    const organization = member && (await findOrganization(db, member.orgId));
    response.json({
      account: user,
      phoneKey: issuePhoneKey(context, caller),
      ...describeMembership({ organization, member }),
    });
  });

  // Tells a phone whether a restore lost the organization whose records it holds.
  router.get('/organizations/:id', signedIn, async ({ params }, response) => {
    response.json({ exists: Boolean(await findOrganization(db, params.id)) });
  });

  router.patch(
    '/me',
    requireMember(context),
    jsonBody({ displayName: DISPLAY_NAME }),
    async ({ caller, body }, response) => {
      const member = await setDisplayName(
        context,
        caller.member,
        body.displayName,
      );
      response.json({ member: describeMember(member) });
    },
  );

  router.delete('/me', signedIn, async ({ caller, query }, response) => {
    const keepOrganization = query.keepOrganization === 'true';
    await deleteAccount(context, caller.user, { keepOrganization });
    response.sendStatus(204);
  });

  return router;
}
