import {
  changeableFacts,
  editsOfBattery,
} from '../../rules/batteries/batteryEdits.js';

const admin = { id: 'admin', role: 'admin' };
const technician = { id: 'technician', role: 'technician' };
const by = ({ id: authorId }, id, fields) => ({ id, authorId, ...fields });
const edits = (...given) => Object.fromEntries(editsOfBattery(...given));

test('a new fact goes on the member’s latest test, and a correction on the test that holds it', () => {
  const life = [
    by(technician, 'a', { warrantyMonths: 12 }),
    by(technician, 'b'),
    by(admin, 'c'),
  ];
  expect(
    edits(life, { warrantyMonths: 24, batterySerial: 'S1' }, technician),
  ).toEqual({
    a: { warrantyMonths: 24 },
    b: { batterySerial: 'S1' },
  });
});

test('a technician overrides a colleague’s entry only from a later test', () => {
  const theirs = by(admin, 'a', { fittedOn: '2025-03-01' });
  const own = by(technician, 'b');
  expect(changeableFacts([own, theirs], technician)).toEqual([
    'warrantyMonths',
    'batterySerial',
  ]);
  expect(edits([theirs, own], { fittedOn: '2025-04-01' }, technician)).toEqual({
    b: { fittedOn: '2025-04-01' },
  });
});

test('clearing takes every entry, or is refused whole', () => {
  const life = [
    by(admin, 'a', { batterySerial: 'S1' }),
    by(technician, 'b', { batterySerial: 'S2' }),
  ];
  const cleared = { batterySerial: null };
  expect(edits(life, cleared, admin)).toEqual({ a: cleared, b: cleared });
  expect(() => edits(life, cleared, technician)).toThrow(
    expect.objectContaining({ code: 'test_of_another_member' }),
  );
});

test('a connection’s test takes no facts, even from an admin', () => {
  expect(changeableFacts([{ id: 'a', sharedBy: 'shop' }], admin)).toEqual([]);
});
