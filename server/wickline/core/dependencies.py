"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session

from wickline.core.database import open_transaction


async def provide_session(request: Request) -> AsyncIterator[Session]:
    async with (
        request.app.state.session_semaphore,
        contextmanager_in_threadpool(open_transaction()) as session,
    ):
        yield session


# The "function" scope commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
