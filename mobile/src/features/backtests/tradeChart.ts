import type { Indicator, Timeframe } from '@/api/generated/types.gen';
import type { ChartMarker, ChartOverlay, ChartPane, ChartPriceLine, ChartRange } from '@/chart';
import { floorTime, TIMEFRAME_DURATIONS_MS } from '@/features/market/timeframes';
import { getChangeColor } from '@/theme';

import type { BacktestRun } from './queries';
import type { ListedTrade } from './trades';

export type TradeSource = Pick<BacktestRun, 'symbol' | 'timeframe' | 'rules' | 'period'>;

export interface TradeChartLayout {
  timeframe: Timeframe;
  /** The trade with a margin on both sides. */
  initialRange: ChartRange;
  /** The candles to load: enough to scroll a little beyond `initialRange`. */
  loadedRange: ChartRange;
  markers: ChartMarker[];
  priceLines: ChartPriceLine[];
  overlays: ChartOverlay[];
  panes: ChartPane[];
}

// More candles than this are too thin to read on a phone.
const MAX_TRADE_BAR_COUNT = 250;
const MIN_MARGIN_BAR_COUNT = 16;
const MARGIN_FRACTION = 0.25;
const SCROLLABLE_BAR_COUNT = 100;

const OVERLAY_BY_INDICATOR: Partial<Record<Indicator, ChartOverlay>> = {
  ema20: 'ema20',
  ema50: 'ema50',
  ema200: 'ema200',
  bbUpper: 'bollinger',
  bbMid: 'bollinger',
  bbLower: 'bollinger',
  vwap: 'vwap',
};

const PANE_BY_INDICATOR: Partial<Record<Indicator, ChartPane>> = {
  rsi: 'rsi',
  macd: 'macd',
  macdSignal: 'macd',
  macdHist: 'macd',
  stochK: 'stochRsi',
  stochD: 'stochRsi',
  adx: 'adx',
  volume: 'volume',
  relativeVolume: 'volume',
};

/** Returns the run's own timeframe, or a longer one if the trade or the plan calls for it. */
function selectTimeframe(run: TradeSource, durationMs: number, allowed: readonly Timeframe[]) {
  const minBarMs = Math.max(
    TIMEFRAME_DURATIONS_MS[run.timeframe],
    durationMs / MAX_TRADE_BAR_COUNT,
  );
  return allowed.find((timeframe) => TIMEFRAME_DURATIONS_MS[timeframe] >= minBarMs) ?? '4h';
}

function listStudies<Study>(
  { rules }: TradeSource,
  timeframe: Timeframe,
  studyByIndicator: Partial<Record<Indicator, Study>>,
): Study[] {
  const studies = [...rules.entryGroups, ...rules.exits.conditions]
    .flatMap((group) => group.conditions)
    .filter((condition) => condition.timeframe === timeframe)
    .flatMap(({ indicator, operand }) =>
      'indicator' in operand ? [indicator, operand.indicator] : [indicator],
    )
    .flatMap((indicator) => studyByIndicator[indicator] ?? []);
  return [...new Set(studies)];
}

function widenRange({ from, to }: ChartRange, marginMs: number): ChartRange {
  return { from: from - marginMs, to: to + marginMs };
}

export function createTradeChartLayout(
  run: TradeSource,
  trade: ListedTrade,
  allowedTimeframes: readonly Timeframe[],
): TradeChartLayout {
  const finalTime = trade.exit?.time ?? run.period?.endTime ?? trade.entryTime;
  const timeframe = selectTimeframe(run, finalTime - trade.entryTime, allowedTimeframes);
  const barMs = TIMEFRAME_DURATIONS_MS[timeframe];
  const from = floorTime(trade.entryTime, timeframe);
  const to = floorTime(finalTime, timeframe);
  const marginBarCount = Math.max(
    MIN_MARGIN_BAR_COUNT,
    Math.round((MARGIN_FRACTION * (to - from)) / barMs),
  );
  const initialRange = widenRange({ from, to }, marginBarCount * barMs);

  const isLong = run.rules.direction === 'long';
  const markers: ChartMarker[] = [{ time: from, side: isLong ? 'buy' : 'sell', label: 'Entry' }];
  const priceLines: ChartPriceLine[] = [
    { price: Number(trade.entryPrice), label: 'Entry', color: 'selection' },
  ];
  if (trade.exit) {
    markers.push({ time: to, side: isLong ? 'sell' : 'buy', label: 'Exit' });
    priceLines.push({
      price: Number(trade.finalPrice),
      label: 'Exit',
      color: getChangeColor(trade.pct),
    });
  }

  return {
    timeframe,
    initialRange,
    loadedRange: widenRange(initialRange, SCROLLABLE_BAR_COUNT * barMs),
    markers,
    priceLines,
    overlays: listStudies(run, timeframe, OVERLAY_BY_INDICATOR),
    panes: listStudies(run, timeframe, PANE_BY_INDICATOR),
  };
}
