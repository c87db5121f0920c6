import math
import random
from collections.abc import Callable
from functools import cached_property

import numpy as np

from dev.stand_ins.exchange.candles import (
    CANDLE_MS,
    CANDLES_PER_DAY,
    Candle,
    CandleTable,
    convert_to_candles,
    floor_time,
)
from dev.stand_ins.exchange.generated import generate_next_candle, round_price
from dev.stand_ins.exchange.state import CoinState

TICK_INTERVAL_MS = 2000
TICK_NOISE = 0.0008


class SimulatedCoin:
    """One USDT pair: a fixed history, continued by generated or scripted candles."""

    def __init__(
        self, base: str, state: CoinState, load_history: Callable[[], CandleTable]
    ) -> None:
        self.base = base
        self.symbol = f"{base}USDT"
        self.state = state
        self._load_history = load_history
        self._continuation: list[Candle] = []

    def list_candles(
        self, now: int, *, start_time: int | None, end_time: int, limit: int
    ) -> list[Candle]:
        """Return the oldest candles from `start_time`, or the newest; the open one is partial."""
        first_time = start_time or 0
        first, stop = np.searchsorted(self._history[:, 0], (first_time, end_time + 1))
        selection = slice(-limit, None) if start_time is None else slice(limit)
        candles = convert_to_candles(self._history[first:stop][selection])
        candles += [
            self._get_traded_part(candle, now)
            for candle in self._list_continuation(now)
            if first_time <= candle.open_time <= end_time
            and candle.open_time not in self.state.missing_open_times
        ]
        return candles[selection]

    def get_open_price(self, now: int) -> float:
        return self._list_continuation(now)[-1].open

    def get_mean_volume(self) -> float:
        return round(float(self._history[-CANDLES_PER_DAY:, 5].mean()), 2)

    def script_candle(self, candle: Candle) -> None:
        self.state.scripted_candles[candle.open_time] = candle
        self._continuation = [
            earlier for earlier in self._continuation if earlier.open_time < candle.open_time
        ]

    @cached_property
    def _history(self) -> CandleTable:
        return self._load_history()

    def _list_continuation(self, now: int) -> list[Candle]:
        """Return the finished form of every candle after the history that has opened by `now`."""
        previous = (self._continuation or convert_to_candles(self._history[-1:]))[-1]
        while previous.open_time < floor_time(now):
            scripted = self.state.scripted_candles.get(previous.open_time + CANDLE_MS)
            previous = scripted or generate_next_candle(
                self.base, len(self._continuation), previous, self.get_mean_volume()
            )
            self._continuation.append(previous)
        return [candle for candle in self._continuation if candle.open_time <= now]

    def _get_traded_part(self, candle: Candle, now: int) -> Candle:
        progress = (floor_time(now, TICK_INTERVAL_MS) - candle.open_time) / CANDLE_MS
        if progress >= 1 or candle.open_time in self.state.scripted_candles:
            return candle
        price = candle.open
        if progress > 0:
            noise = random.Random(f"{self.symbol}{progress}").gauss(0, TICK_NOISE)
            price += (candle.close - candle.open) * progress
            price = round_price(price * math.exp(noise))
            price = min(candle.high, max(candle.low, price))
        return candle._replace(
            high=max(candle.open, price),
            low=min(candle.open, price),
            close=price,
            volume=round(candle.volume * progress, 2),
        )
