import { spawn } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(import.meta.dirname, '..');

const CLI = path.join(PROJECT_ROOT, 'node_modules', 'react-native', 'cli.js');

export function startReactNative(args, options) {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    ...options,
  });
}
