"""Entry and exit signals of a strategy: its conditions combined with its market filters."""

from typing import NamedTuple

from wickline.engine.arrays import BoolArray
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.filters import MarketHistory, evaluate_filters
from wickline.engine.rules import StrategyRules
from wickline.engine.timeframes import Timeframe


class Signals(NamedTuple):
    """One flag per candle close of the strategy's timeframe."""

    entry: BoolArray
    exit: BoolArray

    def select_range(self, index_range: slice) -> "Signals":
        return Signals(self.entry[index_range], self.exit[index_range])


def compute_signals(
    rules: StrategyRules, evaluator: ConditionEvaluator, market: MarketHistory
) -> Signals:
    timeframe = rules.timeframe
    return Signals(
        compute_entry_signals(rules, timeframe, evaluator, market),
        evaluator.evaluate_groups(rules.exits.conditions, timeframe),
    )


def compute_entry_signals(
    rules: StrategyRules, timeframe: Timeframe, evaluator: ConditionEvaluator, market: MarketHistory
) -> BoolArray:
    entry_signals = evaluator.evaluate_groups(rules.entry_groups, timeframe)
    close_time = evaluator.get_indicators(timeframe).close_time
    for passes in evaluate_filters(rules.filters, rules.direction, market, close_time).values():
        entry_signals &= passes
    return entry_signals
