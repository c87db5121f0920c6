"""What the stand-in keeps across restarts: its clock and every change made on the control page."""

import time
from pathlib import Path

from pydantic import BaseModel, Field

from dev.stand_ins.exchange.candles import CANDLE_MS, Candle, floor_time
from dev.stand_ins.exchange.recorded import read_history_end_time
from dev.stand_ins.exchange.settings import MarketSettings

# The clock lands this far after a close when it is stepped.
CLOSE_DELAY_MS = 1000


class CoinState(BaseModel):
    scripted_candles: dict[int, Candle] = Field(default_factory=dict)
    missing_open_times: set[int] = Field(default_factory=set)
    delisted_time: int | None = None


class ExchangeState(BaseModel):
    market_name: str
    history_end_time: int
    # A stopped clock reads `clock_offset_ms` itself; a running one adds the wall clock.
    clock_offset_ms: int
    is_clock_running: bool
    stalled_time: int | None = None
    coins: dict[str, CoinState] = Field(default_factory=dict)

    def get_time(self) -> int:
        return self.clock_offset_ms + (_get_wall_time() if self.is_clock_running else 0)


def load_state(settings: MarketSettings) -> ExchangeState:
    """Return the saved state of the selected market, which is created on first use."""
    path = _get_state_path(settings)
    if path.exists():
        return ExchangeState.model_validate_json(path.read_bytes())
    state = _create_state(settings)
    save_state(settings, state)
    return state


def save_state(settings: MarketSettings, state: ExchangeState) -> None:
    path = _get_state_path(settings)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_text(state.model_dump_json(), encoding="utf-8")
    temporary_path.replace(path)


def _create_state(settings: MarketSettings) -> ExchangeState:
    wall_time = _get_wall_time()
    if settings.data_directory:
        history_end_time = read_history_end_time(settings.data_directory)
        clock_offset_ms = history_end_time + CLOSE_DELAY_MS
    elif settings.profile == "compact":
        # Starting on a 4h close gives every test run the same 1h and 4h candles, and 30 minutes
        # in which no candle closes by itself.
        history_end_time = floor_time(wall_time, 8 * CANDLE_MS)
        clock_offset_ms = history_end_time + CLOSE_DELAY_MS - wall_time
    else:
        history_end_time = floor_time(wall_time)
        clock_offset_ms = 0
    return ExchangeState(
        market_name=settings.market_name,
        history_end_time=history_end_time,
        clock_offset_ms=clock_offset_ms,
        is_clock_running=settings.data_directory is None,
    )


def _get_state_path(settings: MarketSettings) -> Path:
    return settings.state_directory / f"exchange-{settings.market_name}.json"


def _get_wall_time() -> int:
    return time.time_ns() // 1_000_000
