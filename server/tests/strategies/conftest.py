import pytest

from tests.factories.market import create_coin


@pytest.fixture(autouse=True)
def coin(session):
    return create_coin(session, "ETHUSDT", candle_count=8)
