import { FIELDS, KINDS } from '../../rules/records/kinds.js';
import { runHistory } from './history.js';
import { TROUBLES } from './mishaps.js';

const PER_TEST = 25;
const HISTORIES = Number(process.env.HISTORIES ?? 75);
const TEST_COUNT = Math.ceil(
  HISTORIES / Object.keys(TROUBLES).length / PER_TEST,
);

const EVENTS = [
  ...KINDS.flatMap(kind => [
    `${kind} deleted`,
    ...FIELDS[kind]
      .filter(({ fixed }) => !fixed)
      .map(({ name }) => `${kind} ${name}`),
  ]),
  ...['assets merged', 'assets restored', 'tests restored', 'scanned twice'],
];

// Defines the tests of one trouble's share of the histories.
export function testHistories(trouble) {
  test.each(Array.from({ length: TEST_COUNT }, (_, index) => index * PER_TEST))(
    `three phones end with each field’s last entry: ${PER_TEST} histories from seed %i`,
    async firstSeed => {
      const events = [];
      for (let seed = firstSeed; seed < firstSeed + PER_TEST; seed += 1) {
        events.push(
          await runHistory(seed, trouble).catch(cause => {
            throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
          }),
        );
      }

      // Histories in which nothing happened would pass too.
      const happened = new Set(events.flat());
      expect(EVENTS.filter(event => !happened.has(event))).toEqual([]);
    },
  );
}
