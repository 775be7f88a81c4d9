import { readTesterCode } from './testerCode.js';
import { judge } from './verdicts.js';

// A scan as the test that it would be if it were saved at `time`.
export function unsavedTest(scan, time) {
  const { reading } = readTesterCode(scan.rawCode);
  const createdAt = new Date(time).toISOString();
  return { ...scan, ...reading, ...judge(reading), createdAt };
}
