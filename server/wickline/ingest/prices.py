"""Last prices and 24h changes."""

from collections.abc import Mapping

from sqlalchemy.orm import Session

from wickline.adapters.exchange import Exchange
from wickline.adapters.exchange_types import Ticker
from wickline.core.events import publish_after_commit
from wickline.ingest.scheduling import run_transaction
from wickline.ingest.tracking import list_tracked_symbols, lock_all_coins
from wickline.market.clock import get_market_time
from wickline.market.events import CoinPrice, PricesEvent
from wickline.market.models import Coin


async def refresh_prices(exchange: Exchange) -> None:
    if symbols := await run_transaction(list_tracked_symbols):
        await run_transaction(_store_prices, await exchange.fetch_tickers(symbols))


def apply_ticker(coin: Coin, ticker: Ticker) -> None:
    coin.last_price = ticker.last_price
    coin.change_24h_pct = ticker.change_24h_pct


def _store_prices(session: Session, tickers: Mapping[str, Ticker]) -> None:
    coins = [coin for coin in lock_all_coins(session) if coin.symbol in tickers]
    for coin in coins:
        apply_ticker(coin, tickers[coin.symbol])
    event = PricesEvent(
        type="prices",
        market_time=get_market_time(session),
        prices=[CoinPrice.model_validate(coin) for coin in coins],
    )
    publish_after_commit(session, event, user_id=None)
