import { jest } from '@jest/globals';
import { readPhoto } from '../../src/photo/readPhoto.js';
import { CODE, isTesterCode, plainCode } from './images.js';

const bytes = plainCode().encodeSync('png');
const CANCELLED = { name: 'AppError', code: 'cancelled' };

// As on a slow phone, each step seems to take long enough for a pause.
beforeEach(() => {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
});
afterEach(() => jest.restoreAllMocks());

test('progress rises to 1, and timers run between its reports', async () => {
  const reports = [];
  const timersRunAtReport = [];
  let timersRun = 0;
  const onProgress = share => {
    reports.push(share);
    timersRunAtReport.push(timersRun);
    setTimeout(() => (timersRun += 1), 0);
  };
  expect(await readPhoto(bytes, isTesterCode, { onProgress })).toBe(CODE);
  expect(new Set(reports).size).toBeGreaterThan(4);
  expect(reports).toEqual(reports.toSorted((a, b) => a - b));
  expect(reports[0]).toBeGreaterThan(0);
  expect(reports.at(-1)).toBe(1);
  expect(timersRunAtReport).toEqual([...reports.keys()]);
});

test('a read cancelled beforehand does not open the file', async () => {
  await expect(
    readPhoto(new Uint8Array(0), isTesterCode, { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject(CANCELLED);
});

test('cancelling during the search stops it', async () => {
  const controller = new AbortController();
  const accept = jest.fn(isTesterCode);
  const onProgress = share => share > 0.5 && controller.abort();
  await expect(
    readPhoto(bytes, accept, { onProgress, signal: controller.signal }),
  ).rejects.toMatchObject(CANCELLED);
  expect(accept).not.toHaveBeenCalled();
});

test('a tap on Cancel during the last step wins over the code', async () => {
  const controller = new AbortController();
  const accept = () => {
    setTimeout(() => controller.abort(), 0);
    return true;
  };
  await expect(
    readPhoto(bytes, accept, { signal: controller.signal }),
  ).rejects.toMatchObject(CANCELLED);
});
