import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCondition, STRATEGY_ID } from '@/features/strategies/testing';
import {
  apiMock,
  buildErrorBody,
  emitServerEvent,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';

import { BacktestResultScreen } from './BacktestResultScreen';
import type { BacktestRun } from './queries';
import {
  buildRun,
  buildTrade,
  END_TIME,
  HOUR_MS,
  mockRunApi,
  OTHER_RUN_ID,
  RUN_ID,
  START_TIME,
} from './testing';

const RUN_PATH = `/backtests/${RUN_ID}`;

async function renderRun(overrides: Partial<BacktestRun> = {}) {
  mockRunApi(buildRun(overrides));
  const view = renderScreen(BacktestResultScreen, { params: { runId: RUN_ID } });
  await screen.findByText('Dip buyer');
  return view;
}

async function expectSubmission(getCurrentRoute: () => object, months: number) {
  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'BacktestResult', params: { runId: OTHER_RUN_ID } }),
  );
  expect(JSON.parse(apiMock.history.post[0].data)).toEqual({ strategyId: STRATEGY_ID, months });
}

beforeEach(() => {
  apiMock.onPost('/backtests').reply(201, buildRun({ id: OTHER_RUN_ID, status: 'queued' }));
});

describe('a finished run', () => {
  it('shows its period, every metric and the disclaimer', async () => {
    await renderRun();

    expect(screen.getByText('10 Oct 2026 – 10 Jan 2027')).toBeVisible();
    expect(screen.getByLabelText('Total return')).toHaveTextContent(/\+12\.4%.*Hold ETH \+3\.9%/);
    expect(screen.getByLabelText('Trades')).toHaveTextContent(/24$/);
    expect(screen.getByLabelText('Avg trade')).toHaveTextContent(/\+0\.52%/);
    expect(screen.getByLabelText('Drawdown')).toHaveTextContent(/-7\.8%/);
    expect(screen.getByLabelText('Win rate')).toHaveTextContent(/45\.8%.*27\.9% – 64\.9%/);
    expect(screen.getByText(/^Simulated results for education/)).toBeVisible();
  });

  it.each([
    [29, 1],
    [30, 0],
  ])('with %i trades has %i low sample warning', async (trades, warningCount) => {
    await renderRun({ trades });

    expect(screen.queryAllByText(/^Low sample/)).toHaveLength(warningCount);
  });

  it.each([
    [0.18, false, 12.4, 'Could be luck: random entry times did this well in 18% of tries.'],
    [0.052, false, 12.4, /^Could be luck: .* 5\.2% of tries/],
    [0.012, true, 12.4, /^Beat random timing: .* 1\.2% of tries/],
    [0.012, false, -3, 'No profit: random entry times did at least as well in 1.2% of tries.'],
  ])('words a p-value of %f (%s, %f%%)', async (pValue, isSignificant, totalPct, sentence) => {
    await renderRun({ significance: { pValue, isSignificant }, totalPct });

    expect(screen.getByText(sentence)).toBeVisible();
  });

  it('adds the significance test when it finishes', async () => {
    await renderRun({ significanceStatus: 'running', significance: null });
    expect(screen.getByText(/^Checking whether/)).toBeVisible();

    apiMock.onGet(RUN_PATH).reply(200, buildRun());

    expect(await screen.findByText(/^Could be luck/)).toBeVisible();
  });

  it('reads out the point under the finger until it lifts', async () => {
    await renderRun();
    const curve = screen.getByLabelText(/^Equity curve/);
    fireEvent(curve, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(curve, 'responderGrant', { nativeEvent: { locationX: 140 } });
    expect(screen.getByLabelText('Total return')).toHaveTextContent(/Nov 2026.*-5\.5%.*\+8\.1%/);

    fireEvent(curve, 'responderRelease');
    expect(screen.getByText('+12.4%')).toBeVisible();
  });

  it('lists an open position apart from the closed trades', async () => {
    const openTrade = {
      entryTime: END_TIME - HOUR_MS,
      entryPrice: '3300',
      lastPrice: '3250',
      pct: -1.71,
    };
    const { getCurrentRoute } = await renderRun({ openTrade });

    expect(screen.getByText('Open position')).toBeVisible();
    expect(screen.getByText('3,300.00 → 3,250.00')).toBeVisible();
    fireEvent.press(screen.getByText('3,112.40 → 3,236.90'));

    expect(getCurrentRoute()).toEqual({
      name: 'TradeChart',
      params: { runId: RUN_ID, tradeIndex: 1 },
    });
  });

  it('shows the significant digits of a tiny price', async () => {
    await renderRun({
      tradesList: [buildTrade({ entryPrice: '0.00000271', exitPrice: '0.00000282' })],
    });

    expect(screen.getByText('0.00000271 → 0.00000282')).toBeVisible();
  });

  it('states the period of a coin with short history', async () => {
    await renderRun({
      months: 24,
      period: { startTime: START_TIME, endTime: END_TIME, isPartial: true },
    });

    expect(screen.getByText(/^ETH has less than 24 months of history/)).toBeVisible();
  });

  it('lists the fill and fee assumptions', async () => {
    await renderRun();

    await pressButton('How trades are simulated');

    expect(screen.getByText('Every trade pays 0.1% each way')).toBeOnTheScreen();
  });

  it.each([
    [/Test on all coins/, { name: 'Comparison', params: { runId: RUN_ID } }],
    ['Edit rules', { name: 'StrategyEditor', params: { strategyId: STRATEGY_ID } }],
  ])('opens the screen behind %s', async (name, route) => {
    const { getCurrentRoute } = await renderRun();

    await pressButton(name);

    expect(getCurrentRoute()).toEqual(route);
  });

  it('offers a new test in place of going live once the strategy is edited', async () => {
    const { getCurrentRoute } = await renderRun();
    await screen.findByRole('button', { name: 'Go live' });
    apiMock.onGet(RUN_PATH).reply(200, buildRun({ isOutdated: true }));

    emitServerEvent({ type: 'strategiesChanged' });

    expect(await screen.findByText(/^Outdated/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Go live' })).not.toBeOnTheScreen();
    await pressButton('Test again');
    await expectSubmission(getCurrentRoute, 3);
  });

  it('stays readable offline, with the period disabled', async () => {
    await renderRun();

    setOnline(false);

    expect(screen.getByText(/^You're offline/)).toBeVisible();
    expect(screen.getByText('+12.4%')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Period: 3 months' })).toBeDisabled();
  });

  it('offers a copy of the strategy when it opens a comparison row', async () => {
    const { getCurrentRoute } = await renderRun({ sourceRunId: OTHER_RUN_ID, symbol: 'SOLUSDT' });

    await pressButton('Copy strategy to SOL');

    const template = { ...buildRun().rules, name: 'Dip buyer', symbol: 'SOLUSDT' };
    expect(getCurrentRoute()).toEqual({ name: 'StrategyEditor', params: { template } });
  });
});

describe('a run without trades', () => {
  async function renderRunWithoutTrades({ conditionCount, groupCount, filterCount }) {
    const conditions = [40, conditionCount].map((heldCount) => ({
      condition: buildCondition(),
      heldCount,
      definedCount: 100,
    }));
    await renderRun({
      trades: 0,
      tradesList: [],
      entryFrequencies: {
        barCount: 100,
        groups: [{ conditions, heldCount: groupCount }],
        filters: [{ kind: 'btcAgree', heldCount: filterCount }],
      },
    });
  }

  it.each([
    [0, 0, 9, /^A condition never held/],
    [5, 0, 9, /never on the same candle/],
    [5, 2, 0, /^A market filter never held/],
    [5, 2, 9, /never held together with the market filters/],
  ])(
    'names the cause of condition, group and filter counts %i, %i and %i',
    async (conditionCount, groupCount, filterCount, explanation) => {
      await renderRunWithoutTrades({ conditionCount, groupCount, filterCount });

      expect(screen.getByText(explanation)).toBeVisible();
    },
  );

  it('marks only the condition that never held, and not its group', async () => {
    await renderRunWithoutTrades({ conditionCount: 0, groupCount: 0, filterCount: 9 });

    expect(screen.getAllByText('Never')).toHaveLength(1);
  });
});

describe('the period', () => {
  it('starts a new run within the plan', async () => {
    const { getCurrentRoute } = await renderRun();

    await pressButton('Period: 3 months');
    fireEvent.press(screen.getByRole('radio', { name: '1 month' }));

    await expectSubmission(getCurrentRoute, 1);
  });

  it('opens the Paywall beyond the plan', async () => {
    const { getCurrentRoute } = await renderRun();

    await pressButton('Period: 3 months');
    fireEvent.press(screen.getByRole('radio', { name: '12 months, locked' }));

    expect(getCurrentRoute()).toEqual({ name: 'Paywall', params: { reason: 'backtestMonths' } });
    expect(apiMock.history.post).toEqual([]);
  });

  it("shows the server's refusal and keeps the result", async () => {
    const message = 'ETH history is still loading (40%). Try again shortly.';
    apiMock.onPost('/backtests').reply(409, buildErrorBody({ message }));
    await renderRun();

    await pressButton('Period: 3 months');
    fireEvent.press(screen.getByRole('radio', { name: '1 month' }));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText('+12.4%')).toBeVisible();
  });
});

describe('a run without a result', () => {
  it('shows its progress until it is done', async () => {
    await renderRun({ status: 'running', progress: 0.5 });
    expect(screen.getByText('50%')).toBeVisible();

    apiMock.onGet(RUN_PATH).reply(200, buildRun());

    expect(await screen.findByText('+12.4%')).toBeVisible();
  });

  it('shows why it failed and retries the same period', async () => {
    const { getCurrentRoute } = await renderRun({
      status: 'failed',
      error: 'No candles.',
      months: 1,
    });

    expect(screen.getByText('No candles.')).toBeVisible();
    await pressButton('Try again');

    await expectSubmission(getCurrentRoute, 1);
  });

  it('loads again after an error', async () => {
    apiMock.onGet(RUN_PATH).reply(500, buildErrorBody());
    renderScreen(BacktestResultScreen, { params: { runId: RUN_ID } });
    await screen.findByText("Couldn't load the backtest");
    mockRunApi(buildRun());

    await pressButton('Try again');

    expect(await screen.findByText('+12.4%')).toBeVisible();
  });

  it('says so when its strategy was deleted', async () => {
    await renderRun();
    apiMock.onGet(RUN_PATH).reply(404, buildErrorBody({ code: 'not_found' }));

    emitServerEvent({ type: 'strategiesChanged' });

    expect(await screen.findByText('This backtest is gone')).toBeVisible();
  });
});
