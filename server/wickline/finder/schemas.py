from datetime import datetime
from uuid import UUID

from wickline.core.jobs import JobStatus
from wickline.engine.metrics import Metrics
from wickline.engine.rules import Direction, StrategyRules
from wickline.engine.significance import Significance
from wickline.engine.timeframes import Timeframe
from wickline.schema import ApiModel, Symbol


class FinderJobRequest(ApiModel):
    id: UUID | None = None
    """Repeating a request with the same id returns the same job and uses no more quota."""
    symbol: Symbol
    direction: Direction
    timeframe: Timeframe


class FinderQuota(ApiModel):
    """`limit` and `remaining` are null on a plan with unlimited searches."""

    limit: int | None
    used: int
    remaining: int | None
    resets_at: datetime


class FinderSummary(ApiModel):
    """Training runs from `startTime` to `splitTime`, and validation from there to `endTime`."""

    tested_count: int
    accepted_count: int
    significant_count: int
    start_time: int
    split_time: int
    end_time: int


class FinderCandidate(ApiModel):
    """An accepted candidate has a `significance`, and a rejected one a `rejectReason`."""

    rules: StrategyRules
    train: Metrics
    validation: Metrics
    accepted: bool
    reject_reason: str | None
    significance: Significance | None


class FinderJobListItem(ApiModel):
    id: UUID
    symbol: str
    direction: Direction
    timeframe: Timeframe
    month: str
    status: JobStatus
    progress: float
    error: str | None
    created_at: datetime
    summary: FinderSummary | None


class FinderJobResponse(FinderJobListItem):
    candidates: list[FinderCandidate]
    """The shortlist, best training score first. Empty until the status is `done`."""
