"""How often each part of an entry rule held, to show which one prevents trades."""

import numpy as np

from wickline.engine.arrays import BoolArray
from wickline.engine.backtest import Window
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.filters import FilterKind, MarketHistory, evaluate_filters
from wickline.engine.rules import Condition, StrategyRules
from wickline.engine.series import CoinSeries
from wickline.schema import ApiModel


class ConditionFrequency(ApiModel):
    condition: Condition
    held_count: int
    # Bars on which both sides had a value; 0 means too little history for an indicator.
    defined_count: int


class GroupFrequency(ApiModel):
    conditions: list[ConditionFrequency]
    held_count: int


class FilterFrequency(ApiModel):
    kind: FilterKind
    held_count: int


class EntryFrequencies(ApiModel):
    """Counts of bar closes in the window, out of `bar_count`."""

    bar_count: int
    groups: list[GroupFrequency]
    filters: list[FilterFrequency]


def count_entry_frequencies(
    rules: StrategyRules, series: CoinSeries, window: Window, market: MarketHistory
) -> EntryFrequencies:
    timeframe = rules.timeframe
    candles = series.get_candles(timeframe)
    index_range = candles.find_range(*window)
    evaluator = ConditionEvaluator(series.get_indicators)

    def count_bars(results: BoolArray) -> int:
        return int(np.count_nonzero(results[index_range]))

    def count_condition(condition: Condition) -> ConditionFrequency:
        return ConditionFrequency(
            condition=condition,
            held_count=count_bars(evaluator.evaluate_condition(condition, timeframe)),
            defined_count=count_bars(evaluator.find_defined(condition, timeframe)),
        )

    filter_results = evaluate_filters(rules.filters, rules.direction, market, candles.close_time)
    return EntryFrequencies(
        bar_count=index_range.stop - index_range.start,
        groups=[
            GroupFrequency(
                conditions=[count_condition(condition) for condition in group.conditions],
                held_count=count_bars(evaluator.evaluate_groups([group], timeframe)),
            )
            for group in rules.entry_groups
        ],
        filters=[
            FilterFrequency(kind=kind, held_count=count_bars(passes))
            for kind, passes in filter_results.items()
        ],
    )
