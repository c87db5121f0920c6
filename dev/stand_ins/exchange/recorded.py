"""Readers for a directory that holds candles/<SYMBOL>-30m.csv.gz and fear_greed.csv."""

import csv
from datetime import UTC, datetime
from pathlib import Path

import numpy as np

from dev.stand_ins.exchange.candles import CANDLE_MS, CandleTable

FILE_SUFFIX = "USDT-30m.csv.gz"
# These come first, so that a limited coin count still has the market's reference coins.
LEADING_BASES = ("BTC", "ETH", "SOL")


def list_recorded_bases(data_directory: Path) -> list[str]:
    paths = (data_directory / "candles").glob(f"*{FILE_SUFFIX}")
    bases = sorted(path.name.removesuffix(FILE_SUFFIX) for path in paths)
    return sorted(bases, key=lambda base: base not in LEADING_BASES)


def read_history(data_directory: Path, base: str) -> CandleTable:
    path = data_directory / "candles" / f"{base}{FILE_SUFFIX}"
    return np.loadtxt(path, delimiter=",", skiprows=1, ndmin=2)


def read_history_end_time(data_directory: Path) -> int:
    return int(read_history(data_directory, "BTC")[-1, 0]) + CANDLE_MS


def read_sentiment(data_directory: Path) -> dict[int, int]:
    with (data_directory / "fear_greed.csv").open() as file:
        return {_parse_day(row["date"]): int(row["value"]) for row in csv.DictReader(file)}


def _parse_day(text: str) -> int:
    return int(datetime.fromisoformat(text).replace(tzinfo=UTC).timestamp() * 1000)
