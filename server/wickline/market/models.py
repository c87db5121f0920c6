"""Market data as the ingest process stores it. Every time is market time in epoch milliseconds."""

import uuid
from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from wickline.core.database import Base
from wickline.engine.labels import Label, Trend
from wickline.engine.timeframes import Timeframe

FEED_STATE_ID = 1


class Coin(Base):
    __tablename__ = "coins"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    base: Mapped[str]
    # None for a coin outside the current ranking, which includes every inactive coin.
    rank: Mapped[int | None]
    active: Mapped[bool] = mapped_column(default=True)
    last_price: Mapped[Decimal | None]
    change_24h_pct: Mapped[float | None]

    last_close_time: Mapped[int | None]
    # Earlier candles precede a relisting, or belong to a backfill that is still in progress.
    series_start_time: Mapped[int] = mapped_column(default=0)
    # Replaced whenever `series_start_time` changes, which invalidates cached arrays.
    series_id: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)

    # The backfill moves its cursor from `backfill_start_time` to `series_start_time`.
    backfill_start_time: Mapped[int] = mapped_column(default=0)
    backfill_cursor_time: Mapped[int] = mapped_column(default=0)
    history_ready: Mapped[bool] = mapped_column(default=False)

    @property
    def backfill_progress(self) -> float:
        """The loaded fraction of the coin's history, from 0 to 1."""
        if self.history_ready:
            return 1.0
        if self.last_close_time is None:
            return 0.0
        remaining_ms = self.series_start_time - self.backfill_cursor_time
        return 1 - remaining_ms / (self.last_close_time - self.backfill_start_time)


class Candle(Base):
    """A closed 30m candle, never changed or deleted."""

    __tablename__ = "candles"

    # A foreign key would cost a lookup for each of the backfill's millions of rows.
    symbol: Mapped[str] = mapped_column(primary_key=True)
    open_time: Mapped[int] = mapped_column(primary_key=True)
    open: Mapped[Decimal]
    high: Mapped[Decimal]
    low: Mapped[Decimal]
    close: Mapped[Decimal]
    volume: Mapped[Decimal]


class Snapshot(Base):
    """One closed candle of one timeframe, with its indicators. None means undefined."""

    __tablename__ = "snapshots"
    __table_args__ = (Index(None, "timeframe", "time"),)

    symbol: Mapped[str] = mapped_column(
        ForeignKey(Coin.symbol, ondelete="CASCADE"), primary_key=True
    )
    timeframe: Mapped[Timeframe] = mapped_column(primary_key=True)
    # The candle's open time.
    time: Mapped[int] = mapped_column(primary_key=True)
    # When the candle was stored; long after its close if it repaired a gap.
    received_time: Mapped[int]

    open: Mapped[float]
    high: Mapped[float]
    low: Mapped[float]
    close: Mapped[float]
    volume: Mapped[float]

    rsi: Mapped[float | None]
    macd: Mapped[float | None]
    macd_signal: Mapped[float | None]
    macd_hist: Mapped[float | None]
    ema20: Mapped[float | None]
    ema50: Mapped[float | None]
    ema200: Mapped[float | None]
    bb_upper: Mapped[float | None]
    bb_mid: Mapped[float | None]
    bb_lower: Mapped[float | None]
    stoch_k: Mapped[float | None]
    stoch_d: Mapped[float | None]
    vwap: Mapped[float | None]
    adx: Mapped[float | None]
    relative_volume: Mapped[float | None]
    label: Mapped[Label | None]

    @property
    def close_time(self) -> int:
        return self.time + self.timeframe.duration_ms


class MarketState(Base):
    """The inputs of the Bitcoin and breadth filters at one 4h close, never rewritten."""

    __tablename__ = "market_states"

    # The 4h close time.
    time: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # Flat also when Bitcoin's candle is missing, so that the filter fails in both directions.
    btc_trend: Mapped[Trend]
    breadth_up_pct: Mapped[float | None]
    breadth_down_pct: Mapped[float | None]


class SentimentReading(Base):
    __tablename__ = "sentiment_readings"

    time: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    value: Mapped[int]


class FeedState(Base):
    """The single row that records which feed fills this database, and that feed's clock."""

    __tablename__ = "feed_state"
    __table_args__ = (CheckConstraint(f"id = {FEED_STATE_ID}", name="feed_state_single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=FEED_STATE_ID)
    feed_id: Mapped[str]
    is_sample: Mapped[bool]
    # None when no sentiment source is configured.
    sentiment_credit: Mapped[str | None]
    clock_offset_ms: Mapped[int] = mapped_column(default=0)
    ranked_time: Mapped[int] = mapped_column(default=0)
    # Set once, when the first backfill and the market state's history are complete.
    history_ready: Mapped[bool] = mapped_column(default=False)
