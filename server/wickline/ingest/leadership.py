"""A PostgreSQL advisory lock that lets only one ingest process per database call the exchange."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import NoReturn

from psycopg import AsyncConnection

from wickline.core.database import CONNECT_TIMEOUT_SECONDS
from wickline.core.settings import get_settings

logger = logging.getLogger(__name__)

INGEST_LOCK_KEY = int.from_bytes(b"ingest")


@asynccontextmanager
async def hold_ingest_lock(interval_seconds: float) -> AsyncIterator[AsyncConnection]:
    """Wait for the lock, and yield its connection, which is unpooled so that closing unlocks."""
    async with await AsyncConnection.connect(
        get_settings().database_url.get_secret_value(),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        if not await _try_lock(connection):
            logger.warning("Another ingest process is running; this one stands by")
            while not await _try_lock(connection):
                await asyncio.sleep(interval_seconds)
        yield connection


async def monitor_ingest_lock(connection: AsyncConnection, interval_seconds: float) -> NoReturn:
    """Raise when the connection, and with it the lock, is lost."""
    while True:
        await asyncio.sleep(interval_seconds)
        await connection.execute("SELECT 1")


async def _try_lock(connection: AsyncConnection) -> bool:
    cursor = await connection.execute("SELECT pg_try_advisory_lock(%s)", [INGEST_LOCK_KEY])
    return await cursor.fetchone() == (True,)
