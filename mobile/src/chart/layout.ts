import type { ChartPane } from './protocol';

export const PRICE_PANE_HEIGHT = 280;
export const INDICATOR_PANE_HEIGHT = 80;
export const TIME_AXIS_HEIGHT = 26;

export function getChartHeight(panes: readonly ChartPane[] = []): number {
  return PRICE_PANE_HEIGHT + panes.length * INDICATOR_PANE_HEIGHT + TIME_AXIS_HEIGHT;
}
