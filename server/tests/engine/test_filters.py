import numpy as np
import pytest

from tests.factories.engine import START_MS, generate_candles
from tests.factories.rules import create_condition, create_rules
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.filters import (
    EMPTY_MARKET_HISTORY,
    MarketStatePoint,
    SentimentPoint,
    create_market_history,
    evaluate_filters,
)
from wickline.engine.labels import Trend
from wickline.engine.rules import NO_FILTERS, Direction, SentimentFilter
from wickline.engine.series import CoinSeries
from wickline.engine.signals import compute_signals
from wickline.engine.timeframes import HOUR_MS

BTC = NO_FILTERS.model_copy(update={"btc_agree": True})
BREADTH = NO_FILTERS.model_copy(update={"breadth": True})
FEAR = NO_FILTERS.model_copy(update={"sentiment": SentimentFilter.FEAR})
GREED = NO_FILTERS.model_copy(update={"sentiment": SentimentFilter.GREED})


def create_state(hour, trend=Trend.FLAT, up_pct=None, down_pct=None):
    return MarketStatePoint(START_MS + hour * HOUR_MS, trend, up_pct, down_pct)


def list_passing_hours(filters, *, states=(), readings=(), direction=Direction.LONG):
    close_time = START_MS + np.arange(100) * HOUR_MS
    market = create_market_history(states, readings)
    [passes] = evaluate_filters(filters, direction, market, close_time).values()
    return np.flatnonzero(passes).tolist()


@pytest.mark.parametrize(
    ("direction", "expected_hours"),
    [(Direction.LONG, [4, 5, 6, 7]), (Direction.SHORT, [8, 9, 10, 11])],
)
def test_bitcoin_agrees_while_its_last_4h_trend_matches_the_direction(direction, expected_hours):
    states = [create_state(4, Trend.UP), create_state(8, Trend.DOWN), create_state(12, Trend.FLAT)]

    assert list_passing_hours(BTC, states=states, direction=direction) == expected_hours


@pytest.mark.parametrize(
    ("direction", "expected_hours"),
    [(Direction.LONG, [4, 5, 6, 7]), (Direction.SHORT, [12, 13, 14, 15])],
)
def test_breadth_needs_more_than_half_of_the_coins_in_the_direction(direction, expected_hours):
    states = [
        create_state(4, up_pct=51, down_pct=10),
        create_state(8, up_pct=50, down_pct=50),
        create_state(12, up_pct=10, down_pct=51),
        create_state(16),
    ]

    assert list_passing_hours(BREADTH, states=states, direction=direction) == expected_hours


def test_a_missing_market_state_is_not_replaced_by_an_older_one():
    states = [create_state(0, Trend.UP), create_state(8, Trend.UP)]

    assert list_passing_hours(BTC, states=states) == [0, 1, 2, 3, 8, 9, 10, 11]


@pytest.mark.parametrize(
    ("filters", "value", "passes"),
    [(FEAR, 44, True), (FEAR, 45, False), (GREED, 55, False), (GREED, 56, True)],
)
def test_fear_is_below_45_and_greed_above_55(filters, value, passes):
    assert bool(list_passing_hours(filters, readings=[SentimentPoint(START_MS, value)])) is passes


def test_a_sentiment_reading_applies_after_one_hour_for_72_hours():
    hours = list_passing_hours(FEAR, readings=[SentimentPoint(START_MS, 20)])

    assert hours == list(range(1, 73))


def test_a_newer_sentiment_reading_replaces_the_older():
    readings = [SentimentPoint(START_MS, 20), SentimentPoint(START_MS + 24 * HOUR_MS, 80)]

    assert list_passing_hours(FEAR, readings=readings) == list(range(1, 25))


@pytest.mark.parametrize("filters", [BTC, BREADTH, FEAR, GREED])
def test_missing_data_fails_the_filter(filters):
    assert list_passing_hours(filters) == []


def test_filters_gate_entries_and_not_exits():
    always = create_condition("close", "gt", 0)
    rules = create_rules(always, filters=BTC, exit_conditions=[always])
    evaluator = ConditionEvaluator(CoinSeries(generate_candles(1, 8)).get_indicators)

    signals = compute_signals(rules, evaluator, EMPTY_MARKET_HISTORY)

    assert signals.entry.tolist() == [False] * 4
    assert signals.exit.tolist() == [True] * 4
