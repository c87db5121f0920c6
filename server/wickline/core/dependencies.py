"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session

from wickline.core.database import get_autocommit_engine, open_transaction


async def provide_session(request: Request) -> AsyncIterator[Session]:
    # Requests wait for a connection here, not in a worker thread: threads blocked on the pool
    # would starve the requests that hold its connections.
    async with (
        request.app.state.session_semaphore,
        contextmanager_in_threadpool(open_transaction()) as session,
    ):
        yield session


# The "function" scope commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]


async def provide_read_session(request: Request) -> AsyncIterator[Session]:
    # Without a transaction, opening and closing the session do no I/O and need no worker thread.
    async with request.app.state.session_semaphore:
        with Session(get_autocommit_engine()) as session:
            yield session


# For a frequently requested route that writes nothing. It cannot be combined with `CurrentUser`.
ReadSession = Annotated[Session, Depends(provide_read_session, scope="function")]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
