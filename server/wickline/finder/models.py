from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from wickline.accounts.models import User
from wickline.core.jobs import Job
from wickline.engine.rules import Direction
from wickline.engine.timeframes import Timeframe


class FinderJob(Job):
    __tablename__ = "finder_jobs"
    __table_args__ = (Index(None, "user_id", "month"),)
    task_name = "finder.run_search"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    symbol: Mapped[str]
    direction: Mapped[Direction]
    timeframe: Mapped[Timeframe]
    # The UTC month, as YYYY-MM, whose quota the job uses unless it fails.
    month: Mapped[str]

    # Set when the job is done: a `FinderSummary`, and a list of `FinderCandidate`.
    summary: Mapped[dict[str, Any] | None]
    candidates: Mapped[list[Any]] = mapped_column(default=list, deferred=True)
