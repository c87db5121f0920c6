"""Advances a coin's live strategies over their new bars, without I/O."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4

from wickline.alerts.creation import AlertValues
from wickline.engine.arrays import convert_to_decimal
from wickline.engine.candles import Candles
from wickline.engine.filters import MARKET_STATE_TIMEFRAME, MarketHistory
from wickline.engine.rules import Direction, StrategyRules
from wickline.engine.signals import Signals, compute_entry_signals
from wickline.engine.simulation import (
    Position,
    PositionPhase,
    Trade,
    Transition,
    TransitionKind,
    advance_position,
    compute_exit_levels,
    create_exit_parameters,
)
from wickline.engine.timeframes import Timeframe
from wickline.live.window import SnapshotWindow
from wickline.market.clock import is_stale


class DueStrategy(NamedTuple):
    id: UUID
    user_id: UUID
    name: str
    timeframe: Timeframe
    rules_digest: str
    last_evaluated_close: int
    has_market_filters: bool
    position: Position
    # Parsed one strategy at a time: a coin's worth of rule objects would slow garbage collection.
    rules_json: str


@dataclass(frozen=True, eq=False)
class CoinContext:
    """What all strategies on one coin are evaluated against."""

    symbol: str
    base: str
    window: SnapshotWindow
    market: MarketHistory
    market_time: int


@dataclass(frozen=True, eq=False)
class NewBar:
    """A bar that a strategy has yet to evaluate, at `index` in the window."""

    index: int
    candle: Candles
    close_time: int


@dataclass(slots=True)
class Progress:
    strategy: DueStrategy
    position: Position
    last_evaluated_close: int
    alerts: list[AlertValues] = field(default_factory=list)
    trades: list[Trade] = field(default_factory=list)


def get_market_horizon(market: MarketHistory) -> int:
    """Return the last time that the stored market states cover, or 0 if there are none."""
    if len(market.state_close_time) == 0:
        return 0
    return int(market.state_close_time[-1]) + MARKET_STATE_TIMEFRAME.duration_ms - 1


def advance_strategies(strategies: Sequence[DueStrategy], context: CoinContext) -> list[Progress]:
    """Simulate the bars since each last evaluated close, omitting strategies that have none."""
    # A coin's strategies have only a few distinct sets of new bars, so each is built once.
    groups = defaultdict(list)
    for strategy in strategies:
        key = (strategy.timeframe, strategy.last_evaluated_close, strategy.has_market_filters)
        groups[key].append(strategy)
    progresses = []
    for key, group in groups.items():
        if new_bars := list_new_bars(context, *key):
            progresses += [advance_strategy(strategy, new_bars, context) for strategy in group]
    return progresses


def list_new_bars(
    context: CoinContext, timeframe: Timeframe, last_evaluated_close: int, has_market_filters: bool
) -> list[NewBar]:
    bars = context.window.bars[timeframe]
    end_time = bars.candles.last_close_time
    if is_stale(end_time, timeframe, context.market_time):
        return []
    if has_market_filters:
        end_time = min(end_time, get_market_horizon(context.market))
    selection = bars.candles.find_range(last_evaluated_close, end_time)
    return [
        NewBar(index, bars.candles[index : index + 1], int(bars.indicators.close_time[index]))
        for index in range(selection.start, selection.stop)
    ]


def advance_strategy(
    strategy: DueStrategy, new_bars: Sequence[NewBar], context: CoinContext
) -> Progress:
    timeframe, evaluator = strategy.timeframe, context.window.evaluator
    rules = StrategyRules.model_validate_json(strategy.rules_json)
    entry_signals = compute_entry_signals(rules, timeframe, evaluator, context.market)
    entry_signals &= context.window.bars[timeframe].arrived_on_time
    progress = Progress(strategy, strategy.position, new_bars[-1].close_time)
    # Most strategies are flat and have no entry signal, so their exits need no evaluation.
    is_flat = strategy.position.phase is PositionPhase.FLAT
    if is_flat and not any(entry_signals[bar.index] for bar in new_bars):
        return progress

    signals = Signals(entry_signals, evaluator.evaluate_groups(rules.exits.conditions, timeframe))
    exits = create_exit_parameters(rules.direction, rules.exits)
    for bar in new_bars:
        bar_signals = signals.select_range(slice(bar.index, bar.index + 1))
        progress.position, transition, trade = advance_position(
            bar.candle, bar_signals, exits, progress.position
        )
        if transition is not None:
            progress.alerts.append(build_alert(strategy, rules, transition, context))
        if trade is not None:
            progress.trades.append(trade)
    return progress


def convert_level(level: float | None) -> Decimal | None:
    return None if level is None else convert_to_decimal(level)


def estimate_stop_and_target(
    rules: StrategyRules, entry_price: float
) -> tuple[float | None, float | None]:
    """Return the stop that the price would reach first, and the target."""
    levels = compute_exit_levels(rules.direction, rules.exits, entry_price)
    stops = [level for level in (levels.stop_loss, levels.trailing_stop) if level is not None]
    select_nearest = max if rules.direction is Direction.LONG else min
    return select_nearest(stops, default=None), levels.take_profit


def build_alert(
    strategy: DueStrategy, rules: StrategyRules, transition: Transition, context: CoinContext
) -> AlertValues:
    stop_price = target_price = None
    if transition.kind is TransitionKind.ENTRY:
        stop_price, target_price = estimate_stop_and_target(rules, transition.price)
    close_time = transition.candle_time + strategy.timeframe.duration_ms
    return AlertValues(
        id=uuid4(),
        user_id=strategy.user_id,
        strategy_id=strategy.id,
        strategy_name=strategy.name,
        symbol=context.symbol,
        base=context.base,
        timeframe=strategy.timeframe,
        direction=rules.direction,
        kind=transition.kind,
        candle_time=transition.candle_time,
        price=convert_to_decimal(transition.price),
        exit_reason=transition.reason,
        round_trip_pct=transition.round_trip_pct,
        stop_price=convert_level(stop_price),
        target_price=convert_level(target_price),
        is_late=is_stale(close_time, strategy.timeframe, context.market_time),
    )
