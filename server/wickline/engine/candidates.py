"""The finder's search space: a trigger, at most one confirmation, and a set of exits.

The tables are written for a long and mirrored for a short.
"""

import math
from enum import StrEnum
from typing import NamedTuple

import numpy as np

from wickline.engine.candles import Candles
from wickline.engine.rules import (
    Comparator,
    Condition,
    ConditionGroup,
    Direction,
    Exits,
    Indicator,
    IndicatorOperand,
    Unit,
    ValueOperand,
)
from wickline.engine.timeframes import Timeframe


class Family(StrEnum):
    RSI = "rsi"
    STOCHASTIC = "stochastic"
    MACD = "macd"
    EMA = "ema"
    BOLLINGER = "bollinger"
    VWAP = "vwap"
    ADX = "adx"
    VOLUME = "volume"


class ConditionTemplate(NamedTuple):
    indicator: Indicator
    comparator: Comparator
    operand: Indicator | float

    @property
    def subject(self) -> tuple[Indicator, Indicator | None]:
        """What is compared. Two conditions on one subject are redundant or contradictory."""
        return self.indicator, self.operand if isinstance(self.operand, Indicator) else None


class ExitTemplate(NamedTuple):
    """Distances as multiples of the price's typical move over the holding period."""

    take_profit: float | None = None
    stop_loss: float | None = None
    trailing: float | None = None


class EntryRule(NamedTuple):
    family: Family
    trigger: ConditionTemplate
    group: ConditionGroup


def _create_templates(
    indicator: Indicator, comparator: Comparator, *operands: Indicator | float
) -> list[ConditionTemplate]:
    return [ConditionTemplate(indicator, comparator, operand) for operand in operands]


CLOSE = Indicator.CLOSE
CROSSES_ABOVE, CROSSES_BELOW = Comparator.CROSSES_ABOVE, Comparator.CROSSES_BELOW

TRIGGERS = {
    Family.RSI: [
        *_create_templates(Indicator.RSI, CROSSES_ABOVE, 30, 40, 50, 60, 70),
        *_create_templates(Indicator.RSI, CROSSES_BELOW, 30, 40),
    ],
    Family.STOCHASTIC: [
        *_create_templates(Indicator.STOCH_K, CROSSES_ABOVE, Indicator.STOCH_D, 20, 50, 80),
        *_create_templates(Indicator.STOCH_K, CROSSES_BELOW, 20),
    ],
    Family.MACD: [
        *_create_templates(Indicator.MACD, CROSSES_ABOVE, 0),
        *_create_templates(Indicator.MACD_SIGNAL, CROSSES_ABOVE, 0),
        *_create_templates(Indicator.MACD_HIST, CROSSES_ABOVE, 0),
    ],
    Family.EMA: [
        *_create_templates(
            CLOSE, CROSSES_ABOVE, Indicator.EMA20, Indicator.EMA50, Indicator.EMA200
        ),
        *_create_templates(CLOSE, CROSSES_BELOW, Indicator.EMA20, Indicator.EMA50),
        *_create_templates(Indicator.EMA20, CROSSES_ABOVE, Indicator.EMA50, Indicator.EMA200),
    ],
    Family.BOLLINGER: [
        *_create_templates(
            CLOSE, CROSSES_ABOVE, Indicator.BB_LOWER, Indicator.BB_MID, Indicator.BB_UPPER
        ),
        *_create_templates(CLOSE, CROSSES_BELOW, Indicator.BB_LOWER),
    ],
    Family.VWAP: [
        *_create_templates(CLOSE, CROSSES_ABOVE, Indicator.VWAP),
        *_create_templates(CLOSE, CROSSES_BELOW, Indicator.VWAP),
    ],
    Family.ADX: _create_templates(Indicator.ADX, CROSSES_ABOVE, 20, 25, 30),
    Family.VOLUME: _create_templates(Indicator.RELATIVE_VOLUME, CROSSES_ABOVE, 1.5, 2, 3),
}

# Tried on the searched timeframe and on the higher one.
TREND_CONFIRMATIONS = [
    *_create_templates(CLOSE, Comparator.GT, Indicator.EMA50, Indicator.EMA200),
    *_create_templates(Indicator.MACD_HIST, Comparator.GT, 0),
    *_create_templates(Indicator.RSI, Comparator.GT, 50),
    *_create_templates(Indicator.RSI, Comparator.LT, 50),
    *_create_templates(Indicator.ADX, Comparator.GT, 25),
]
CONFIRMATIONS = [
    *TREND_CONFIRMATIONS,
    *_create_templates(CLOSE, Comparator.LT, Indicator.EMA200, Indicator.VWAP),
    *_create_templates(CLOSE, Comparator.GT, Indicator.VWAP),
    *_create_templates(Indicator.EMA20, Comparator.GT, Indicator.EMA50),
    *_create_templates(Indicator.MACD, Comparator.GT, 0),
    *_create_templates(Indicator.STOCH_K, Comparator.LT, 30),
    *_create_templates(Indicator.STOCH_K, Comparator.GT, 70),
    *_create_templates(Indicator.ADX, Comparator.LT, 20),
    *_create_templates(Indicator.RELATIVE_VOLUME, Comparator.GT, 1.2),
]
HIGHER_TIMEFRAMES = {
    Timeframe.THIRTY_MINUTES: Timeframe.FOUR_HOURS,
    Timeframe.ONE_HOUR: Timeframe.FOUR_HOURS,
}

HOLDING_BAR_COUNTS = (3, 6, 12, 24, 48)
EXIT_TEMPLATES = (
    ExitTemplate(),
    ExitTemplate(stop_loss=1),
    ExitTemplate(take_profit=1, stop_loss=0.5),
    ExitTemplate(take_profit=1, stop_loss=1),
    ExitTemplate(take_profit=1, stop_loss=2),
    ExitTemplate(take_profit=2, stop_loss=1),
    ExitTemplate(trailing=0.75),
    ExitTemplate(trailing=1.5),
)
# The bounds keep every exit above the fees and within the limits of `Exits`.
MIN_TYPICAL_MOVE_PCT = 0.5
MAX_TYPICAL_MOVE_PCT = 30

MIRRORED_COMPARATORS = {
    Comparator.GT: Comparator.LT,
    Comparator.LT: Comparator.GT,
    CROSSES_ABOVE: CROSSES_BELOW,
    CROSSES_BELOW: CROSSES_ABOVE,
}
MIRRORED_INDICATORS = {
    Indicator.BB_LOWER: Indicator.BB_UPPER,
    Indicator.BB_UPPER: Indicator.BB_LOWER,
}
DIRECTIONLESS_INDICATORS = {Indicator.ADX, Indicator.RELATIVE_VOLUME}


def list_entry_rules(direction: Direction, timeframe: Timeframe) -> list[EntryRule]:
    """Return each trigger alone, and with each confirmation that concerns something else."""
    higher_timeframe = HIGHER_TIMEFRAMES.get(timeframe)
    higher_confirmations = [
        _create_condition(template, direction, higher_timeframe)
        for template in TREND_CONFIRMATIONS
        if higher_timeframe is not None
    ]
    entry_rules = []
    for family, triggers in TRIGGERS.items():
        for trigger in triggers:
            condition = _create_condition(trigger, direction, timeframe)
            confirmations = [
                _create_condition(template, direction, timeframe)
                for template in CONFIRMATIONS
                if template.subject != trigger.subject
            ]
            pairs = [[condition, other] for other in confirmations + higher_confirmations]
            entry_rules += [
                EntryRule(family, trigger, ConditionGroup(conditions=conditions))
                for conditions in [[condition], *pairs]
            ]
    return entry_rules


def list_exit_sets(training_candles: Candles) -> list[Exits]:
    """Return exits whose distances are scaled to the volatility of `training_candles`."""
    bar_move_pct = _estimate_bar_move_pct(training_candles)
    exit_sets = []
    for bar_count in HOLDING_BAR_COUNTS:
        move_pct = bar_move_pct * math.sqrt(bar_count)
        move_pct = min(max(move_pct, MIN_TYPICAL_MOVE_PCT), MAX_TYPICAL_MOVE_PCT)
        exit_sets += [_create_exits(template, move_pct, bar_count) for template in EXIT_TEMPLATES]
    return exit_sets


def _estimate_bar_move_pct(candles: Candles) -> float:
    """Return the deviation of one bar's return, from absolute returns so as to resist outliers."""
    absolute_returns = np.abs(np.log(candles.close / candles.open))
    return 100 * float(absolute_returns.mean()) * math.sqrt(math.pi / 2)


def _create_exits(template: ExitTemplate, move_pct: float, bar_count: int) -> Exits:
    take_profit_pct, stop_loss_pct, trailing_pct = (
        None if multiple is None else round(multiple * move_pct, 1) for multiple in template
    )
    return Exits(
        conditions=[],
        take_profit_pct=take_profit_pct,
        stop_loss_pct=stop_loss_pct,
        trailing_pct=trailing_pct,
        max_bars=bar_count,
    )


def _create_condition(
    template: ConditionTemplate, direction: Direction, timeframe: Timeframe
) -> Condition:
    indicator, comparator, operand = (
        template if direction is Direction.LONG else _mirror_template(template)
    )
    return Condition(
        indicator=indicator,
        timeframe=timeframe,
        comparator=comparator,
        operand=(
            IndicatorOperand(indicator=operand)
            if isinstance(operand, Indicator)
            else ValueOperand(value=operand)
        ),
    )


def _mirror_template(template: ConditionTemplate) -> ConditionTemplate:
    indicator, comparator, operand = template
    if indicator in DIRECTIONLESS_INDICATORS:
        return template
    if isinstance(operand, Indicator):
        operand = MIRRORED_INDICATORS.get(operand, operand)
    elif indicator.unit is Unit.OSCILLATOR:
        operand = 100 - operand
    return ConditionTemplate(indicator, MIRRORED_COMPARATORS[comparator], operand)
