"""Digests of the stored market data, which serve as cache keys.

The ingest process commits candles and snapshots together with a change to their coin's row. A
cache keyed on these digests is therefore never out of date, and needs no invalidation message.
"""

from functools import cache

from fastapi import Request
from sqlalchemy import Select, SQLColumnExpression, bindparam, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.accounts.tokens import IS_TOKEN_USER, InvalidSessionError, TokenClaims
from wickline.core.async_database import fetch_row
from wickline.market.models import Coin, FeedState, MarketState, SentimentReading
from wickline.plans.limits import Plan


def _select_digest(*columns: SQLColumnExpression[object]) -> Select[str]:
    row_text = func.concat_ws(",", Coin.symbol, *columns)
    table_text = func.string_agg(row_text, aggregate_order_by(literal(";"), Coin.rank))
    return select(func.md5(table_text)).where(Coin.rank.is_not(None))


SNAPSHOT_COLUMNS = (Coin.series_id, Coin.last_close_time, Coin.history_ready)
# Changes with the ranking and with any ranked coin's snapshots.
SELECT_SNAPSHOTS_VERSION = _select_digest(*SNAPSHOT_COLUMNS)
# Also changes with any ranked coin's price and backfill progress.
SELECT_COINS_VERSION = _select_digest(
    *SNAPSHOT_COLUMNS, Coin.rank, Coin.last_price, Coin.change_24h_pct, Coin.backfill_cursor_time
)
# Also changes with the feed's state, market state and sentiment.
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
# Changes with the candles of the coin `symbol`, ranked or not.
SELECT_SERIES_VERSION: Select[str] = select(
    func.concat_ws(",", Coin.series_id, Coin.last_close_time)
).where(Coin.symbol == bindparam("symbol"))


def get_snapshots_version(session: Session) -> str | None:
    return session.scalar(SELECT_SNAPSHOTS_VERSION)


@cache
def _select_plan_and_version(select_version: Select[str]) -> Select[Plan, str]:
    return select(User.plan, select_version.scalar_subquery()).where(IS_TOKEN_USER)


async def authenticate_with_version(
    request: Request, claims: TokenClaims, select_version: Select[str], **parameters: object
) -> tuple[Plan, str | None]:
    """Return the user's plan and the version in one query, which is all a cached request needs."""
    query = _select_plan_and_version(select_version)
    row = await fetch_row(request, query, parameters | claims.to_parameters())
    if row is None:
        raise InvalidSessionError
    plan, version = row
    return plan, version
