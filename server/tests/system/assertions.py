from sqlalchemy import select
from sqlalchemy.orm import Session

from tests.support.feed import list_stored_candles
from wickline.market.models import Coin


def assert_candles_match_the_exchange(database, exchange, *, coin_count):
    with Session(database) as session:
        coins = session.scalars(select(Coin)).all()
        assert len(coins) == coin_count
        for coin in coins:
            expected = exchange.list_closed_candles(coin.symbol, coin.backfill_start_time)
            assert list_stored_candles(session, coin.symbol) == expected
