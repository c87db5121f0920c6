import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FinderJobResponse } from '@/api/generated/types.gen';
import { apiMock, buildErrorBody, renderScreen } from '@/testing';

import { FinderResultScreen } from './FinderResultScreen';
import {
  buildCandidate,
  buildFinishedJob,
  buildJob,
  buildMetrics,
  buildQuota,
  buildRejectedCandidate,
  JOB_ID,
} from './testing';

const JOB_URL = `/finder/jobs/${JOB_ID}`;
const REJECT_REASON = 'Lost 6.2% on unseen candles.';

function renderResult() {
  return renderScreen(FinderResultScreen, { params: { jobId: JOB_ID } });
}

async function renderJob(job: FinderJobResponse) {
  apiMock.onGet(JOB_URL).reply(200, job);
  const view = renderResult();
  await screen.findByText('ETH · Long · 1h');
  await screen.findByText('2 of 3 left');
  return view;
}

beforeEach(() => {
  apiMock.onGet('/finder/quota').reply(200, buildQuota());
});

test('shows the progress, then the result', async () => {
  await renderJob(buildJob({ status: 'running', progress: 0.4 }));
  expect(screen.getByLabelText('Testing rules')).toHaveAccessibilityValue({ now: 40 });

  apiMock.onGet(JOB_URL).reply(200, buildFinishedJob([buildCandidate()]));

  expect(await screen.findByText('28,240 rules tested')).toBeOnTheScreen();
  expect(screen.getByText(/Simulated results for education/)).toBeOnTheScreen();
});

test('shows an accepted candidate in words, with both periods and its significance', async () => {
  await renderJob(buildFinishedJob([buildCandidate()]));

  expect(screen.getByText('1h RSI crosses above 30')).toBeOnTheScreen();
  expect(screen.getByText('TP 6% · SL 3% · 48 bars')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Training: 118 trades, win rate 48%, drawdown 8.1%, return +61.3%'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Unseen: 47 trades, win rate 45%, drawdown 8.1%, return +14.8%'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Unseen win rate, 95% range 31% – 59%')).toBeOnTheScreen();
  expect(screen.getByText(/Could be luck/)).toBeOnTheScreen();
  expect(screen.queryByText(/Low sample/)).toBeNull();
});

test('warns of fewer than 30 unseen trades', async () => {
  await renderJob(buildFinishedJob([buildCandidate({ validation: buildMetrics({ trades: 29 }) })]));

  expect(screen.getByText(/Low sample/)).toBeOnTheScreen();
});

test('puts a candidate that beat random timing first', async () => {
  const significant = buildCandidate({ significance: { pValue: 0.01, isSignificant: true } });
  await renderJob(buildFinishedJob([buildCandidate(), significant]));

  const [first] = screen.getAllByText(/Could be luck|Beat random timing/);

  expect(first).toHaveTextContent(/Beat random timing/);
});

test('opens a candidate in the editor', async () => {
  const candidate = buildCandidate();
  const view = await renderJob(buildFinishedJob([candidate]));

  fireEvent.press(screen.getByRole('button', { name: 'Save as strategy' }));

  const name = 'ETH long: 1h RSI crosses above 30';
  expect(view.getCurrentRoute()).toEqual({
    name: 'StrategyEditor',
    params: { template: { ...candidate.rules, symbol: 'ETHUSDT', name } },
  });
});

test('gives the reasons and a next step when nothing held up', async () => {
  const view = await renderJob(buildFinishedJob([buildRejectedCandidate(REJECT_REASON)]));

  expect(screen.getByText('Nothing held up')).toBeOnTheScreen();
  expect(screen.getByText(REJECT_REASON)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save as strategy' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'New search' }));

  expect(view.getCurrentRoute().name).toBe('Finder');
});

test('says so when no rule traded often enough', async () => {
  await renderJob(buildFinishedJob([]));

  expect(screen.getByText(/No rule traded often enough/)).toBeOnTheScreen();
});

test('shows the returned search when the job fails', async () => {
  await renderJob(buildJob({ status: 'running' }));

  apiMock.onGet('/finder/quota').reply(200, buildQuota({ used: 0, remaining: 3 }));
  apiMock.onGet(JOB_URL).reply(200, buildJob({ status: 'failed', error: 'It was interrupted.' }));

  expect(await screen.findByText('It was interrupted.')).toBeOnTheScreen();
  expect(await screen.findByText('3 of 3 left')).toBeOnTheScreen();
});

test('retries a failed search as a new job', async () => {
  apiMock.onPost('/finder/jobs').reply(({ data }) => [201, buildJob(JSON.parse(data))]);
  const view = await renderJob(buildJob({ status: 'failed', error: 'It was interrupted.' }));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(view.getCurrentRoute().name).toBe('FinderResult'));
  const { id, ...search } = JSON.parse(apiMock.history.post[0].data);
  expect(search).toEqual({ symbol: 'ETHUSDT', direction: 'long', timeframe: '1h' });
  expect(id).not.toBe(JOB_ID);
});

test('reloads the search after a failed request', async () => {
  apiMock.onGet(JOB_URL).reply(500);
  renderResult();
  await screen.findByText("Couldn't load the search");

  apiMock.onGet(JOB_URL).reply(200, buildFinishedJob([]));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Nothing held up')).toBeOnTheScreen();
});

test('says so when the search does not exist', async () => {
  apiMock.onGet(JOB_URL).reply(404, buildErrorBody({ code: 'not_found' }));
  renderResult();

  expect(await screen.findByText('Search not found')).toBeOnTheScreen();
});
