import { DAY_MS } from '../rules/standing/history.js';
import { buildTest } from './records.js';

// A test of the asset made that many days ago, at 90% health unless `measuredCca` (of 1,000) says otherwise.
export const testOf = (
  asset,
  daysAgo,
  { position, newBattery, ...reading } = {},
) =>
  buildTest({
    assetId: asset.id,
    position,
    newBattery,
    reading: {
      testedAt: new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
      ratedCca: 1000,
      measuredCca: 900,
      ...reading,
    },
  });

// The same at `pct` health, with no system tested unless `reading` says so. Other fields go on the test.
export const batteryTestOf = (
  asset,
  daysAgo,
  pct,
  { reading, ...fields } = {},
) => ({
  ...testOf(asset, daysAgo, {
    measuredCca: 10 * pct,
    crankV: null,
    chargeV: null,
    ...reading,
  }),
  ...fields,
});
