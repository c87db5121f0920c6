from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wickline.accounts.models import User
from wickline.core.database import Base
from wickline.market.models import Coin


class Favorite(Base):
    __tablename__ = "favorites"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    symbol: Mapped[str] = mapped_column(
        ForeignKey(Coin.symbol, ondelete="CASCADE"), primary_key=True
    )
