"""The bullish, bearish or neutral label of a candle, and the trend behind the Bitcoin filter."""

from enum import StrEnum

import numpy as np
from numpy.typing import NDArray

from wickline.engine.arrays import is_greater
from wickline.engine.indicators import IndicatorSeries
from wickline.engine.rules import Indicator

RSI_MIDPOINT = 50.0


class Label(StrEnum):
    BULLISH = "bullish"
    BEARISH = "bearish"
    NEUTRAL = "neutral"


class Trend(StrEnum):
    UP = "up"
    DOWN = "down"
    FLAT = "flat"


def compute_labels(indicators: IndicatorSeries) -> NDArray[np.object_]:
    """Return a `Label` per candle, or None while an input of the label is undefined."""
    close = indicators.get_values(Indicator.CLOSE)
    ema = indicators.get_values(Indicator.EMA50)
    histogram = indicators.get_values(Indicator.MACD_HIST)
    rsi = indicators.get_values(Indicator.RSI)
    midpoint = np.full(len(rsi), RSI_MIDPOINT)

    labels = np.empty(len(indicators), dtype=object)
    labels[~np.isnan(ema + histogram + rsi)] = Label.NEUTRAL
    labels[is_greater(close, ema) & (histogram > 0) & is_greater(rsi, midpoint)] = Label.BULLISH
    labels[is_greater(ema, close) & (histogram < 0) & is_greater(midpoint, rsi)] = Label.BEARISH
    return labels


def compute_trends(indicators: IndicatorSeries) -> NDArray[np.object_]:
    """Return a `Trend` per candle: the close against EMA 50, or flat while that is undefined."""
    close = indicators.get_values(Indicator.CLOSE)
    ema = indicators.get_values(Indicator.EMA50)

    trends = np.empty(len(indicators), dtype=object)
    trends[:] = Trend.FLAT
    trends[is_greater(close, ema)] = Trend.UP
    trends[is_greater(ema, close)] = Trend.DOWN
    return trends
