"""A coin's recent snapshots, as the arrays that the engine evaluates."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from sqlalchemy import BigInteger, ColumnElement, bindparam, func, or_, select
from sqlalchemy.orm import Session

from wickline.engine.arrays import BoolArray
from wickline.engine.candles import Candles
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.indicators import IndicatorSeries
from wickline.engine.timeframes import Timeframe
from wickline.market.clock import is_stale
from wickline.market.models import Snapshot
from wickline.market.snapshot_series import restore_indicators

CANDLE_ATTRIBUTES = ("open", "high", "low", "close", "volume")


@dataclass(frozen=True, eq=False)
class Bars:
    candles: Candles
    indicators: IndicatorSeries
    # False for a candle that was already stale when it was stored.
    arrived_on_time: BoolArray


class SnapshotWindow:
    def __init__(self, snapshots: Sequence[Snapshot]) -> None:
        """`snapshots` are of one coin and any timeframes, in ascending time."""
        self.bars = {
            timeframe: build_bars(
                timeframe, [row for row in snapshots if row.timeframe is timeframe]
            )
            for timeframe in Timeframe
        }
        indicators = {timeframe: bars.indicators for timeframe, bars in self.bars.items()}
        self.evaluator = ConditionEvaluator(indicators.__getitem__)


def build_bars(timeframe: Timeframe, snapshots: Sequence[Snapshot]) -> Bars:
    open_time = np.array([snapshot.time for snapshot in snapshots], np.int64)
    columns = (
        np.array([getattr(snapshot, name) for snapshot in snapshots], np.float64)
        for name in CANDLE_ATTRIBUTES
    )
    arrived_on_time = [
        not is_stale(snapshot.close_time, timeframe, snapshot.received_time)
        for snapshot in snapshots
    ]
    return Bars(
        Candles(timeframe, open_time, *columns),
        restore_indicators(timeframe, snapshots),
        np.array(arrived_on_time, np.bool_),
    )


def build_window_filter(timeframe: Timeframe) -> ColumnElement[bool]:
    is_in_series = (Snapshot.symbol == bindparam("symbol")) & (Snapshot.timeframe == timeframe)
    last_open_time = bindparam("after_close", type_=BigInteger) - timeframe.duration_ms
    # A cross on the last candle closed by `after_close` also needs the candle before that one.
    start_time = (
        select(Snapshot.time)
        .where(is_in_series, Snapshot.time <= last_open_time)
        .order_by(Snapshot.time.desc())
        .offset(1)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    return is_in_series & (Snapshot.time >= func.coalesce(start_time, 0))


# One statement, so that all timeframes come from the same committed close.
SELECT_WINDOW = (
    select(Snapshot).where(or_(*map(build_window_filter, Timeframe))).order_by(Snapshot.time)
)


def load_window(session: Session, symbol: str, *, after_close: int) -> SnapshotWindow:
    """Load what is needed to evaluate conditions at `after_close` and at every later close."""
    parameters = {"symbol": symbol, "after_close": after_close}
    return SnapshotWindow(session.scalars(SELECT_WINDOW, parameters).all())
