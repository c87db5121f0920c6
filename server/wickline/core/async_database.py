"""PostgreSQL for code that runs on the API's event loop."""

import asyncio
from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager
from typing import Any, TypeVar

import anyio
from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Executable, Row
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from wickline.core.database import ENGINE_OPTIONS, call_in_transaction
from wickline.core.settings import get_settings

ASYNC_POOL_SIZE = 4

ResultT = TypeVar("ResultT")


@asynccontextmanager
async def open_database(app: FastAPI) -> AsyncIterator[None]:
    """The lifespan of what the functions below need."""
    settings = get_settings()
    # Requests wait for a connection here, not in a worker thread: threads blocked on the pool
    # would starve the requests that hold its connections.
    app.state.session_semaphore = anyio.Semaphore(settings.database_pool_size)
    # The pool's own queue lets a new request overtake one that waits; a semaphore keeps the order.
    app.state.async_semaphore = asyncio.Semaphore(ASYNC_POOL_SIZE)
    app.state.async_engine = create_async_engine(
        settings.database_url.get_secret_value(),
        pool_size=ASYNC_POOL_SIZE,
        max_overflow=0,
        isolation_level="AUTOCOMMIT",
        **ENGINE_OPTIONS,
    )
    yield
    await app.state.async_engine.dispose()


async def fetch_row(
    request: HTTPConnection, query: Executable, parameters: Mapping[str, object]
) -> Row[*tuple[Any, ...]] | None:
    """Run one read with no transaction or worker thread, which would cost more than the read."""
    engine: AsyncEngine = request.app.state.async_engine

    async def execute_query() -> Row[*tuple[Any, ...]] | None:
        async with request.app.state.async_semaphore, engine.connect() as connection:
            return (await connection.execute(query, parameters)).one_or_none()

    # A read can be repeated on a new connection, which is cheaper than a ping before every read.
    try:
        return await execute_query()
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
        return await execute_query()


async def run_transaction(
    request: HTTPConnection, function: Callable[[Session], ResultT]
) -> ResultT:
    """Call `function` in a worker thread with a session, and commit."""
    async with request.app.state.session_semaphore:
        return await run_in_threadpool(call_in_transaction, function)
