"""Builders of rules: `build_` returns request JSON, which may be invalid, and `create_` a model."""

import random
from collections.abc import Sequence
from typing import Any

from wickline.engine.rules import (
    NO_FILTERS,
    Comparator,
    Condition,
    ConditionGroup,
    Direction,
    Exits,
    Indicator,
    MarketFilters,
    SentimentFilter,
    StrategyRules,
    Unit,
)
from wickline.engine.timeframes import Timeframe

BTC_FILTER = MarketFilters(btc_agree=True, sentiment=SentimentFilter.ANY, breadth=False)
OPERAND_RANGES = {Unit.OSCILLATOR: (20, 80), Unit.RATIO: (0.5, 2), Unit.MACD: (0, 0)}


def build_condition(
    indicator: str = "rsi", comparator: str = "lt", operand: float | str = 30, timeframe: str = "1h"
) -> dict[str, Any]:
    """A string `operand` names an indicator."""
    return {
        "indicator": indicator,
        "timeframe": timeframe,
        "comparator": comparator,
        "operand": {"indicator" if isinstance(operand, str) else "value": operand},
    }


def build_groups(*condition_lists: list[dict[str, Any]]) -> list[dict[str, Any]]:
    return [{"conditions": conditions} for conditions in condition_lists]


def create_condition(
    indicator: str, comparator: str, operand: float | str, timeframe: str = "1h"
) -> Condition:
    return Condition.model_validate(build_condition(indicator, comparator, operand, timeframe))


def create_rules(
    *conditions: Condition,
    direction: Direction = Direction.LONG,
    filters: MarketFilters = NO_FILTERS,
    exit_conditions: Sequence[Condition] = (),
    **exit_limits: Any,
) -> StrategyRules:
    """Return rules with one entry group of `conditions`, and at most one exit group."""
    exit_groups = [ConditionGroup(conditions=list(exit_conditions))] if exit_conditions else []
    return StrategyRules(
        direction=direction,
        entry_groups=[ConditionGroup(conditions=list(conditions))],
        filters=filters,
        exits=Exits(conditions=exit_groups, **exit_limits),
    )


def generate_condition(generator: random.Random, timeframes: Sequence[Timeframe]) -> Condition:
    """Return a condition that does not depend on the price scale."""
    indicator = generator.choice([item for item in Indicator if item is not Indicator.VOLUME])
    peers = [item for item in Indicator if item.unit is indicator.unit and item is not indicator]
    operand: float | str
    if indicator.unit is Unit.PRICE or (peers and generator.random() < 0.3):
        operand = generator.choice(peers)
    else:
        operand = round(generator.uniform(*OPERAND_RANGES[indicator.unit]), 1)
    comparator = generator.choice(list(Comparator))
    return create_condition(indicator, comparator, operand, generator.choice(timeframes))


def generate_rules(
    generator: random.Random, timeframes: Sequence[Timeframe] = tuple(Timeframe)
) -> StrategyRules:
    """Return valid rules without market filters, drawing on every indicator and exit."""

    def generate_groups(count: int) -> list[ConditionGroup]:
        return [
            ConditionGroup(
                conditions=[
                    generate_condition(generator, timeframes)
                    for _ in range(generator.randint(1, 2))
                ]
            )
            for _ in range(count)
        ]

    limits: dict[str, Any] = {
        "take_profit_pct": round(generator.uniform(0.3, 5), 1),
        "stop_loss_pct": round(generator.uniform(0.3, 5), 1),
        "trailing_pct": round(generator.uniform(0.3, 5), 1),
        "max_bars": generator.randint(1, 30),
    }
    exit_groups = generate_groups(generator.randint(0, 1))
    names = generator.sample(list(limits), generator.randint(0 if exit_groups else 1, len(limits)))
    return StrategyRules(
        direction=generator.choice(list(Direction)),
        entry_groups=generate_groups(generator.randint(1, 2)),
        filters=NO_FILTERS,
        exits=Exits(conditions=exit_groups, **{name: limits[name] for name in names}),
    )
