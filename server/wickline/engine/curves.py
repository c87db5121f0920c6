"""The equity curve beside buy-and-hold, reduced to a size that a phone can draw."""

from itertools import pairwise

import numpy as np

from wickline.engine.arrays import FloatArray, IntArray
from wickline.engine.backtest import Backtest
from wickline.engine.candles import Candles
from wickline.engine.kernel import FLAT_STATE, OPEN, allocate_trades, compute_equity
from wickline.engine.metrics import find_max_drawdown
from wickline.engine.simulation import create_bars
from wickline.schema import ApiModel

DEFAULT_POINT_COUNT = 300
# The first and last points, and the peak and trough of the worst drawdown.
FIXED_POINT_COUNT = 4


class EquityPoint(ApiModel):
    """Cumulative returns at a close, in percentage points."""

    time: int
    strategy_pct: float
    hold_pct: float


def compute_hold_equity(candles: Candles) -> FloatArray:
    """Return the equity of buying at the first open, valued like `Backtest.equity`."""
    held = FLAT_STATE._replace(
        phase=OPEN, entry_time=int(candles.open_time[0]), entry_price=float(candles.open[0])
    )
    return compute_equity(create_bars(candles), 1.0, allocate_trades(0)[:0], held)


def compute_hold_pct(candles: Candles) -> float:
    return 100 * (float(compute_hold_equity(candles)[-1]) - 1)


def create_equity_curve(
    backtest: Backtest, max_point_count: int = DEFAULT_POINT_COUNT
) -> list[EquityPoint]:
    indexes = select_curve_indexes(backtest.equity, max_point_count)
    times = backtest.equity_time[indexes]
    strategy_pcts = 100 * (backtest.equity[indexes] - 1)
    hold_pcts = 100 * (compute_hold_equity(backtest.candles)[indexes] - 1)
    return [
        EquityPoint(time=time, strategy_pct=strategy_pct, hold_pct=hold_pct)
        for time, strategy_pct, hold_pct in zip(
            times.tolist(), strategy_pcts.tolist(), hold_pcts.tolist(), strict=True
        )
    ]


def select_curve_indexes(equity: FloatArray, max_point_count: int) -> IntArray:
    """Return the indexes of both ends, the worst drawdown, and the extremes of even buckets."""
    if len(equity) <= max_point_count:
        return np.arange(len(equity))
    drawdown = find_max_drawdown(equity)
    indexes = [0, len(equity) - 1, drawdown.peak_index, drawdown.trough_index]
    bucket_count = (max_point_count - FIXED_POINT_COUNT) // 2
    for start, stop in pairwise(np.linspace(0, len(equity), bucket_count + 1, dtype=int).tolist()):
        bucket = equity[start:stop]
        # Taking the last maximum spaces the points evenly where the curve is flat.
        indexes += [start + int(bucket.argmin()), stop - 1 - int(bucket[::-1].argmax())]
    return np.unique(np.array(indexes, np.int64))
