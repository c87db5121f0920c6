import pytest

from tests.factories.alerts import QUIET_CANDLES
from tests.factories.market import close_candle, create_coin
from wickline.live.tasks import evaluate_coin


@pytest.fixture
def coin(session):
    return create_coin(session, "ETHUSDT", QUIET_CANDLES)


@pytest.fixture
def evaluate_candles(session, coin):
    """Return a function that closes candles one at a time, and evaluates the coin after each."""

    def close_and_evaluate(*rows):
        for row in rows:
            close_candle(session, coin.symbol, row)
            evaluate_coin(coin.symbol)

    return close_and_evaluate
