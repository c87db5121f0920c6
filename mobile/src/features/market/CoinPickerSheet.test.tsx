import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, buildErrorBody, renderWithProviders } from '@/testing';

import { CoinPickerSheet } from './CoinPickerSheet';
import { mockMarketApi } from './testing';

function renderPicker() {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  renderWithProviders(<CoinPickerSheet isOpen value="BTCUSDT" {...handlers} />);
  return handlers;
}

test('a searched coin is selected and the sheet closes', async () => {
  mockMarketApi();
  const { onSelect, onClose } = renderPicker();

  fireEvent.changeText(await screen.findByLabelText('Search coins'), 'eth/usdt');
  fireEvent.press(screen.getByRole('radio'));

  expect(onSelect).toHaveBeenCalledWith('ETHUSDT');
  expect(onClose).toHaveBeenCalled();
});

test('favorites are listed first', async () => {
  mockMarketApi({ favorites: ['ETHUSDT'] });
  renderPicker();

  await waitFor(() => expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('ETH/USDT'));
});

test('a failed load can be retried', async () => {
  mockMarketApi();
  apiMock.onGet('/coins').reply(500, buildErrorBody());
  renderPicker();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  mockMarketApi();
  fireEvent.press(retryButton);

  expect(await screen.findByRole('radio', { name: 'BTC/USDT' })).toBeChecked();
});
