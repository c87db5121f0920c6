import hashlib
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Double, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, composite, mapped_column

from wickline.accounts.models import User
from wickline.core.clock import get_wall_time
from wickline.core.database import Base
from wickline.engine.rules import Direction, StrategyRules
from wickline.engine.simulation import ExitReason, Position, PositionPhase
from wickline.engine.timeframes import Timeframe


class StrategyStatus(StrEnum):
    DRAFT = "draft"
    LIVE = "live"
    PAUSED = "paused"


class PauseReason(StrEnum):
    USER = "user"
    PLAN_LIMIT = "planLimit"
    TIMEFRAME = "timeframe"
    DELISTED = "delisted"
    RELISTED = "relisted"


def compute_rules_digest(symbol: str, rules: StrategyRules) -> str:
    """Hash all that determines a strategy's trades. Fields of a `rules` subclass are ignored."""
    document = rules.model_dump_json(include=set(StrategyRules.model_fields))
    return hashlib.sha256(f"{symbol}:{document}".encode()).hexdigest()


class Strategy(Base):
    """Lock several rows in `id` order, and after any user or coin row, to avoid deadlocks."""

    __tablename__ = "strategies"
    __table_args__ = (Index(None, "symbol", postgresql_where=text("status = 'live'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    # Incremented by edits only, so that a change of status or position causes no save conflict.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_wall_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_wall_time)

    symbol: Mapped[str]
    direction: Mapped[Direction]
    entry_groups: Mapped[list[Any]]
    filters: Mapped[dict[str, Any]]
    exits: Mapped[dict[str, Any]]
    # Derived by `set_rules`, so that queries need not parse the JSON columns.
    timeframe: Mapped[Timeframe]
    has_market_filters: Mapped[bool]
    rules_digest: Mapped[str]

    status: Mapped[StrategyStatus] = mapped_column(default=StrategyStatus.DRAFT)
    pause_reason: Mapped[PauseReason | None]
    # Both in market time. Live evaluation resumes with the first close after the second.
    live_since: Mapped[int | None]
    last_evaluated_close: Mapped[int | None]

    position_phase: Mapped[PositionPhase] = mapped_column(default=PositionPhase.FLAT)
    position_entry_time: Mapped[int | None]
    position_entry_price: Mapped[float | None] = mapped_column(Double)
    position_extreme_price: Mapped[float | None] = mapped_column(Double)
    position_bar_count: Mapped[int] = mapped_column(default=0)
    position_pending_exit_reason: Mapped[ExitReason | None]
    position: Mapped[Position] = composite(
        "position_phase",
        "position_entry_time",
        "position_entry_price",
        "position_extreme_price",
        "position_bar_count",
        "position_pending_exit_reason",
    )

    # A BacktestSummary, and the `rules_digest` of the rules that it tested.
    last_backtest: Mapped[dict[str, Any] | None]
    last_backtest_digest: Mapped[str | None]

    @property
    def rules(self) -> StrategyRules:
        return StrategyRules.model_validate(self)

    @property
    def in_position(self) -> bool:
        """True from the entry alert until the exit alert; each can precede its fill by a bar."""
        return self.position_phase in (PositionPhase.ENTRY_PENDING, PositionPhase.OPEN)

    def set_rules(self, symbol: str, rules: StrategyRules) -> None:
        self.symbol = symbol
        self.direction = rules.direction
        self.entry_groups = [group.model_dump(mode="json") for group in rules.entry_groups]
        self.filters = rules.filters.model_dump(mode="json")
        self.exits = rules.exits.model_dump(mode="json")
        self.timeframe = rules.timeframe
        self.has_market_filters = rules.filters.is_active
        self.rules_digest = compute_rules_digest(symbol, rules)
