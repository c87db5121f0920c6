from collections import Counter

import numpy as np
import pytest

from tests.factories.engine import (
    create_flat_candles,
    create_metrics,
    generate_candles,
    inject_volume_effect,
    scale_prices,
)
from tests.factories.rules import create_condition
from wickline.engine.backtest import run_backtest
from wickline.engine.candidates import Family, list_entry_rules, list_exit_sets
from wickline.engine.candles import concatenate_candles
from wickline.engine.rules import NO_FILTERS, Direction, Indicator, StrategyRules
from wickline.engine.search import (
    Rejection,
    find_rejection,
    has_enough_history,
    search_strategies,
    sweep_candidates,
)
from wickline.engine.series import CoinSeries
from wickline.engine.timeframes import HOUR_MS, Timeframe, subtract_months

LONG, HOURLY = Direction.LONG, Timeframe.ONE_HOUR
CANDLES_PER_DAY = 48
CANDLES = generate_candles(seed=11, count=300 * CANDLES_PER_DAY)


def search_candles(candles, timeframe=HOURLY):
    return search_strategies(CoinSeries(candles), LONG, timeframe)


@pytest.fixture(scope="module")
def result():
    return search_candles(CANDLES)


@pytest.mark.parametrize("direction", Direction)
@pytest.mark.parametrize("timeframe", Timeframe)
def test_there_are_at_least_20000_distinct_candidates(direction, timeframe):
    entries = {rule.group.model_dump_json() for rule in list_entry_rules(direction, timeframe)}
    exit_sets = {exits.model_dump_json() for exits in list_exit_sets(CANDLES)}

    assert len(entries) * len(exit_sets) >= 20_000


def test_triggers_come_from_every_indicator_family():
    assert {rule.family for rule in list_entry_rules(LONG, HOURLY)} == set(Family)


@pytest.mark.parametrize(
    ("timeframe", "expected"), [("30m", {"30m", "4h"}), ("1h", {"1h", "4h"}), ("4h", {"4h"})]
)
def test_candidates_use_no_timeframe_below_the_searched_one(timeframe, expected):
    rules = list_entry_rules(LONG, Timeframe(timeframe))

    assert {item.timeframe for rule in rules for item in rule.group.conditions} == expected


@pytest.mark.parametrize(
    ("long_trigger", "short_trigger"),
    [
        (("rsi", "crossesAbove", 30), ("rsi", "crossesBelow", 70)),
        (("close", "crossesBelow", "bbLower"), ("close", "crossesAbove", "bbUpper")),
        (("adx", "crossesAbove", 25), ("adx", "crossesAbove", 25)),
    ],
)
def test_short_triggers_mirror_long_ones(long_trigger, short_trigger):
    long_rules, short_rules = (
        [rule.group.conditions for rule in list_entry_rules(direction, HOURLY)]
        for direction in Direction
    )

    index = long_rules.index([create_condition(*long_trigger)])

    assert short_rules[index] == [create_condition(*short_trigger)]


def test_exit_distances_follow_the_volatility():
    calm, volatile = (
        list_exit_sets(generate_candles(1, 2000, volatility=volatility))[-1]
        for volatility in (0.004, 0.012)
    )

    assert volatile.trailing_pct == pytest.approx(3 * calm.trailing_pct, rel=0.05)


@pytest.mark.parametrize("volatility", [0, 0.08])
def test_exit_sets_stay_valid_and_distinct_at_extreme_volatility(volatility):
    exit_sets = list_exit_sets(generate_candles(1, 500, volatility=volatility))

    assert len({exits.model_dump_json() for exits in exit_sets}) == len(exit_sets)


def test_the_first_70_percent_train_and_the_rest_validate(result):
    training, validation = result.training_window, result.validation_window

    assert training == (CANDLES.open_time[0], CANDLES.open_time[210 * CANDLES_PER_DAY])
    assert validation == (training.end_ms, CANDLES.last_close_time)


def test_only_the_last_24_months_are_searched():
    candles = generate_candles(1, 800 * CANDLES_PER_DAY)

    training = search_candles(candles, Timeframe.FOUR_HOURS).training_window

    assert training.start_ms == subtract_months(candles.last_close_time, 24)


def test_the_shortlist_has_ten_triggers_and_at_most_two_of_a_family(result):
    families = {
        rule.group.conditions[0].model_dump_json(): rule.family
        for rule in list_entry_rules(LONG, HOURLY)
    }

    triggers = {item.rules.conditions[0].model_dump_json() for item in result.candidates}

    assert len(triggers) == len(result.candidates) == 10
    assert max(Counter(families[trigger] for trigger in triggers).values()) <= 2


def test_shortlisted_candidates_traded_enough_to_expect_15_validation_trades(result):
    assert min(candidate.training.trades for candidate in result.candidates) >= 35


@pytest.mark.parametrize("seed", [1, 2])
def test_changing_validation_candles_never_changes_the_shortlist(result, seed):
    training = CANDLES[CANDLES.find_range(*result.training_window)]
    other_validation = generate_candles(
        seed, len(CANDLES) - len(training), training.last_close_time, volatility=0.02
    )

    changed = search_candles(concatenate_candles(training, other_validation))

    for candidate, original in zip(changed.candidates, result.candidates, strict=True):
        assert (candidate.rules, candidate.training) == (original.rules, original.training)
        assert candidate.validation != original.validation


def test_the_shortlist_does_not_depend_on_the_price_scale(result):
    scaled = search_candles(scale_prices(CANDLES, 6e-9))

    assert [item.rules for item in scaled.candidates] == [item.rules for item in result.candidates]


@pytest.mark.parametrize("direction", Direction)
@pytest.mark.parametrize("rule_index", [0, 16], ids=["trigger alone", "with a confirmation"])
def test_the_sweep_scores_the_trades_of_a_backtest_net_of_a_favorable_drift(
    result, direction, rule_index
):
    series, window = CoinSeries(CANDLES), result.training_window
    group = list_entry_rules(direction, HOURLY)[rule_index].group
    exit_sets = list_exit_sets(CANDLES)

    [results] = sweep_candidates(series, window, direction, HOURLY, [group], exit_sets)

    for exits, trade_count, score in zip(exit_sets, *results, strict=True):
        rules = StrategyRules(
            direction=direction, entry_groups=[group], filters=NO_FILTERS, exits=exits
        )
        backtest = run_backtest(rules, series, window)
        trades, close = backtest.simulation.trade_rows, backtest.candles.close
        drift_pct = 100 * np.mean(np.diff(close) / close[:-1]) * (1 if direction is LONG else -1)
        held_hours = (trades["exit_time"] - trades["entry_time"]) / HOUR_MS
        pcts = trades["pct"] - max(drift_pct, 0) * held_hours
        assert trade_count == len(pcts) > 0
        assert score == pytest.approx(pcts.sum() / np.sqrt(np.sum(pcts**2)))


def test_the_sweep_gives_a_rule_the_same_results_among_others(result):
    series, window = CoinSeries(CANDLES), result.training_window
    groups = [rule.group for rule in list_entry_rules(LONG, HOURLY)[:50]]
    exit_sets = list_exit_sets(CANDLES)

    results = list(sweep_candidates(series, window, LONG, HOURLY, groups, exit_sets))

    separate_results = [
        next(sweep_candidates(series, window, LONG, HOURLY, [group], exit_sets)) for group in groups
    ]
    np.testing.assert_array_equal(results, separate_results)


def test_an_injected_effect_is_ranked_first_and_significant():
    best = search_candles(inject_volume_effect(CANDLES, seed=1, gain_pct=3)).candidates[0]

    assert Indicator.RELATIVE_VOLUME in {item.indicator for item in best.rules.conditions}
    assert best.rejection is None
    assert best.significance.is_significant


def test_a_price_that_never_moves_gives_no_candidates():
    candles = create_flat_candles([1] * len(CANDLES), timeframe=Timeframe.THIRTY_MINUTES)

    assert search_candles(candles).candidates == []


def test_progress_rises_in_small_steps():
    fractions = []

    search_strategies(CoinSeries(CANDLES), LONG, Timeframe.FOUR_HOURS, fractions.append)

    assert len(fractions) > 100
    assert fractions == sorted(set(fractions))
    assert 0 < fractions[0] < fractions[-1] < 1


@pytest.mark.parametrize(
    ("validation", "expected"),
    [
        (create_metrics(trades=14), Rejection.TOO_FEW_TRADES),
        (create_metrics(trades=15), None),
        (create_metrics(total_pct=0), Rejection.NO_PROFIT),
        (create_metrics(win_rate=34.9), Rejection.WIN_RATE_DROP),
        (create_metrics(win_rate=35), None),
    ],
)
def test_the_three_rejection_rules(validation, expected):
    assert find_rejection(create_metrics(win_rate=50), validation) is expected


@pytest.mark.parametrize(("day_count", "expected"), [(0, False), (180, False), (181, True)])
def test_a_search_needs_six_calendar_months(day_count, expected):
    assert has_enough_history(CANDLES[: day_count * CANDLES_PER_DAY]) is expected
