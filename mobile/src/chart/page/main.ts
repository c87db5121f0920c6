import type { ChartCandle } from '../protocol';
import { listenToHost, postToHost, reportGestures } from './bridge';
import { FONT_FAMILY, FONT_SIZE } from './chartOptions';
import { ChartView } from './ChartView';

let view: ChartView | undefined;
let candles: readonly ChartCandle[] = [];

listenToHost((message) => {
  if (message.type === 'setCandles') {
    candles = message.candles;
  } else {
    const visibleRange = view?.getVisibleRange();
    view?.remove();
    view = new ChartView(document.body, message.configuration, {
      visibleRange,
      onReachStart: () => postToHost({ type: 'startReached' }),
    });
  }
  view?.setCandles(candles);
});
reportGestures();

// A canvas does not redraw when a font arrives, so the font is loaded before any data.
void document.fonts
  .load(`${FONT_SIZE}px ${FONT_FAMILY}`)
  .finally(() => postToHost({ type: 'ready' }));
