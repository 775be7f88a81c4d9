// Runs every stage of the tests, side by side where there are cores for it, and prints them in order.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { PassThrough } from 'node:stream';

const STAGES = ['test:node', 'test:phone', 'test:browser'];
const CORES_TO_OVERLAP = 4;

function start(stage) {
  const child = spawn(`npm run ${stage}`, { shell: true });
  // Written without back-pressure, so that a stage never waits for its turn to print.
  const output = new PassThrough();
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => output.write(chunk));
  }
  const closed = once(child, 'close').finally(() => output.end());
  return { output, closed };
}

const running =
  availableParallelism() >= CORES_TO_OVERLAP ? STAGES.map(start) : [];
const failed = [];

for (const [index, stage] of STAGES.entries()) {
  const { output, closed } = running[index] ?? start(stage);
  for await (const chunk of output) {
    process.stdout.write(chunk);
  }
  const [exitCode] = await closed;
  if (exitCode !== 0) {
    failed.push(stage);
  }
}

if (failed.length > 0) {
  console.log(`\nFailed: ${failed.join(', ')}`);
  process.exitCode = 1;
} else {
  console.log(`\nPassed: ${STAGES.join(', ')}`);
}
