export async function overviewing({ find, tap, openTab, back, stop }) {
  await openTab('home');
  await tap('overview:title');
  await tap('dates:other');
  await stop('Overview', find('button', 'dates:use'));
  await tap('overview:work.tests');
  await stop('OverviewRecords', find('radio', 'overview:work.failed'));
  await back();
  await find('heading', 'overview:title').waitFor();
  await back();
}
