"""Seeded markets with trends, volatility clusters and a shared Bitcoin factor."""

import csv
import math
import zlib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from dev.stand_ins.exchange.candles import CANDLE_MS, CANDLES_PER_DAY, DAY_MS, Candle, CandleTable
from dev.stand_ins.exchange.settings import MarketSettings

SEED = 7
FULL_HISTORY_DAYS = 940
COMPACT_HISTORY_DAYS = 45
COMPACT_FULL_HISTORY_COINS = 5
RANKED_COIN_COUNT = 100
# Standard deviations of the 30m log return.
BITCOIN_VOLATILITY = 0.003
ALTCOIN_VOLATILITY = 0.004
STABLECOIN_VOLATILITY = 0.00001


@dataclass(frozen=True)
class CoinProfile:
    base: str
    price: float
    daily_quote_volume: float
    history_days: int


STABLECOIN = CoinProfile("USDC", 1.0, daily_quote_volume=1e9, history_days=COMPACT_HISTORY_DAYS)


def list_coin_profiles(settings: MarketSettings) -> list[CoinProfile]:
    with Path(__file__).with_name("coins.csv").open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file))[: settings.coin_count]
    profiles = []
    for index, row in enumerate(rows):
        history_days = int(row["listed_days"] or FULL_HISTORY_DAYS)
        if settings.profile == "compact" and index >= COMPACT_FULL_HISTORY_COINS:
            history_days = min(history_days, COMPACT_HISTORY_DAYS)
        # Coins beyond the ranking trade so little that only a delisting lets one in.
        quote_volume = 2e9 / (index + 1) ** 1.2 if index < RANKED_COIN_COUNT else 1e5
        profiles.append(CoinProfile(row["base"], float(row["price"]), quote_volume, history_days))
    return [*profiles, STABLECOIN]


def generate_history(profile: CoinProfile, end_time: int) -> CandleTable:
    """Return candles whose last one closes at `end_time`, at `profile.price`."""
    count = profile.history_days * CANDLES_PER_DAY
    random = _create_random(profile.base)
    bitcoin_weight, volatility = _get_risk_factors(profile.base)
    returns = bitcoin_weight * _generate_bitcoin_returns()[-count:]
    returns += _generate_returns(random, count, volatility)

    log_prices = np.concatenate(([0.0], np.cumsum(returns)))
    prices = profile.price * np.exp(log_prices - log_prices[-1])
    opens, closes = prices[:-1], prices[1:]
    wicks = returns.std() * 0.5 * np.abs(random.standard_normal((2, count)))
    highs = np.maximum(opens, closes) * np.exp(wicks[0])
    lows = np.minimum(opens, closes) * np.exp(-wicks[1])
    activity = (0.6 + 0.5 * np.abs(returns) / returns.std()) * random.lognormal(0, 0.35, count)
    volumes = profile.daily_quote_volume / CANDLES_PER_DAY * activity / closes

    open_times = end_time - CANDLE_MS * np.arange(count, 0, -1)
    rounded = np.round([opens, highs, lows, closes], get_price_decimals(profile.price))
    return np.column_stack((open_times, *rounded, np.round(volumes, 2)))


def generate_next_candle(base: str, index: int, previous: Candle, mean_volume: float) -> Candle:
    """Return the successor of `previous`; `index` counts the candles after the history."""
    bitcoin_weight, volatility = _get_risk_factors(base)
    bitcoin_return = BITCOIN_VOLATILITY * _create_random("market", index).standard_normal()
    own_return, upper_wick, lower_wick, activity = _create_random(base, index).standard_normal(4)
    wick_scale = 0.5 * math.hypot(bitcoin_weight * BITCOIN_VOLATILITY, volatility)
    close = round_price(
        previous.close * math.exp(bitcoin_weight * bitcoin_return + volatility * own_return)
    )
    bottom, top = sorted((previous.close, close))
    return Candle(
        open_time=previous.open_time + CANDLE_MS,
        open=previous.close,
        high=max(top, round_price(top * math.exp(wick_scale * abs(upper_wick)))),
        low=min(bottom, round_price(bottom * math.exp(-wick_scale * abs(lower_wick)))),
        close=close,
        volume=round(mean_volume * math.exp(0.35 * activity), 2),
    )


def generate_sentiment(history_end_time: int, now: int) -> dict[int, int]:
    """Return a daily index, keyed by day, that follows the generated Bitcoin's 30-day return."""
    daily_returns = _generate_bitcoin_returns().reshape(-1, CANDLES_PER_DAY).sum(axis=1)
    monthly_returns = np.convolve(daily_returns, np.ones(30))[:FULL_HISTORY_DAYS]
    values = np.rint(50 + 42 * np.tanh(monthly_returns / 0.2)).astype(int).tolist()
    first_day = history_end_time // DAY_MS - FULL_HISTORY_DAYS + 1
    return {
        day * DAY_MS: values[min(index, FULL_HISTORY_DAYS - 1)]
        for index, day in enumerate(range(first_day, now // DAY_MS + 1))
    }


def get_price_decimals(price: float) -> int:
    return min(8, max(2, 4 - math.floor(math.log10(price))))


def round_price(price: float) -> float:
    return max(round(price, get_price_decimals(price)), 1e-8)


def _create_random(name: str, index: int = -1) -> np.random.Generator:
    return np.random.default_rng([SEED, zlib.crc32(name.encode()), index + 1])


def _get_risk_factors(base: str) -> tuple[float, float]:
    """Return the weight of Bitcoin's return in the coin's, and the coin's own volatility."""
    if base == "BTC":
        return 1.0, 0.0
    if base == STABLECOIN.base:
        return 0.0, STABLECOIN_VOLATILITY
    return 1.1, ALTCOIN_VOLATILITY / 2 if base == "ETH" else ALTCOIN_VOLATILITY


@cache
def _generate_bitcoin_returns() -> NDArray[np.float64]:
    count = FULL_HISTORY_DAYS * CANDLES_PER_DAY
    return _generate_returns(_create_random("market"), count, BITCOIN_VOLATILITY)


def _generate_returns(
    random: np.random.Generator, count: int, volatility: float
) -> NDArray[np.float64]:
    clusters = np.exp(0.4 * _generate_slow_noise(random, count, period=2 * CANDLES_PER_DAY))
    trend = 0.03 * _generate_slow_noise(random, count, period=6 * CANDLES_PER_DAY)
    shocks = random.standard_t(5, count) * math.sqrt(3 / 5)
    return volatility * (trend + clusters * shocks)


def _generate_slow_noise(
    random: np.random.Generator, count: int, period: int
) -> NDArray[np.float64]:
    knots = np.arange(0, count + period, period)
    return np.interp(np.arange(count), knots, random.standard_normal(len(knots)))
