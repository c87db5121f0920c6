"""Performance figures of a simulation. Percentages are in points."""

import math
from typing import NamedTuple

import numpy as np
from numba import njit

from wickline.engine.arrays import FloatArray
from wickline.schema import ApiModel

# The 97.5th percentile of the standard normal distribution, for a 95% interval.
Z_95 = 1.959963984540054


class Metrics(ApiModel):
    """The rates cover closed trades; the total and the drawdown include an open position."""

    trades: int
    win_rate: float | None
    ci_low: float | None
    ci_high: float | None
    avg_pct: float | None
    total_pct: float
    max_drawdown_pct: float


class Drawdown(NamedTuple):
    pct: float
    peak_index: int
    trough_index: int


def compute_metrics(trade_pcts: FloatArray, equity: FloatArray) -> Metrics:
    trade_count = len(trade_pcts)
    win_rate = ci_low = ci_high = avg_pct = None
    if trade_count > 0:
        win_count = int(np.count_nonzero(trade_pcts > 0))
        win_rate = 100 * win_count / trade_count
        ci_low, ci_high = compute_wilson_interval(win_count, trade_count)
        avg_pct = float(trade_pcts.mean())
    return Metrics(
        trades=trade_count,
        win_rate=win_rate,
        ci_low=ci_low,
        ci_high=ci_high,
        avg_pct=avg_pct,
        total_pct=100 * (equity[-1] / equity[0] - 1),
        max_drawdown_pct=find_max_drawdown(equity).pct,
    )


def compute_wilson_interval(win_count: int, trade_count: int) -> tuple[float, float]:
    """Return the Wilson 95% interval of the win rate."""
    rate = win_count / trade_count
    correction = Z_95**2 / trade_count
    center = (rate + correction / 2) / (1 + correction)
    variance = (rate * (1 - rate) + correction / 4) / trade_count
    margin = Z_95 * math.sqrt(variance) / (1 + correction)
    return 100 * max(center - margin, 0), 100 * min(center + margin, 1)


@njit(cache=True, nogil=True)
def find_max_drawdown(equity: FloatArray) -> Drawdown:
    """Return the largest fall of `equity` from an earlier peak."""
    worst = Drawdown(0.0, 0, 0)
    peak_index = 0
    for index in range(len(equity)):
        if equity[index] > equity[peak_index]:
            peak_index = index
        pct = 100 * (1 - equity[index] / equity[peak_index])
        if pct > worst.pct:
            worst = Drawdown(pct, peak_index, index)
    return worst
