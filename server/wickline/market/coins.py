from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from wickline.core.errors import ConflictError, NotFoundError
from wickline.market.models import Coin
from wickline.schema import QUOTE_CURRENCY

BTC_SYMBOL = f"BTC{QUOTE_CURRENCY}"


class UnknownCoinError(NotFoundError):
    def __init__(self, symbol: str) -> None:
        super().__init__("coin")
        self.body.code = "unknown_coin"
        self.body.message = f"{symbol} isn't one of the coins that Wickline follows."


class HistoryLoadingError(ConflictError):
    def __init__(self, subject: str, progress: float) -> None:
        super().__init__(
            "history_loading",
            f"{subject} history is still loading ({min(progress, 0.99):.0%}). Try again shortly.",
        )


def get_coin(session: Session, symbol: str) -> Coin:
    coin = session.get(Coin, symbol)
    if coin is None:
        raise UnknownCoinError(symbol)
    return coin


def require_ready_coin(session: Session, symbol: str) -> Coin:
    """Return the coin, or raise the reason why it can't be evaluated, backtested or searched."""
    coin = get_coin(session, symbol)
    if not coin.active:
        raise ConflictError("coin_delisted", f"{coin.base} is no longer traded on the exchange.")
    if not coin.history_ready:
        raise HistoryLoadingError(coin.base, coin.backfill_progress)
    return coin


def list_ranked_coins(session: Session) -> Sequence[Coin]:
    return session.scalars(select(Coin).where(Coin.rank.is_not(None)).order_by(Coin.rank)).all()
