"""Which coins are ingested."""

from collections.abc import Sequence

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from wickline.market.coins import BTC_SYMBOL
from wickline.market.models import Coin
from wickline.strategies.activation import IS_LIVE
from wickline.strategies.models import Strategy

HAS_LIVE_STRATEGY = exists().where(Strategy.symbol == Coin.symbol, IS_LIVE)
# A coin that leaves the ranking during its backfill still completes it.
IS_TRACKED = Coin.active & or_(
    Coin.rank.is_not(None), Coin.symbol == BTC_SYMBOL, ~Coin.history_ready, HAS_LIVE_STRATEGY
)
# Bitcoin comes first, since market state and relisting detection depend on its candles.
PRIORITY_ORDER = (Coin.symbol != BTC_SYMBOL, Coin.rank)


def list_tracked_symbols(session: Session) -> Sequence[str]:
    return session.scalars(select(Coin.symbol).where(IS_TRACKED).order_by(*PRIORITY_ORDER)).all()


def list_overdue_coins(session: Session, close_time: int) -> Sequence[Coin]:
    """Return the tracked coins whose candle closing at `close_time` is not stored."""
    is_overdue = or_(Coin.last_close_time.is_(None), Coin.last_close_time < close_time)
    return session.scalars(
        select(Coin).where(IS_TRACKED, is_overdue).order_by(*PRIORITY_ORDER)
    ).all()


def list_loading_coins(session: Session) -> Sequence[Coin]:
    return session.scalars(
        select(Coin).where(IS_TRACKED, ~Coin.history_ready).order_by(*PRIORITY_ORDER)
    ).all()


def lock_coin(session: Session, symbol: str) -> Coin:
    """Serialize the writers of one coin's candles, which makes storing them idempotent."""
    return session.get_one(Coin, symbol, with_for_update={"key_share": True})


def lock_all_coins(session: Session) -> Sequence[Coin]:
    """Lock in `symbol` order, so that two transactions over many coins cannot deadlock."""
    return session.scalars(select(Coin).order_by(Coin.symbol).with_for_update(key_share=True)).all()
