import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { build, createServer } from 'vite';

const inProject = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));
const configFile = inProject('dev/vite.config.js');

export async function livePages(listener) {
  const vite = await createServer({
    configFile,
    server: { middlewareMode: true, hmr: { server: listener } },
  });
  // Outside dev/, Vite watches single files, and loses one when Git replaces it.
  vite.watcher.add(['src', 'rules'].map(inProject));
  return { middleware: vite.middlewares, stop: () => vite.close() };
}

// One bundle opens far quicker than hundreds of modules, and each browser test opens its own page.
export async function bundledPages() {
  const outDir = await mkdtemp(join(tmpdir(), 'voltmark-preview-'));
  // React warns only in its development build, and the tests fail on its warnings.
  process.env.NODE_ENV = 'development';
  await build({
    configFile,
    mode: 'development',
    build: { outDir, emptyOutDir: true },
  });
  return {
    middleware: express.static(outDir),
    stop: () => rm(outDir, { recursive: true }),
  };
}
