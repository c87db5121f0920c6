"""Creates, reads, edits and deletes strategies."""

from uuid import UUID, uuid4

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.accounts.service import lock_user
from wickline.core.clock import get_wall_time
from wickline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from wickline.core.events import publish_after_commit
from wickline.engine.rules import StrategyRules
from wickline.market.models import Coin
from wickline.plans.limits import require_timeframes
from wickline.strategies.models import Strategy, StrategyStatus, compute_rules_digest
from wickline.strategies.schemas import (
    BacktestSummary,
    StrategiesChangedEvent,
    StrategyContent,
    StrategyCreation,
    StrategyUpdate,
)

MAX_STRATEGY_COUNT = 500


def publish_strategies_changed(session: Session, user_id: UUID) -> None:
    publish_after_commit(session, StrategiesChangedEvent(type="strategiesChanged"), user_id=user_id)


def list_strategies(session: Session, user: User) -> list[Strategy]:
    statement = select(Strategy).where(Strategy.user_id == user.id)
    return list(session.scalars(statement.order_by(Strategy.created_at.desc(), Strategy.id)))


def get_strategy(session: Session, user: User, strategy_id: UUID) -> Strategy:
    return _require_owner(session.get(Strategy, strategy_id), user)


def lock_strategy(session: Session, user: User, strategy_id: UUID) -> Strategy:
    """Return the strategy, holding its owner's row lock and its own until commit."""
    lock_user(session, user)
    statement = select_for_update().where(Strategy.id == strategy_id, Strategy.user_id == user.id)
    return _require_owner(session.scalar(statement), user)


def select_for_update() -> Select[Strategy]:
    return (
        select(Strategy)
        .order_by(Strategy.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def create_strategy(session: Session, user: User, creation: StrategyCreation) -> Strategy:
    """Create a draft. Repeating `creation.id` returns the stored strategy unchanged."""
    lock_user(session, user)
    strategy_id = creation.id or uuid4()
    if (existing := session.get(Strategy, strategy_id)) is not None:
        return _require_owner(existing, user)

    _validate_content(session, user, creation)
    strategy_count = session.scalar(select(func.count()).where(Strategy.user_id == user.id)) or 0
    if strategy_count >= MAX_STRATEGY_COUNT:
        raise ConflictError(
            "too_many_strategies",
            f"You can keep up to {MAX_STRATEGY_COUNT} strategies. Delete one to add another.",
        )

    strategy = Strategy(id=strategy_id, user_id=user.id, name=creation.name)
    strategy.set_rules(creation.symbol, creation)
    session.add(strategy)
    session.flush()
    publish_strategies_changed(session, user.id)
    return strategy


def update_strategy(
    session: Session, user: User, strategy_id: UUID, changes: StrategyUpdate
) -> Strategy:
    """Save `changes`. Content equal to the stored one never conflicts, so a retry is safe."""
    strategy = lock_strategy(session, user, strategy_id)
    has_new_rules = compute_rules_digest(changes.symbol, changes) != strategy.rules_digest
    if not has_new_rules and changes.name == strategy.name:
        return strategy
    if changes.version != strategy.version:
        raise ConflictError("version_conflict", "This strategy was changed on another device.")

    if has_new_rules:
        if strategy.status is StrategyStatus.LIVE:
            raise ConflictError("strategy_live", "Pause this strategy before changing its rules.")
        _validate_content(session, user, changes)
        strategy.set_rules(changes.symbol, changes)
    strategy.name = changes.name
    strategy.version += 1
    strategy.updated_at = get_wall_time()
    publish_strategies_changed(session, user.id)
    return strategy


def delete_strategy(session: Session, user: User, strategy_id: UUID) -> None:
    session.delete(lock_strategy(session, user, strategy_id))
    publish_strategies_changed(session, user.id)


def record_last_backtest(
    session: Session,
    strategy_id: UUID,
    *,
    symbol: str,
    rules: StrategyRules,
    summary: BacktestSummary,
) -> None:
    """Store the result of testing `rules` on `symbol`, unless the strategy was deleted."""
    user_id = session.scalar(
        update(Strategy)
        .where(Strategy.id == strategy_id)
        .values(
            last_backtest=summary.model_dump(mode="json"),
            last_backtest_digest=compute_rules_digest(symbol, rules),
        )
        .returning(Strategy.user_id)
    )
    if user_id is not None:
        publish_strategies_changed(session, user_id)


def _require_owner(strategy: Strategy | None, user: User) -> Strategy:
    if strategy is None or strategy.user_id != user.id:
        raise NotFoundError("strategy")
    return strategy


def _validate_content(session: Session, user: User, content: StrategyContent) -> None:
    if session.get(Coin, content.symbol) is None:
        raise InvalidFieldError("symbol", f"{content.symbol} is not a known coin")
    require_timeframes(user.plan, content.timeframes)
