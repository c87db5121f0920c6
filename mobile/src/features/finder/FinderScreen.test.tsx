import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FinderJobRequest } from '@/api/generated/types.gen';
import { buildCoin, mockMarketApi } from '@/features/market/testing';
import { apiMock, buildErrorBody, renderScreen, setOnline } from '@/testing';

import { FinderScreen } from './FinderScreen';
import { buildCandidate, buildFinishedJob, buildJob, buildQuota, JOB_ID } from './testing';

async function renderFinder(options: Parameters<typeof renderScreen>[1] = {}) {
  const view = renderScreen(FinderScreen, options);
  await screen.findByText(/of \d+ left|Unlimited/);
  await waitFor(() =>
    expect(screen.queryByLabelText('Loading your searches')).not.toBeOnTheScreen(),
  );
  return view;
}

function pressStart() {
  fireEvent.press(screen.getByRole('button', { name: 'Start search' }));
}

function listSubmissions(): FinderJobRequest[] {
  return apiMock.history.post.map(({ data }) => JSON.parse(data));
}

beforeEach(() => {
  mockMarketApi();
  apiMock.onGet('/finder/quota').reply(200, buildQuota());
  apiMock.onGet('/finder/jobs').reply(200, []);
  apiMock.onPost('/finder/jobs').reply(({ data }) => [201, buildJob(JSON.parse(data))]);
});

test('shows the remaining searches and when they reset', async () => {
  await renderFinder();

  expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
  expect(screen.getByText(/2 searches left this month. Resets on \d Feb/)).toBeOnTheScreen();
});

test('explains the method in place of an empty list of searches', async () => {
  await renderFinder();

  expect(screen.getByRole('heading', { name: 'How it works' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Recent searches' })).toBeNull();
});

test('shows no reset date on an unlimited plan', async () => {
  apiMock.onGet('/finder/quota').reply(200, buildQuota({ limit: null, remaining: null }));
  await renderFinder({ account: { plan: 'platinum' } });

  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
  expect(screen.queryByText(/Resets on/)).toBeNull();
});

test('submits the prefilled coin and timeframe, and opens the job', async () => {
  const view = await renderFinder({ params: { symbol: 'ETHUSDT', timeframe: '4h' } });

  fireEvent.press(screen.getByRole('radio', { name: 'Short' }));
  pressStart();

  await waitFor(() => expect(view.getCurrentRoute().name).toBe('FinderResult'));
  const [{ id, ...search }] = listSubmissions();
  expect(search).toEqual({ symbol: 'ETHUSDT', direction: 'short', timeframe: '4h' });
  expect(view.getCurrentRoute().params).toEqual({ jobId: id });
});

test('replaces a prefilled timeframe that the plan lacks', async () => {
  await renderFinder({ params: { timeframe: '30m' } });

  expect(screen.getByRole('radio', { name: '1h' })).toBeChecked();
});

test('repeats an unanswered submission with the same id', async () => {
  apiMock.onPost('/finder/jobs').reply(500);
  await renderFinder();

  pressStart();
  await screen.findByText(/Something went wrong/);
  pressStart();

  await waitFor(() => expect(listSubmissions()).toHaveLength(2));
  await screen.findByText(/Something went wrong/);
  const [first, second] = listSubmissions();
  expect(second.id).toBe(first.id);
});

test('explains a refusal until the search is changed', async () => {
  const message = 'BTC has less than 6 months of history.';
  apiMock.onPost('/finder/jobs').reply(409, buildErrorBody({ message }));
  await renderFinder();

  pressStart();
  await screen.findByText(message);
  fireEvent.press(screen.getByRole('radio', { name: '4h' }));

  await waitFor(() => expect(screen.queryByText(message)).not.toBeOnTheScreen());
});

test('offers the plans when no search is left', async () => {
  apiMock.onGet('/finder/quota').reply(200, buildQuota({ used: 3, remaining: 0 }));
  const view = await renderFinder();

  fireEvent.press(screen.getByRole('button', { name: 'See plans' }));

  expect(view.getCurrentRoute()).toEqual({ name: 'Paywall', params: { reason: 'finderSearches' } });
});

test('waits for a coin whose history is still loading', async () => {
  mockMarketApi({ coins: [buildCoin({ historyReady: false, backfillProgress: 0.42 })] });
  await renderFinder({ params: { symbol: 'ETHUSDT' } });

  expect(await screen.findByText(/ETH history is still loading \(42%\)/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start search' })).toBeDisabled();
});

test('disables searching while offline', async () => {
  await renderFinder();

  setOnline(false);

  expect(screen.getByText(/A new search needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start search' })).toBeDisabled();
});

test('lists earlier searches with their outcome, and opens one', async () => {
  apiMock
    .onGet('/finder/jobs')
    .reply(200, [
      buildJob({ id: '1e8a1c47-9b2d-4f60-8c15-6a7d9e0b2f34', status: 'running', progress: 0.4 }),
      buildJob({ id: '2e8a1c47-9b2d-4f60-8c15-6a7d9e0b2f34', status: 'failed' }),
      buildFinishedJob([buildCandidate()]),
    ]);
  const view = await renderFinder();

  expect(screen.getByText('Searching 40%')).toBeOnTheScreen();
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText(/Could be luck/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('1 accepted'));

  expect(view.getCurrentRoute()).toEqual({ name: 'FinderResult', params: { jobId: JOB_ID } });
});

test('reloads the list after a failure', async () => {
  apiMock.onGet('/finder/jobs').reply(500);
  await renderFinder();

  apiMock.onGet('/finder/jobs').reply(200, [buildFinishedJob([])]);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('None accepted')).toBeOnTheScreen();
});
