const CSV_WITH_A_BAD_CELL = [
  'Name,Kind,Battery code,Batteries,Depot',
  'Truck 30,Heavy duty,36000291452,4,North',
  'Cart 31,EV,123,,North',
].join('\n');

export async function assets(guide) {
  const { find, tap, type, openTab, back, stop, peek } = guide;
  await openTab('assets');
  await stop('Assets', find('radio', 'assetList:all'));
  await tap(/^Server room UPS/);
  await stop('AssetHistory: string', find('heading', 'history:chart.latest'));
  await tap('battery:position', { position: 40 });
  await stop('AssetHistory: battery', find('button', 'history:battery.test'));
  await tap('history:battery.details');
  await stop('EditBattery', find('heading', 'history:battery.details'));
  await back();
  await find('heading', /^Server room UPS/).waitFor();
  await back();
  await tap(/^Box truck 5/);
  await stop('AssetHistory', find('img', 'history:chart.linesLabel'));

  await tap('history:menu.open');
  await stop('AssetHistory: menu', find('dialog', /^Box truck 5/));
  await tap('history:menu.edit.title');
  await type('assetForm:year', '20');
  await tap('save');
  await stop('EditAsset', guide.phone.screen.getByRole('alert'));
  await peek('EditAsset: makes', 'assetForm:choose.make');
  await back();
  await stop('EditAsset: discard', find('dialog', 'discard.title'));
  await tap('discard.leave');
  await find('heading', /^Box truck 5/).waitFor();
  await back();
}

export async function importing({ phone, find, tap, back, stop }) {
  await tap('csv:title');
  await stop('Assets: files', find('dialog', 'csv:title'));
  await tap('csv:import.title');
  await stop('ImportAssets', find('heading', 'importing:intro.title'));

  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    tap('importing:choose'),
  ]);
  await chooser.setFiles({
    name: 'fleet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV_WITH_A_BAD_CELL),
  });
  await stop('ImportAssets: columns', find('radio', /^3$/));
  await find('radio', /^3$/).click();
  await tap('importing:match.preview', { count: 2 });
  await stop(
    'ImportAssets: preview',
    find('radiogroup', 'importing:preview.show'),
  );
  await back();
  await find('heading', 'importing:match.title').waitFor();
  await back();
  await tap('discard.leave');
}

export async function round({ phone, cloud, find, tap, back, stop, peek }) {
  const turnOf = position =>
    find('heading', 'rounds:title.next', { position, count: 40 });
  const testedAt = new Date().toISOString();

  await tap(/^Server room UPS/);
  await tap('history:testAll');
  for (const [index, measuredCca] of [640, 385].entries()) {
    await turnOf(index + 1).waitFor();
    await phone.showCode(cloud.buildCode({ testedAt, measuredCca }));
  }
  await turnOf(3).waitFor();
  await phone.takeAway();
  await stop('Round', turnOf(3));
  await peek('Round: list', 'rounds:progress', { tested: 2, all: 40 });
  await peek('Round: job number', 'rounds:job.title');
  await tap('rounds:finish');
  await stop('VisitSummary', find('button', 'rounds:summary.report'));
  await peek('VisitSummary: fit new', 'rounds:fit.open');
  await tap('done');
  await back();
}
