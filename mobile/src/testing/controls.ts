import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Presses the last button named `name`: a dialog's button comes after the one that opened it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  // An async handler updates state after the press's act() scope, which `waitFor` permits.
  await waitFor(() => fireEvent.press(buttons.at(-1)));
}
