export async function home({ find, tap, back, stop }) {
  await stop('Home', find('button', /^Truck 14/));
  await tap('standing:lists.replace');
  await stop('WorkList', find('heading', 'work:title'));
  await back();
}

export async function scanning({ phone, cloud, find, tap, back, stop, peek }) {
  await phone.set({ cameraPermission: 'blocked', airplaneMode: true });
  await tap('capture:title');
  await stop('Capture: denied', find('heading', 'capture:camera.denied.title'));
  await tap('capture:samples.title');
  await stop('SampleCodes', find('heading', 'capture:samples.good.title'));
  await back();

  await phone.set({ cameraPermission: 'granted' });
  await tap('capture:title');
  await stop('Capture', find('switch', 'capture:torch'));
  const testedAt = new Date().toISOString();
  await phone.showCode(cloud.buildCode({ testedAt, ocv: 12.2, crankV: 9.2 }));
  await stop('Review', find('heading', 'capture:review.title'));
  await phone.takeAway();
  await peek('Review: assets', 'review:asset.choose');
  await peek('Review: battery code', 'capture:barcode.battery.title');
  await tap('capture:barcode.vin.title');
  await stop('Review: VIN', find('heading', 'capture:barcode.vin.title'));
  await phone.showVin('1M8GDM9A1KP042788');
  await tap('review:asset.edit');
  await phone.takeAway();
  await tap('review:job.title');
  await tap('review:identity.title');
  await stop('Review: new asset', find('textbox', 'assetForm:name'));
  await tap('save');
  await find('button', 'capture:edit.title').waitFor();
  await back();
  await stop('Home: offline', find('button', 'capture:title'));
  await phone.setAirplaneMode(false);
}

export async function reporting({ phone, find, tap, back, stop, peek }) {
  await tap(/^Service van 3/);
  await stop('TestDetail', find('button', 'capture:edit.title'));
  await peek('TestDetail: delete', 'delete');
  await tap('capture:edit.title');
  await stop('EditTest', find('heading', 'capture:edit.title'));
  await back();

  await tap('testDetail:report');
  const report = phone.screen.locator('iframe').contentFrame();
  await stop('ReportPreview', report.getByText('Service van 3').first());
  await tap('report:header.edit');
  await stop('ReportHeader', find('heading', 'report:header.title'));
  await back();
  await back();
  await back();
}
