"""The inputs of the market filters: Bitcoin's trend, breadth and sentiment."""

from collections import Counter

import numpy as np
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from wickline.engine.filters import (
    MARKET_STATE_TIMEFRAME,
    SENTIMENT_DELAY_MS,
    SENTIMENT_VALIDITY_MS,
    MarketHistory,
    MarketStatePoint,
    SentimentPoint,
    create_market_history,
)
from wickline.engine.indicators import restore_indicator_series
from wickline.engine.labels import Label, Trend, compute_trends
from wickline.engine.rules import Indicator
from wickline.engine.timeframes import floor_time
from wickline.market.coins import BTC_SYMBOL
from wickline.market.models import Coin, MarketState, SentimentReading, Snapshot

SELECT_STATES = (
    select(
        MarketState.time,
        MarketState.btc_trend,
        MarketState.breadth_up_pct,
        MarketState.breadth_down_pct,
    )
    .where(MarketState.time >= bindparam("start_time"))
    .order_by(MarketState.time)
)
SELECT_READINGS = (
    select(SentimentReading.time, SentimentReading.value)
    .where(SentimentReading.time >= bindparam("start_time"))
    .order_by(SentimentReading.time)
)


def load_market_history(session: Session, *, from_time: int = 0) -> MarketHistory:
    """Return the states and readings that apply to any close at or after `from_time`."""
    first_state_time = floor_time(from_time, MARKET_STATE_TIMEFRAME)
    first_reading_time = from_time - SENTIMENT_DELAY_MS - SENTIMENT_VALIDITY_MS
    states = session.execute(SELECT_STATES, {"start_time": first_state_time})
    readings = session.execute(SELECT_READINGS, {"start_time": first_reading_time})
    return create_market_history(
        [MarketStatePoint(*row) for row in states], [SentimentPoint(*row) for row in readings]
    )


def get_latest_market_state(session: Session) -> MarketState | None:
    return session.scalar(select(MarketState).order_by(MarketState.time.desc()).limit(1))


def get_current_sentiment(session: Session, market_time: int) -> SentimentReading | None:
    """Return the reading that the sentiment filter applies at `market_time`."""
    latest_time = market_time - SENTIMENT_DELAY_MS
    return session.scalar(
        select(SentimentReading)
        .where(SentimentReading.time <= latest_time)
        .where(SentimentReading.time > latest_time - SENTIMENT_VALIDITY_MS)
        .order_by(SentimentReading.time.desc())
        .limit(1)
    )


def compute_market_state(
    session: Session, close_time: int, *, ready_coins_only: bool = False
) -> MarketState:
    """Return an unsaved state from the snapshots that exist for the 4h `close_time`."""
    open_time = close_time - MARKET_STATE_TIMEFRAME.duration_ms
    select_labels = (
        select(Snapshot.label)
        .join(Coin)
        .where(Snapshot.timeframe == MARKET_STATE_TIMEFRAME, Snapshot.time == open_time)
        .where(Coin.rank.is_not(None))
    )
    if ready_coins_only:
        select_labels = select_labels.where(Coin.history_ready)
    btc_snapshot = session.get(Snapshot, (BTC_SYMBOL, MARKET_STATE_TIMEFRAME, open_time))
    btc_trend = _compute_trend(btc_snapshot) if btc_snapshot else Trend.FLAT
    return build_market_state(close_time, btc_trend, Counter(session.scalars(select_labels)))


def build_market_state(
    close_time: int, btc_trend: Trend, label_counts: Counter[Label | None]
) -> MarketState:
    state = MarketState(time=close_time, btc_trend=btc_trend)
    if labeled_count := sum(label_counts[label] for label in Label):
        state.breadth_up_pct = 100 * label_counts[Label.BULLISH] / labeled_count
        state.breadth_down_pct = 100 * label_counts[Label.BEARISH] / labeled_count
    return state


def _compute_trend(snapshot: Snapshot) -> Trend:
    values = {
        Indicator.CLOSE: np.array([snapshot.close], np.float64),
        Indicator.EMA50: np.array([snapshot.ema50], np.float64),
    }
    indicators = restore_indicator_series(snapshot.timeframe, np.array([snapshot.time]), values)
    return Trend(compute_trends(indicators)[0])
