import { readdir, readFile } from 'node:fs/promises';
import axe from 'axe-core';
import { takeTour } from './access/tour.js';
import { expect, test } from './support/fixtures.js';

const SOURCE = new URL('../../src/', import.meta.url);

async function registeredRoutes() {
  const files = await readdir(SOURCE, { recursive: true });
  const sources = await Promise.all(
    files
      .filter(file => file.endsWith('.jsx'))
      .map(file => readFile(new URL(file, SOURCE), 'utf8')),
  );
  const screens = sources.join('').matchAll(/Stack\.Screen\s+name="(\w+)"/g);
  return new Set([...screens].map(([, name]) => name));
}

async function seriousViolations(page) {
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run(
      { exclude: '#workbench' },
      { resultTypes: ['violations'] },
    );
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [first] }) =>
        `${id}: ${first.html}\n${first.failureSummary}`,
    );
}

test('axe finds nothing serious on any screen, in either theme', async ({
  page,
  phone,
  cloud,
  locale,
}) => {
  test.setTimeout(480_000);
  // Tabs only holds other screens.
  const visited = new Set(['Tabs']);
  const schemes = ['light', 'dark'];

  // Loaded once into every frame, the report's too, and not again for each scan.
  await page.addInitScript(axe.source);
  await phone.restart();

  await takeTour({ phone, cloud, locale }, async stop => {
    visited.add(stop.split(':')[0]);
    for (const colorScheme of schemes) {
      await page.emulateMedia({ colorScheme });
      // The page hears of the change in its next frame, and has drawn it by the one after.
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
      expect
        .soft(await seriousViolations(page), `${stop}, ${colorScheme}`)
        .toEqual([]);
    }
    schemes.reverse();
  });

  expect(visited).toEqual(await registeredRoutes());
});
