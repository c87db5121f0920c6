import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';

import { navigationRef } from '@/navigation/routes';
import { renderWithProviders } from '@/testing';

import { ConfirmDialog, ExplanationButton, Sheet, showToast } from '.';

function TestSheet({ isOpen = true, children = null }) {
  return (
    <Sheet isOpen={isOpen} title="Actions" onClose={jest.fn()}>
      {children}
    </Sheet>
  );
}

function TestDialog(props) {
  return (
    <ConfirmDialog
      isOpen
      title="Delete?"
      message="It can't be undone."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

test('Android back closes a sheet', () => {
  renderWithProviders(<ExplanationButton title="RSI">Measures momentum.</ExplanationButton>);
  fireEvent.press(screen.getByRole('button', { name: 'About RSI' }));

  pressAndroidBack();

  expect(screen.queryByText('Measures momentum.')).not.toBeOnTheScreen();
});

test('Android back does not cancel a confirmation in progress', () => {
  const onCancel = jest.fn();
  renderWithProviders(<TestDialog isLoading onCancel={onCancel} />);

  pressAndroidBack();

  expect(onCancel).not.toHaveBeenCalled();
});

test('opening a sheet dismisses the keyboard', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderWithProviders(<TestSheet />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a toast appears once, above the open sheet', () => {
  renderWithProviders(<TestSheet />);

  act(() => showToast('Saved.'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved.')).toBeOnTheScreen();
  expect(screen.getAllByText('Saved.')).toHaveLength(1);
});

test('a toast outlasts the sheet that it appeared over', () => {
  renderWithProviders(<TestSheet />);
  act(() => showToast('Saved.'));

  screen.rerender(<TestSheet isOpen={false} />);

  expect(screen.getByText('Saved.')).toBeOnTheScreen();
});

test('a sheet does not cover a screen that opens over its own', () => {
  renderWithProviders(<TestSheet />);

  act(() => navigationRef.navigate('Paywall'));

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test.each([
  [
    'inside',
    <TestSheet key="inside">
      <TestDialog />
    </TestSheet>,
  ],
  ['beside', [<TestSheet key="sheet" />, <TestDialog key="dialog" />]],
])('a dialog %s a sheet shares its native modal on iOS only', (_, element) => {
  renderWithProviders(<>{element}</>);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});
