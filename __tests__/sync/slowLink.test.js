import { LIMITS } from '../../rules/limits.js';
import { saveAssets } from '../../src/Store/edits/assetEdits.js';
import { times } from '../../test/apiClient.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildFleet } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const BYTES_PER_MS = 6;

test('at 48 kbit/s pages shrink until 2,000 tests arrive, and grow again on a good link', async () => {
  const { time, admin, phone } = await createHeadlessTeam();
  await uploadRecords(admin, buildFleet({ testCount: 2000 }));
  phone.link = async send => {
    const answer = await send();
    await time.sleep(answer.data.length / BYTES_PER_MS);
    return answer;
  };
  for (let seconds = 0; seconds < 240; seconds += 1) {
    await time.advance(1000);
    // A pull pauses on the real clock between its pages.
    await new Promise(resolve => setTimeout(resolve, 0));
  }
  expect(phone.tests()).toHaveLength(2000);

  let lastUrl;
  phone.link = (send, { url }) => (lastUrl = url) && send();
  await time.advance(120_000);
  expect(lastUrl).not.toContain('limit');
});

test('assets with every label at its longest go in pushes that the server can take', async () => {
  const { phone } = await createHeadlessTeam();
  const batteryLabels = times(LIMITS.batteryCount, () =>
    '東'.repeat(LIMITS.batteryLabel),
  );
  const sizes = [];
  phone.link = (send, { data = '' }) =>
    sizes.push(Buffer.byteLength(data)) && send();

  await phone.dispatch(
    saveAssets(times(60, () => ({ name: 'UPS', kind: 'ups', batteryLabels }))),
  );
  await phone.sync();

  expect(Math.max(...sizes)).toBeLessThan(LIMITS.pushBytes);
  expect(phone.status().waitingCount).toBe(0);
});
