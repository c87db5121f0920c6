import unicodedata
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from wickline.engine.rules import Direction, EntryGroups, Exits, MarketFilters, StrategyRules
from wickline.engine.timeframes import Timeframe
from wickline.schema import PRINTABLE, ApiModel, Symbol, create_text_constraints
from wickline.strategies.models import PauseReason, StrategyStatus

MAX_NAME_LENGTH = 60
MAX_VERSION = 2**31 - 1


def reject_invisible_text(text: str) -> str:
    """Format characters are allowed among others, because emoji and some scripts need them."""
    if all(unicodedata.category(character) in ("Cf", "Zs") for character in text):
        raise ValueError("must not be blank")
    return text


StrategyName = Annotated[
    str, create_text_constraints(MAX_NAME_LENGTH), PRINTABLE, AfterValidator(reject_invisible_text)
]


class StrategyContent(StrategyRules):
    """The part of a strategy that its owner edits."""

    name: StrategyName
    symbol: Symbol


class StrategyCreation(StrategyContent):
    id: UUID | None = None


class StrategyUpdate(StrategyContent):
    version: Annotated[int, Field(strict=True, ge=1, le=MAX_VERSION)]


class BacktestSummary(ApiModel):
    run_id: UUID
    months: int
    total_pct: float
    sparkline: list[float]
    finished_at: datetime


class LastBacktest(BacktestSummary):
    is_outdated: bool


class StrategyResponse(ApiModel):
    id: UUID
    user_id: UUID
    name: str
    symbol: str
    direction: Direction
    entry_groups: EntryGroups
    filters: MarketFilters
    exits: Exits
    timeframe: Timeframe
    version: int
    status: StrategyStatus
    pause_reason: PauseReason | None
    live_since: int | None
    in_position: bool
    is_exit_pending: bool = Field(
        description="An exit was alerted, and its trade is recorded at the next close."
    )
    is_allowed_on_plan: bool
    last_backtest: LastBacktest | None
    created_at: datetime
    updated_at: datetime


class StrategiesChangedEvent(ApiModel):
    type: Literal["strategiesChanged"]
