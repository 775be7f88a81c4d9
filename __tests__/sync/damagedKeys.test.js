import {
  selectPreferences,
  selectStampLocation,
} from '../../src/Store/preferences.js';
import { selectUnfinishedRound } from '../../src/Store/rounds/rounds.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';

const ANY_DAMAGE = ['{"cut', '', '7', '"text"', '[1]', 'null'];
const WRONG_FIELDS = {
  preferences: ['{"theme":"sepia","paper":{}}'],
  clock: [
    '{"offsetMs":"soon","lastBackedUpAt":7}',
    '{"offsetMs":1e300,"lastBackedUpAt":"never"}',
  ],
  values: [
    '{"rounds":7,"stampLocation":"no"}',
    '{"rounds":[null]}',
    '{"rounds":[{"assetId":"a","steps":[null]}]}',
  ],
};

test.each(
  Object.entries(WRONG_FIELDS).flatMap(([name, texts]) =>
    [...ANY_DAMAGE, ...texts].map(text => [name, text]),
  ),
)('with %s stored as %s, waiting tests open and upload', async (name, text) => {
  const { phone, onServer } = await createHeadlessTeam();
  await phone.setOnline(false);
  await phone.save();
  const [prefix] = phone.keys('/outbox/')[0].split('outbox/');
  phone.stored.set(name === 'preferences' ? name : prefix + name, text);
  await phone.start();

  expect(phone.tests()).toHaveLength(1);
  expect(phone.select(selectPreferences)).toEqual({
    theme: 'system',
    paper: null,
  });
  expect(phone.select(selectStampLocation)).toBe(false);
  expect(phone.select(selectUnfinishedRound, 'a')).toBeUndefined();
  expect(String(phone.status().lastBackedUpAt)).toMatch(/^null$|Z$/);

  await phone.save({ position: 2 });
  await phone.setOnline(true);
  await phone.sync();
  expect((await onServer()).tests).toHaveLength(2);
});
