import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStrategy, mockStrategiesApi } from '@/features/strategies/testing';
import { renderWithProviders } from '@/testing';

import { DowngradeNotice } from './DowngradeNotice';

function buildPausedStrategy(index, pauseReason) {
  const id = `0b9f3c52-6f0e-4d57-8a3b-00000000000${index}`;
  return buildStrategy({ id, name: `Rule ${index}`, status: 'paused', pauseReason });
}

test('only the strategies that the plan paused are reported', async () => {
  mockStrategiesApi(
    buildPausedStrategy(1, 'planLimit'),
    buildPausedStrategy(2, 'timeframe'),
    buildPausedStrategy(3, 'user'),
  );

  renderWithProviders(<DowngradeNotice />);

  expect(await screen.findByText('2 strategies paused')).toBeOnTheScreen();
  expect(screen.queryByText(/Rule 3/)).not.toBeOnTheScreen();
});

test('after a restart, a dismissed pause is not reported again', async () => {
  mockStrategiesApi(buildPausedStrategy(1, 'planLimit'));
  renderWithProviders(<DowngradeNotice />);
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  await waitFor(() => expect(screen.queryByText('Rule 1')).not.toBeOnTheScreen());
  screen.unmount();
  mockStrategiesApi(buildPausedStrategy(1, 'planLimit'), buildPausedStrategy(2, 'planLimit'));

  renderWithProviders(<DowngradeNotice />);

  expect(await screen.findByText('1 strategy paused')).toBeOnTheScreen();
  expect(screen.getByText('Rule 2')).toBeOnTheScreen();
});
