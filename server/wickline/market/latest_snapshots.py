"""Reads the newest snapshots of one coin, or of all ranked coins in one query."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from sqlalchemy import Select, select, true
from sqlalchemy.orm import Session, aliased

from wickline.engine.timeframes import Timeframe
from wickline.market.models import Coin, Snapshot


def _select_newest(timeframe: Timeframe, count: int) -> Select[Snapshot]:
    return (
        select(Snapshot)
        .where(Snapshot.timeframe == timeframe)
        .order_by(Snapshot.time.desc())
        .limit(count)
    )


def _alias_newest_per_coin(timeframe: Timeframe, count: int) -> type[Snapshot]:
    newest = _select_newest(timeframe, count).where(Snapshot.symbol == Coin.symbol)
    return aliased(Snapshot, newest.lateral())


def list_coin_snapshots(
    session: Session, symbol: str, timeframes: Iterable[Timeframe]
) -> list[Snapshot]:
    """Return the coin's newest snapshot of each of `timeframes` that has one."""
    return [
        snapshot
        for timeframe in timeframes
        for snapshot in session.scalars(
            _select_newest(timeframe, 1).where(Snapshot.symbol == symbol)
        )
    ]


def list_ranked_snapshots(
    session: Session, timeframe: Timeframe, *, count_per_coin: int = 1
) -> Sequence[Snapshot]:
    """Return each ranked coin's newest snapshots, ordered by rank and then by time."""
    newest = _alias_newest_per_coin(timeframe, count_per_coin)
    return session.scalars(
        select(newest)
        .join_from(Coin, newest, true())
        .where(Coin.rank.is_not(None))
        .order_by(Coin.rank, newest.time)
    ).all()


def list_ranked_closes(
    session: Session, timeframe: Timeframe, *, count_per_coin: int
) -> dict[str, list[float]]:
    """Return each ranked coin's newest closing prices by symbol, oldest first."""
    newest = _alias_newest_per_coin(timeframe, count_per_coin)
    rows = session.execute(
        select(newest.symbol, newest.close)
        .join_from(Coin, newest, true())
        .where(Coin.rank.is_not(None))
        .order_by(newest.time)
    )
    closes = defaultdict(list)
    for symbol, close in rows:
        closes[symbol].append(close)
    return closes
