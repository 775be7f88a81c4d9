import { withReadings } from '../codes/acceptedCode.js';

// A scan as the test that it would be if it were saved at `time`.
export const unsavedTest = (scan, time) =>
  withReadings(scan, { createdAt: new Date(time).toISOString() });
