from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wickline.backtests.models import BacktestRun
from wickline.core.jobs import Job


class Comparison(Job):
    """One backtest's rules and period, simulated on every ranked coin."""

    __tablename__ = "comparisons"
    task_name = "comparisons.run_comparison"

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey(BacktestRun.id, ondelete="CASCADE"), unique=True
    )
    # A ComparisonResult.
    result: Mapped[dict[str, Any] | None]
