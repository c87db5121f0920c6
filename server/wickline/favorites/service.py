from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.accounts.models import User
from wickline.accounts.service import lock_user
from wickline.favorites.models import Favorite
from wickline.market.coins import get_coin


def list_favorite_symbols(session: Session, user: User) -> list[str]:
    return list(
        session.scalars(
            select(Favorite.symbol).where(Favorite.user_id == user.id).order_by(Favorite.symbol)
        )
    )


def add_favorite(session: Session, user: User, symbol: str) -> None:
    lock_user(session, user)
    coin = get_coin(session, symbol)
    session.execute(
        insert(Favorite).values(user_id=user.id, symbol=coin.symbol).on_conflict_do_nothing()
    )


def remove_favorite(session: Session, user: User, symbol: str) -> None:
    session.execute(delete(Favorite).where(Favorite.user_id == user.id, Favorite.symbol == symbol))
