import { mayChangeTest } from '../accounts/roles.js';
import { AppError } from '../support/appError.js';
import { scansOf } from '../standing/scans.js';

// These are kept on a battery's tests, where the latest entry wins and only some members may write.
const FACTS = ['fittedOn', 'warrantyMonths', 'batterySerial'];

// Ordered so that the last record with a fact supplies it. Within a test, that is the first scan.
const recordsOf = life => life.flatMap(test => [...scansOf(test)].reverse());

// The record that holds the fact, or else the member's latest, provided that it would win.
function recordFor(fact, records, member) {
  const mayChange = record => mayChangeTest(member, record);
  const held = records.findLastIndex(record => record[fact]);
  return held < 0
    ? records.findLast(mayChange)
    : records.slice(held).find(mayChange);
}

// The facts that this member can set for a battery. `life` is its tests, oldest first.
export const changeableFacts = (life, member) =>
  FACTS.filter(fact => recordFor(fact, recordsOf(life), member));

// A Map from a test's id to its share of the changes. Null clears a fact from every test that has it.
export function editsOfBattery(life, changes, member) {
  const records = recordsOf(life);
  const edits = new Map();
  for (const [fact, value] of Object.entries(changes)) {
    const targets =
      value === null
        ? records.filter(record => record[fact])
        : [recordFor(fact, records, member)];
    for (const record of targets) {
      if (!record || !mayChangeTest(member, record)) {
        throw new AppError('test_of_another_member');
      }
      edits.set(record.id, { ...edits.get(record.id), [fact]: value });
    }
  }
  return edits;
}
