import type { Locator, Page } from '@playwright/test';

import type { ChartCandle } from '../mobile/src/api/generated/types.gen';
import { API_URL } from './support/addresses';
import { closeCandle } from './support/alerts';
import { waitForChart } from './support/chart';
import { expect, test } from './support/fixtures';
import { getCoinRows } from './support/screener';
import { signIn, type TestUser } from './support/users';

const HOUR_MS = 3_600_000;
const CHART_TITLE = 'ETH 1h chart';
const CANDLE_TIME = /\d+ \w{3} \d{4} \d\d:\d\d/;
// A point in the price pane, on the screen of the tests' viewport.
const CHART_POINT = { x: 150, y: 380 };

async function openChart(page: Page, user: TestUser): Promise<Locator> {
  await signIn(page, user, '/coins/ETHUSDT');
  return waitForChart(page, CHART_TITLE);
}

async function readLegendAt(page: Page, legend: Locator, x: number): Promise<string> {
  await page.mouse.move(x, CHART_POINT.y, { steps: 2 });
  await expect(legend).toContainText(CANDLE_TIME);
  return legend.innerText();
}

async function readCandleTimeAt(page: Page, legend: Locator, x: number): Promise<number> {
  return Date.parse(`${(await readLegendAt(page, legend, x)).match(CANDLE_TIME)} UTC`);
}

/** Moves one finger per path from its first point to its second. */
async function dragFingers(page: Page, ...paths: [number, number, number, number][]) {
  const stepCount = 10;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(([fromX, fromY, toX, toY], id) => ({
      id,
      x: fromX + ((toX - fromX) * step) / stepCount,
      y: fromY + ((toY - fromY) * step) / stepCount,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

function dragToOlderCandles(page: Page): Promise<void> {
  return dragFingers(page, [30, CHART_POINT.y, 290, CHART_POINT.y + 20]);
}

async function getChartTop(page: Page): Promise<number> {
  return (await page.getByTitle(CHART_TITLE).boundingBox())?.y ?? NaN;
}

/** Serves the newest real candles with `changes` applied, one change per candle. */
async function editCandles(page: Page, user: TestUser, changes: Partial<ChartCandle>[]) {
  const candles = await user.api.get<ChartCandle[]>(
    `/candles?symbol=ETHUSDT&tf=1h&limit=${changes.length}`,
  );
  const json = candles.map((candle, index) => ({ ...candle, ...changes[index] }));
  await page.route(`${API_URL}/candles?*`, (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

test('a Screener row opens the chart and the reasons for its label', async ({ page, user }) => {
  await signIn(page, user);
  const [candle] = await user.api.get<ChartCandle[]>('/candles?symbol=ETHUSDT&tf=1h&limit=1');

  await getCoinRows(page, 'ETH').click();

  const legend = await waitForChart(page, CHART_TITLE);
  await expect(legend).toContainText(/EMA20.*Volume.*RSI.*MACD.*Stoch RSI.*ADX/);
  await expect(legend).toContainText(`RSI ${candle?.rsi?.toFixed(1)}`);
  await expect(page.getByRole('heading', { name: `Why ${candle?.label} on 1h` })).toBeVisible();
});

test('the timeframe switch changes the chart, and 30m opens the Paywall', async ({
  page,
  user,
}) => {
  await openChart(page, user);

  await page.getByRole('radio', { name: '4h' }).click();
  await waitForChart(page, 'ETH 4h chart');
  await page.getByRole('radio', { name: '30m, locked' }).click();

  await expect(page).toHaveURL(/\/plans/);
});

test('chosen overlays and panes are drawn and remembered', async ({ page, user }) => {
  const legend = await openChart(page, user);
  await page.getByRole('button', { name: 'Chart options' }).click();

  await page.getByRole('checkbox', { name: 'VWAP' }).click();
  await page.getByRole('checkbox', { name: 'ADX' }).click();

  await expect(legend).not.toContainText('ADX');
  await page.reload();
  await expect(legend).toContainText('VWAP');
  await expect(legend).not.toContainText('ADX');
});

test('a vertical drag on the chart scrolls the screen', async ({ page, user }) => {
  await openChart(page, user);
  const top = await getChartTop(page);

  await dragFingers(page, [CHART_POINT.x, 450, CHART_POINT.x + 10, 250]);

  await expect.poll(() => getChartTop(page)).toBeLessThan(top - 100);
});

test('a horizontal drag pans the chart and loads older candles', async ({ page, user }) => {
  const legend = await openChart(page, user);
  const top = await getChartTop(page);
  const newestTime = await readCandleTimeAt(page, legend, CHART_POINT.x);

  await expect(async () => {
    await dragToOlderCandles(page);
    const time = await readCandleTimeAt(page, legend, CHART_POINT.x);
    expect((newestTime - time) / HOUR_MS).toBeGreaterThan(250);
  }).toPass({ intervals: [0] });

  expect(await getChartTop(page)).toBe(top);
});

test('a pinch zooms the chart', async ({ page, user }) => {
  const legend = await openChart(page, user);
  const measureSpan = async () =>
    (await readCandleTimeAt(page, legend, 250)) - (await readCandleTimeAt(page, legend, 50));
  const initialSpan = await measureSpan();

  const { y } = CHART_POINT;
  await dragFingers(page, [130, y, 30, y], [170, y, 270, y]);

  await expect.poll(measureSpan).toBeLessThan(initialSpan * 0.8);
});

test.describe('on 30m', () => {
  test.use({ plan: 'platinum' });

  test('a closed candle is added to the open chart', async ({ page, user }) => {
    await signIn(page, user, '/coins/ETHUSDT?timeframe=30m');
    const legend = await waitForChart(page, 'ETH 30m chart');
    const previousText = await legend.textContent();

    await closeCandle();

    await expect(legend).not.toHaveText(previousText ?? '');
  });
});

test('a visited chart opens from the cache while the server is down', async ({ page, user }) => {
  await openChart(page, user);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('openTime'));
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());

  await page.reload();

  await expect(page.getByText(/Showing prices as of/).filter({ visible: true })).toBeVisible();
  await expect(await waitForChart(page, CHART_TITLE)).toContainText(/RSI \d/);
});

test('the price axis shows the significant digits of a tiny price', async ({ page, user }) => {
  const prices = { open: '0.00000268', high: '0.00000275', low: '0.00000264', close: '0.00000271' };
  const overlays = { ema20: null, ema50: null, bbUpper: null, bbMid: null, bbLower: null };
  await editCandles(page, user, Array(30).fill({ ...prices, ...overlays }));
  // The axis is a canvas, so its labels are read as they are drawn.
  const drawnTexts = new Set<string>();
  page.on('console', (message) => drawnTexts.add(message.text()));
  await page.addInitScript(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.fillText = function (text, ...position) {
      console.debug(text);
      fillText.call(this, text, ...position);
    };
  });

  await openChart(page, user);

  await expect.poll(() => [...drawnTexts]).toContain('0.00000271');
  await expect.poll(() => [...drawnTexts]).toContainEqual(expect.stringMatching(/^0\.0000026\d+$/));
});

test.describe('when the clocks go back', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('the chart shows both candles that open at 02:00', async ({ page, user }) => {
    const firstTwoOClock = Date.parse('2026-10-25T00:00:00Z');
    const changes = [0, 1].map((hours) => ({
      openTime: firstTwoOClock + hours * HOUR_MS,
      volume: `${hours + 1}000`,
    }));
    await editCandles(page, user, changes);
    const legend = await openChart(page, user);

    await expect.poll(() => readLegendAt(page, legend, 20)).toMatch(/2026 02:00.*Volume 1.0K/s);
    await expect.poll(() => readLegendAt(page, legend, 290)).toMatch(/2026 02:00.*Volume 2.0K/s);
  });
});
