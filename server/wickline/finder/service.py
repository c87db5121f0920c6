"""Submitting and reading finder jobs."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.accounts.service import lock_user
from wickline.core.clock import get_wall_time
from wickline.core.errors import ConflictError, NotFoundError
from wickline.core.jobs import submit_job
from wickline.engine.candles import Candles
from wickline.engine.search import MIN_HISTORY_MONTHS, has_enough_history
from wickline.finder.models import FinderJob
from wickline.finder.quota import format_month, require_quota
from wickline.finder.schemas import FinderJobRequest
from wickline.market.coins import require_ready_coin
from wickline.market.series import load_series
from wickline.plans.limits import require_timeframes

RECENT_JOB_COUNT = 50


def submit_search(session: Session, user: User, request: FinderJobRequest) -> FinderJob:
    """Reserve one search of the quota and queue its job, or return the job with `request.id`."""
    lock_user(session, user)
    if request.id and (existing_job := _find_job(session, user, request.id)):
        return existing_job

    now = get_wall_time()
    require_timeframes(user.plan, [request.timeframe])
    require_quota(session, user, now)
    load_searchable_candles(session, request.symbol)
    job = FinderJob(
        id=request.id or uuid4(),
        user_id=user.id,
        symbol=request.symbol,
        direction=request.direction,
        timeframe=request.timeframe,
        month=format_month(now),
    )
    try:
        submit_job(session, job)
    except IntegrityError as error:
        # The id belongs to another user's job.
        raise NotFoundError("search") from error
    return job


def get_job(session: Session, user: User, job_id: UUID) -> FinderJob:
    job = _find_job(session, user, job_id)
    if job is None:
        raise NotFoundError("search")
    return job


def list_recent_jobs(session: Session, user: User) -> Sequence[FinderJob]:
    return session.scalars(
        select(FinderJob)
        .where(FinderJob.user_id == user.id)
        .order_by(FinderJob.created_at.desc())
        .limit(RECENT_JOB_COUNT)
    ).all()


def load_searchable_candles(session: Session, symbol: str) -> Candles:
    """Return the coin's 30m candles, or raise the reason why it can't be searched."""
    coin = require_ready_coin(session, symbol)
    candles = load_series(session, symbol)
    if not has_enough_history(candles):
        raise ConflictError(
            "history_too_short",
            f"{coin.base} has less than {MIN_HISTORY_MONTHS} months of history, which is too "
            "little to check rules on unseen candles. Pick another coin.",
        )
    return candles


def _find_job(session: Session, user: User, job_id: UUID) -> FinderJob | None:
    return session.scalar(
        select(FinderJob).where(FinderJob.id == job_id, FinderJob.user_id == user.id)
    )
