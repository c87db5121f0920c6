"""Sets strategies live and pauses them, within the limits of their owner's plan."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.accounts.service import lock_user
from wickline.core.errors import LimitName, PlanLimitError
from wickline.engine.simulation import FLAT_POSITION
from wickline.engine.timeframes import floor_time
from wickline.market.clock import get_market_time
from wickline.market.coins import require_ready_coin
from wickline.market.models import Coin
from wickline.plans.limits import require_timeframes
from wickline.strategies.models import PauseReason, Strategy, StrategyStatus
from wickline.strategies.service import (
    get_strategy,
    lock_strategy,
    publish_strategies_changed,
    select_for_update,
)

IS_LIVE = Strategy.status == StrategyStatus.LIVE


def activate_strategy(session: Session, user: User, strategy_id: UUID) -> Strategy:
    """Set the strategy live, flat, from the next close. A live strategy keeps its position."""
    lock_user(session, user)
    # A concurrent delisting either commits first, or waits and then pauses this strategy too.
    symbol = get_strategy(session, user, strategy_id).symbol
    session.get(Coin, symbol, with_for_update={"read": True})
    strategy = lock_strategy(session, user, strategy_id)
    if strategy.status is StrategyStatus.LIVE:
        return strategy

    require_timeframes(user.plan, [strategy.timeframe])
    _require_live_capacity(session, user)
    require_ready_coin(session, strategy.symbol)

    market_time = get_market_time(session)
    strategy.status = StrategyStatus.LIVE
    strategy.pause_reason = None
    strategy.live_since = market_time
    strategy.last_evaluated_close = floor_time(market_time, strategy.timeframe)
    publish_strategies_changed(session, user.id)
    return strategy


def pause_strategies(
    session: Session, reason: PauseReason, *criteria: ColumnElement[bool]
) -> list[Strategy]:
    """Pause the live strategies that match `criteria`. Open positions end without a result."""
    # An account's deletion locks its strategies in any order, so it must not start meanwhile.
    is_owner = User.id.in_(select(Strategy.user_id).where(IS_LIVE, *criteria))
    session.execute(select(User.id).where(is_owner).with_for_update(read=True, key_share=True))
    strategies = list(session.scalars(select_for_update().where(IS_LIVE, *criteria)))
    for strategy in strategies:
        strategy.status = StrategyStatus.PAUSED
        strategy.pause_reason = reason
        strategy.position = FLAT_POSITION
    for user_id in {strategy.user_id for strategy in strategies}:
        publish_strategies_changed(session, user_id)
    return strategies


def enforce_plan_limits(session: Session, user: User) -> None:
    """Pause strategies on timeframes outside `user.plan`, then the newest over its live limit."""
    lock_user(session, user)
    is_owned = Strategy.user_id == user.id
    # One statement takes every row lock, which keeps them in id order.
    live_strategies = session.scalars(select_for_update().where(IS_LIVE, is_owned)).all()
    allowed_strategies = sorted(
        (strategy for strategy in live_strategies if is_allowed_on_plan(strategy, user)),
        key=lambda strategy: strategy.created_at,
    )
    excess_ids = [strategy.id for strategy in allowed_strategies[user.limits.live_strategies :]]

    is_restricted = Strategy.timeframe.not_in(user.limits.timeframes)
    pause_strategies(session, PauseReason.TIMEFRAME, is_owned, is_restricted)
    pause_strategies(session, PauseReason.PLAN_LIMIT, Strategy.id.in_(excess_ids))


def is_allowed_on_plan(strategy: Strategy, user: User) -> bool:
    """Plans restrict only the shortest timeframe, so `strategy.timeframe` decides."""
    return strategy.timeframe in user.limits.timeframes


def _require_live_capacity(session: Session, user: User) -> None:
    live_count = session.scalar(select(func.count()).where(IS_LIVE, Strategy.user_id == user.id))
    if (live_count or 0) >= user.limits.live_strategies:
        raise PlanLimitError(
            LimitName.LIVE_STRATEGIES,
            f"{user.plan.title()} runs {user.limits.live_strategies} live strategies at a time. "
            "Pause one to start another.",
        )
