"""A coin's recent snapshots, as the arrays that the engine evaluates."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
from sqlalchemy import BigInteger, Select, bindparam, func, select, union_all
from sqlalchemy.orm import Session

from wickline.engine.arrays import BoolArray
from wickline.engine.candles import Candles
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.indicators import IndicatorSeries, restore_indicator_series
from wickline.engine.rules import Indicator
from wickline.engine.timeframes import Timeframe
from wickline.market.clock import is_stale
from wickline.market.models import Snapshot
from wickline.market.snapshots import INDICATOR_ATTRIBUTES

COLUMN_NAMES = ("time", "received_time", "open", "high", "low", *INDICATOR_ATTRIBUTES.values())


@dataclass(frozen=True, eq=False)
class Bars:
    candles: Candles
    indicators: IndicatorSeries
    # False for a candle that was already stale when it was stored.
    arrived_on_time: BoolArray


class SnapshotWindow:
    def __init__(self, rows: Sequence[Sequence[Any]]) -> None:
        """Each of `rows` is a timeframe followed by COLUMN_NAMES, in ascending time."""
        self.bars = {
            timeframe: build_bars(timeframe, [row[1:] for row in rows if row[0] is timeframe])
            for timeframe in Timeframe
        }
        indicators = {timeframe: bars.indicators for timeframe, bars in self.bars.items()}
        self.evaluator = ConditionEvaluator(indicators.__getitem__)


def build_bars(timeframe: Timeframe, rows: Sequence[Sequence[float | None]]) -> Bars:
    matrix = np.array(rows, np.float64).reshape(-1, len(COLUMN_NAMES))
    times, received_times, opens, highs, lows, *indicator_columns = matrix.T.copy()
    values = dict(zip(INDICATOR_ATTRIBUTES, indicator_columns, strict=True))
    open_time = times.astype(np.int64)
    candles = Candles(
        timeframe, open_time, opens, highs, lows, values[Indicator.CLOSE], values[Indicator.VOLUME]
    )
    arrived_on_time = [
        not is_stale(int(close_time), timeframe, int(received_time))
        for close_time, received_time in zip(candles.close_time, received_times, strict=True)
    ]
    indicators = restore_indicator_series(timeframe, open_time, values)
    return Bars(candles, indicators, np.array(arrived_on_time, np.bool_))


def select_timeframe_rows(timeframe: Timeframe) -> Select[*tuple[Any, ...]]:
    is_in_series = (Snapshot.symbol == bindparam("symbol")) & (Snapshot.timeframe == timeframe)
    # A cross on the last candle closed by `after_close` also needs the candle before that one.
    start_time = (
        select(Snapshot.time)
        .where(
            is_in_series,
            Snapshot.time <= bindparam("after_close", type_=BigInteger) - timeframe.duration_ms,
        )
        .order_by(Snapshot.time.desc())
        .offset(1)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    columns = (getattr(Snapshot, name) for name in COLUMN_NAMES)
    return select(Snapshot.timeframe, *columns).where(
        is_in_series, Snapshot.time >= func.coalesce(start_time, 0)
    )


# One statement, so that all timeframes come from the same committed close.
SELECT_WINDOW_ROWS = union_all(*map(select_timeframe_rows, Timeframe)).order_by("time")


def load_window(session: Session, symbol: str, *, after_close: int) -> SnapshotWindow:
    """Load what is needed to evaluate conditions at `after_close` and at every later close."""
    parameters = {"symbol": symbol, "after_close": after_close}
    return SnapshotWindow(session.execute(SELECT_WINDOW_ROWS, parameters).all())
