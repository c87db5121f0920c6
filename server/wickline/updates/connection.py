"""The life cycle of one WebSocket connection: authenticate, forward events, close."""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from wickline.accounts.schemas import AccountChangedEvent, SessionsRevokedEvent
from wickline.accounts.tokens import InvalidSessionError, authenticate_user, decode_token
from wickline.core.async_database import run_transaction
from wickline.core.clock import get_wall_time
from wickline.engine.timeframes import Timeframe
from wickline.market.events import CandlesClosedEvent
from wickline.updates.broker import Delivery, EventBroker, Subscription
from wickline.updates.schemas import AuthenticationMessage, ReadyEvent

AUTHENTICATION_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Access:
    """What a token permits, as read from the database."""

    user_id: UUID
    timeframes: list[Timeframe]
    expires_at: datetime


def load_access(session: Session, token: str) -> Access:
    claims = decode_token(token)
    user = authenticate_user(session, claims)
    return Access(user.id, user.limits.timeframes, claims.expires_at)


def serialize_for_access(delivery: Delivery, access: Access) -> str | None:
    """Return the event's JSON without timeframes outside the plan, or None if none remains."""
    event = delivery.event
    if not isinstance(event, CandlesClosedEvent):
        return delivery.text
    timeframes = [timeframe for timeframe in event.timeframes if timeframe in access.timeframes]
    if not timeframes:
        return None
    return event.model_copy(update={"timeframes": timeframes}).model_dump_json()


class Connection:
    def __init__(self, websocket: WebSocket, broker: EventBroker) -> None:
        self._websocket = websocket
        self._broker = broker

    async def serve(self) -> None:
        """Serve the connection until either side closes it."""
        await self._websocket.accept()
        try:
            await self._websocket.close(await self._exchange_messages())
        except WebSocketDisconnect:
            return

    async def _exchange_messages(self) -> int:
        """Return the close code. Only 1008 tells the client that its token is of no further use."""
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
                token = await self._receive_token()
                await self._broker.is_listening.wait()
            access = await self._load_access(token)
            with self._broker.subscribe(access.user_id) as subscription:
                await self._forward_until_disconnect(subscription, token)
        except (InvalidSessionError, ValidationError):
            return status.WS_1008_POLICY_VIOLATION
        except (OperationalError, TimeoutError):
            return status.WS_1013_TRY_AGAIN_LATER
        return status.WS_1012_SERVICE_RESTART

    async def _receive_text(self) -> str:
        """Return the next message's text, which is empty for a binary message."""
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return message.get("text") or ""

    async def _receive_token(self) -> str:
        return AuthenticationMessage.model_validate_json(await self._receive_text()).access_token

    async def _load_access(self, token: str) -> Access:
        return await run_transaction(self._websocket, lambda session: load_access(session, token))

    async def _discard_messages(self) -> None:
        while True:
            await self._receive_text()

    async def _forward_until_disconnect(self, subscription: Subscription, token: str) -> None:
        tasks = [
            asyncio.create_task(self._forward_events(subscription, token)),
            asyncio.create_task(self._discard_messages()),
        ]
        try:
            finished, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            await asyncio.gather(*finished)
        finally:
            for task in tasks:
                task.cancel()

    async def _forward_events(self, subscription: Subscription, token: str) -> None:
        """Send events until the subscription is interrupted or the token becomes invalid."""
        # Read again now that the subscription exists, so that no revocation can be missed.
        access = await self._load_access(token)
        await self._websocket.send_text(ReadyEvent(type="ready").model_dump_json())
        while delivery := await self._wait_for_delivery(subscription, access):
            if isinstance(delivery.event, AccountChangedEvent | SessionsRevokedEvent):
                access = await self._load_access(token)
            if text := serialize_for_access(delivery, access):
                await self._websocket.send_text(text)

    @staticmethod
    async def _wait_for_delivery(subscription: Subscription, access: Access) -> Delivery | None:
        try:
            async with asyncio.timeout((access.expires_at - get_wall_time()).total_seconds()):
                return await subscription.queue.get()
        except TimeoutError:
            raise InvalidSessionError from None
