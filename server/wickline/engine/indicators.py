"""Indicator formulas. Each value depends only on its own and earlier candles."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field

import numpy as np
import talib
from numba import njit

from wickline.engine.arrays import FloatArray, IntArray, shift_forward
from wickline.engine.candles import Candles
from wickline.engine.rules import Indicator
from wickline.engine.timeframes import DAY_MS, Timeframe

RSI_PERIOD = 14
ADX_PERIOD = 14
MACD_FAST_PERIOD = 12
MACD_SLOW_PERIOD = 26
MACD_SIGNAL_PERIOD = 9
BOLLINGER_PERIOD = 20
BOLLINGER_DEVIATION_COUNT = 2
STOCHASTIC_PERIOD = 14
STOCHASTIC_SMOOTHING_PERIOD = 3
RELATIVE_VOLUME_PERIOD = 20

# Oscillators are rounded so that floating-point noise at 0 and 100 creates no cross.
OSCILLATOR_DECIMALS = 8
# A MACD value below this fraction of the price is floating-point noise around 0.
MACD_NOISE_RATIO = 1e-13

IndicatorValues = dict[Indicator, FloatArray]


@dataclass(eq=False)
class IndicatorSeries:
    """The indicator values of one coin and timeframe, one per candle.

    Build it with `create_indicator_series` or `restore_indicator_series`.
    """

    timeframe: Timeframe
    close_time: IntArray
    load_values: Callable[[Indicator], Mapping[Indicator, FloatArray]]
    loaded_values: IndicatorValues = field(default_factory=dict)

    def __len__(self) -> int:
        return len(self.close_time)

    def get_values(self, indicator: Indicator) -> FloatArray:
        if indicator not in self.loaded_values:
            self.loaded_values.update(self.load_values(indicator))
        return self.loaded_values[indicator]


def create_indicator_series(candles: Candles) -> IndicatorSeries:
    """Return a series that computes each indicator from `candles` when it is first read."""
    return IndicatorSeries(
        candles.timeframe,
        candles.close_time,
        lambda indicator: _compute_indicator_family(candles, indicator),
    )


def restore_indicator_series(
    timeframe: Timeframe, open_time: IntArray, values: Mapping[Indicator, FloatArray]
) -> IndicatorSeries:
    """Return a series over stored `values` of successive candles, with NaN for null."""
    return IndicatorSeries(timeframe, open_time + timeframe.duration_ms, lambda _: values)


def _compute_indicator_family(candles: Candles, indicator: Indicator) -> IndicatorValues:
    """Compute `indicator` together with the indicators that share its formula."""
    match indicator:
        case Indicator.CLOSE:
            return {indicator: candles.close}
        case Indicator.VOLUME:
            return {indicator: candles.volume}
        case Indicator.RSI:
            return {indicator: compute_rsi(candles.close)}
        case Indicator.EMA20:
            return {indicator: talib.EMA(candles.close, 20)}
        case Indicator.EMA50:
            return {indicator: talib.EMA(candles.close, 50)}
        case Indicator.EMA200:
            return {indicator: talib.EMA(candles.close, 200)}
        case Indicator.MACD | Indicator.MACD_SIGNAL | Indicator.MACD_HIST:
            return compute_macd(candles.close)
        case Indicator.BB_UPPER | Indicator.BB_MID | Indicator.BB_LOWER:
            return compute_bollinger_bands(candles.close)
        case Indicator.STOCH_K | Indicator.STOCH_D:
            return smooth_stochastic(compute_raw_stochastic(compute_rsi(candles.close)))
        case Indicator.VWAP:
            typical_price = (candles.high + candles.low + candles.close) / 3
            return {indicator: compute_vwap(candles.open_time, typical_price, candles.volume)}
        case Indicator.ADX:
            return {indicator: compute_adx(candles)}
        case Indicator.RELATIVE_VOLUME:
            return {indicator: compute_relative_volume(candles.volume)}


def compute_rsi(close: FloatArray) -> FloatArray:
    rsi = talib.RSI(close, RSI_PERIOD).round(OSCILLATOR_DECIMALS)
    rsi[: _count_leading_constants(close)] = np.nan
    return rsi


def compute_adx(candles: Candles) -> FloatArray:
    adx = talib.ADX(candles.high, candles.low, candles.close, ADX_PERIOD)
    adx[: min(_count_leading_constants(candles.high), _count_leading_constants(candles.low))] = (
        np.nan
    )
    return adx


def compute_macd(close: FloatArray) -> IndicatorValues:
    # talib.MACD seeds the fast average later than a standalone EMA, so early values differ.
    macd = talib.EMA(close, MACD_FAST_PERIOD) - talib.EMA(close, MACD_SLOW_PERIOD)
    noise = MACD_NOISE_RATIO * close
    macd[np.abs(macd) < noise] = 0
    signal = talib.EMA(macd, MACD_SIGNAL_PERIOD)
    signal[np.abs(signal) < noise] = 0
    return {Indicator.MACD: macd, Indicator.MACD_SIGNAL: signal, Indicator.MACD_HIST: macd - signal}


def compute_bollinger_bands(close: FloatArray) -> IndicatorValues:
    upper, middle, lower = talib.BBANDS(
        close, BOLLINGER_PERIOD, BOLLINGER_DEVIATION_COUNT, BOLLINGER_DEVIATION_COUNT
    )
    return {Indicator.BB_UPPER: upper, Indicator.BB_MID: middle, Indicator.BB_LOWER: lower}


def compute_raw_stochastic(rsi: FloatArray) -> FloatArray:
    """Return the position of `rsi` in its recent range, 0 to 100; NaN if that range is empty."""
    lowest, highest = talib.MINMAX(rsi, STOCHASTIC_PERIOD)
    return _divide_where_positive(100 * (rsi - lowest), highest - lowest)


def smooth_stochastic(raw_values: FloatArray) -> IndicatorValues:
    percent_k = _compute_moving_mean(raw_values, STOCHASTIC_SMOOTHING_PERIOD)
    percent_d = _compute_moving_mean(percent_k, STOCHASTIC_SMOOTHING_PERIOD)
    return {
        Indicator.STOCH_K: percent_k.round(OSCILLATOR_DECIMALS),
        Indicator.STOCH_D: percent_d.round(OSCILLATOR_DECIMALS),
    }


def compute_relative_volume(volume: FloatArray) -> FloatArray:
    previous_mean = shift_forward(_compute_moving_mean(volume, RELATIVE_VOLUME_PERIOD))
    return _divide_where_positive(volume, previous_mean)


@njit(cache=True, nogil=True)
def compute_vwap(open_time: IntArray, typical_price: FloatArray, volume: FloatArray) -> FloatArray:
    vwap = np.full(len(open_time), np.nan)
    day = -1
    day_value = day_volume = 0.0
    for index in range(len(open_time)):
        if open_time[index] // DAY_MS != day:
            day = open_time[index] // DAY_MS
            day_value = day_volume = 0.0
        day_value += typical_price[index] * volume[index]
        day_volume += volume[index]
        if day_volume > 0:
            vwap[index] = day_value / day_volume
    return vwap


@njit(cache=True, nogil=True)
def _compute_moving_mean(values: FloatArray, period: int) -> FloatArray:
    """Sum each window separately; in talib.SMA one NaN input makes every later value NaN."""
    means = np.full(len(values), np.nan)
    for index in range(period - 1, len(values)):
        total = 0.0
        for offset in range(period):
            total += values[index - offset]
        means[index] = total / period
    return means


@njit(cache=True, nogil=True)
def _count_leading_constants(values: FloatArray) -> int:
    """Return the number of values before the first change. TA-Lib does not leave them undefined."""
    for index in range(1, len(values)):
        if values[index] != values[0]:
            return index
    return len(values)


def _divide_where_positive(numerator: FloatArray, denominator: FloatArray) -> FloatArray:
    quotient = np.full(len(numerator), np.nan)
    np.divide(numerator, denominator, out=quotient, where=denominator > 0)
    return quotient
