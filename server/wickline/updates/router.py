import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus

from fastapi import APIRouter, FastAPI, HTTPException, WebSocket

from wickline.accounts.dependencies import CurrentUser
from wickline.updates.broker import EventBroker
from wickline.updates.connection import Connection
from wickline.updates.schemas import ServerEvent


@asynccontextmanager
async def run_event_broker(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_broker = EventBroker()
    task = asyncio.create_task(app.state.event_broker.run())
    yield
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


router = APIRouter(tags=["updates"], lifespan=run_event_broker)


@router.websocket("/ws")
async def stream_events(websocket: WebSocket) -> None:
    await Connection(websocket, websocket.app.state.event_broker).serve()


# OpenAPI has no WebSocket operations, so this route carries the description of the socket.
@router.get("/ws")
def describe_event_stream(_: CurrentUser) -> ServerEvent:
    """Open a WebSocket here and send `{"type": "authenticate", "accessToken": "..."}`.

    The server answers with a `ready` event, and then sends each `ServerEvent` for the user.
    Close code 1008 means that the token is invalid; after any other code, connect again.
    """
    raise HTTPException(
        HTTPStatus.UPGRADE_REQUIRED,
        "This address accepts only WebSocket connections.",
        {"Upgrade": "websocket"},
    )
