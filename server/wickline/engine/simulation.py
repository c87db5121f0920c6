"""Positions, trades and transitions: the typed interface of the compiled simulation."""

import math
from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple

from wickline.engine import kernel
from wickline.engine.candles import Candles
from wickline.engine.rules import Direction, Exits
from wickline.engine.signals import Signals


class PositionPhase(StrEnum):
    FLAT = "flat"
    ENTRY_PENDING = "entryPending"
    OPEN = "open"
    EXIT_PENDING = "exitPending"


class ExitReason(StrEnum):
    SIGNAL = "signal"
    TAKE_PROFIT = "tp"
    STOP_LOSS = "sl"
    TRAILING_STOP = "trailing"
    TIME_LIMIT = "time"


class TransitionKind(StrEnum):
    ENTRY = "entry"
    EXIT = "exit"


PHASES = list(PositionPhase)
EXIT_REASONS = list(ExitReason)
LEVEL_EXIT_REASONS = {ExitReason.TAKE_PROFIT, ExitReason.STOP_LOSS, ExitReason.TRAILING_STOP}


@dataclass(frozen=True, slots=True)
class Position:
    """All that the simulation needs to resume. The entry fields are set once the entry fills."""

    phase: PositionPhase = PositionPhase.FLAT
    entry_time: int | None = None
    entry_price: float | None = None
    extreme_price: float | None = None
    bar_count: int = 0
    pending_exit_reason: ExitReason | None = None


FLAT_POSITION = Position()


@dataclass(frozen=True, slots=True)
class Trade:
    """A closed round trip. Its times are the open times of the bars that hold its fills."""

    entry_time: int
    entry_price: float
    exit_time: int
    exit_price: float
    pct: float
    reason: ExitReason


@dataclass(frozen=True, slots=True)
class Transition:
    """What an alert reports. `price` is the fill of a level exit, and otherwise the close."""

    kind: TransitionKind
    candle_time: int
    price: float
    reason: ExitReason | None = None
    round_trip_pct: float | None = None


class ExitLevels(NamedTuple):
    stop_loss: float | None
    trailing_stop: float | None
    take_profit: float | None


class Step(NamedTuple):
    """The outcome of one bar. A trade is complete on the bar that holds its exit fill."""

    position: Position
    transition: Transition | None
    trade: Trade | None


class Simulation(NamedTuple):
    trade_rows: kernel.TradeArray
    state: kernel.State

    @property
    def position(self) -> Position:
        return _decode_state(self.state)

    def list_trades(self, last_count: int | None = None) -> list[Trade]:
        """Return the closed trades, oldest first: all of them, or the last `last_count`."""
        start = 0 if last_count is None else max(len(self.trade_rows) - last_count, 0)
        return [
            Trade(entry_time, entry_price, exit_time, exit_price, pct, EXIT_REASONS[reason])
            for entry_time, entry_price, exit_time, exit_price, pct, reason in self.trade_rows[
                start:
            ].tolist()
        ]


def simulate_strategy(
    candles: Candles,
    signals: Signals,
    exits: kernel.ExitParameters,
    position: Position = FLAT_POSITION,
) -> Simulation:
    """Advance `position` over `candles`, which are on the strategy's timeframe."""
    if not len(candles) == len(signals.entry) == len(signals.exit):
        raise ValueError(
            f"candles has {len(candles)} rows, but signals has {len(signals.entry)} entry "
            f"and {len(signals.exit)} exit flags"
        )
    trade_rows = kernel.allocate_trades(len(candles))
    entry_indexes = signals.entry.nonzero()[0]
    trade_count, state = kernel.simulate_bars(
        create_bars(candles),
        entry_indexes,
        signals.exit,
        exits,
        _encode_position(position),
        trade_rows,
    )
    return Simulation(trade_rows[:trade_count], state)


def advance_position(
    candle: Candles, signals: Signals, exits: kernel.ExitParameters, position: Position
) -> Step:
    """Simulate exactly one bar, and describe what happened on it."""
    if len(candle) != 1:
        raise ValueError(f"candle must have 1 row, not {len(candle)}")
    simulation = simulate_strategy(candle, signals, exits, position)
    trade = simulation.list_trades()[0] if len(simulation.trade_rows) else None
    next_position = simulation.position
    time, close = int(candle.open_time[0]), float(candle.close[0])

    transition = None
    if next_position.phase is PositionPhase.ENTRY_PENDING:
        transition = Transition(TransitionKind.ENTRY, time, close)
    elif next_position.phase is PositionPhase.EXIT_PENDING:
        pct = kernel.compute_return_pct(exits.sign, simulation.state.entry_price, close)
        reason = next_position.pending_exit_reason
        transition = Transition(TransitionKind.EXIT, time, close, reason, pct)
    elif trade is not None and trade.reason in LEVEL_EXIT_REASONS:
        transition = Transition(
            TransitionKind.EXIT, time, trade.exit_price, trade.reason, trade.pct
        )
    return Step(next_position, transition, trade)


def create_exit_parameters(direction: Direction, exits: Exits) -> kernel.ExitParameters:
    sign = _get_sign(direction)
    stop_factor = _compute_level_factor(-sign, exits.stop_loss_pct)
    if direction is Direction.SHORT and exits.stop_loss_pct is None:
        # The price at which a short has lost its whole stake.
        stop_factor = 2 / (1 + kernel.FEE_RATE)
    return kernel.ExitParameters(
        sign=sign,
        stop_factor=stop_factor,
        trailing_factor=_compute_level_factor(-sign, exits.trailing_pct),
        target_factor=_compute_level_factor(sign, exits.take_profit_pct),
        max_bars=math.inf if exits.max_bars is None else float(exits.max_bars),
    )


def compute_exit_levels(
    direction: Direction, exits: Exits, entry_price: float, extreme_price: float | None = None
) -> ExitLevels:
    """Return the levels that the user set; None for one that is unset or not a positive price."""
    sign = _get_sign(direction)
    levels = (
        entry_price * _compute_level_factor(-sign, exits.stop_loss_pct),
        (extreme_price or entry_price) * _compute_level_factor(-sign, exits.trailing_pct),
        entry_price * _compute_level_factor(sign, exits.take_profit_pct),
    )
    return ExitLevels(*(level if level > 0 else None for level in levels))


def compute_round_trip_pct(direction: Direction, entry_price: float, exit_price: float) -> float:
    return kernel.compute_return_pct(_get_sign(direction), entry_price, exit_price)


def create_bars(candles: Candles) -> kernel.Bars:
    return kernel.Bars(candles.open_time, candles.open, candles.high, candles.low, candles.close)


def _get_sign(direction: Direction) -> float:
    return 1.0 if direction is Direction.LONG else -1.0


def _compute_level_factor(sign: float, pct: float | None) -> float:
    return math.nan if pct is None else 1 + sign * pct / 100


def _encode_position(position: Position) -> kernel.State:
    reason = position.pending_exit_reason
    return kernel.State(
        phase=PHASES.index(position.phase),
        entry_time=position.entry_time or 0,
        entry_price=float(position.entry_price or math.nan),
        extreme_price=float(position.extreme_price or math.nan),
        bar_count=position.bar_count,
        exit_reason=kernel.NO_EXIT if reason is None else EXIT_REASONS.index(reason),
    )


def _decode_state(state: kernel.State) -> Position:
    if state.phase in (kernel.FLAT, kernel.ENTRY_PENDING):
        return Position(PHASES[state.phase])
    is_exit_pending = state.phase == kernel.EXIT_PENDING
    return Position(
        phase=PHASES[state.phase],
        entry_time=state.entry_time,
        entry_price=state.entry_price,
        extreme_price=state.extreme_price,
        bar_count=state.bar_count,
        pending_exit_reason=EXIT_REASONS[state.exit_reason] if is_exit_pending else None,
    )
