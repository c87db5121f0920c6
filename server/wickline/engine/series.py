"""One coin's candles and indicators on every timeframe."""

from wickline.engine.candles import Candles, resample_candles
from wickline.engine.indicators import IndicatorSeries, create_indicator_series
from wickline.engine.timeframes import Timeframe


class CoinSeries:
    """Derives each timeframe and indicator from the 30m candles when it is first read.

    `base_candles` must begin at the start of the coin's series, since smoothed indicators depend
    on their first input.
    """

    def __init__(self, base_candles: Candles) -> None:
        self.base_candles = base_candles
        self.closed_until_ms = base_candles.last_close_time
        self._candles: dict[Timeframe, Candles] = {}
        self._indicators: dict[Timeframe, IndicatorSeries] = {}

    def get_candles(self, timeframe: Timeframe) -> Candles:
        if timeframe not in self._candles:
            self._candles[timeframe] = resample_candles(self.base_candles, timeframe)
        return self._candles[timeframe]

    def get_indicators(self, timeframe: Timeframe) -> IndicatorSeries:
        if timeframe not in self._indicators:
            self._indicators[timeframe] = create_indicator_series(self.get_candles(timeframe))
        return self._indicators[timeframe]
