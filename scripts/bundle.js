// Builds both release bundles as the phone builds do, and checks them. Nothing here ships.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { findBundleFaults } from './findBundleFaults.js';
import { PROJECT_ROOT, startReactNative } from './reactNativeCli.js';

const OUTPUT = path.join(PROJECT_ROOT, 'build', 'bundles');

// A name that never resolves, so that the check needs no settings.
const API_URL = 'https://voltmark.invalid';

const HERMES_COMPILER = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

async function finish(step) {
  const [exitCode] = await once(step, 'exit');
  if (exitCode !== 0) {
    process.exit(1);
  }
}

async function buildBundle(platform) {
  const script = path.join(OUTPUT, `${platform}.js`);
  const sourceMap = `${script}.map`;
  const bytecode = path.join(OUTPUT, `${platform}.hbc`);
  await finish(
    startReactNative(
      [
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${script}`,
        `--sourcemap-output=${sourceMap}`,
        `--assets-dest=${path.join(OUTPUT, platform)}`,
      ],
      {
        env: { ...process.env, VOLTMARK_API_URL: API_URL },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    ),
  );
  // With a source map, as in a release build, debug information stays out of the bytecode.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  await finish(
    spawn(HERMES_COMPILER, [...flags, '-out', bytecode, script], {
      stdio: 'inherit',
    }),
  );
  const { sources } = JSON.parse(await readFile(sourceMap, 'utf8'));
  return {
    files: sources.map(source => path.relative(PROJECT_ROOT, source)),
    byteCount: (await stat(bytecode)).size,
  };
}

await mkdir(OUTPUT, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundle = await buildBundle(platform);
  const megabytes = (bundle.byteCount / 1e6).toFixed(2);
  console.log(
    `${platform}: ${bundle.files.length} modules, ${megabytes} MB of bytecode`,
  );
  for (const fault of findBundleFaults(bundle)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
