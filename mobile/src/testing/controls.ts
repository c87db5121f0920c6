import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the last button named `name`: a dialog's button comes after the one that opened it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1));
}
