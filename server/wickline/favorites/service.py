from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.favorites.models import Favorite
from wickline.market.coins import get_coin


def list_favorite_symbols(session: Session, user_id: UUID) -> list[str]:
    return list(
        session.scalars(
            select(Favorite.symbol).where(Favorite.user_id == user_id).order_by(Favorite.symbol)
        )
    )


def add_favorite(session: Session, user_id: UUID, symbol: str) -> None:
    coin = get_coin(session, symbol)
    session.execute(
        insert(Favorite).values(user_id=user_id, symbol=coin.symbol).on_conflict_do_nothing()
    )


def remove_favorite(session: Session, user_id: UUID, symbol: str) -> None:
    session.execute(delete(Favorite).where(Favorite.user_id == user_id, Favorite.symbol == symbol))
