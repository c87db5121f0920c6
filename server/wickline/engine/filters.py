"""Market filters: gates on entries that use only what was known at each close."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple

import numpy as np

from wickline.engine.arrays import BoolArray, FloatArray, IntArray
from wickline.engine.labels import Trend
from wickline.engine.rules import Direction, MarketFilters, SentimentFilter
from wickline.engine.timeframes import HOUR_MS, Timeframe

MARKET_STATE_TIMEFRAME = Timeframe.FOUR_HOURS
FEAR_BELOW = 45
GREED_ABOVE = 55
BREADTH_ABOVE_PCT = 50
SENTIMENT_DELAY_MS = HOUR_MS
SENTIMENT_VALIDITY_MS = 72 * HOUR_MS


class FilterKind(StrEnum):
    BTC_AGREE = "btcAgree"
    SENTIMENT = "sentiment"
    BREADTH = "breadth"


class MarketStatePoint(NamedTuple):
    close_time: int
    btc_trend: Trend
    breadth_up_pct: float | None
    breadth_down_pct: float | None


class SentimentPoint(NamedTuple):
    time: int
    value: float


@dataclass(frozen=True, eq=False)
class MarketHistory:
    """Market states per 4h close and sentiment readings, each in ascending time."""

    state_close_time: IntArray
    is_btc_up: BoolArray
    is_btc_down: BoolArray
    breadth_up_pct: FloatArray
    breadth_down_pct: FloatArray
    sentiment_time: IntArray
    sentiment_value: FloatArray


def create_market_history(
    states: Sequence[MarketStatePoint], readings: Sequence[SentimentPoint]
) -> MarketHistory:
    return MarketHistory(
        state_close_time=np.array([state.close_time for state in states], np.int64),
        is_btc_up=np.array([state.btc_trend == Trend.UP for state in states], np.bool_),
        is_btc_down=np.array([state.btc_trend == Trend.DOWN for state in states], np.bool_),
        breadth_up_pct=np.array([state.breadth_up_pct for state in states], np.float64),
        breadth_down_pct=np.array([state.breadth_down_pct for state in states], np.float64),
        sentiment_time=np.array([reading.time for reading in readings], np.int64),
        sentiment_value=np.array([reading.value for reading in readings], np.float64),
    )


EMPTY_MARKET_HISTORY = create_market_history([], [])


def evaluate_filters(
    filters: MarketFilters, direction: Direction, market: MarketHistory, close_time: IntArray
) -> dict[FilterKind, BoolArray]:
    """Return, for each enabled filter, whether it passes at each `close_time`."""
    is_long = direction is Direction.LONG
    results = {}
    if filters.btc_agree:
        agrees = market.is_btc_up if is_long else market.is_btc_down
        results[FilterKind.BTC_AGREE] = _align_states(agrees, market, close_time)
    if filters.sentiment is not SentimentFilter.ANY:
        sentiment = align_sentiment(market, close_time)
        is_fear = filters.sentiment is SentimentFilter.FEAR
        results[FilterKind.SENTIMENT] = (
            sentiment < FEAR_BELOW if is_fear else sentiment > GREED_ABOVE
        )
    if filters.breadth:
        breadth_pct = market.breadth_up_pct if is_long else market.breadth_down_pct
        results[FilterKind.BREADTH] = _align_states(
            breadth_pct > BREADTH_ABOVE_PCT, market, close_time
        )
    return results


def align_sentiment(market: MarketHistory, close_time: IntArray) -> FloatArray:
    """Return the sentiment reading that applies at each `close_time`, or NaN."""
    if len(market.sentiment_time) == 0:
        return np.full(len(close_time), np.nan)
    valid_from = market.sentiment_time + SENTIMENT_DELAY_MS
    indexes = valid_from.searchsorted(close_time, side="right") - 1
    is_valid = (indexes >= 0) & (close_time < valid_from[indexes] + SENTIMENT_VALIDITY_MS)
    return np.where(is_valid, market.sentiment_value[indexes], np.nan)


def _align_states(results: BoolArray, market: MarketHistory, close_time: IntArray) -> BoolArray:
    """Return the result of the last 4h close before each `close_time`; false if it has no state."""
    if len(results) == 0:
        return np.zeros(len(close_time), dtype=np.bool_)
    indexes = market.state_close_time.searchsorted(close_time, side="right") - 1
    age_ms = close_time - market.state_close_time[indexes]
    aligned: BoolArray = (
        (indexes >= 0) & (age_ms < MARKET_STATE_TIMEFRAME.duration_ms) & results[indexes]
    )
    return aligned
