"""Each condition and filter of a strategy at the latest close, with the values behind it."""

import math

import numpy as np

from wickline.engine.arrays import BoolArray, FloatArray
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.filters import (
    MARKET_STATE_TIMEFRAME,
    FilterKind,
    MarketHistory,
    align_sentiment,
    evaluate_filters,
)
from wickline.engine.labels import Trend
from wickline.engine.rules import Condition, ConditionGroup, Direction, StrategyRules
from wickline.engine.timeframes import floor_time
from wickline.live.schemas import ConditionCheck, FilterCheck, GroupCheck


def get_last_value(values: FloatArray) -> float | None:
    return None if len(values) == 0 or math.isnan(values[-1]) else float(values[-1])


def get_last_flag(flags: BoolArray) -> bool:
    return len(flags) > 0 and bool(flags[-1])


def check_condition(condition: Condition, evaluator: ConditionEvaluator) -> ConditionCheck:
    values, operand_values = evaluator.get_operand_values(condition)
    return ConditionCheck(
        condition=condition,
        value=get_last_value(values),
        operand_value=get_last_value(operand_values),
        holds=get_last_flag(evaluator.evaluate_condition(condition, condition.timeframe)),
    )


def check_groups(groups: list[ConditionGroup], evaluator: ConditionEvaluator) -> list[GroupCheck]:
    group_checks = []
    for group in groups:
        checks = [check_condition(condition, evaluator) for condition in group.conditions]
        group_checks.append(GroupCheck(holds=all(item.holds for item in checks), conditions=checks))
    return group_checks


def check_filters(
    rules: StrategyRules, market: MarketHistory, close_time: int
) -> list[FilterCheck]:
    close_times = np.array([close_time], np.int64)
    is_current = market.state_close_time == floor_time(close_time, MARKET_STATE_TIMEFRAME)
    is_long = rules.direction is Direction.LONG
    breadth_pct = market.breadth_up_pct if is_long else market.breadth_down_pct
    values = {
        FilterKind.SENTIMENT: get_last_value(align_sentiment(market, close_times)),
        FilterKind.BREADTH: get_last_value(breadth_pct[is_current]),
    }
    results = evaluate_filters(rules.filters, rules.direction, market, close_times)
    return [
        FilterCheck(
            kind=kind,
            holds=get_last_flag(passes),
            value=values.get(kind),
            btc_trend=get_btc_trend(market, is_current) if kind is FilterKind.BTC_AGREE else None,
        )
        for kind, passes in results.items()
    ]


def get_btc_trend(market: MarketHistory, is_current: BoolArray) -> Trend | None:
    if not is_current.any():
        return None
    if market.is_btc_up[is_current].any():
        return Trend.UP
    return Trend.DOWN if market.is_btc_down[is_current].any() else Trend.FLAT
