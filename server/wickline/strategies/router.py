from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from wickline.accounts.dependencies import CurrentUser
from wickline.accounts.models import User
from wickline.core.dependencies import DatabaseSession
from wickline.engine.simulation import PositionPhase
from wickline.strategies import activation, service
from wickline.strategies.models import PauseReason, Strategy
from wickline.strategies.schemas import (
    LastBacktest,
    StrategyCreation,
    StrategyResponse,
    StrategyUpdate,
)

router = APIRouter(prefix="/strategies", tags=["strategies"])


def build_last_backtest(strategy: Strategy) -> LastBacktest | None:
    if strategy.last_backtest is None:
        return None
    is_outdated = strategy.last_backtest_digest != strategy.rules_digest
    return LastBacktest.model_validate(strategy.last_backtest | {"isOutdated": is_outdated})


def build_response(strategy: Strategy, user: User) -> StrategyResponse:
    rules = strategy.rules
    return StrategyResponse(
        id=strategy.id,
        user_id=strategy.user_id,
        name=strategy.name,
        symbol=strategy.symbol,
        direction=rules.direction,
        entry_groups=rules.entry_groups,
        filters=rules.filters,
        exits=rules.exits,
        timeframe=strategy.timeframe,
        version=strategy.version,
        status=strategy.status,
        pause_reason=strategy.pause_reason,
        live_since=strategy.live_since,
        in_position=strategy.in_position,
        is_exit_pending=strategy.position_phase is PositionPhase.EXIT_PENDING,
        is_allowed_on_plan=activation.is_allowed_on_plan(strategy, user),
        last_backtest=build_last_backtest(strategy),
        created_at=strategy.created_at,
        updated_at=strategy.updated_at,
    )


@router.get("")
def list_strategies(user: CurrentUser, session: DatabaseSession) -> list[StrategyResponse]:
    """List the caller's strategies, newest first."""
    return [build_response(strategy, user) for strategy in service.list_strategies(session, user)]


@router.post("", status_code=HTTPStatus.CREATED)
def create_strategy(
    body: StrategyCreation, user: CurrentUser, session: DatabaseSession
) -> StrategyResponse:
    """Create a draft. Repeating an `id` returns the stored strategy unchanged."""
    return build_response(service.create_strategy(session, user, body), user)


@router.get("/{strategy_id}")
def get_strategy(
    strategy_id: UUID, user: CurrentUser, session: DatabaseSession
) -> StrategyResponse:
    return build_response(service.get_strategy(session, user, strategy_id), user)


@router.put("/{strategy_id}")
def update_strategy(
    strategy_id: UUID, body: StrategyUpdate, user: CurrentUser, session: DatabaseSession
) -> StrategyResponse:
    """Save an edit of `version`. A live strategy accepts only a new name."""
    return build_response(service.update_strategy(session, user, strategy_id, body), user)


@router.delete("/{strategy_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_strategy(strategy_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_strategy(session, user, strategy_id)


@router.post("/{strategy_id}/live")
def activate_strategy(
    strategy_id: UUID, user: CurrentUser, session: DatabaseSession
) -> StrategyResponse:
    """Set the strategy live, with no position, from the next candle close."""
    return build_response(activation.activate_strategy(session, user, strategy_id), user)


@router.post("/{strategy_id}/pause")
def pause_strategy(
    strategy_id: UUID, user: CurrentUser, session: DatabaseSession
) -> StrategyResponse:
    """Stop evaluating a live strategy. Its open position ends without a result."""
    strategy = service.lock_strategy(session, user, strategy_id)
    activation.pause_strategies(session, PauseReason.USER, Strategy.id == strategy.id)
    return build_response(strategy, user)
