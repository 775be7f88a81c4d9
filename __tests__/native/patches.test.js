import { readdirSync } from 'node:fs';
import { pathOf, readText } from './projectFiles.js';

const { dependencies } = JSON.parse(readText('package.json'));

// patch-package only warns when a library has moved on from its patch.
test.each(readdirSync(pathOf('patches')))(
  '%s is for the pinned version, and the manual explains it',
  file => {
    const parts = file.replace(/\.patch$/, '').split('+');
    const version = parts.pop();
    const library = parts.join('/');
    expect(dependencies[library]).toBe(version);
    expect(readText('docs/phone-builds.md')).toContain(`| \`${library}\``);
  },
);
