from decimal import Decimal

import httpx2
import pytest

from dev.stand_ins.exchange.generated import generate_history, list_coin_profiles
from dev.stand_ins.exchange.settings import MarketSettings
from tests.factories.market import CANDLE_MS, DEFAULT_END_TIME
from tests.support.feed import serve_exchange


def test_every_generated_candle_is_possible(tmp_path):
    for profile in list_coin_profiles(MarketSettings(state_directory=tmp_path)):
        _, opens, highs, lows, closes, _ = generate_history(profile, DEFAULT_END_TIME).T

        assert ((lows > 0) & (lows <= opens) & (lows <= closes)).all(), profile.base
        assert ((highs >= opens) & (highs >= closes)).all(), profile.base


def test_clock_and_candles_survive_a_restart(tmp_path):
    with serve_exchange(tmp_path) as stand_in:
        start_time = stand_in.get_close_time() - CANDLE_MS
        stand_in.post_control("price", symbol="ETH", changePct=-5)
        stand_in.close_candles(3, wait=False)
        expected = stand_in.list_closed_candles("ETHUSDT", start_time)

    with serve_exchange(tmp_path) as stand_in:
        assert len(expected) == 4
        assert stand_in.list_closed_candles("ETHUSDT", start_time) == expected


def test_scripted_candle_is_served_and_continued(tmp_path):
    candle = {"open": 100, "high": 106, "low": 94, "close": 103, "volume": 7}
    with serve_exchange(tmp_path) as stand_in:
        open_time = stand_in.get_close_time()
        stand_in.post_control("candles", symbol="eth/usdt", candles=[candle])
        stand_in.close_candles(2, wait=False)

        scripted, successor = stand_in.list_closed_candles("ETHUSDT", open_time)

    assert scripted == (open_time, *map(Decimal, candle.values()))
    assert successor[1] == 103


def test_unknown_symbol_is_refused(tmp_path):
    with serve_exchange(tmp_path) as stand_in, pytest.raises(httpx2.HTTPStatusError, match="404"):
        stand_in.post_control("price", symbol="GONE", changePct=1)


def test_recorded_clock_stands_just_after_the_last_candle(tmp_path, market_data_directory):
    with serve_exchange(tmp_path, data_directory=market_data_directory) as stand_in:
        server_times = {stand_in.fetch_json("time")["serverTime"] for _ in range(3)}

    assert server_times == {DEFAULT_END_TIME + 1000}
