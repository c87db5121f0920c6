"""The finder's search: rank candidates on a training period, then test the best on unseen bars."""

from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import reduce
from typing import NamedTuple

import numpy as np

from wickline.engine import kernel
from wickline.engine.arrays import BoolArray, FloatArray, IntArray
from wickline.engine.backtest import Window, create_window, run_backtest
from wickline.engine.candidates import (
    ConditionTemplate,
    EntryRule,
    Family,
    list_entry_rules,
    list_exit_sets,
)
from wickline.engine.candles import Candles
from wickline.engine.conditions import ConditionEvaluator
from wickline.engine.metrics import Metrics
from wickline.engine.rules import (
    NO_FILTERS,
    Condition,
    ConditionGroup,
    Direction,
    Exits,
    StrategyRules,
)
from wickline.engine.series import CoinSeries
from wickline.engine.significance import Significance, compute_joint_significance
from wickline.engine.simulation import create_bars, create_exit_parameters
from wickline.engine.timeframes import Timeframe, subtract_months

SEARCH_MONTHS = 24
MIN_HISTORY_MONTHS = 6
TRAINING_PCT = 70
SHORTLIST_SIZE = 10
MAX_PER_FAMILY = 2
# Among about 20 confirmations, the best raises a trigger's score by roughly this much by chance.
CONFIRMATION_PENALTY = 1.0
MIN_VALIDATION_TRADES = 15
MIN_TRAINING_TRADES = MIN_VALIDATION_TRADES * TRAINING_PCT // (100 - TRAINING_PCT)
MAX_WIN_RATE_DROP = 15
# The share of a search's duration that ranking takes; validation takes the rest.
RANKING_PROGRESS = 0.85


class Rejection(StrEnum):
    TOO_FEW_TRADES = "tooFewTrades"
    NO_PROFIT = "noProfit"
    WIN_RATE_DROP = "winRateDrop"


class ExitResults(NamedTuple):
    """One entry rule's results, with one element per exit set."""

    trade_counts: IntArray
    scores: FloatArray


class RankedCandidate(NamedTuple):
    entry_rule: EntryRule
    exits: Exits
    score: float


@dataclass(frozen=True)
class ValidatedCandidate:
    rules: StrategyRules
    training: Metrics
    validation: Metrics
    rejection: Rejection | None
    significance: Significance


@dataclass(frozen=True)
class SearchResult:
    tested_count: int
    training_window: Window
    validation_window: Window
    # In the order of their training scores, best first.
    candidates: list[ValidatedCandidate]


def has_enough_history(candles: Candles) -> bool:
    if len(candles) == 0:
        return False
    return int(candles.open_time[0]) <= subtract_months(candles.last_close_time, MIN_HISTORY_MONTHS)


def search_strategies(
    series: CoinSeries,
    direction: Direction,
    timeframe: Timeframe,
    report_progress: Callable[[float], None] = lambda _: None,
) -> SearchResult:
    """Search the last `SEARCH_MONTHS` of `series`, which must satisfy `has_enough_history`."""
    candles = series.get_candles(timeframe)
    training_window, validation_window = split_history(candles, series.closed_until_ms)
    entry_rules = list_entry_rules(direction, timeframe)
    exit_sets = list_exit_sets(candles[candles.find_range(*training_window)])
    groups = [entry_rule.group for entry_rule in entry_rules]

    sweep = sweep_candidates(series, training_window, direction, timeframe, groups, exit_sets)
    ranked_candidates = []
    for index, (entry_rule, results) in enumerate(zip(entry_rules, sweep, strict=True)):
        if candidate := _select_best_exits(entry_rule, exit_sets, results):
            ranked_candidates.append(candidate)
        report_progress(RANKING_PROGRESS * (index + 1) / len(entry_rules))

    shortlist = [
        StrategyRules(
            direction=direction,
            entry_groups=[candidate.entry_rule.group],
            filters=NO_FILTERS,
            exits=candidate.exits,
        )
        for candidate in _select_shortlist(ranked_candidates)
    ]
    return SearchResult(
        tested_count=len(entry_rules) * len(exit_sets),
        training_window=training_window,
        validation_window=validation_window,
        candidates=_validate_shortlist(shortlist, series, training_window, validation_window),
    )


def split_history(candles: Candles, end_ms: int) -> tuple[Window, Window]:
    """Return the training and the validation window, divided by bar count."""
    searched = candles[candles.find_range(*create_window(end_ms, SEARCH_MONTHS))]
    split_ms = int(searched.open_time[len(searched) * TRAINING_PCT // 100])
    return Window(int(searched.open_time[0]), split_ms), Window(split_ms, searched.last_close_time)


def sweep_candidates(
    series: CoinSeries,
    window: Window,
    direction: Direction,
    timeframe: Timeframe,
    entry_groups: list[ConditionGroup],
    exit_sets: list[Exits],
) -> Iterator[ExitResults]:
    """Simulate each of `entry_groups` with each of `exit_sets`, which hold no exit conditions."""
    candles = series.get_candles(timeframe)
    index_range = candles.find_range(*window)
    bars = create_bars(candles[index_range])
    exit_table = np.array([create_exit_parameters(direction, exits) for exits in exit_sets])
    drift_pct_per_ms = _estimate_drift_pct(bars.close, direction) / timeframe.duration_ms
    evaluator = ConditionEvaluator(series.get_indicators)
    # Hundreds of groups share a few dozen conditions.
    results_by_condition: dict[str, BoolArray] = {}

    def evaluate_condition(condition: Condition) -> BoolArray:
        key = condition.model_dump_json()
        if key not in results_by_condition:
            results_by_condition[key] = evaluator.evaluate_condition(condition, timeframe)
        return results_by_condition[key][index_range]

    for group in entry_groups:
        entry_signals = reduce(np.logical_and, map(evaluate_condition, group.conditions))
        yield ExitResults(
            *kernel.score_exit_sets(bars, entry_signals, exit_table, drift_pct_per_ms)
        )


def find_rejection(training: Metrics, validation: Metrics) -> Rejection | None:
    if validation.trades < MIN_VALIDATION_TRADES:
        return Rejection.TOO_FEW_TRADES
    if validation.total_pct <= 0:
        return Rejection.NO_PROFIT
    # Rounded so that a drop of exactly the limit is not rejected through floating-point noise.
    if round((training.win_rate or 0) - (validation.win_rate or 0), 9) > MAX_WIN_RATE_DROP:
        return Rejection.WIN_RATE_DROP
    return None


def _estimate_drift_pct(close: FloatArray, direction: Direction) -> float:
    """Return the gain per bar of a position opened at any time, which says nothing about a rule.

    An adverse drift counts as 0, because a rule must still make a profit against it.
    """
    mean_return_pct = 100 * float(np.mean(close[1:] / close[:-1] - 1))
    return max(mean_return_pct if direction is Direction.LONG else -mean_return_pct, 0.0)


def _select_best_exits(
    entry_rule: EntryRule, exit_sets: list[Exits], results: ExitResults
) -> RankedCandidate | None:
    eligible_indexes = np.flatnonzero(results.trade_counts >= MIN_TRAINING_TRADES)
    if len(eligible_indexes) == 0:
        return None
    best_index = eligible_indexes[results.scores[eligible_indexes].argmax()]
    penalty = CONFIRMATION_PENALTY * (len(entry_rule.group.conditions) - 1)
    return RankedCandidate(entry_rule, exit_sets[best_index], results.scores[best_index] - penalty)


def _select_shortlist(candidates: list[RankedCandidate]) -> list[RankedCandidate]:
    """Take the best scores, repeating a trigger or overfilling a family only as a last resort."""
    trigger_counts: Counter[ConditionTemplate] = Counter()
    family_counts: Counter[Family] = Counter()

    def compute_priority(candidate: RankedCandidate) -> tuple[int, int, float]:
        family, trigger, _ = candidate.entry_rule
        return trigger_counts[trigger], family_counts[family] // MAX_PER_FAMILY, -candidate.score

    remaining = list(candidates)
    shortlist: list[RankedCandidate] = []
    while remaining and len(shortlist) < SHORTLIST_SIZE:
        remaining.sort(key=compute_priority)
        selected = remaining.pop(0)
        shortlist.append(selected)
        trigger_counts[selected.entry_rule.trigger] += 1
        family_counts[selected.entry_rule.family] += 1
    return sorted(shortlist, key=lambda candidate: -candidate.score)


def _validate_shortlist(
    shortlist: list[StrategyRules],
    series: CoinSeries,
    training_window: Window,
    validation_window: Window,
) -> list[ValidatedCandidate]:
    if not shortlist:
        return []
    backtests = [run_backtest(rules, series, validation_window) for rules in shortlist]
    significances = compute_joint_significance(backtests)
    candidates = []
    for backtest, significance in zip(backtests, significances, strict=True):
        training = run_backtest(backtest.rules, series, training_window).metrics
        rejection = find_rejection(training, backtest.metrics)
        candidates.append(
            ValidatedCandidate(backtest.rules, training, backtest.metrics, rejection, significance)
        )
    return candidates
