import type { Ref } from 'react';

import type { ColorName, ThemeColors } from '@/theme';

export const CHART_OVERLAYS = ['ema20', 'ema50', 'ema200', 'bollinger', 'vwap'] as const;
export const CHART_PANES = ['volume', 'rsi', 'macd', 'stochRsi', 'adx'] as const;

export type ChartOverlay = (typeof CHART_OVERLAYS)[number];
export type ChartPane = (typeof CHART_PANES)[number];

export type ChartIndicator =
  | 'ema20'
  | 'ema50'
  | 'ema200'
  | 'bbUpper'
  | 'bbMid'
  | 'bbLower'
  | 'vwap'
  | 'rsi'
  | 'macd'
  | 'macdSignal'
  | 'macdHist'
  | 'stochK'
  | 'stochD'
  | 'adx';

/** A number, or a fixed-point decimal string as the API serves it. */
type Decimal = number | string;

export interface ChartCandle extends Partial<Record<ChartIndicator, number | null>> {
  openTime: number;
  open: Decimal;
  high: Decimal;
  low: Decimal;
  close: Decimal;
  volume: Decimal;
}

export interface ChartMarker {
  /** The open time of the marked candle. */
  time: number;
  /** A buy is drawn below its candle, and a sell above it. */
  side: 'buy' | 'sell';
  label: string;
}

export interface ChartPriceLine {
  price: number;
  label: string;
  color: ColorName;
}

/** The open times of the first and last visible candles. */
export interface ChartRange {
  from: number;
  to: number;
}

export interface ChartConfiguration {
  colors: ThemeColors;
  overlays: readonly ChartOverlay[];
  panes: readonly ChartPane[];
  markers: readonly ChartMarker[];
  priceLines: readonly ChartPriceLine[];
  initialRange?: ChartRange;
}

/** From the app to the page. All times are epoch milliseconds. */
export type HostMessage =
  | { type: 'configure'; configuration: ChartConfiguration }
  | { type: 'setCandles'; candles: readonly ChartCandle[] };

/** From the page to the app. The page receives nothing until it has sent `ready`. */
export type PageMessage =
  { type: 'ready' } | { type: 'startReached' } | { type: 'gestureChanged'; isActive: boolean };

export interface ChartHostHandle {
  postMessage: (message: HostMessage) => void;
}

export interface ChartHostProps {
  ref: Ref<ChartHostHandle>;
  label: string;
  onMessage: (message: PageMessage) => void;
}
