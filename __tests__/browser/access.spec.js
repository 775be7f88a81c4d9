import { readdir, readFile } from 'node:fs/promises';
import axe from 'axe-core';
import { takeTour, TOURS } from './access/tour.js';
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

test('every route has a stop on a tour', async () => {
  const legs = Object.values(TOURS).flat().join('\n');
  const stops = [...legs.matchAll(/await (?:stop|peek)\(\s*'(\w+)/g)];
  // Tabs only holds other screens.
  const routes = new Set(['Tabs', ...stops.map(([, route]) => route)]);

  expect(routes).toEqual(await registeredRoutes());
});

for (const [name, legs] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in either theme: ${name}`, async ({
    page,
    phone,
    cloud,
    locale,
  }) => {
    test.slow();
    const schemes = ['light', 'dark'];

    // Loaded once into the page and each later frame, such as the report's, and not again for each scan.
    await page.evaluate(axe.source);
    await page.addInitScript(axe.source);

    await takeTour({ phone, cloud, locale, legs }, async stop => {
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
  });
}
