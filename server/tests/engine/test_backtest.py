import random

import numpy as np
import pytest

from tests.factories.engine import START_MS, create_flat_candles, generate_candles, scale_prices
from tests.factories.rules import create_condition, create_rules, generate_rules
from wickline.engine.backtest import EmptyWindowError, Window, run_backtest
from wickline.engine.curves import compute_hold_pct, create_equity_curve
from wickline.engine.filters import EMPTY_MARKET_HISTORY
from wickline.engine.frequencies import count_entry_frequencies
from wickline.engine.metrics import compute_metrics, compute_wilson_interval, find_max_drawdown
from wickline.engine.rules import NO_FILTERS
from wickline.engine.series import CoinSeries
from wickline.engine.simulation import (
    FLAT_POSITION,
    ExitReason,
    advance_position,
    create_exit_parameters,
)
from wickline.engine.timeframes import DAY_MS, HOUR_MS, Timeframe

WHOLE_HISTORY = Window(START_MS, START_MS + 1000 * DAY_MS)
ALWAYS = create_condition("close", "gt", 0, "30m")


def create_series(closes):
    return CoinSeries(create_flat_candles(closes, timeframe=Timeframe.THIRTY_MINUTES))


@pytest.fixture(scope="module")
def random_backtests():
    generator = random.Random(7)
    return [
        run_backtest(
            generate_rules(generator), CoinSeries(generate_candles(seed, 1200)), WHOLE_HISTORY
        )
        for seed in range(60)
    ]


def test_random_strategies_use_every_exit_reason(random_backtests):
    trades = [trade for item in random_backtests for trade in item.simulation.list_trades()]

    assert {trade.reason for trade in trades} == set(ExitReason)


def test_every_fill_lies_within_its_candle(random_backtests):
    for backtest in random_backtests:
        candles, trades = backtest.candles, backtest.simulation.trade_rows
        for side in ("entry", "exit"):
            indexes = candles.open_time.searchsorted(trades[f"{side}_time"])
            assert (candles.low[indexes] <= trades[f"{side}_price"]).all()
            assert (trades[f"{side}_price"] <= candles.high[indexes]).all()


def test_resuming_after_every_bar_gives_the_trades_of_the_whole_run(random_backtests):
    for backtest in random_backtests:
        exits = create_exit_parameters(backtest.rules.direction, backtest.rules.exits)
        position, trades = FLAT_POSITION, []
        for index in range(len(backtest.candles)):
            bar = slice(index, index + 1)
            position, _, trade = advance_position(
                backtest.candles[bar], backtest.signals.select_range(bar), exits, position
            )
            trades += [trade] if trade else []

        assert trades == backtest.simulation.list_trades()
        assert position == backtest.simulation.position


def test_total_return_compounds_the_closed_and_open_trades(random_backtests):
    for backtest in random_backtests:
        pcts = [trade.pct for trade in backtest.simulation.list_trades()]
        pcts += [backtest.open_trade.pct] if backtest.open_trade else []

        expected_pct = 100 * (np.prod(1 + np.array(pcts) / 100) - 1)
        assert backtest.metrics.total_pct == pytest.approx(expected_pct)


@pytest.mark.parametrize("scale", [6e-9, 600])
def test_results_do_not_depend_on_the_price_scale(random_backtests, scale):
    for seed, backtest in enumerate(random_backtests):
        series = CoinSeries(scale_prices(generate_candles(seed, 1200), scale))

        metrics = run_backtest(backtest.rules, series, WHOLE_HISTORY).metrics

        assert metrics.model_dump() == pytest.approx(backtest.metrics.model_dump())


def test_drawdown_is_measured_from_the_peak():
    assert find_max_drawdown(np.array([100.0, 90, 81, 85])) == pytest.approx((19, 0, 2))


def test_rates_are_undefined_without_closed_trades():
    metrics = compute_metrics(np.array([]), np.ones(3))

    assert [metrics.win_rate, metrics.ci_low, metrics.ci_high, metrics.avg_pct] == [None] * 4


def test_a_trade_that_breaks_even_is_not_a_win():
    assert compute_metrics(np.array([0.0, 1.0]), np.ones(3)).win_rate == 50


@pytest.mark.parametrize(
    ("win_count", "trade_count", "expected"),
    [(8, 27, (15.85, 48.48)), (0, 9, (0, 29.91)), (9, 9, (70.09, 100))],
)
def test_wilson_interval(win_count, trade_count, expected):
    assert compute_wilson_interval(win_count, trade_count) == pytest.approx(expected, abs=0.005)


def test_an_open_position_counts_in_the_total_and_the_drawdown_only():
    series = create_series([100, 100, 80, 90])

    backtest = run_backtest(create_rules(ALWAYS, take_profit_pct=5), series, WHOLE_HISTORY)

    assert backtest.metrics.trades == 0
    assert backtest.open_trade.pct == pytest.approx(-10.18, abs=0.005)
    assert backtest.metrics.total_pct == pytest.approx(-10.18, abs=0.005)
    assert backtest.metrics.max_drawdown_pct == pytest.approx(20.16, abs=0.005)


def test_signals_come_only_from_bars_that_open_inside_the_window():
    window = Window(START_MS + HOUR_MS, START_MS + DAY_MS)

    backtest = run_backtest(
        create_rules(ALWAYS, max_bars=9), create_series([1, 2, 3, 4, 5]), window
    )

    assert backtest.open_trade.entry_price == 4
    assert backtest.covered_window == (START_MS + HOUR_MS, START_MS + 2.5 * HOUR_MS)


def test_a_window_without_candles_is_refused():
    with pytest.raises(EmptyWindowError):
        run_backtest(create_rules(ALWAYS, max_bars=9), create_series([]), WHOLE_HISTORY)


def test_holding_pays_both_fees():
    assert compute_hold_pct(create_flat_candles([100, 120, 90])) == pytest.approx(-10.18, abs=0.005)


def test_the_downsampled_curve_keeps_both_ends_and_the_worst_drawdown(random_backtests):
    for backtest in random_backtests:
        curve = create_equity_curve(backtest, 20)

        equity = np.array([1 + point.strategy_pct / 100 for point in curve])
        assert len(curve) <= 20
        assert (curve[0].time, curve[-1].time) == backtest.covered_window
        assert curve[-1].hold_pct == pytest.approx(compute_hold_pct(backtest.candles))
        assert find_max_drawdown(equity).pct == pytest.approx(backtest.metrics.max_drawdown_pct)


def test_frequencies_show_which_part_of_the_entry_never_held():
    rules = create_rules(
        create_condition("close", "gt", 2.5, "30m"),
        create_condition("close", "gt", "ema200", "30m"),
        filters=NO_FILTERS.model_copy(update={"breadth": True}),
        max_bars=9,
    )

    frequencies = count_entry_frequencies(
        rules, create_series([1, 2, 3, 4, 5]), WHOLE_HISTORY, EMPTY_MARKET_HISTORY
    )

    [group] = frequencies.groups
    assert (frequencies.bar_count, group.held_count) == (5, 0)
    assert [(item.held_count, item.defined_count) for item in group.conditions] == [(3, 5), (0, 0)]
    assert [(item.kind, item.held_count) for item in frequencies.filters] == [("breadth", 0)]
