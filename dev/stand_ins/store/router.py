"""A store that sells the plans to the fake Billing and reports entitlements to the server."""

import asyncio
import os
from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, HTTPException, Query
from pydantic import Field, TypeAdapter

from wickline.core.clock import get_wall_time
from wickline.schema import ApiModel

PRICES = {"pro": "$9.99", "platinum": "$24.99"}
SUBSCRIPTION_PERIOD = timedelta(days=30)


class Behavior(ApiModel):
    """How the store treats `user_id`, or every user without a behavior of their own."""

    user_id: str | None = None
    outcome: Literal["succeed", "fail", "cancel", "outage"] = "succeed"
    delay_seconds: float = Field(default=0, ge=0, le=60)


class Purchase(ApiModel):
    user_id: str
    plan_id: Literal["pro", "platinum"]


class Expiry(ApiModel):
    user_id: str | None = None


class Subscription(ApiModel):
    user_id: str
    plan: str
    expires_at: datetime


SUBSCRIPTIONS_ADAPTER = TypeAdapter(dict[str, Subscription])


class Store:
    def __init__(self, state_path: Path) -> None:
        self.state_path = state_path
        self.behaviors: dict[str | None, Behavior] = {None: Behavior()}
        state = state_path.read_bytes() if state_path.exists() else b"{}"
        self.subscriptions = SUBSCRIPTIONS_ADAPTER.validate_json(state)

    def save_subscriptions(self) -> None:
        self.state_path.write_bytes(SUBSCRIPTIONS_ADAPTER.dump_json(self.subscriptions))

    def get_behavior(self, user_id: str) -> Behavior:
        return self.behaviors.get(user_id, self.behaviors[None])

    async def list_plans(self) -> list[dict[str, str]]:
        return [{"id": plan, "price": price, "period": "month"} for plan, price in PRICES.items()]

    async def purchase_plan(self, purchase: Purchase) -> dict[str, str]:
        behavior = self.get_behavior(purchase.user_id)
        await asyncio.sleep(behavior.delay_seconds)
        if behavior.outcome == "cancel":
            return {"outcome": "cancelled"}
        if behavior.outcome != "succeed":
            raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE, "The purchase was declined.")
        self.subscriptions[purchase.user_id] = Subscription(
            user_id=purchase.user_id,
            plan=purchase.plan_id,
            expires_at=get_wall_time() + SUBSCRIPTION_PERIOD,
        )
        self.save_subscriptions()
        return {"outcome": "success"}

    async def list_entitlements(
        self, user_id: Annotated[str, Query(alias="userId")]
    ) -> dict[str, list[Subscription]]:
        if self.get_behavior(user_id).outcome == "outage":
            raise HTTPException(HTTPStatus.SERVICE_UNAVAILABLE, "The store is down.")
        subscription = self.subscriptions.get(user_id)
        is_active = subscription is not None and subscription.expires_at > get_wall_time()
        return {"entitlements": [subscription] if subscription and is_active else []}

    async def set_behavior(self, behavior: Behavior) -> None:
        self.behaviors[behavior.user_id] = behavior

    async def expire_subscriptions(self, expiry: Expiry) -> None:
        for subscription in self.subscriptions.values():
            if expiry.user_id in (None, subscription.user_id):
                subscription.expires_at = get_wall_time()
        self.save_subscriptions()

    async def list_subscriptions(self) -> list[Subscription]:
        return list(self.subscriptions.values())


def create_router(state_directory: Path | None = None) -> APIRouter:
    store = Store((state_directory or Path(os.environ["DEV_STATE_DIR"])) / "store.json")
    router = APIRouter()
    router.get("/store/plans")(store.list_plans)
    router.post("/store/purchases")(store.purchase_plan)
    router.get("/store/entitlements")(store.list_entitlements)
    router.post("/control/store/behavior")(store.set_behavior)
    router.post("/control/store/expire")(store.expire_subscriptions)
    router.get("/control/store/subscriptions")(store.list_subscriptions)
    return router
