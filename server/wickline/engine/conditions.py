"""Evaluation of conditions, aligned across timeframes by close time."""

from collections.abc import Callable

import numpy as np
from numba import njit

from wickline.engine.arrays import BoolArray, FloatArray, IntArray, is_greater
from wickline.engine.indicators import IndicatorSeries
from wickline.engine.rules import Comparator, Condition, ConditionGroup, ValueOperand
from wickline.engine.timeframes import Timeframe


class ConditionEvaluator:
    """Evaluates one coin's conditions at each candle close of a timeframe.

    One evaluator can serve any number of strategies; it reuses the alignment of timeframes.
    """

    def __init__(self, get_indicators: Callable[[Timeframe], IndicatorSeries]) -> None:
        self.get_indicators = get_indicators
        self._closed_counts: dict[tuple[Timeframe, Timeframe], IntArray] = {}

    def evaluate_groups(self, groups: list[ConditionGroup], timeframe: Timeframe) -> BoolArray:
        """Return where every condition of at least one group holds."""
        any_group_holds = np.zeros(len(self.get_indicators(timeframe)), dtype=np.bool_)
        for group in groups:
            first, *others = group.conditions
            group_holds = self.evaluate_condition(first, timeframe)
            for condition in others:
                group_holds &= self.evaluate_condition(condition, timeframe)
            any_group_holds |= group_holds
        return any_group_holds

    def evaluate_condition(self, condition: Condition, timeframe: Timeframe) -> BoolArray:
        """Return, per close of `timeframe`, the result on the condition's last closed candle."""
        left, right = self.get_operand_values(condition)
        results = compare_values(left, condition.comparator, right)
        return self._align_results(results, condition.timeframe, timeframe)

    def find_defined(self, condition: Condition, timeframe: Timeframe) -> BoolArray:
        """Return, per close of `timeframe`, whether both sides of `condition` had a value."""
        left, right = self.get_operand_values(condition)
        return self._align_results(~np.isnan(left - right), condition.timeframe, timeframe)

    def get_operand_values(self, condition: Condition) -> tuple[FloatArray, FloatArray]:
        """Return both sides of `condition`, per candle of its own timeframe."""
        indicators = self.get_indicators(condition.timeframe)
        left = indicators.get_values(condition.indicator)
        if isinstance(condition.operand, ValueOperand):
            return left, np.full(len(left), condition.operand.value)
        return left, indicators.get_values(condition.operand.indicator)

    def _align_results(self, results: BoolArray, source: Timeframe, target: Timeframe) -> BoolArray:
        """Return, per close of `target`, the result of the last `source` candle closed by then."""
        if source is target:
            return results
        if (source, target) not in self._closed_counts:
            source_times = self.get_indicators(source).close_time
            target_times = self.get_indicators(target).close_time
            self._closed_counts[source, target] = source_times.searchsorted(target_times, "right")
        # The leading False is the result while no `source` candle has closed.
        return np.concatenate(([False], results))[self._closed_counts[source, target]]


def compare_values(left: FloatArray, comparator: Comparator, right: FloatArray) -> BoolArray:
    match comparator:
        case Comparator.GT:
            return is_greater(left, right)
        case Comparator.LT:
            return is_greater(right, left)
        case Comparator.CROSSES_ABOVE:
            return _find_upward_crosses(left, right)
        case Comparator.CROSSES_BELOW:
            return _find_upward_crosses(right, left)


@njit(cache=True)
def _find_upward_crosses(left: FloatArray, right: FloatArray) -> BoolArray:
    """Return where `left` is above `right`, and was defined and not above on the prior candle."""
    is_above = is_greater(left, right)
    crosses = np.zeros(len(left), dtype=np.bool_)
    for index in range(len(left) - 1):
        was_defined = not np.isnan(left[index] - right[index])
        crosses[index + 1] = is_above[index + 1] & (not is_above[index]) & was_defined
    return crosses
