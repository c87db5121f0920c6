from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Identity, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wickline.accounts.models import User
from wickline.core.database import Base
from wickline.engine.rules import Direction
from wickline.engine.simulation import ExitReason, TransitionKind
from wickline.engine.timeframes import Timeframe
from wickline.strategies.models import Strategy


class AlertChannel(StrEnum):
    PUSH = "push"
    CHAT = "chat"


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    RETRYING = "retrying"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Alert(Base):
    """One transition of a live strategy. It copies what it shows, to outlive the strategy."""

    __tablename__ = "alerts"
    __table_args__ = (
        # After an edit, a longer candle can have the open time of a shorter one that alerted.
        UniqueConstraint("strategy_id", "timeframe", "candle_time"),
        Index(None, "user_id", "sequence"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Orders the history: the alerts of one close share `sent_at`.
    sequence: Mapped[int] = mapped_column(Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    strategy_id: Mapped[UUID | None] = mapped_column(ForeignKey(Strategy.id, ondelete="SET NULL"))
    strategy_name: Mapped[str]
    symbol: Mapped[str]
    base: Mapped[str]
    timeframe: Mapped[Timeframe]
    direction: Mapped[Direction]

    kind: Mapped[TransitionKind]
    candle_time: Mapped[int]
    price: Mapped[Decimal]
    exit_reason: Mapped[ExitReason | None]
    round_trip_pct: Mapped[float | None]
    stop_price: Mapped[Decimal | None]
    target_price: Mapped[Decimal | None]
    is_late: Mapped[bool]

    sent_at: Mapped[datetime] = mapped_column(server_default=text("clock_timestamp()"))
    is_read: Mapped[bool] = mapped_column(server_default="false")

    deliveries: Mapped[list["Delivery"]] = relationship(
        order_by="Delivery.channel.desc()", viewonly=True
    )

    @property
    def channels(self) -> list[AlertChannel]:
        """The channels that the alert has reached."""
        return [item.channel for item in self.deliveries if item.status is DeliveryStatus.SENT]


class Delivery(Base):
    """An alert's progress on one channel. Its destinations are looked up at each attempt."""

    __tablename__ = "alert_deliveries"
    __table_args__ = (
        Index(
            "alert_deliveries_due_idx",
            "channel",
            "priority",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey(Alert.id, ondelete="CASCADE"), primary_key=True
    )
    channel: Mapped[AlertChannel] = mapped_column(primary_key=True)
    # Lower values are sent first.
    priority: Mapped[int]
    status: Mapped[DeliveryStatus] = mapped_column(server_default=DeliveryStatus.PENDING.value)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # None once nothing is left to send.
    next_attempt_at: Mapped[datetime | None]
    # The destinations that a retry skips.
    reached_addresses: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
