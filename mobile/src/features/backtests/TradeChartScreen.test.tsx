import { screen } from '@testing-library/react-native';

import { apiMock, buildErrorBody, pressButton, renderScreen } from '@/testing';

import { buildRun, buildTrade, END_TIME, HOUR_MS, mockRunApi, RUN_ID } from './testing';
import { TradeChartScreen } from './TradeChartScreen';

const CHART_LABEL = 'ETH 1h chart of the trade';

function renderTrade(tradeIndex: number) {
  const earlierTrade = buildTrade({
    entryTime: END_TIME - 96 * HOUR_MS,
    exitTime: END_TIME - 90 * HOUR_MS,
    pct: -2.2,
    reason: 'sl',
  });
  mockRunApi(buildRun({ tradesList: [earlierTrade, buildTrade()] }));
  renderScreen(TradeChartScreen, { params: { runId: RUN_ID, tradeIndex } });
}

beforeEach(() => {
  apiMock.onGet('/candles').reply(200, []);
});

it('shows the fills above the candles around the trade', async () => {
  renderTrade(0);

  expect(await screen.findByLabelText(CHART_LABEL)).toBeOnTheScreen();
  expect(screen.getByLabelText('Entry')).toHaveTextContent(/3,112\.40/);
  expect(screen.getByLabelText('Exit')).toHaveTextContent(/3,236\.90/);
  const { before, limit } = apiMock.history.get.find(({ url }) => url === '/candles').params;
  expect(before).toBeGreaterThan(buildTrade().exitTime);
  expect(before - limit * HOUR_MS).toBeLessThan(buildTrade().entryTime);
});

it('steps to the earlier trade, and no further than the first', async () => {
  renderTrade(0);

  await pressButton('Earlier trade');

  expect(await screen.findByLabelText(CHART_LABEL)).toBeOnTheScreen();
  expect(screen.getByText('Stop-loss · after fees')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Earlier trade' })).toBeDisabled();
});

it('keeps the fills when the candles fail to load', async () => {
  apiMock.onGet('/candles').reply(500, buildErrorBody());

  renderTrade(0);

  expect(await screen.findByText("Couldn't load the chart")).toBeVisible();
  expect(screen.getByText('+3.79%')).toBeVisible();
});

it('explains a link to a trade that the run lacks', async () => {
  renderTrade(7);

  expect(await screen.findByText('No such trade')).toBeVisible();
});
