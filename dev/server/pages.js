import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { build, createServer } from 'vite';

const configFile = fileURLToPath(new URL('../vite.config.js', import.meta.url));

export async function livePages(listener) {
  const vite = await createServer({
    configFile,
    server: { middlewareMode: true, hmr: { server: listener } },
  });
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
