import { expect, test } from './support/fixtures.js';

test.use({ viewport: { width: 320, height: 568 } });

test('a newcomer sees a verdict two taps from launch, offline, with no scrolling on a small phone', async ({
  phone,
}) => {
  const { screen } = phone;
  await phone.setAirplaneMode(true);
  for (const name of ['Try a sample', 'Try it']) {
    const button = screen.getByRole('button', { name }).first();
    await expect(button).toBeInViewport({ ratio: 1 });
    await button.click();
  }
  await expect(screen.getByText('Keep it in service')).toBeInViewport();
});
