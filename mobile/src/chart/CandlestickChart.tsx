import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme';

import { ChartAttribution } from './ChartAttribution';
import { ChartHost } from './ChartHost';
import { getChartHeight } from './layout';
import type { ChartCandle, ChartConfiguration, ChartHostHandle, PageMessage } from './protocol';

interface CandlestickChartProps extends Partial<Omit<ChartConfiguration, 'colors'>> {
  /** The accessible name, such as "ETH 1h chart". */
  label: string;
  /** In ascending order of open time. */
  candles: readonly ChartCandle[];
  /** Called while the user scrolls near the oldest candle. */
  onReachStart?: () => void;
}

const NONE = [] as const;

/** Keeps its scroll position when props change, so give it a new `key` for another series. */
export function CandlestickChart({
  label,
  candles,
  overlays = NONE,
  panes = NONE,
  markers = NONE,
  priceLines = NONE,
  initialRange,
  onReachStart,
}: CandlestickChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hostRef = useRef<ChartHostHandle>(null);
  // A count and not a flag: a page that loads again must be sent everything again.
  const [pageLoadCount, setPageLoadCount] = useState(0);

  useEffect(() => {
    if (pageLoadCount === 0) return;
    const configuration = { colors, overlays, panes, markers, priceLines, initialRange };
    hostRef.current?.postMessage({ type: 'configure', configuration });
  }, [pageLoadCount, colors, overlays, panes, markers, priceLines, initialRange]);

  useEffect(() => {
    if (pageLoadCount === 0) return;
    hostRef.current?.postMessage({ type: 'setCandles', candles });
  }, [pageLoadCount, candles]);

  function handleMessage(message: PageMessage) {
    if (message.type === 'ready') setPageLoadCount((count) => count + 1);
    if (message.type === 'startReached') onReachStart?.();
  }

  return (
    <View>
      <View style={[styles.frame, { height: getChartHeight(panes) }]}>
        <ChartHost ref={hostRef} label={label} onMessage={handleMessage} />
      </View>
      <ChartAttribution />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
}));
