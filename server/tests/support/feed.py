"""The stand-in exchange, and the real adapter and ingest jobs running against it in-process."""

import asyncio
import threading
from contextlib import aclosing, contextmanager, suppress
from decimal import Decimal

import httpx2
from sqlalchemy import select

from dev.polling import wait_until
from dev.stand_ins.exchange.environment import API_PATH, SENTIMENT_PATH
from dev.stand_ins.exchange.market import SimulatedMarket
from dev.stand_ins.exchange.router import create_market_router
from dev.stand_ins.exchange.settings import MarketSettings
from tests.support.servers import serve_router
from wickline.core.database import create_session
from wickline.engine.timeframes import BASE_TIMEFRAME, floor_time
from wickline.ingest.process import create_exchange, run_ingestion
from wickline.ingest.settings import IngestSettings
from wickline.market.models import Candle
from wickline.market.status import get_feed_status

CANDLE_COLUMNS = (
    Candle.open_time,
    Candle.open,
    Candle.high,
    Candle.low,
    Candle.close,
    Candle.volume,
)


class StandInExchange:
    """A client of the stand-in at `url`."""

    def __init__(self, url):
        self.url = url
        self._client = httpx2.Client(base_url=url, timeout=120)

    def post_control(self, name, **body):
        return self._client.post(f"/control/market/{name}", json=body).raise_for_status().json()

    def close_candles(self, count=1, *, wait=True):
        """Return the new close time."""
        summary = self.post_control("close", count=count, wait=wait)
        return floor_time(summary["marketTime"], BASE_TIMEFRAME)

    def get_close_time(self):
        return self.close_candles(0, wait=False)

    def fetch_json(self, path, **parameters):
        return self._client.get(f"{API_PATH}/{path}", params=parameters).raise_for_status().json()

    def list_closed_candles(self, symbol, start_time):
        """Return the rows that an undisturbed ingest process stores."""
        parameters = {"symbol": symbol, "interval": "30m", "endTime": self.get_close_time() - 1}
        candles = []
        while rows := self.fetch_json("klines", startTime=start_time, limit=1000, **parameters):
            candles += [(row[0], *map(Decimal, row[1:6])) for row in rows]
            start_time = rows[-1][0] + 1
        return candles


@contextmanager
def serve_exchange(state_directory, **market_settings):
    defaults = {"state_directory": state_directory, "profile": "compact", "coin_count": 3}
    market = SimulatedMarket(MarketSettings(**defaults | market_settings))
    with serve_router(create_market_router(market)) as url:
        yield StandInExchange(url)


def build_ingest_settings(url, **overrides):
    values = {
        "exchange_id": "binance",
        "exchange_api_url": f"{url}{API_PATH}",
        "exchange_rate_limit_ms": 0,
        "sentiment_url": f"{url}{SENTIMENT_PATH}",
        "sentiment_credit": "Test index",
        "feed_history_months": 2,
        "feed_poll_interval_seconds": 0.05,
        "feed_price_interval_seconds": 0.5,
        "feed_listing_interval_seconds": 0.3,
        "feed_max_retry_delay_seconds": 0.2,
    }
    return IngestSettings(**values | overrides)


def call_exchange(url, use_exchange, **overrides):
    """Return the result of the coroutine that `use_exchange` makes from a real adapter."""

    async def run():
        async with aclosing(create_exchange(build_ingest_settings(url, **overrides))) as exchange:
            return await use_exchange(exchange)

    return asyncio.run(run())


@contextmanager
def start_ingestion(url, **overrides):
    """Run the ingest jobs on a thread until the block ends."""
    stop_event = threading.Event()

    async def run_until_stopped():
        task = asyncio.create_task(run_ingestion(build_ingest_settings(url, **overrides)))
        await asyncio.to_thread(stop_event.wait)
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task

    thread = threading.Thread(target=asyncio.run, args=[run_until_stopped()])
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


def query_database(read):
    """Return `read(session)` from a new session, which sees every commit so far."""
    with create_session() as session:
        return read(session)


def wait_for_history():
    wait_until(lambda: query_database(get_feed_status).history_ready, "the history is ready")


def list_stored_candles(session, symbol):
    statement = select(*CANDLE_COLUMNS).where(Candle.symbol == symbol).order_by(Candle.open_time)
    return [tuple(row) for row in session.execute(statement)]
