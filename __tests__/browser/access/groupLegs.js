export async function grouping({ find, tap, type, openTab, back, stop }) {
  await openTab('assets');
  await tap('groups:chosen', { name: '' });
  await stop('Assets: groups', find('dialog', 'groups:choose'));
  await tap('groups:manage');
  await stop('Groups', find('heading', 'groups:title'));
  await tap('groups:form.addTitle');
  await type('groups:form.name', 'West yard');
  await stop('EditGroup', find('radio', 'groups:interval.never'));
  await tap('save');
  await find('button', /^West yard/).waitFor();
  await back();
}

export async function selecting({ find, tap, stop, peek }) {
  await tap('bulk:select');
  await tap('bulk:selectAll');
  await stop('SelectAssets', find('button', 'bulk:selectNone'));
  await peek('SelectAssets: batteries', 'bulk:batteryCount.action');
  await tap('done');
}
