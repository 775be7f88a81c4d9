import { runHistory } from '../../test/simulation/history.js';

const HISTORIES = Number(process.env.HISTORIES ?? 200);
const PER_TEST = 50;
const FIRST_SEEDS = Array.from(
  { length: Math.ceil(HISTORIES / PER_TEST) },
  (_, index) => index * PER_TEST,
);

test.each(FIRST_SEEDS)(
  `three phones converge with nothing lost, doubled or revived: ${PER_TEST} histories from seed %i`,
  async firstSeed => {
    const tallies = [];
    for (let seed = firstSeed; seed < firstSeed + PER_TEST; seed += 1) {
      tallies.push(
        await runHistory(seed).catch(cause => {
          throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
        }),
      );
    }

    // Histories in which nothing happened would pass too.
    for (const event of ['saved', 'edited', 'deleted', 'merged']) {
      expect(tallies.filter(tally => tally[event] > 0).length).toBeGreaterThan(
        PER_TEST / 2,
      );
    }
  },
);
