import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing';

import { Button, CollapsibleSection, ErrorBoundary, SegmentedControl, Text } from '.';

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a locked segment reports the lock and keeps the value', () => {
  const handlers = { onChange: jest.fn(), onLockedPress: jest.fn() };
  const options = [
    { value: '30m', label: '30m', isLocked: true },
    { value: '1h', label: '1h' },
  ];
  renderWithProviders(
    <SegmentedControl label="Timeframe" options={options} value="1h" {...handlers} />,
  );

  fireEvent.press(screen.getByRole('radio', { name: '30m, locked' }));

  expect(handlers.onLockedPress).toHaveBeenCalledWith('30m');
  expect(handlers.onChange).not.toHaveBeenCalled();
});

test('opening a section replaces its summary with its content', () => {
  renderWithProviders(
    <CollapsibleSection title="Exits" summary="TP 4%">
      <Text>Take-profit</Text>
    </CollapsibleSection>,
  );

  fireEvent.press(screen.getByText('TP 4%'));

  expect(screen.getByText('Take-profit')).toBeOnTheScreen();
  expect(screen.queryByText('TP 4%')).toBeNull();
});

test('a render error can be retried', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed.');
    return <Text>Recovered</Text>;
  }
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
