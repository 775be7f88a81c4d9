import { readTesterCode, withChecksum } from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';
import { createTranslator } from '../../src/locales/index.js';
import { createFormat } from '../../rules/words/format.js';
import { gaugesOf } from '../../src/present/gauges.js';
import { rejectionText } from '../../src/present/rejection.js';
import {
  assetAndBatteryText,
  describeTest,
} from '../../src/present/wording.js';

const BODY =
  'BT|v1|sn=T1|t=2026-05-12T08:30Z|nv=6|ty=agm|rc=800|mc=720|ocv=6.35|ch=7.9';

function wordsFor(locale, timeZone = 'UTC') {
  const { t } = createTranslator(locale);
  return { t, format: createFormat({ locale, timeZone }, t) };
}

const english = wordsFor('en-GB');
const { reading } = readTesterCode(withChecksum(BODY));
const sixVolt = { ...reading, ...judge(reading), createdAt: reading.testedAt };

test('advice for a 6 V battery quotes halved voltages and the organization’s interval', () => {
  const words = describeTest(sixVolt, { ...english, testIntervalDays: 90 });
  expect(words.battery.advice).toBe(
    'Keep it in service. Test again in about 3 months.',
  );
  expect(words.charging.advice).toContain('from 6.25 to 7.75 V');
  expect(words.starting).toMatchObject({ word: 'Not tested', tone: 'neutral' });
});

test('gauges show halved limits, and no marker for what was not tested', () => {
  const gauges = gaugesOf(sixVolt, english);
  expect(gauges.map(({ limit, value }) => [limit, value])).toEqual([
    ['needs 70% of rated', '720 CCA'],
    ['6.2 V or more', '6.35 V'],
    ['4.8 V or more', 'Not tested'],
    ['6.6 to 7.4 V', '7.90 V'],
  ]);
  const zoneOf = ({ zones, marker }) =>
    marker === null ? null : zones.find(({ to }) => marker <= to).tone;
  expect(gauges.map(zoneOf)).toEqual(['good', 'good', null, 'bad']);
});

test.each([
  [`${BODY}|ck=00`, undefined],
  [
    withChecksum(BODY.replace('nv=6', 'nv=8')),
    '8 V batteries are not supported',
  ],
  [
    withChecksum(BODY.replace('ocv=6.35', 'ocv=17')),
    'Open circuit: “17” is not a possible value',
  ],
  [
    withChecksum(BODY.replace('mc=720', 'mc=')),
    'The tester left out a value: Measured',
  ],
  [
    withChecksum(BODY.replace('v1', 'v2')),
    'Code version “v2” is not supported',
  ],
])('the rejection of %s adds the cause %j', (code, detail) => {
  expect(rejectionText(english.t, readTesterCode(code))).toEqual({
    text: 'Code unreadable – recapture',
    detail,
  });
});

test.each([
  [
    { position: 2 },
    { name: 'Truck 14', batteryCount: 2 },
    'Truck 14 · Battery\u00a02',
  ],
  [{ position: 1 }, { name: 'Van', batteryCount: 1 }, 'Van'],
  [{ position: 2 }, undefined, 'No asset'],
])('a test with %j on %j is called %s', (position, asset, label) => {
  expect(assetAndBatteryText(english.t, position, asset)).toBe(label);
});

test('numbers and days follow the locale and the time zone', () => {
  const { format } = wordsFor('de-DE', 'Europe/Berlin');
  const now = Date.parse('2026-05-12T10:00Z');
  expect(format.volts(12.5)).toBe('12,50 V');
  expect(format.when('2026-05-11T22:30Z', now)).toMatch(/^Today, 0?0:30$/);
  expect(format.when('2026-05-11T21:30Z', now)).toBe('Yesterday, 23:30');
  expect(format.when('2025-05-11T12:00Z', now)).toBe('11. Mai 2025');
});

test.each([
  ['en-US', '1,100 CCA', 'High'],
  ['de-DE', '1.100 CCA', 'High'],
  ['es-MX', '1,100 CCA', 'Tensión alta'],
  ['fr-FR', '1\u202f100 CCA', 'Tension haute'],
])('%s writes %s, and a system’s verdict as %s', (locale, cca, verdict) => {
  const words = wordsFor(locale);
  expect(gaugesOf({ ...sixVolt, measuredCca: 1100 }, words)[0].value).toBe(cca);
  expect(describeTest(sixVolt, words).charging.word).toBe(verdict);
});
