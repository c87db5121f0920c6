from enum import StrEnum
from typing import Literal
from uuid import UUID

from wickline.backtests.schemas import BacktestTrade
from wickline.engine.filters import FilterKind
from wickline.engine.labels import Trend
from wickline.engine.rules import Condition
from wickline.engine.simulation import ExitReason, PositionPhase
from wickline.engine.timeframes import Timeframe
from wickline.schema import ApiModel, FixedDecimal


class LiveState(StrEnum):
    ACTIVE = "active"
    WAITING_FOR_MARKET = "waitingForMarket"
    STALE = "stale"
    STOPPED = "stopped"


class ConditionCheck(ApiModel):
    condition: Condition
    value: float | None
    operand_value: float | None
    holds: bool


class GroupCheck(ApiModel):
    holds: bool
    conditions: list[ConditionCheck]

    @property
    def met_count(self) -> int:
        return sum(check.holds for check in self.conditions)


class FilterCheck(ApiModel):
    """`value` is the sentiment index, or the breadth percentage in the strategy's direction."""

    kind: FilterKind
    holds: bool
    value: float | None
    btc_trend: Trend | None


class LivePosition(ApiModel):
    """While the entry is pending, `entryPrice` and the levels go by the signal's close."""

    phase: PositionPhase
    entry_time: int | None
    entry_price: FixedDecimal
    last_price: FixedDecimal
    pct: float | None
    stop_loss_price: FixedDecimal | None
    trailing_stop_price: FixedDecimal | None
    take_profit_price: FixedDecimal | None
    bar_count: int
    pending_exit_reason: ExitReason | None


class LiveRecord(ApiModel):
    """The closed live trades of the strategy's current rules. `trades` holds the newest."""

    trade_count: int
    win_rate: float | None
    avg_pct: float | None
    total_pct: float
    trades: list[BacktestTrade]


class LiveView(ApiModel):
    strategy_id: UUID
    state: LiveState
    timeframe: Timeframe
    last_checked_time: int | None
    next_check_time: int | None
    entry_groups: list[GroupCheck]
    exit_groups: list[GroupCheck]
    filters: list[FilterCheck]
    position: LivePosition | None
    record: LiveRecord


class LiveSummary(ApiModel):
    """The counts describe the entry group that is nearest to holding."""

    strategy_id: UUID
    state: LiveState
    last_checked_time: int | None
    met_condition_count: int
    condition_count: int
    filters_hold: bool
    position: LivePosition | None


class LiveEvaluatedEvent(ApiModel):
    type: Literal["liveEvaluated"]
    symbol: str
