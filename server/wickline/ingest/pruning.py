from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from wickline.engine.timeframes import Timeframe
from wickline.market.models import Coin, MarketState, Snapshot
from wickline.market.snapshots import RETAINED_SNAPSHOT_COUNT
from wickline.strategies.activation import IS_LIVE
from wickline.strategies.models import Strategy


def prune_snapshots(session: Session) -> None:
    """Delete old snapshots, except those that a live strategy or the market state will read."""
    oldest_evaluated_close = (
        select(func.min(Strategy.last_evaluated_close))
        .where(Strategy.symbol == Coin.symbol, IS_LIVE)
        .scalar_subquery()
    )
    latest_state_time = select(func.max(MarketState.time)).scalar_subquery()
    # LEAST ignores null arguments.
    needed_from = func.least(Coin.last_close_time, oldest_evaluated_close, latest_state_time)
    needed = select(Coin.symbol, needed_from.label("time")).cte().prefix_with("MATERIALIZED")
    for timeframe in Timeframe:
        retained_ms = (RETAINED_SNAPSHOT_COUNT + 1) * timeframe.duration_ms
        session.execute(
            delete(Snapshot)
            .where(Snapshot.symbol == needed.c.symbol, Snapshot.timeframe == timeframe)
            .where(Snapshot.time <= needed.c.time - retained_ms),
            execution_options={"synchronize_session": False},
        )
