"""Computes the market state's history, once, from the series of the coins ranked at that time."""

import logging
from collections import Counter, defaultdict
from collections.abc import Iterable

from sqlalchemy.orm import Session

from wickline.engine.filters import MARKET_STATE_TIMEFRAME
from wickline.engine.indicators import IndicatorSeries
from wickline.engine.labels import Label, Trend, compute_labels, compute_trends
from wickline.engine.series import CoinSeries
from wickline.engine.timeframes import floor_time
from wickline.ingest.market_state import STATE_INTERVAL_MS
from wickline.market.coins import BTC_SYMBOL, list_ranked_coins
from wickline.market.market_state import build_market_state, get_latest_market_state
from wickline.market.models import Coin
from wickline.market.series import load_series
from wickline.market.snapshots import RETAINED_SNAPSHOT_COUNT

logger = logging.getLogger(__name__)

# The latest closes are left to `MarketStateRecorder`, which waits for coins that lag behind.
RECENT_STATES_MS = RETAINED_SNAPSHOT_COUNT // 2 * STATE_INTERVAL_MS


def store_market_history(session: Session) -> None:
    """Store a state for each 4h close of Bitcoin's history, unless states already exist."""
    if get_latest_market_state(session):
        return
    btc = session.get(Coin, BTC_SYMBOL)
    if btc is None or not btc.history_ready:
        return

    btc_indicators = _load_indicators(session, BTC_SYMBOL)
    close_times = btc_indicators.close_time.tolist()
    trends = dict(zip(close_times, compute_trends(btc_indicators), strict=True))
    symbols = [coin.symbol for coin in list_ranked_coins(session) if coin.history_ready]
    label_counts = _count_labels(session, symbols)

    end_time = floor_time(btc.last_close_time or 0, MARKET_STATE_TIMEFRAME) - RECENT_STATES_MS
    start_time = min(end_time, floor_time(btc.series_start_time, MARKET_STATE_TIMEFRAME))
    session.add_all(
        build_market_state(time, trends.get(time, Trend.FLAT), label_counts[time])
        for time in range(start_time, end_time + 1, STATE_INTERVAL_MS)
    )
    logger.info("Computed the market state's history from %d coins", len(symbols))


def _count_labels(session: Session, symbols: Iterable[str]) -> dict[int, Counter[Label | None]]:
    counts: dict[int, Counter[Label | None]] = defaultdict(Counter)
    for symbol in symbols:
        indicators = _load_indicators(session, symbol)
        labels = compute_labels(indicators)
        for close_time, label in zip(indicators.close_time.tolist(), labels, strict=True):
            counts[close_time][label] += 1
    return counts


def _load_indicators(session: Session, symbol: str) -> IndicatorSeries:
    return CoinSeries(load_series(session, symbol)).get_indicators(MARKET_STATE_TIMEFRAME)
