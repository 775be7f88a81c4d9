import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY = fileURLToPath(new URL('../server/index.js', import.meta.url));

// Runs the server as `npm run server` does. `ended` resolves to its exit code.
export function runServer(environment) {
  const child = spawn(process.execPath, [ENTRY], {
    env: { ...process.env, ...environment },
  });
  const output = [];
  const listening = new Promise(resolve => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        output.push(line);
        if (line.includes('"msg":"listening"')) {
          resolve(JSON.parse(line).port);
        }
      });
    }
  });
  const ended = once(child, 'close').then(([code]) => code);

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }

  return { output, listening, ended, stop };
}

export async function startServerProcess(environment) {
  const server = runServer(environment);
  const port = await Promise.race([
    server.listening,
    server.ended.then(() => null),
  ]);
  if (!port) {
    throw new Error(`The server ended:\n${server.output.join('\n')}`);
  }
  return { ...server, port, url: `http://127.0.0.1:${port}` };
}
