import { screen } from '@testing-library/react-native';

// The last match is the one on top: a dialog's button, and not the row that opened it.
export async function press(app, text) {
  await app.user.press((await screen.findAllByText(text)).at(-1));
}
