import { screen } from '@testing-library/react-native';

// The matching texts, from the top of the screen down.
export const textsLike = pattern =>
  screen.queryAllByText(pattern).map(({ props }) => props.children);

export const rowOf = title =>
  screen.getByRole('button', { name: new RegExp(title) });
