import numpy as np

from tests.factories.engine import START_MS, create_flat_candles, generate_candles
from tests.factories.rules import create_condition, create_rules
from wickline.engine.backtest import Window, run_backtest
from wickline.engine.series import CoinSeries
from wickline.engine.significance import (
    Significance,
    compute_joint_significance,
    compute_significance,
)
from wickline.engine.timeframes import DAY_MS, Timeframe

WHOLE_HISTORY = Window(START_MS, START_MS + 1000 * DAY_MS)
VOLUME_SPIKE = create_rules(create_condition("volume", "gt", 5, "30m"), max_bars=1)


def backtest_predictive_volume(gain):
    """Backtest candles on which the price rises by `gain` shortly after each volume spike."""
    is_spike = np.random.default_rng(1).random(2000) < 0.03
    closes = 100 * np.cumprod(1 + gain * np.roll(is_spike, 2))
    candles = create_flat_candles(
        closes, timeframe=Timeframe.THIRTY_MINUTES, volumes=1 + 9 * is_spike
    )
    return run_backtest(VOLUME_SPIKE, CoinSeries(candles), WHOLE_HISTORY)


def backtest_random_walk(seed, threshold=40):
    rules = create_rules(create_condition("rsi", "crossesAbove", threshold, "30m"), max_bars=8)
    return run_backtest(rules, CoinSeries(generate_candles(seed, 1000)), WHOLE_HISTORY)


def test_entries_that_predict_the_price_beat_every_shift():
    significance = compute_significance(backtest_predictive_volume(0.01))

    assert significance == Significance(p_value=0.001, is_significant=True)


def test_good_timing_that_loses_to_fees_is_not_significant():
    significance = compute_significance(backtest_predictive_volume(0.001))

    assert significance == Significance(p_value=0.001, is_significant=False)


def test_a_strategy_without_signals_has_a_p_value_of_one():
    assert compute_significance(backtest_random_walk(1, threshold=200)).p_value == 1


def test_a_single_bar_has_a_p_value_of_one():
    backtest = run_backtest(VOLUME_SPIKE, CoinSeries(generate_candles(1, 1)), WHOLE_HISTORY)

    assert compute_significance(backtest).p_value == 1


def test_the_result_is_reproducible():
    backtest = backtest_random_walk(1)

    assert compute_significance(backtest) == compute_significance(backtest)


def test_p_values_on_random_walks_are_evenly_spread():
    p_values = np.array(
        [compute_significance(backtest_random_walk(seed)).p_value for seed in range(100)]
    )

    assert 0.4 < p_values.mean() < 0.6
    assert np.count_nonzero(p_values <= 0.05) <= 10


def test_testing_several_strategies_together_raises_each_p_value():
    backtests = [backtest_random_walk(1, threshold) for threshold in (35, 45, 55, 65)]

    joint_results = compute_joint_significance(backtests)

    for backtest, joint_result in zip(backtests, joint_results, strict=True):
        assert joint_result.p_value > compute_significance(backtest).p_value
