import { render } from '@testing-library/react-native';
import { Animated } from 'react-native';
import Flourish from '../../src/SignedIn/Rounds/summary/Flourish.jsx';

jest.mock('../../src/context/LookContext.jsx', () => ({
  useLook: () => jest.requireActual('../../src/look/themes.js').LOOKS.light,
}));

const SCREEN_ENTRANCE_MS = 500;

test('a round’s flourish outlasts the entrance of its screen', async () => {
  const timing = jest.spyOn(Animated, 'timing');
  await render(<Flourish />);
  const [, { duration }] = timing.mock.lastCall;
  expect(duration).toBeGreaterThan(SCREEN_ENTRANCE_MS);
});
