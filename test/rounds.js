import { oldestFirst } from '../rules/standing/history.js';
import { selectTestsOfAsset } from '../src/Store/tests.js';
import { buildAsset, buildCode } from './records.js';
import { renderApp } from './renderApp.jsx';

// A code from a tester whose clock is right.
const testedAt = new Date().toISOString();
export const codeOf = (measuredCca, reading) =>
  buildCode({ testedAt, measuredCca, ...reading });

// The app on the page of Truck 7. `recordsFor(truck)` gives other `assets`, and more options for renderApp.
export async function openTruck(fields, recordsFor) {
  const truck = buildAsset({ name: 'Truck 7', batteryCount: 4, ...fields });
  const { assets = [], ...others } = recordsFor?.(truck) ?? {};
  const app = await renderApp({ assets: [truck, ...assets], ...others });
  app.truck = truck;
  app.tests = () =>
    oldestFirst(selectTestsOfAsset(app.store.getState(), truck.id));
  // [position, measured CCA] of each of the truck's tests.
  app.saved = () =>
    app
      .tests()
      .map(({ position, measuredCca }) => [position, measuredCca])
      .sort();
  await app.pressText('Assets');
  await app.press(/Truck 7/);
  return app;
}

export async function startRound(fields, recordsFor) {
  const app = await openTruck(fields, recordsFor);
  await app.press(/^Test (all|both)/);
  return app;
}
