"""A chat bridge that follows docs/alerts.md, with an inbox in place of a chat network."""

import asyncio
import os
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID, uuid4

import httpx2
from fastapi import APIRouter, Header, HTTPException, Query, Request, Response

from dev.stand_ins.delivery_behavior import BehaviorTable, DeliveryBehavior
from wickline.adapters.chat_bridge import (
    SIGNATURE_HEADER,
    ChatMessage,
    build_signature_headers,
    is_signature_valid,
)
from wickline.schema import ApiModel

WEBHOOK_TIMEOUT_SECONDS = 30
FAILURE_STATUSES = {"outage": HTTPStatus.SERVICE_UNAVAILABLE, "blocked": HTTPStatus.GONE}


class ChatBehavior(DeliveryBehavior):
    chat_id: str | None = None
    outcome: Literal["succeed", "outage", "blocked"] = "succeed"


class TypedCode(ApiModel):
    chat_id: str
    code: str


class Webhook(TypedCode):
    id: UUID


class ChatBridge:
    def __init__(self, secret: str, api_url: str) -> None:
        self.secret = secret
        self.api_url = api_url
        self.behaviors = BehaviorTable(ChatBehavior())
        self.inbox: dict[UUID, ChatMessage] = {}
        self.last_reply: list[object] = []

    async def receive_message(
        self, request: Request, signature: Annotated[str, Header(alias=SIGNATURE_HEADER)] = ""
    ) -> None:
        body = await request.body()
        if not is_signature_valid(self.secret, body, signature):
            raise HTTPException(HTTPStatus.UNAUTHORIZED, "The signature is invalid.")
        message = ChatMessage.model_validate_json(body)
        behavior = self.behaviors.consume_behavior(message.chat_id)
        if behavior.outcome == "succeed":
            self.inbox.setdefault(message.id, message)
        # The delay follows the recording, like a response that is slow or lost.
        await asyncio.sleep(behavior.delay_seconds)
        if behavior.outcome != "succeed":
            raise HTTPException(FAILURE_STATUSES[behavior.outcome])

    def forward_code(self, typed: TypedCode) -> Response:
        """Call the API's webhook as if a user had sent `typed.code`, and return its response."""
        body = Webhook(id=uuid4(), **dict(typed)).model_dump_json().encode()
        response = httpx2.post(
            f"{self.api_url}/chat-bridge/link-codes",
            content=body,
            headers={"Content-Type": "application/json"}
            | build_signature_headers(self.secret, body),
            timeout=WEBHOOK_TIMEOUT_SECONDS,
        )
        self.last_reply = [response.json()]
        return Response(response.content, response.status_code, media_type="application/json")

    async def get_last_reply(self) -> list[object]:
        return self.last_reply

    async def list_messages(
        self, chat_id: Annotated[str | None, Query(alias="chatId")] = None
    ) -> list[ChatMessage]:
        return [message for message in self.inbox.values() if chat_id in (None, message.chat_id)]

    async def set_behavior(self, behavior: ChatBehavior) -> None:
        self.behaviors.set_behavior(behavior.chat_id, behavior)


def create_router(secret: str | None = None, api_url: str | None = None) -> APIRouter:
    bridge = ChatBridge(
        secret or os.environ["CHAT_BRIDGE_SECRET"], api_url or os.environ["DEV_API_URL"]
    )
    router = APIRouter()
    router.post("/chat/messages")(bridge.receive_message)
    router.post("/control/chat/code")(bridge.forward_code)
    router.get("/control/chat/last-reply")(bridge.get_last_reply)
    router.get("/control/chat/inbox")(bridge.list_messages)
    router.post("/control/chat/behavior")(bridge.set_behavior)
    return router
