from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wickline.core.database import Base
from wickline.engine.simulation import ExitReason
from wickline.strategies.models import Strategy


class LiveTrade(Base):
    """A round trip that live evaluation completed, with the fills of a backtest."""

    __tablename__ = "live_trades"

    strategy_id: Mapped[UUID] = mapped_column(
        ForeignKey(Strategy.id, ondelete="CASCADE"), primary_key=True
    )
    # The strategy's `rules_digest` when it traded, so that edited rules start a new record.
    rules_digest: Mapped[str] = mapped_column(primary_key=True)
    entry_time: Mapped[int] = mapped_column(primary_key=True)
    entry_price: Mapped[Decimal]
    exit_time: Mapped[int]
    exit_price: Mapped[Decimal]
    pct: Mapped[float]
    reason: Mapped[ExitReason]
