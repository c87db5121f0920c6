"""What the Screener shows: a row per ranked coin, and the state of the whole market."""

import threading
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from cachetools import LRUCache, cached
from sqlalchemy.orm import Session

from wickline.engine.filters import MARKET_STATE_TIMEFRAME
from wickline.engine.timeframes import Timeframe, floor_time
from wickline.market.coins import list_ranked_coins
from wickline.market.latest_snapshots import list_ranked_closes, list_ranked_snapshots
from wickline.market.market_state import (
    compute_market_state,
    get_current_sentiment,
    get_latest_market_state,
)
from wickline.market.schemas import (
    CoinSummary,
    MarketOverview,
    MarketStateSummary,
    ScreenerRow,
    SentimentSummary,
    TimeframeReading,
)
from wickline.market.status import FeedStatus, get_feed_status
from wickline.market.versions import get_snapshots_version

SPARKLINE_TIMEFRAME = Timeframe.ONE_HOUR
# The first and the last close are 24 hours apart.
SPARKLINE_POINT_COUNT = 25
SPARKLINE_MAXIMUM = 100


class ScreenerColumns(NamedTuple):
    """The parts of the rows that change only at a close, by symbol."""

    readings: dict[str, list[TimeframeReading]]
    sparklines: dict[str, list[int]]


def scale_sparkline(closes: Sequence[float]) -> list[int]:
    """Map `closes` to small integers, which keep the shape at a fraction of the payload."""
    lowest, highest = min(closes), max(closes)
    if lowest == highest:
        return [SPARKLINE_MAXIMUM // 2] * len(closes)
    return [round(SPARKLINE_MAXIMUM * (close - lowest) / (highest - lowest)) for close in closes]


@cached(LRUCache(1), key=get_snapshots_version, condition=threading.Condition())
def _load_columns(session: Session) -> ScreenerColumns:
    readings = defaultdict(list)
    for timeframe in Timeframe:
        for snapshot in list_ranked_snapshots(session, timeframe):
            readings[snapshot.symbol].append(TimeframeReading.model_validate(snapshot))
    closes = list_ranked_closes(session, SPARKLINE_TIMEFRAME, count_per_coin=SPARKLINE_POINT_COUNT)
    sparklines = {symbol: scale_sparkline(values) for symbol, values in closes.items()}
    return ScreenerColumns(dict(readings), sparklines)


def build_screener_rows(session: Session, timeframes: Sequence[Timeframe]) -> list[ScreenerRow]:
    columns = _load_columns(session)
    return [
        ScreenerRow(
            coin=CoinSummary.model_validate(coin),
            readings=[
                reading
                for reading in columns.readings.get(coin.symbol, [])
                if reading.timeframe in timeframes
            ],
            sparkline=columns.sparklines.get(coin.symbol, []),
        )
        for coin in list_ranked_coins(session)
    ]


def build_market_overview(session: Session) -> MarketOverview:
    status = get_feed_status(session)
    return MarketOverview(
        market_time=status.market_time,
        is_sample=status.is_sample,
        history_ready=status.history_ready,
        backfill_progress=status.backfill_progress,
        last_close_time=status.last_close_time,
        state=_summarize_state(session, status),
        sentiment=_summarize_sentiment(session, status),
    )


def _summarize_state(session: Session, status: FeedStatus) -> MarketStateSummary | None:
    """Return the stored state, or a provisional one until the backfill has stored any."""
    if status.last_close_time is None:
        return None
    close_time = floor_time(status.last_close_time, MARKET_STATE_TIMEFRAME)
    state = get_latest_market_state(session) or compute_market_state(session, close_time)
    return MarketStateSummary.model_validate(state)


def _summarize_sentiment(session: Session, status: FeedStatus) -> SentimentSummary | None:
    reading = get_current_sentiment(session, status.market_time)
    if reading is None:
        return None
    return SentimentSummary(
        time=reading.time, fear_greed=reading.value, credit=status.sentiment_credit
    )
