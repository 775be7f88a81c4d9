import fc from 'fast-check';
import { DAY_MS } from '../../rules/standing/history.js';
import { findingsOfTest } from '../../rules/standing.js';
import { readTesterCode } from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';
import { watchedTestIds } from '../../rules/standing/watchedTests.js';
import { buildAsset, buildTest } from '../../test/records.js';

const anyTest = fc
  .record({
    visit: fc.nat(5),
    minute: fc.nat(200),
    position: fc.integer({ min: 1, max: 4 }),
    newBattery: fc.constantFrom(false, false, false, false, true),
    ratedCca: fc.constantFrom(700, 700, 700, 800),
    measuredCca: fc.constantFrom(400, 570, 570, 700, 700),
    ocv: fc.constantFrom(11.9, 12.45, 12.6, 12.8),
    addsOnly: fc.constantFrom(false, false, false, false, true),
  })
  .map(({ visit, minute, position, newBattery, addsOnly, ...values }) => {
    const testedAt = new Date(
      Date.UTC(2025, 0, 1, 0, minute) + visit * 21 * DAY_MS,
    ).toISOString();
    const test = buildTest({
      position,
      newBattery,
      reading: { ...values, testedAt },
    });
    const { reading } = readTesterCode(test.rawCode);
    return { ...test, ...reading, ...judge(reading), addsOnly };
  });

test('one pass over a history finds the Watch that each test shows by itself', () => {
  let watches = 0;
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 4 }),
      fc.array(anyTest, { minLength: 15, maxLength: 30 }),
      (batteryCount, tests) => {
        const history = { asset: buildAsset({ batteryCount }), tests };
        const expected = tests
          .filter(test =>
            findingsOfTest(test, history).some(({ type }) => type === 'watch'),
          )
          .map(({ id }) => id);
        watches += expected.length;
        expect(watchedTestIds(history).sort()).toEqual(expected.sort());
      },
    ),
    { seed: 7, numRuns: 300 },
  );
  expect(watches).toBeGreaterThan(20);
});
