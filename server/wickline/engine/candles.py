"""Candles as column arrays, and resampling to a longer timeframe."""

from dataclasses import dataclass
from typing import Self

import numpy as np
from numba import njit

from wickline.engine.arrays import FloatArray, IntArray
from wickline.engine.timeframes import Timeframe, floor_time


@dataclass(frozen=True, eq=False)
class Candles:
    """Closed candles in ascending `open_time`, as contiguous arrays. Gaps are not filled."""

    timeframe: Timeframe
    open_time: IntArray
    open: FloatArray
    high: FloatArray
    low: FloatArray
    close: FloatArray
    volume: FloatArray

    def __len__(self) -> int:
        return len(self.open_time)

    def __getitem__(self, index_range: slice) -> Self:
        return type(self)(self.timeframe, *(column[index_range] for column in self.columns))

    @property
    def columns(self) -> tuple[np.ndarray, ...]:
        return self.open_time, self.open, self.high, self.low, self.close, self.volume

    @property
    def close_time(self) -> IntArray:
        return self.open_time + self.timeframe.duration_ms

    @property
    def last_close_time(self) -> int:
        """The close time of the last candle, or 0 if there are no candles."""
        return int(self.open_time[-1]) + self.timeframe.duration_ms if len(self) else 0

    def find_range(self, start_ms: int, end_ms: int) -> slice:
        """Return the indexes of the candles that open from `start_ms` and close by `end_ms`."""
        start = int(self.open_time.searchsorted(start_ms))
        stop = int(self.open_time.searchsorted(end_ms - self.timeframe.duration_ms, side="right"))
        return slice(start, max(start, stop))


def concatenate_candles(earlier: Candles, later: Candles) -> Candles:
    column_pairs = zip(earlier.columns, later.columns, strict=True)
    return Candles(earlier.timeframe, *(np.concatenate(pair) for pair in column_pairs))


def resample_candles(candles: Candles, timeframe: Timeframe) -> Candles:
    """Return the `timeframe` candles whose nominal close is at or before the last input's close."""
    inputs = candles[candles.find_range(0, floor_time(candles.last_close_time, timeframe))]
    if timeframe is candles.timeframe:
        return inputs
    return Candles(timeframe, *_aggregate_candles(timeframe.duration_ms, *inputs.columns))


@njit(cache=True, nogil=True)
def _aggregate_candles(
    duration_ms: int,
    open_time: IntArray,
    open_price: FloatArray,
    high: FloatArray,
    low: FloatArray,
    close: FloatArray,
    volume: FloatArray,
) -> tuple[IntArray, FloatArray, FloatArray, FloatArray, FloatArray, FloatArray]:
    """Merge the inputs of each period, ignoring those without volume unless all lack it."""
    times = np.empty(len(open_time), np.int64)
    opens, highs, lows = np.empty_like(close), np.empty_like(close), np.empty_like(close)
    closes, volumes = np.empty_like(close), np.empty_like(close)
    last = -1
    for index in range(len(open_time)):
        is_new_period = last < 0 or open_time[index] >= times[last] + duration_ms
        if is_new_period:
            last += 1
            times[last] = open_time[index] - open_time[index] % duration_ms
            volumes[last] = 0.0
        if is_new_period or (volumes[last] == 0 and volume[index] > 0):
            opens[last], highs[last], lows[last] = open_price[index], high[index], low[index]
        if volumes[last] == 0 or volume[index] > 0:
            highs[last] = max(highs[last], high[index])
            lows[last] = min(lows[last], low[index])
            closes[last] = close[index]
        volumes[last] += volume[index]
    count = last + 1
    return (
        times[:count],
        opens[:count],
        highs[:count],
        lows[:count],
        closes[:count],
        volumes[:count],
    )
