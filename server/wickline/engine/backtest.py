"""A backtest: one strategy simulated over one window of a coin's history, starting flat."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from wickline.engine import kernel
from wickline.engine.arrays import FloatArray, IntArray
from wickline.engine.candles import Candles
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.filters import EMPTY_MARKET_HISTORY, MarketHistory
from wickline.engine.metrics import Metrics, compute_metrics
from wickline.engine.rules import StrategyRules
from wickline.engine.series import CoinSeries
from wickline.engine.signals import Signals, compute_signals
from wickline.engine.simulation import (
    Simulation,
    compute_round_trip_pct,
    create_bars,
    create_exit_parameters,
    simulate_strategy,
)
from wickline.engine.timeframes import subtract_months


class Window(NamedTuple):
    start_ms: int
    end_ms: int


class OpenTrade(NamedTuple):
    """A position that is still open at the end of the window, valued at the last close."""

    entry_time: int
    entry_price: float
    last_price: float
    pct: float


class EmptyWindowError(ValueError):
    """The window holds no closed candle of the strategy's timeframe."""


@dataclass(frozen=True, eq=False)
class Backtest:
    rules: StrategyRules
    candles: Candles
    signals: Signals
    simulation: Simulation
    # One value before the first bar (1.0), then one per close.
    equity: FloatArray
    metrics: Metrics

    @property
    def covered_window(self) -> Window:
        """The period that the candles cover, which may be shorter than the requested one."""
        return Window(int(self.candles.open_time[0]), self.candles.last_close_time)

    @property
    def equity_time(self) -> IntArray:
        return np.concatenate((self.candles.open_time[:1], self.candles.close_time))

    @property
    def open_trade(self) -> OpenTrade | None:
        position = self.simulation.position
        if position.entry_time is None or position.entry_price is None:
            return None
        last_price = float(self.candles.close[-1])
        pct = compute_round_trip_pct(self.rules.direction, position.entry_price, last_price)
        return OpenTrade(position.entry_time, position.entry_price, last_price, pct)


def create_window(end_ms: int, months: int) -> Window:
    return Window(subtract_months(end_ms, months), end_ms)


def run_backtest(
    rules: StrategyRules,
    series: CoinSeries,
    window: Window,
    market: MarketHistory = EMPTY_MARKET_HISTORY,
) -> Backtest:
    """Simulate `rules` on the bars inside `window`; earlier candles only warm up indicators."""
    all_candles = series.get_candles(rules.timeframe)
    index_range = all_candles.find_range(*window)
    candles = all_candles[index_range]
    if len(candles) == 0:
        raise EmptyWindowError(f"no closed {rules.timeframe} candle in {window}")

    evaluator = ConditionEvaluator(series.get_indicators)
    signals = compute_signals(rules, evaluator, market).select_range(index_range)
    exits = create_exit_parameters(rules.direction, rules.exits)
    simulation = simulate_strategy(candles, signals, exits)
    equity = kernel.compute_equity(create_bars(candles), exits.sign, *simulation)
    metrics = compute_metrics(simulation.trade_rows["pct"], equity)
    return Backtest(rules, candles, signals, simulation, equity, metrics)
