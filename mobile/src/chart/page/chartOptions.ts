import { CrosshairMode, type ChartOptions, type DeepPartial, type Time } from 'lightweight-charts';

import { formatFullDateTime } from '@/formatting';

import { TIME_AXIS_HEIGHT } from '../layout';
import type { ChartConfiguration } from '../protocol';
import { convertFromChartTime } from './localTimeScale';

export const FONT_FAMILY = "'JetBrains Mono', monospace";
export const FONT_SIZE = 11;

export function buildChartOptions({
  colors,
  priceLines,
}: ChartConfiguration): DeepPartial<ChartOptions> {
  const crosshairLine = { color: colors.textTertiary, labelBackgroundColor: colors.textPrimary };
  return {
    autoSize: true,
    layout: {
      background: { color: colors.background },
      textColor: colors.textTertiary,
      fontFamily: FONT_FAMILY,
      fontSize: FONT_SIZE,
      panes: { enableResize: false, separatorColor: colors.divider },
      // ChartAttribution shows the notice and the link, where they can open the browser.
      attributionLogo: false,
    },
    grid: { vertLines: { visible: false }, horzLines: { visible: false } },
    crosshair: { mode: CrosshairMode.Normal, vertLine: crosshairLine, horzLine: crosshairLine },
    rightPriceScale: { borderVisible: false, entireTextOnly: true },
    timeScale: {
      borderColor: colors.divider,
      minimumHeight: TIME_AXIS_HEIGHT,
      minBarSpacing: 0.1,
      allowBoldLabels: false,
      fixLeftEdge: true,
      // The label of a price line would otherwise cover the newest candles.
      fixRightEdge: priceLines.length === 0,
      lockVisibleTimeRangeOnResize: true,
    },
    localization: { timeFormatter: (time: Time) => formatFullDateTime(convertFromChartTime(time)) },
    // Vertical drags and the vertical wheel belong to the screen around the chart.
    handleScroll: { vertTouchDrag: false },
    handleScale: { mouseWheel: false, axisPressedMouseMove: { time: true, price: false } },
  };
}
