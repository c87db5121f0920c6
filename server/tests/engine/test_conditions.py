import random

import numpy as np
import pytest

from tests.factories.engine import START_MS, generate_candles
from tests.factories.rules import create_condition, generate_rules
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.filters import EMPTY_MARKET_HISTORY
from wickline.engine.indicators import restore_indicator_series
from wickline.engine.rules import ConditionGroup, Indicator
from wickline.engine.series import CoinSeries
from wickline.engine.signals import compute_signals
from wickline.engine.timeframes import Timeframe

HOURLY = Timeframe.ONE_HOUR


def restore_rsi(timeframe, values):
    open_time = START_MS + np.arange(len(values)) * timeframe.duration_ms
    return restore_indicator_series(timeframe, open_time, {Indicator.RSI: np.array(values, float)})


def evaluate_rsi(values, comparator, threshold):
    evaluator = ConditionEvaluator(lambda timeframe: restore_rsi(timeframe, values))
    return evaluator.evaluate_condition(create_condition("rsi", comparator, threshold), HOURLY)


def list_signal_hours(four_hour_values, comparator, threshold):
    """Return the hours at whose close a condition on 4h RSI holds for a 1h strategy."""
    values = {HOURLY: [50] * 20, Timeframe.FOUR_HOURS: four_hour_values}
    evaluator = ConditionEvaluator(lambda timeframe: restore_rsi(timeframe, values[timeframe]))
    condition = create_condition("rsi", comparator, threshold, "4h")
    return (np.flatnonzero(evaluator.evaluate_condition(condition, HOURLY)) + 1).tolist()


def test_a_cross_above_needs_a_defined_previous_value_at_or_below():
    results = evaluate_rsi([None, 35, 29, 30, 31, 32], "crossesAbove", 30)

    assert results.tolist() == [False, False, False, False, True, False]


def test_a_cross_below_mirrors_a_cross_above():
    results = evaluate_rsi([None, 25, 31, 30, 29, 28], "crossesBelow", 30)

    assert results.tolist() == [False, False, False, False, True, False]


@pytest.mark.parametrize(("comparator", "sign"), [("gt", 1), ("lt", -1)])
def test_values_within_the_tolerance_are_equal(comparator, sign):
    values = [30 * (1 + sign * distance) for distance in (0, 5e-10, 2e-9)]

    assert evaluate_rsi(values, comparator, 30).tolist() == [False, False, True]


@pytest.mark.parametrize("comparator", ["gt", "lt", "crossesAbove", "crossesBelow"])
def test_a_condition_on_an_undefined_indicator_is_false(comparator):
    evaluator = ConditionEvaluator(CoinSeries(generate_candles(1, 240)).get_indicators)

    results = evaluator.evaluate_condition(create_condition("close", comparator, "ema200"), HOURLY)

    assert results.tolist() == [False] * 120


def test_a_4h_value_applies_from_its_close_until_the_next():
    assert list_signal_hours([40, 40, 75, 40, 40], "gt", 70) == [12, 13, 14, 15]


def test_a_4h_cross_holds_until_the_next_4h_close():
    assert list_signal_hours([40, 75, 80, 80, 80], "crossesAbove", 70) == [8, 9, 10, 11]


def test_a_condition_is_false_while_its_timeframe_has_no_candle():
    assert list_signal_hours([], "gt", 70) == []


def test_conditions_are_joined_by_and_and_groups_by_or():
    evaluator = ConditionEvaluator(lambda timeframe: restore_rsi(timeframe, [10, 30, 50, 70]))
    groups = [
        ConditionGroup(conditions=[create_condition("rsi", "lt", 20)]),
        ConditionGroup(
            conditions=[create_condition("rsi", "gt", 40), create_condition("rsi", "lt", 60)]
        ),
    ]

    assert evaluator.evaluate_groups(groups, HOURLY).tolist() == [True, False, True, False]


def test_removing_later_candles_changes_no_earlier_signal():
    candles = generate_candles(4, 2500)
    generator = random.Random(4)
    evaluator = ConditionEvaluator(CoinSeries(candles).get_indicators)

    for _ in range(100):
        rules = generate_rules(generator)
        truncated = CoinSeries(candles[: generator.randint(1, len(candles))])

        earlier = compute_signals(
            rules, ConditionEvaluator(truncated.get_indicators), EMPTY_MARKET_HISTORY
        )

        whole = compute_signals(rules, evaluator, EMPTY_MARKET_HISTORY)
        np.testing.assert_array_equal(earlier, whole.select_range(slice(len(earlier.entry))))
