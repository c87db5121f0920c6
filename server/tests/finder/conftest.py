import pytest

from tests.factories.engine import generate_candles, inject_volume_effect
from tests.factories.market import create_coin

SEVEN_MONTH_CANDLE_COUNT = 212 * 48


@pytest.fixture
def coin(session):
    """ETH with an effect to find, so that a search both accepts and rejects candidates."""
    candles = inject_volume_effect(generate_candles(3, SEVEN_MONTH_CANDLE_COUNT), 3, gain_pct=2)
    return create_coin(session, "ETHUSDT", candles)
