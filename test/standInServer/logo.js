import { describeOrganization } from '../../rules/accounts/views.js';
import { describeLogo, readLogo } from '../../rules/accounts/logo.js';
import { valueOf } from './refusal.js';
import { organizationOf } from './views.js';

function replace({ data, member }, logo) {
  const organization = organizationOf(data, member.orgId);
  Object.assign(organization, { logo, logoVersion: logo?.version });
  return { organization: describeOrganization(organization) };
}

function upload(call) {
  const { base64 } = call.body;
  const mediaType = valueOf(readLogo(Buffer.from(base64, 'base64')));
  return replace(call, { version: call.newId(), mediaType, base64 });
}

const download = ({ data, member }) => ({
  logo: describeLogo(organizationOf(data, member.orgId).logo),
});

export const LOGO_ROUTES = [
  ['GET /org/logo', 'member', download],
  ['POST /org/logo', 'admin', upload],
  ['DELETE /org/logo', 'admin', call => replace(call, null)],
];
