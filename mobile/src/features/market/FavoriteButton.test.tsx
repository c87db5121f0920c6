import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, buildErrorBody, renderWithProviders } from '@/testing';

import { FavoriteButton } from './FavoriteButton';

const ADD_LABEL = 'Add ETH to favorites';
const REMOVE_LABEL = 'Remove ETH from favorites';

function renderButton(favorites: string[]) {
  apiMock.onGet('/me/favorites').reply(200, favorites);
  renderWithProviders(<FavoriteButton symbol="ETHUSDT" />);
}

test('a favorite shows before the server has answered', async () => {
  apiMock.onPut('/me/favorites/ETHUSDT').reply(() => new Promise(() => {}));
  renderButton([]);

  fireEvent.press(screen.getByRole('button', { name: ADD_LABEL }));

  expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeVisible();
});

test('a second tap removes the favorite from the account', async () => {
  apiMock.onDelete('/me/favorites/ETHUSDT').reply(204);
  renderButton(['ETHUSDT']);

  fireEvent.press(await screen.findByRole('button', { name: REMOVE_LABEL }));

  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
});

test('a refused change is reverted and reported', async () => {
  apiMock.onPut('/me/favorites/ETHUSDT').reply(500, buildErrorBody());
  renderButton([]);

  fireEvent.press(screen.getByRole('button', { name: ADD_LABEL }));

  expect(await screen.findByText(/Your favorites weren't changed/)).toBeVisible();
  expect(await screen.findByRole('button', { name: ADD_LABEL })).toBeVisible();
});
