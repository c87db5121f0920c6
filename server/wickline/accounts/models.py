from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from wickline.core.clock import get_wall_time
from wickline.core.database import Base
from wickline.plans.limits import PLAN_LIMITS, Plan, PlanLimits, PlanSource


class User(Base):
    """An account. Every row that belongs to it references `id` with ON DELETE CASCADE."""

    __tablename__ = "users"
    __table_args__ = (
        # A social identity is never merged by email, so only password accounts are unique by it.
        Index(None, "email", unique=True, postgresql_where=text("password_hash IS NOT NULL")),
        UniqueConstraint("identity_issuer", "identity_subject"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    password_hash: Mapped[str | None]
    identity_issuer: Mapped[str | None]
    identity_subject: Mapped[str | None]
    # A JWT is valid only while it carries this number.
    token_version: Mapped[int] = mapped_column(default=0)

    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_source: Mapped[PlanSource] = mapped_column(default=PlanSource.DEFAULT)
    plan_expires_at: Mapped[datetime | None]
    plan_checked_at: Mapped[datetime | None]

    push_enabled: Mapped[bool] = mapped_column(default=True)
    chat_id: Mapped[str | None]
    chat_link_code_hash: Mapped[str | None] = mapped_column(unique=True)
    chat_link_expires_at: Mapped[datetime | None]

    disclaimer_accepted_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_wall_time)

    @property
    def limits(self) -> PlanLimits:
        return PLAN_LIMITS[self.plan]

    def clear_chat_link(self) -> None:
        self.chat_id = None
        self.chat_link_code_hash = None
        self.chat_link_expires_at = None


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushToken(Base):
    """A device's token. It belongs to the last account that registered it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    platform: Mapped[PushPlatform]
    registered_at: Mapped[datetime] = mapped_column(default=get_wall_time)


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
