"""What a user sees of their live strategies: rules against the market, position and record."""

from collections.abc import Sequence
from uuid import UUID

import numpy as np
from sqlalchemy import select
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.backtests.schemas import BacktestTrade
from wickline.engine.arrays import convert_to_decimal
from wickline.engine.candles import Candles
from wickline.engine.filters import MarketHistory
from wickline.engine.metrics import compute_metrics
from wickline.engine.simulation import PositionPhase, compute_exit_levels, compute_round_trip_pct
from wickline.engine.timeframes import DAY_MS, floor_time
from wickline.live.checks import check_filters, check_groups
from wickline.live.models import LiveTrade
from wickline.live.progress import convert_level, get_market_horizon
from wickline.live.schemas import (
    LivePosition,
    LiveRecord,
    LiveState,
    LiveSummary,
    LiveView,
)
from wickline.live.window import SnapshotWindow, load_window
from wickline.market.clock import get_market_time, is_stale
from wickline.market.market_state import load_market_history
from wickline.strategies.activation import IS_LIVE, is_allowed_on_plan
from wickline.strategies.models import Strategy, StrategyStatus
from wickline.strategies.service import get_strategy

LISTED_TRADE_COUNT = 20


def build_live_view(session: Session, user: User, strategy_id: UUID) -> LiveView:
    strategy = get_strategy(session, user, strategy_id)
    rules, timeframe = strategy.rules, strategy.timeframe
    market_time = get_market_time(session)
    market = load_recent_market(session, market_time)
    window = SnapshotWindow([])
    if is_allowed_on_plan(strategy, user):
        window = load_view_window(session, strategy.symbol, [strategy], market_time)
    candles = window.bars[timeframe].candles
    next_close = floor_time(market_time, timeframe) + timeframe.duration_ms
    return LiveView(
        strategy_id=strategy.id,
        state=get_live_state(strategy, candles, market, market_time),
        timeframe=timeframe,
        last_checked_time=get_last_checked_time(strategy),
        next_check_time=next_close if strategy.status is StrategyStatus.LIVE else None,
        entry_groups=check_groups(rules.entry_groups, window.evaluator),
        exit_groups=check_groups(rules.exits.conditions, window.evaluator),
        filters=check_filters(rules, market, candles.last_close_time),
        position=describe_position(strategy, candles),
        record=load_record(session, strategy),
    )


def build_live_summaries(session: Session, user: User) -> list[LiveSummary]:
    strategies = session.scalars(select(Strategy).where(IS_LIVE, Strategy.user_id == user.id)).all()
    market_time = get_market_time(session)
    market = load_recent_market(session, market_time)
    windows = {
        symbol: load_view_window(session, symbol, strategies, market_time)
        for symbol in {strategy.symbol for strategy in strategies}
    }
    return [
        summarize_strategy(strategy, windows[strategy.symbol], market, market_time)
        for strategy in strategies
    ]


def summarize_strategy(
    strategy: Strategy, window: SnapshotWindow, market: MarketHistory, market_time: int
) -> LiveSummary:
    rules = strategy.rules
    candles = window.bars[strategy.timeframe].candles
    nearest_group = min(
        check_groups(rules.entry_groups, window.evaluator),
        key=lambda group: (len(group.conditions) - group.met_count, -group.met_count),
    )
    filters = check_filters(rules, market, candles.last_close_time)
    return LiveSummary(
        strategy_id=strategy.id,
        state=get_live_state(strategy, candles, market, market_time),
        last_checked_time=get_last_checked_time(strategy),
        met_condition_count=nearest_group.met_count,
        condition_count=len(nearest_group.conditions),
        filters_hold=all(check.holds for check in filters),
        position=describe_position(strategy, candles),
    )


def load_recent_market(session: Session, market_time: int) -> MarketHistory:
    return load_market_history(session, from_time=market_time - DAY_MS)


def load_view_window(
    session: Session, symbol: str, strategies: Sequence[Strategy], market_time: int
) -> SnapshotWindow:
    """Load the latest candles of `symbol`, back to the signal of any pending entry."""
    signal_closes = [
        strategy.last_evaluated_close or market_time
        for strategy in strategies
        if strategy.symbol == symbol and strategy.position_phase is PositionPhase.ENTRY_PENDING
    ]
    return load_window(session, symbol, after_close=min(signal_closes, default=market_time))


def get_live_state(
    strategy: Strategy, candles: Candles, market: MarketHistory, market_time: int
) -> LiveState:
    if strategy.status is not StrategyStatus.LIVE:
        return LiveState.STOPPED
    if is_stale(candles.last_close_time, strategy.timeframe, market_time):
        return LiveState.STALE
    if strategy.has_market_filters and get_market_horizon(market) < candles.last_close_time:
        return LiveState.WAITING_FOR_MARKET
    return LiveState.ACTIVE


def get_last_checked_time(strategy: Strategy) -> int | None:
    """Return None until the first close after going live has been evaluated."""
    close_time, live_since = strategy.last_evaluated_close, strategy.live_since
    if close_time is None or live_since is None or close_time <= live_since:
        return None
    return close_time


def describe_position(strategy: Strategy, candles: Candles) -> LivePosition | None:
    position, rules = strategy.position, strategy.rules
    evaluated = candles[candles.find_range(0, strategy.last_evaluated_close or 0)]
    if position.phase is PositionPhase.FLAT or len(candles) == 0:
        return None
    last_price = float(candles.close[-1])
    if position.entry_price is None:
        entry_price, pct = float(evaluated.close[-1]) if evaluated else last_price, None
    else:
        entry_price = position.entry_price
        pct = compute_round_trip_pct(rules.direction, entry_price, last_price)
    levels = compute_exit_levels(rules.direction, rules.exits, entry_price, position.extreme_price)
    return LivePosition(
        phase=position.phase,
        entry_time=position.entry_time,
        entry_price=convert_to_decimal(entry_price),
        last_price=convert_to_decimal(last_price),
        pct=pct,
        stop_loss_price=convert_level(levels.stop_loss),
        trailing_stop_price=convert_level(levels.trailing_stop),
        take_profit_price=convert_level(levels.take_profit),
        bar_count=position.bar_count,
        pending_exit_reason=position.pending_exit_reason,
    )


def load_record(session: Session, strategy: Strategy) -> LiveRecord:
    select_trades = (
        select(LiveTrade)
        .where(
            LiveTrade.strategy_id == strategy.id, LiveTrade.rules_digest == strategy.rules_digest
        )
        .order_by(LiveTrade.entry_time.desc())
    )
    pcts = np.array(session.scalars(select_trades.with_only_columns(LiveTrade.pct)).all())
    metrics = compute_metrics(pcts, np.array([1.0, np.prod(1 + pcts / 100)]))
    newest_trades = session.scalars(select_trades.limit(LISTED_TRADE_COUNT))
    return LiveRecord(
        trade_count=metrics.trades,
        win_rate=metrics.win_rate,
        avg_pct=metrics.avg_pct,
        total_pct=metrics.total_pct,
        trades=[BacktestTrade.model_validate(trade) for trade in newest_trades],
    )
