import { FIELDS, KINDS } from '../../rules/records/kinds.js';
import { runHistory } from './history.js';

const HISTORIES = 25;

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
  test(`three phones end with each field’s last entry, in ${HISTORIES} histories`, async () => {
    const events = [];
    for (let seed = 0; seed < HISTORIES; seed += 1) {
      events.push(
        await runHistory(seed, trouble).catch(cause => {
          throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
        }),
      );
    }

    // Histories in which nothing happened would pass too.
    const happened = new Set(events.flat());
    expect(EVENTS.filter(event => !happened.has(event))).toEqual([]);
  });
}
