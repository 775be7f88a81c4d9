import { SAMPLE_CODES } from '../../rules/samples.js';
import { readTesterCode } from '../../rules/testerCode.js';
import { testReport } from '../../src/report/testReport.js';
import {
  aloneOn,
  daysBefore,
  judged,
  ISSUER,
  quarterly,
  settingsFor,
  TRUCK,
  wornTruck,
} from './subjects.js';

const htmlOf = records => testReport(records, settingsFor()).html;
const TREND = /health over time/i;

describe('a test report', () => {
  test('leaves out asset notes, coordinates and addresses', () => {
    const asset = {
      ...TRUCK,
      notes: 'Slow payer',
      customerEmail: 'owner@example.com',
    };
    const html = htmlOf(
      aloneOn(asset, judged({}, { lat: 47.58312, lng: -122.35218 })),
    );

    expect(html).toContain('Truck 14');
    expect(html).not.toMatch(/Slow payer|owner@|47\.58|122\.35/);
  });

  test('refers to nothing outside itself', () => {
    expect(htmlOf(wornTruck())).not.toMatch(
      /<script|<link|\b(src|href)=|url\(|@import|https?:/,
    );
  });

  test('marks a sample on the page, in its name and in its e-mail, with no trend', () => {
    const sample = judged(readTesterCode(SAMPLE_CODES[0].code).reading, {
      position: 2,
    });
    const { testsOfAsset, ...records } = wornTruck();
    const { html, name, mail } = testReport(
      { ...records, test: sample, testsOfAsset: [...testsOfAsset, sample] },
      settingsFor(),
    );

    expect(html).toContain('No battery was tested.');
    expect(html).not.toMatch(TREND);
    expect(name).toMatch(/^Sample report/);
    expect(mail.body).toContain('No battery was tested.');
  });

  test('shows cautions, and is dated when it was saved if the tester’s clock is in doubt', () => {
    const test = judged(
      { nominalV: 6, testedAt: '2020-01-01T12:00Z' },
      { createdAt: daysBefore(0) },
    );
    const { html, mail } = testReport(aloneOn(TRUCK, test), settingsFor());

    expect(html).toContain('check the tester’s 6/12 V setting');
    expect(html).toContain('The tester’s clock may be wrong');
    expect(html).toContain('January 7, 2027');
    expect(html).toContain('Tester’s clock: Jan 1, 2020');
    expect(mail.body).toContain('check the tester’s 6/12 V setting');
  });

  test('ends the trend at its own test, and measures the change from the visit before', () => {
    const records = wornTruck();
    const html = htmlOf({ ...records, test: records.testsOfAsset[2] });

    expect(html).toContain('Down 8 points since Apr 9, 2026');
    expect(html).not.toMatch(/>\s*58%|estimate/);
  });

  test('gives a new battery none of the old one’s trend', () => {
    const old = quarterly([80, 60]);
    const test = judged({ testedAt: daysBefore(-1) }, { newBattery: true });
    const records = { ...aloneOn(TRUCK, test), testsOfAsset: [...old, test] };

    expect(htmlOf({ ...records, test: old[1] })).toMatch(TREND);
    expect(htmlOf(records)).not.toMatch(TREND);
  });

  test('comes with a file name, and an e-mail to the customer', () => {
    const asset = { ...TRUCK, customerEmail: 'owner@example.com' };
    const { name, mail } = testReport({ ...wornTruck(), asset }, settingsFor());

    expect(name).toBe(
      'Battery test report - Truck 14 - Battery 2 - Jan 7, 2027.pdf',
    );
    expect(mail.to).toBe('owner@example.com');
    expect(mail.subject).toBe('Battery test report: Truck 14 · Battery 2');
    expect(mail.body).toContain(
      'Battery: Replace\nState of health: 58%\nStarting system: Low\nCharging system: OK',
    );
    expect(mail.body).toContain(`${ISSUER.name}\n${ISSUER.contactLine}`);
  });

  test('does not read an asset’s name as a translation’s placeholder', () => {
    const name = '$t(report:notes) {{label}} $& $1';
    const { mail } = testReport(
      aloneOn({ ...TRUCK, name }, judged()),
      settingsFor(),
    );

    expect(mail.subject).toContain(name);
  });
});

describe('the battery code', () => {
  const OTHER_CODE = '036000291452';
  const first = judged({ testedAt: daysBefore(200) });
  const lastOf = (...testsOfAsset) =>
    htmlOf({
      test: testsOfAsset.at(-1),
      asset: TRUCK,
      testsOfAsset,
      issuer: ISSUER,
    });

  test('is the asset’s while its batteries are alike', () => {
    expect(lastOf(first, judged({}, { position: 2 }))).toContain(
      TRUCK.batteryCode,
    );
  });

  test.each([
    ['a new battery', judged({}, { newBattery: true })],
    [
      'a battery of another voltage',
      judged({ nominalV: 6, ocv: 6.3 }, { position: 2 }),
    ],
  ])('is not the asset’s for %s', (_, latest) => {
    expect(lastOf(first, latest)).not.toContain(TRUCK.batteryCode);
  });

  test('is the one scanned when the battery was fitted', () => {
    const fitted = judged(
      { testedAt: daysBefore(100) },
      { newBattery: true, batteryCode: OTHER_CODE },
    );
    expect(lastOf(first, fitted, judged())).toContain(OTHER_CODE);
  });
});
