from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wickline.core.jobs import JobStatus
from wickline.engine.curves import EquityPoint
from wickline.engine.frequencies import EntryFrequencies
from wickline.engine.metrics import Metrics
from wickline.engine.rules import Condition, StrategyRules
from wickline.engine.significance import Significance
from wickline.engine.simulation import ExitReason
from wickline.engine.timeframes import Timeframe
from wickline.schema import ApiModel, FixedDecimal

# Far above every plan's limit, so that a longer period than the plan's is a plan limit error.
MAX_REQUESTED_MONTHS = 1200


class BacktestRequest(ApiModel):
    strategy_id: UUID
    months: Annotated[int, Field(strict=True, ge=1, le=MAX_REQUESTED_MONTHS)] | None = None
    """Defaults to the plan's limit."""


class BacktestPeriod(ApiModel):
    """From the first candle's open to the last candle's close, in epoch milliseconds."""

    start_time: int
    end_time: int
    is_partial: bool
    """True when the coin's history covers noticeably less than the requested months."""


class BacktestTrade(ApiModel):
    entry_time: int
    entry_price: FixedDecimal
    exit_time: int
    exit_price: FixedDecimal
    pct: float
    reason: ExitReason


class BacktestOpenTrade(ApiModel):
    """A position that is still open at the end of the period, valued at the last close."""

    entry_time: int
    entry_price: FixedDecimal
    last_price: FixedDecimal
    pct: float


class BacktestResult(Metrics):
    """What a finished run stores."""

    period: BacktestPeriod
    hold_pct: float
    equity_curve: list[EquityPoint]
    trades_list: list[BacktestTrade]
    open_trade: BacktestOpenTrade | None
    entry_frequencies: EntryFrequencies | None


class BacktestRunResponse(ApiModel):
    """A backtest. The fields from `trades` on are null or empty until its status is `done`."""

    id: UUID
    strategy_id: UUID
    source_run_id: UUID | None
    """Set when this run opens one row of that run's comparison."""
    strategy_name: str
    symbol: str
    rules: StrategyRules
    timeframe: Timeframe
    months: int
    is_outdated: bool
    """True when the strategy has been edited since."""
    coin_specific_conditions: list[Condition]
    """Conditions that prevent a comparison, because their value suits one coin only."""
    status: JobStatus
    progress: float
    error: str | None
    created_at: datetime

    trades: int | None
    win_rate: float | None
    ci_low: float | None
    ci_high: float | None
    avg_pct: float | None
    total_pct: float | None
    max_drawdown_pct: float | None
    period: BacktestPeriod | None
    hold_pct: float | None
    equity_curve: list[EquityPoint]
    trades_list: list[BacktestTrade]
    """The last 20 closed trades, oldest first."""
    open_trade: BacktestOpenTrade | None
    entry_frequencies: EntryFrequencies | None
    """Set when there is no closed trade."""
    significance_status: JobStatus | None
    """The significance test starts once the run is done, and only if it has a closed trade."""
    significance: Significance | None
