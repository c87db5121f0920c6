"""Fill rules as candle tables of (open, high, low, close). The signal is on bar 0 by default."""

import numpy as np
import pytest

from tests.factories.engine import START_MS, create_candles, remove_candles
from wickline.engine.rules import Direction, Exits
from wickline.engine.signals import Signals
from wickline.engine.simulation import (
    FLAT_POSITION,
    ExitLevels,
    PositionPhase,
    advance_position,
    compute_exit_levels,
    compute_round_trip_pct,
    create_exit_parameters,
    simulate_strategy,
)
from wickline.engine.timeframes import HOUR_MS

LONG, SHORT = Direction.LONG, Direction.SHORT
QUIET = (100, 100, 100, 100)


def create_inputs(candles, *, direction=LONG, entry_bars=(0,), exit_bars=(), **limits):
    bars = np.arange(len(candles))
    signals = Signals(np.isin(bars, entry_bars), np.isin(bars, exit_bars))
    exits = Exits(conditions=[], **(limits or {"max_bars": 5000}))
    return candles, signals, create_exit_parameters(direction, exits)


def simulate_rows(rows, **options):
    return simulate_strategy(*create_inputs(create_candles(rows), **options))


def list_fills(simulation):
    """Return each trade as (entry bar, exit bar, exit price, reason)."""
    return [
        (
            (trade.entry_time - START_MS) // HOUR_MS,
            (trade.exit_time - START_MS) // HOUR_MS,
            round(trade.exit_price, 6),
            trade.reason,
        )
        for trade in simulation.list_trades()
    ]


def list_transitions(rows, **options):
    candles, signals, exits = create_inputs(create_candles(rows), **options)
    position, transitions = FLAT_POSITION, []
    for index in range(len(candles)):
        bar = slice(index, index + 1)
        position, transition, _ = advance_position(
            candles[bar], signals.select_range(bar), exits, position
        )
        transitions.append(transition)
    return transitions


FILL_CASES = {
    "a gap past the stop fills at the open": (
        [QUIET, (90, 92, 88, 91)],
        {"stop_loss_pct": 5},
        (1, 2, 90, "sl"),
    ),
    "a gap past the target fills at the open": (
        [QUIET, (110, 112, 108, 111)],
        {"take_profit_pct": 5},
        (1, 2, 110, "tp"),
    ),
    "a touch of the level counts": (
        [(100, 110, 100, 100)],
        {"take_profit_pct": 10},
        (1, 1, 110, "tp"),
    ),
    "the stop precedes the target on the entry bar": (
        [(100, 106, 94, 103)],
        {"stop_loss_pct": 5, "take_profit_pct": 5},
        (1, 1, 95, "sl"),
    ),
    "the stop precedes the trailing stop": (
        [(100, 100, 94, 95)],
        {"stop_loss_pct": 5, "trailing_pct": 2},
        (1, 1, 95, "sl"),
    ),
    "the trailing stop precedes the target": (
        [(100, 106, 97, 103)],
        {"trailing_pct": 2, "take_profit_pct": 5},
        (1, 1, 98, "trailing"),
    ),
    "the target precedes an exit signal": (
        [(100, 106, 100, 103), QUIET],
        {"take_profit_pct": 5, "exit_bars": [1]},
        (1, 1, 105, "tp"),
    ),
    "an exit signal precedes the time limit": (
        [QUIET, (101, 101, 101, 101)],
        {"max_bars": 1, "exit_bars": [1]},
        (1, 2, 101, "signal"),
    ),
    "the trailing stop takes in a high only after its bar": (
        [(100, 110, 99.5, 105), (105, 106, 104, 105)],
        {"trailing_pct": 1},
        (1, 2, 105, "trailing"),
    ),
    "the trailing stop follows the peak": (
        [(100, 120, 100, 118), (116, 117, 113, 115)],
        {"trailing_pct": 5},
        (1, 2, 114, "trailing"),
    ),
    "the entry bar counts toward the time limit": (
        [QUIET, QUIET, (102, 103, 101, 103)],
        {"max_bars": 2},
        (1, 3, 102, "time"),
    ),
    "a pending exit fills before levels are tested": (
        [QUIET, (99, 99, 80, 80)],
        {"max_bars": 1, "stop_loss_pct": 5},
        (1, 2, 99, "time"),
    ),
    "a short stops above its entry": (
        [(100, 106, 94, 97)],
        {"direction": SHORT, "stop_loss_pct": 5, "take_profit_pct": 5},
        (1, 1, 105, "sl"),
    ),
    "a short takes profit below its entry": (
        [QUIET, (93, 96, 92, 94)],
        {"direction": SHORT, "take_profit_pct": 5},
        (1, 2, 93, "tp"),
    ),
    "a short trails its lowest low": (
        [(100, 100, 80, 82), (82, 85, 81, 83)],
        {"direction": SHORT, "trailing_pct": 5},
        (1, 2, 84, "trailing"),
    ),
    "a short without a stop ends when its stake is lost": (
        [(100, 250, 1, 240)],
        {"direction": SHORT, "take_profit_pct": 150},
        (1, 1, 199.8002, "sl"),
    ),
}


@pytest.mark.parametrize(("rows", "options", "expected"), FILL_CASES.values(), ids=FILL_CASES)
def test_exit_fill(rows, options, expected):
    assert list_fills(simulate_rows([QUIET, *rows], **options)) == [expected]


@pytest.mark.parametrize(
    ("direction", "exit_price", "expected_pct"),
    [(LONG, 90, -10.18), (LONG, 95, -5.19), (LONG, 100.15, -0.05), (SHORT, 90, 9.8)],
)
def test_a_return_is_net_of_both_fees(direction, exit_price, expected_pct):
    assert round(compute_round_trip_pct(direction, 100.0, exit_price), 2) == expected_pct


def test_a_short_loses_no_more_than_its_stake():
    simulation = simulate_rows([QUIET, QUIET, (300, 300, 300, 300)], direction=SHORT)

    assert simulation.list_trades()[0].pct == -100


def test_an_entry_fills_at_the_next_open():
    assert simulate_rows([QUIET, (101, 103, 99, 102)]).position.entry_price == 101


def test_no_entry_is_taken_at_the_close_of_a_bar_that_hit_the_stop():
    rows = [QUIET, (100, 100, 90, 100), QUIET, QUIET]

    simulation = simulate_rows(rows, entry_bars=range(4), stop_loss_pct=5)

    assert simulation.position.entry_time == START_MS + 3 * HOUR_MS


def test_an_entry_is_taken_on_the_bar_that_fills_a_pending_exit():
    simulation = simulate_rows([QUIET] * 5, entry_bars=range(5), max_bars=1)

    assert list_fills(simulation) == [(1, 2, 100, "time"), (3, 4, 100, "time")]
    assert simulation.position.phase is PositionPhase.ENTRY_PENDING


def test_nothing_fills_inside_a_gap():
    rows = [QUIET, QUIET, *[(100, 100, 50, 90)] * 6, (90, 92, 88, 91)]
    candles = remove_candles(create_candles(rows), slice(2, 8))

    simulation = simulate_strategy(*create_inputs(candles, stop_loss_pct=5))

    assert list_fills(simulation) == [(1, 8, 90, "sl")]


def test_a_stop_on_the_entry_bar_gives_two_transitions():
    rows = [(99, 101, 99, 101), (100, 106, 94, 103)]

    entry, stop = list_transitions(rows, stop_loss_pct=5, take_profit_pct=5)

    assert (entry.kind, entry.candle_time, entry.price) == ("entry", START_MS, 101)
    assert (stop.kind, stop.price, stop.reason) == ("exit", 95, "sl")
    assert round(stop.round_trip_pct, 2) == -5.19


def test_an_exit_decided_at_the_close_quotes_that_close_once():
    rows = [QUIET, (100, 100, 90, 90), (80, 80, 80, 80)]

    _, decision, after_fill = list_transitions(rows, max_bars=1)

    assert (decision.kind, decision.price, decision.reason) == ("exit", 90, "time")
    assert round(decision.round_trip_pct, 2) == -10.18
    assert after_fill is None


@pytest.mark.parametrize(
    ("direction", "extreme_price", "expected"),
    [(LONG, 120, ExitLevels(98, 114, 250)), (SHORT, 80, ExitLevels(102, 84, None))],
)
def test_exit_levels_follow_the_direction(direction, extreme_price, expected):
    exits = Exits(conditions=[], stop_loss_pct=2, trailing_pct=5, take_profit_pct=150)

    assert compute_exit_levels(direction, exits, 100, extreme_price) == pytest.approx(expected)


def test_signals_of_another_length_are_refused():
    candles, signals, exits = create_inputs(create_candles([QUIET] * 3))

    with pytest.raises(ValueError, match="candles has 3 rows"):
        simulate_strategy(candles, signals.select_range(slice(2)), exits)
