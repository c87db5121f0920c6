"""A permutation test of whether a strategy's entry timing beat the same signals shifted in time."""

from collections.abc import Sequence

import numpy as np

from wickline.engine import kernel
from wickline.engine.arrays import FloatArray, IntArray
from wickline.engine.backtest import Backtest
from wickline.engine.simulation import create_bars, create_exit_parameters
from wickline.schema import ApiModel

SHIFT_COUNT = 999
SIGNIFICANCE_LEVEL = 0.05
SEED = 0
# Scores this close are ties, which count against the strategy.
SCORE_TOLERANCE = 1e-9


class Significance(ApiModel):
    p_value: float
    is_significant: bool


def compute_significance(backtest: Backtest) -> Significance:
    return compute_joint_significance([backtest])[0]


def compute_joint_significance(backtests: Sequence[Backtest]) -> list[Significance]:
    """Test `backtests` over the same bars, corrected for their number by the max-T method.

    Each is compared with the best standardized score of any of them under the same shift. For a
    single backtest, that is the plain permutation test.
    """
    offsets = _draw_offsets(len(backtests[0].candles))
    scores = np.array([_compute_standard_scores(backtest, offsets) for backtest in backtests])
    observed_scores, best_shifted_scores = scores[:, 0], scores[:, 1:].max(axis=0)

    results = []
    for backtest, observed in zip(backtests, observed_scores, strict=True):
        as_good_count = int(np.count_nonzero(best_shifted_scores >= observed - SCORE_TOLERANCE))
        p_value = (1 + as_good_count) / (1 + SHIFT_COUNT)
        is_significant = p_value <= SIGNIFICANCE_LEVEL and backtest.metrics.total_pct > 0
        results.append(Significance(p_value=p_value, is_significant=is_significant))
    return results


def _draw_offsets(bar_count: int) -> IntArray:
    """Return offset 0, which is the observed timing, followed by the random offsets."""
    offsets = np.random.default_rng(SEED).integers(1, max(bar_count, 2), SHIFT_COUNT + 1)
    offsets[0] = 0
    return offsets


def _compute_standard_scores(backtest: Backtest, offsets: IntArray) -> FloatArray:
    exits = create_exit_parameters(backtest.rules.direction, backtest.rules.exits)
    scores = kernel.score_shifted_entries(
        create_bars(backtest.candles), *backtest.signals, exits, offsets
    )
    deviation = float(scores.std())
    if deviation < SCORE_TOLERANCE:
        return np.zeros(len(scores))
    return (scores - float(scores.mean())) / deviation
