from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wickline.core.jobs import Job
from wickline.engine.backtest import Window, create_window
from wickline.engine.rules import StrategyRules
from wickline.strategies.models import Strategy


class BacktestRun(Job):
    """A backtest, with its own copy of the rules and period, which later edits don't change."""

    __tablename__ = "backtest_runs"
    __table_args__ = (UniqueConstraint("source_run_id", "symbol"),)
    task_name = "backtests.run_backtest"

    strategy_id: Mapped[UUID] = mapped_column(
        ForeignKey(Strategy.id, ondelete="CASCADE"), index=True
    )
    # Set on a run that repeats another on a different coin, to open one row of a comparison.
    source_run_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("backtest_runs.id", ondelete="CASCADE")
    )
    symbol: Mapped[str]
    rules_document: Mapped[dict[str, Any]]
    months: Mapped[int]
    end_time: Mapped[int]
    # A BacktestResult.
    result: Mapped[dict[str, Any] | None]

    strategy: Mapped[Strategy] = relationship()
    significance_test: Mapped["SignificanceTest | None"] = relationship(viewonly=True)

    @property
    def rules(self) -> StrategyRules:
        return StrategyRules.model_validate(self.rules_document)

    @property
    def window(self) -> Window:
        return create_window(self.end_time, self.months)


class SignificanceTest(Job):
    """A job of its own, because its 999 simulations would otherwise delay the run's result."""

    __tablename__ = "significance_tests"
    task_name = "backtests.run_significance_test"

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey(BacktestRun.id, ondelete="CASCADE"), unique=True
    )
    # A Significance.
    result: Mapped[dict[str, Any] | None]
