"""The monthly search quota. It is counted from job rows, so a failed job returns its search."""

from datetime import UTC, datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.core.errors import LimitName, PlanLimitError
from wickline.core.jobs import JobStatus
from wickline.finder.models import FinderJob
from wickline.finder.schemas import FinderQuota


def format_month(time: datetime) -> str:
    return f"{time.astimezone(UTC):%Y-%m}"


def compute_quota(session: Session, user: User, now: datetime) -> FinderQuota:
    used = session.execute(
        select(func.count()).where(
            FinderJob.user_id == user.id,
            FinderJob.month == format_month(now),
            FinderJob.status != JobStatus.FAILED,
        )
    ).scalar_one()
    limit = user.limits.finder_searches
    remaining = None if limit is None else max(limit - used, 0)
    return FinderQuota(
        limit=limit, used=used, remaining=remaining, resets_at=_get_next_month_start(now)
    )


def require_quota(session: Session, user: User, now: datetime) -> None:
    """The caller holds the lock on `user` until its job is committed."""
    quota = compute_quota(session, user, now)
    if quota.remaining == 0:
        raise PlanLimitError(
            LimitName.FINDER_SEARCHES, f"You've used all {quota.limit} searches for this month."
        )


def _get_next_month_start(time: datetime) -> datetime:
    utc_time = time.astimezone(UTC)
    year_offset, month_index = divmod(utc_time.month, 12)
    return datetime(utc_time.year + year_offset, month_index + 1, 1, tzinfo=UTC)
