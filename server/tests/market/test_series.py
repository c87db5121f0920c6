from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import delete, select

from tests.factories.market import CANDLE_MS, close_candle, close_candles, create_coin
from wickline.core.database import create_session
from wickline.market import series
from wickline.market.models import Candle
from wickline.market.series import load_series


def delete_stored_candles(session, symbol):
    """Make every candle that a later load returns prove that it came from the cache."""
    session.execute(delete(Candle).where(Candle.symbol == symbol))
    session.commit()


def test_series_holds_each_column_in_time_order(session):
    coin = create_coin(session, candles=[(10, 14, 9, 12, 500), None, (12, 13, 7, 8, 0.25)])

    candles = load_series(session, coin.symbol)

    assert [column.tolist() for column in candles.columns] == [
        [coin.series_start_time, coin.series_start_time + 2 * CANDLE_MS],
        [10, 12],
        [14, 13],
        [9, 7],
        [12, 8],
        [500, 0.25],
    ]


def test_tiny_price_is_stored_exactly(session):
    create_coin(session, candles=[0.00000271])

    assert session.scalar(select(Candle.close)) == Decimal("0.00000271")


def test_series_excludes_candles_before_its_start(session):
    coin = create_coin(session, candles=[1, 2, 3])
    series.discard_cached_series(coin.series_id)
    coin.series_start_time += CANDLE_MS

    assert load_series(session, coin.symbol).close.tolist() == [2, 3]


def test_cached_series_is_extended_with_new_candles_only(session):
    coin = create_coin(session, candles=[1, 2])
    load_series(session, coin.symbol)
    delete_stored_candles(session, coin.symbol)

    close_candles(session, coin.symbol, [3, 4])

    assert load_series(session, coin.symbol).close.tolist() == [1, 2, 3, 4]


def test_series_ends_at_the_close_that_the_session_has_read(session):
    coin = create_coin(session, candles=[1, 2])
    with create_session() as other_session:
        close_candle(other_session, coin.symbol, 3)

    assert load_series(session, coin.symbol).close.tolist() == [1, 2]


def test_cache_evicts_the_least_recently_used_series(session):
    symbols = ["BTCUSDT", "ETHUSDT", "SOLUSDT"]
    for symbol in symbols:
        create_coin(session, symbol, candles=[1])
        delete_stored_candles(session, symbol)
    other_coin = create_coin(session, "XRPUSDT", candles=[1])
    for _ in range(series.MAX_CACHED_SERIES - len(symbols)):
        other_coin.series_id = uuid4()
        load_series(session, other_coin.symbol)

    candle_counts = {symbol: len(load_series(session, symbol)) for symbol in reversed(symbols)}

    assert candle_counts == {"BTCUSDT": 0, "ETHUSDT": 1, "SOLUSDT": 1}


def test_warming_caches_the_ranked_coins_whose_history_is_ready(session):
    coins = [
        create_coin(session, "BTCUSDT", candles=[1]),
        create_coin(session, "ETHUSDT", candles=[1], history_ready=False),
        create_coin(session, "SOLUSDT", candles=[1], rank=None),
    ]
    for coin in coins:
        series.discard_cached_series(coin.series_id)

    series.warm_series_cache()

    for coin in coins:
        delete_stored_candles(session, coin.symbol)
    assert [len(load_series(session, coin.symbol)) for coin in coins] == [1, 0, 0]


def test_concurrent_loads_return_the_same_candles(session):
    coin = create_coin(session, candles=[1, 2, 3])
    series.discard_cached_series(coin.series_id)

    def load_closes(_):
        with create_session() as thread_session:
            return load_series(thread_session, "ETHUSDT").close.tolist()

    with ThreadPoolExecutor(4) as executor:
        assert list(executor.map(load_closes, range(12))) == [[1, 2, 3]] * 12
