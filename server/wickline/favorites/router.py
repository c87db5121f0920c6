from http import HTTPStatus

from fastapi import APIRouter

from wickline.accounts.dependencies import CurrentUser
from wickline.core.dependencies import DatabaseSession
from wickline.favorites.service import add_favorite, list_favorite_symbols, remove_favorite
from wickline.schema import Symbol

router = APIRouter(prefix="/me/favorites", tags=["favorites"])


@router.get("")
def list_favorites(session: DatabaseSession, user: CurrentUser) -> list[str]:
    """The symbols of the user's favorite coins."""
    return list_favorite_symbols(session, user)


@router.put("/{symbol}", status_code=HTTPStatus.NO_CONTENT)
def put_favorite(symbol: Symbol, session: DatabaseSession, user: CurrentUser) -> None:
    add_favorite(session, user, symbol)


@router.delete("/{symbol}", status_code=HTTPStatus.NO_CONTENT)
def delete_favorite(symbol: Symbol, session: DatabaseSession, user: CurrentUser) -> None:
    remove_favorite(session, user, symbol)
