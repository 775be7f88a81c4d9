import {
  hasReportNumber,
  readReportCode,
  reportNumber,
  writeReportCode,
} from '../../rules/codes/reportCode.js';
import {
  MAX_CODE_LENGTH,
  readTesterCode,
  withChecksum,
} from '../../rules/testerCode.js';

const BODY =
  'BT|v1|sn=T1|t=2026-03-02T09:00Z|nv=12|ty=agm|rc=700|mc=612|ocv=12.680';
const ID = '0b1c2d3e-0000-4000-a000-00007f3a21c9';
const OTHER_ID = '0b1c2d3e-0000-4000-a000-000000000001';

function testWith(rawCode, id = ID) {
  return { id, rawCode, ...readTesterCode(rawCode).reading };
}

test('a report’s number is the end of its test’s id', () => {
  expect(reportNumber({ id: ID })).toBe('7F3A-21C9');
});

test('a report’s code gives back the tester’s code, and tells twins apart', () => {
  const rawCode = withChecksum(BODY);
  const twins = [testWith(rawCode), testWith(rawCode, OTHER_ID)];

  for (const twin of twins) {
    const read = readReportCode(writeReportCode(twin));
    expect(read.rawCode).toBe(rawCode);
    expect(twins.filter(each => hasReportNumber(each, read.number))).toEqual([
      twin,
    ]);
  }
  expect(readReportCode(rawCode)).toEqual({ rawCode, number: null });
});

test.each([100, 498, 499, MAX_CODE_LENGTH])(
  'a code of %i characters still reads once it has its number',
  length => {
    const rawCode = withChecksum(`${BODY}|x=`.padEnd(length - 6, 'q'));
    const code = writeReportCode(testWith(rawCode));

    expect(readTesterCode(code).reading).toEqual(
      readTesterCode(rawCode).reading,
    );
    expect(readReportCode(code).number).toBe('7F3A-21C9');
  },
);

test('a test that was saved with another report’s number gets its own', () => {
  const scanned = writeReportCode(testWith(withChecksum(BODY)));
  const code = writeReportCode(testWith(scanned, OTHER_ID));

  expect(readTesterCode(code).ok).toBe(true);
  expect(readReportCode(code).number).toBe('0000-0001');
});

test('a test has the number of each of its scans', () => {
  const scans = [{ id: OTHER_ID }, { id: ID }];
  expect(hasReportNumber({ id: OTHER_ID, scans }, '7F3A-21C9')).toBe(true);
});
