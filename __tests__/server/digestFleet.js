import { MIDWEEK } from '../../test/digests.js';
import {
  buildAsset,
  buildFleet,
  buildGroup,
  buildId,
  buildTest,
} from '../../test/records.js';

export const THURSDAY = '2026-10-08T12:00:00.000Z';
export const FRIDAY = '2026-10-09T12:00:00.000Z';
export const WORN = { measuredCca: 448 };

export const testOn = (asset, createdAt, reading, fields) =>
  buildTest({ assetId: asset?.id, createdAt, reading, ...fields });
export const secondScanOf = (scan, fields) => ({
  ...scan,
  id: buildId(),
  ...fields,
});

// With every way in which an asset's lists differ from what its own tests alone would say.
export function variedFleet() {
  const groups = [30, 0, 365, 10].map(testIntervalDays =>
    buildGroup({ testIntervalDays }),
  );
  const { assets, tests } = buildFleet({
    testCount: 3000,
    assetCount: 300,
    endsAt: MIDWEEK,
  });
  const theirs = assets
    .slice(0, 60)
    .map(({ vin, batteryCount }, index) =>
      buildAsset({ vin, batteryCount: batteryCount + (index % 5 === 0) }),
    );
  const readings = [WORN, {}, { ocv: 12.1 }, {}, { chargeV: 15.4 }, {}, {}];
  return {
    ours: {
      groups,
      assets: assets.map((asset, index) => ({
        ...asset,
        groupId: groups[index % 5]?.id,
        archivedAt: index % 17 === 0 ? '2026-08-01T00:00:00.000Z' : null,
        declinedTestIds:
          index % 11 === 0
            ? tests
                .filter(({ assetId }) => assetId === asset.id)
                .map(({ id }) => id)
            : null,
        linkedAssetIds: index >= 280 ? [theirs[index - 280].id] : null,
      })),
      tests: tests.concat(
        tests.slice(-100).map(scan =>
          secondScanOf(scan, {
            createdAt: MIDWEEK,
            updatedAt: MIDWEEK,
            datedBy: 'phone',
          }),
        ),
        tests.slice(-300, -100).map(scan =>
          secondScanOf(scan, {
            assetId: null,
            position: null,
            newBattery: true,
          }),
        ),
      ),
    },
    theirs: {
      assets: theirs,
      tests: theirs.map((asset, index) =>
        testOn(asset, THURSDAY, readings[index % readings.length]),
      ),
    },
  };
}
