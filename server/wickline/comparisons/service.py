"""Submits and reads comparisons, and opens one of their rows as a full backtest."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.accounts.service import lock_user
from wickline.backtests.models import BacktestRun
from wickline.backtests.service import (
    get_run,
    list_coin_specific_conditions,
    require_plan_coverage,
)
from wickline.comparisons.models import Comparison
from wickline.comparisons.schemas import ComparisonResult
from wickline.core.errors import ConflictError, NotFoundError
from wickline.core.jobs import UNFINISHED_STATUSES, Job, JobStatus, submit_job
from wickline.market.status import require_market_history
from wickline.strategies.models import Strategy
from wickline.strategies.service import lock_strategy


def submit_comparison(session: Session, user: User, run_id: UUID) -> Comparison:
    """Return the run's comparison, and queue one if it has none or only a failed one."""
    run = _lock_run(session, user, run_id)
    existing = _find_comparison(session, run)
    if existing is not None and existing.status is not JobStatus.FAILED:
        return existing

    require_plan_coverage(user, run.rules, run.months)
    _require_comparable_run(run)
    _require_no_unfinished_comparison(session, user)
    require_market_history(session)
    comparison = Comparison(run_id=run.id)
    _replace_job(session, existing, comparison)
    return comparison


def get_comparison(session: Session, user: User, run_id: UUID) -> Comparison:
    comparison = _find_comparison(session, get_run(session, user, run_id))
    if comparison is None:
        raise NotFoundError("comparison")
    return comparison


def open_coin_backtest(session: Session, user: User, run_id: UUID, symbol: str) -> BacktestRun:
    """Return the backtest behind the row `symbol`, and queue it on the first request."""
    run = _lock_run(session, user, run_id)
    if symbol not in _list_compared_symbols(_find_comparison(session, run)):
        raise NotFoundError("comparison row")
    if symbol == run.symbol:
        return run
    existing = session.scalar(select(BacktestRun).filter_by(source_run_id=run.id, symbol=symbol))
    if existing is not None and existing.status is not JobStatus.FAILED:
        return existing

    require_plan_coverage(user, run.rules, run.months)
    coin_run = BacktestRun(
        strategy=run.strategy,
        source_run_id=run.id,
        symbol=symbol,
        rules_document=run.rules_document,
        months=run.months,
        end_time=run.end_time,
    )
    _replace_job(session, existing, coin_run)
    return coin_run


def _lock_run(session: Session, user: User, run_id: UUID) -> BacktestRun:
    """Serialize the user's submissions, and keep the run from being deleted with its strategy."""
    lock_user(session, user)
    run = get_run(session, user, run_id)
    lock_strategy(session, user, run.strategy_id)
    return run


def _find_comparison(session: Session, run: BacktestRun) -> Comparison | None:
    return session.scalar(select(Comparison).filter_by(run_id=run.id))


def _list_compared_symbols(comparison: Comparison | None) -> list[str]:
    if comparison is None or comparison.result is None:
        return []
    return [row.symbol for row in ComparisonResult.model_validate(comparison.result).rows]


def _replace_job(session: Session, failed_job: Job | None, new_job: Job) -> None:
    if failed_job is not None:
        session.delete(failed_job)
        session.flush()
    submit_job(session, new_job)


def _require_comparable_run(run: BacktestRun) -> None:
    if run.status is not JobStatus.DONE:
        raise ConflictError("backtest_not_done", "This backtest has no result to compare yet.")
    if list_coin_specific_conditions(run.rules):
        raise ConflictError(
            "coin_specific_rules",
            "These rules compare a price, MACD or volume with a fixed number, "
            "which doesn't carry over to other coins.",
        )


def _require_no_unfinished_comparison(session: Session, user: User) -> None:
    unfinished = exists().where(
        Comparison.status.in_(UNFINISHED_STATUSES),
        Comparison.run_id == BacktestRun.id,
        BacktestRun.strategy_id == Strategy.id,
        Strategy.user_id == user.id,
    )
    if session.scalar(select(unfinished)):
        raise ConflictError(
            "comparison_in_progress",
            "Another test on all coins is still running. Try again when it has finished.",
        )
