import { buildCode } from '../../../test/records.js';
import { addVirtualAuthenticator } from '../support/authenticator.js';

export async function signingIn(guide) {
  const { phone, cloud, find, tap, type, openTab, stop, peek } = guide;
  const user = await cloud.signIn();

  await stop('SignIn', find('heading', 'signIn:address.title'));
  await tap('firstSteps:trial.start');
  await tap('firstSteps:trial.scan');
  await phone.showCode(buildCode());
  await stop('Review: signed out', find('button', 'firstSteps:trial.signIn'));
  await tap('report:preview.title');
  await stop(
    'ReportPreview: signed out',
    find('heading', 'report:preview.title'),
  );
  await tap('firstSteps:trial.signIn');
  await stop('SignIn: test kept', find('button', 'firstSteps:kept.discard'));
  await tap('firstSteps:kept.discard');
  await tap('signIn:address.send');
  await stop('SignIn: no address', phone.screen.getByRole('alert'));
  await type('signIn:address.label', user.email);
  await tap('signIn:address.send');
  await stop('SignIn: code', find('heading', 'signIn:code.title'));
  await type('signIn:code.label', await cloud.codeFor(user.email));
  await stop('Organization', find('heading', 'signIn:organization.title'));
  await peek('Organization: delete', 'account:deletion.action');
  await type('signIn:organization.name', 'Harbor Fleet Service');
  await tap('signIn:organization.create');

  await stop('Home: empty', find('heading', 'home:empty.title'));
  await openTab('assets');
  await stop('Assets: empty', find('heading', 'assetList:empty.title'));

  await openTab('settings');
  await tap('membership:join.title');
  await stop('JoinTeam', find('textbox', 'signIn:organization.invite'));
}

export async function connecting(guide) {
  const { phone, find, tap, openTab, back, stop, peek } = guide;
  await openTab('connections');
  await stop('Connections', find('heading', 'connections:sections.incoming'));
  await peek('Connections: request', 'connections:request.open');
  await tap('connections:accept.action');
  await find('radio', 'sharing:choice.groups.title').click();
  await find('checkbox', /^North depot/).click();
  await stop(
    'Connections: accept',
    find('button', 'connections:accept.confirm'),
  );
  await tap('groups:form.addTitle');
  await stop('Connections: new group', find('textbox', 'groups:form.name'));
  await tap('common:close');
  await phone.page.keyboard.press('Escape');
  await tap(/^Quayside Batteries/);
  await stop('Connection', find('heading', 'connections:tests.heading'));
  await tap('history:menu.open');
  await tap('connections:revoke.action');
  await stop('Connection: revoke', find('heading', 'connections:revoke.title'));
  await tap('common:cancel');
  await tap('sharing:theirs.all');
  await stop('TheirAssets', find('heading', 'sharing:link.others'));
  await peek('TheirAssets: link', /^Harbor tug/);
  await back();
  await back();
}

export async function settings(guide) {
  const { phone, find, tap, openTab, back, stop, peek } = guide;
  await openTab('settings');
  await stop('Settings', find('switch', 'account:location.title'));
  await peek('Settings: interval', 'groups:interval.title');
  await peek('Settings: summary', 'digest:title');
  await peek('Settings: sign out', 'account:signOut.action');

  await peek('Settings: last admin', 'membership:leave.action');

  await tap('deleted:title');
  await stop('RecentlyDeleted', find('button', 'deleted:restore'));
  await back();

  await tap('team:title');
  await peek('Team: invite', 'team:invite.create');
  await stop('Team', find('heading', 'team:invite.open', { count: 1 }));
  await peek('Team: member', /^Bay 2/);
  await back();

  await addVirtualAuthenticator(phone.page);
  await tap('account:passkeys.title');
  await tap('account:passkeys.add');
  await stop(
    'Passkeys',
    find('button', 'account:passkeys.remove.action', { name: '' }),
  );
  await back();
}
