"""A push gateway with gorush's API in synchronous mode. The fake Push polls its inbox."""

import asyncio
import time
from collections import deque
from http import HTTPStatus
from itertools import count
from typing import Annotated, Any, Literal

from fastapi import APIRouter, HTTPException
from pydantic import BaseModel, Field

from dev.stand_ins.delivery_behavior import BehaviorTable, DeliveryBehavior
from wickline.schema import ApiModel

INBOX_SIZE = 10_000
PLATFORM_NAMES = {1: "ios", 2: "android"}
DEAD_TOKEN_ERRORS = {"ios": "Unregistered", "android": "Requested entity was not found."}


class PushBehavior(DeliveryBehavior):
    token: str | None = None
    outcome: Literal["succeed", "fail", "outage", "unregistered"] = "succeed"


class Permission(ApiModel):
    """What the fake Push's permission prompt answers on the device with `token`, or on all."""

    token: str | None = None
    is_granted: bool


class GorushNotification(BaseModel):
    tokens: Annotated[list[str], Field(min_length=1)]
    platform: Literal[1, 2]
    title: str = ""
    message: str = ""
    notif_id: str = ""
    data: dict[str, Any] = Field(default_factory=dict)


class GorushRequest(BaseModel):
    notifications: Annotated[list[GorushNotification], Field(min_length=1, max_length=100)]


class ReceivedPush(ApiModel):
    sequence: int
    token: str
    platform: str
    title: str
    message: str
    data: dict[str, Any]


class PushGateway:
    def __init__(self) -> None:
        self.behaviors = BehaviorTable(PushBehavior())
        self.permissions: dict[str | None, bool] = {None: True}
        self.inbox: deque[ReceivedPush] = deque(maxlen=INBOX_SIZE)
        # Starting from the clock keeps a polling device's position valid across a restart.
        self.sequences = count(round(time.time() * 1000))

    async def receive_notifications(self, request: GorushRequest) -> dict[str, object]:
        targets = [(token, item) for item in request.notifications for token in item.tokens]
        behaviors = [self.behaviors.consume_behavior(token) for token, _ in targets]
        delay_seconds = max(behavior.delay_seconds for behavior in behaviors)
        if any(behavior.outcome == "outage" for behavior in behaviors):
            await asyncio.sleep(delay_seconds)
            raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE, "The gateway is down.")
        logs = [
            log
            for (token, item), behavior in zip(targets, behaviors, strict=True)
            if (log := self.deliver_push(token, item, behavior))
        ]
        # The delay follows the recording, like a response that is slow or lost.
        await asyncio.sleep(delay_seconds)
        return {"success": "ok", "counts": len(targets), "logs": logs}

    def deliver_push(
        self, token: str, item: GorushNotification, behavior: PushBehavior
    ) -> dict[str, str] | None:
        """Record the push, or return the log entry of its failure."""
        platform = PLATFORM_NAMES[item.platform]
        if behavior.outcome == "succeed":
            self.inbox.append(
                ReceivedPush(
                    sequence=next(self.sequences),
                    token=token,
                    platform=platform,
                    title=item.title,
                    message=item.message,
                    data=item.data,
                )
            )
            return None
        is_dead = behavior.outcome == "unregistered"
        return {
            "type": "failed-push",
            "platform": platform,
            "token": "*" * len(token),
            "message": item.message,
            "error": DEAD_TOKEN_ERRORS[platform] if is_dead else "InternalServerError",
            "notif_id": item.notif_id,
        }

    async def list_pushes(self, token: str | None = None, after: int = 0) -> list[ReceivedPush]:
        return [
            push for push in self.inbox if token in (None, push.token) and push.sequence > after
        ]

    async def set_behavior(self, behavior: PushBehavior) -> None:
        self.behaviors.set_behavior(behavior.token, behavior)

    async def get_permission(self, token: str | None = None) -> dict[str, bool]:
        return {"isGranted": self.permissions.get(token, self.permissions[None])}

    async def set_permission(self, permission: Permission) -> None:
        self.permissions[permission.token] = permission.is_granted


def create_router() -> APIRouter:
    gateway = PushGateway()
    router = APIRouter()
    router.post("/push/api/push")(gateway.receive_notifications)
    router.get("/control/push/inbox")(gateway.list_pushes)
    router.post("/control/push/behavior")(gateway.set_behavior)
    router.get("/control/push/permission")(gateway.get_permission)
    router.post("/control/push/permission")(gateway.set_permission)
    return router
