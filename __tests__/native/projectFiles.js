import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const pathOf = (...parts) => path.join(ROOT, ...parts);
export const readText = (...parts) => readFileSync(pathOf(...parts), 'utf8');
export const { version: VERSION, dependencies: DEPENDENCIES } = JSON.parse(
  readText('package.json'),
);
