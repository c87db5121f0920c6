from uuid import UUID

from wickline.backtests.schemas import BacktestPeriod
from wickline.core.jobs import JobStatus
from wickline.engine.metrics import Metrics
from wickline.schema import ApiModel


class ComparisonRow(Metrics):
    symbol: str
    hold_pct: float
    period: BacktestPeriod


class ComparisonSummary(ApiModel):
    coin_count: int
    traded_count: int
    """Coins with at least one closed trade."""
    profitable_count: int
    beat_hold_count: int
    median_pct: float
    own_rank: int
    """The rank of the backtest's own coin by total return, from 1. Equal returns share a rank."""


class ComparisonResult(ApiModel):
    summary: ComparisonSummary
    rows: list[ComparisonRow]
    """By total return, descending."""
    skipped_symbols: list[str]
    """Ranked coins that have no candle in the period, or whose history is still loading."""


class ComparisonResponse(ApiModel):
    """The rules of the backtest `runId`, over its period, on every ranked coin."""

    id: UUID
    run_id: UUID
    status: JobStatus
    progress: float
    error: str | None
    result: ComparisonResult | None
