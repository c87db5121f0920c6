import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderWithProviders } from '@/testing';

import { showToast } from './Toast';

const KEYBOARD = { isVisible: true, height: 300 };

test('a toast appears above the open keyboard', () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select(KEYBOARD));
  renderWithProviders(<></>);

  act(() => showToast('Saved.'));

  const { style } = screen.UNSAFE_getByProps({ role: 'status' }).props;
  expect(StyleSheet.flatten(style).bottom).toBeGreaterThan(KEYBOARD.height);
});
