"""Digests of the stored market data, which serve as cache keys.

The ingest process commits candles and snapshots together with a change to their coin's row. A
cache keyed on these digests is therefore never out of date, and needs no invalidation message.
"""

from sqlalchemy import Select, SQLColumnExpression, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from wickline.market.models import Coin, FeedState, MarketState, SentimentReading


def _select_digest(*columns: SQLColumnExpression[object]) -> Select[str]:
    row_text = func.concat_ws(",", Coin.symbol, *columns)
    table_text = func.string_agg(row_text, aggregate_order_by(literal(";"), Coin.rank))
    return select(func.md5(table_text)).where(Coin.rank.is_not(None))


SNAPSHOT_COLUMNS = (Coin.series_id, Coin.last_close_time, Coin.history_ready)
SELECT_SNAPSHOTS_VERSION = _select_digest(*SNAPSHOT_COLUMNS)
SELECT_COINS_VERSION = _select_digest(
    *SNAPSHOT_COLUMNS, Coin.rank, Coin.last_price, Coin.change_24h_pct, Coin.backfill_cursor_time
)
SELECT_MARKET_VERSION: Select[str] = select(
    func.concat_ws(
        ",",
        SELECT_COINS_VERSION.scalar_subquery(),
        select(FeedState.clock_offset_ms).scalar_subquery(),
        select(FeedState.history_ready).scalar_subquery(),
        select(func.max(MarketState.time)).scalar_subquery(),
        select(func.max(SentimentReading.time)).scalar_subquery(),
    )
)


def get_snapshots_version(session: Session) -> str | None:
    """Return a value that changes with the ranking and with any ranked coin's snapshots."""
    return session.scalar(SELECT_SNAPSHOTS_VERSION)


def get_coins_version(session: Session) -> str | None:
    """Return a value that also changes with any ranked coin's price and backfill progress."""
    return session.scalar(SELECT_COINS_VERSION)


def get_market_version(session: Session) -> str | None:
    """Return a value that also changes with the feed's state, market state and sentiment."""
    return session.scalar(SELECT_MARKET_VERSION)
