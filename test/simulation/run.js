// Runs many histories outside Jest, which is slower and would use one core for each trouble.
import cluster from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runHistory } from './history.js';
import { TROUBLES } from './mishaps.js';

const { values } = parseArgs({
  options: {
    histories: { type: 'string', default: '10000' },
    from: { type: 'string', default: '0' },
    processes: { type: 'string', default: `${availableParallelism()}` },
  },
});
const [histories, from, processes] = [
  values.histories,
  values.from,
  values.processes,
].map(Number);

async function runShare(place) {
  const troubles = Object.keys(TROUBLES);
  const report = { passed: 0, failed: 0 };
  for (
    let number = from + place;
    number < from + histories;
    number += processes
  ) {
    const seed = Math.floor(number / troubles.length);
    const trouble = troubles[number % troubles.length];
    try {
      await runHistory(seed, trouble);
      report.passed += 1;
    } catch (error) {
      report.failed += 1;
      console.error(`History ${number} (seed ${seed}, ${trouble}):`, error);
    }
  }
  const { user, system } = process.cpuUsage();
  return { ...report, seconds: Math.round((user + system) / 1e6) };
}

if (cluster.isPrimary) {
  // Without Redux's development checks.
  const forks = Array.from({ length: processes }, () =>
    cluster.fork({ NODE_ENV: 'production' }),
  );
  const reports = await Promise.all(forks.map(fork => once(fork, 'message')));
  const total = part => reports.reduce((sum, [each]) => sum + each[part], 0);
  console.log(
    `${total('passed')} passed, ${total('failed')} failed, ${total('seconds')} s of CPU time`,
  );
  process.exitCode = total('passed') === histories ? 0 : 1;
  cluster.disconnect();
} else {
  process.send(await runShare(cluster.worker.id - 1));
}
