"""The push gateway and chat bridge stand-ins, and the fixture that points the server at them."""

import httpx2
import pytest
from fastapi import APIRouter
from pydantic import SecretStr
from sqlalchemy import update

from dev.stand_ins.chat_bridge.router import create_router as create_chat_router
from dev.stand_ins.push_gateway.router import create_router as create_push_router
from tests.support.queue import run_queued_tasks
from tests.support.servers import serve_router
from wickline.alerts.models import Delivery
from wickline.alerts.tasks import enqueue_due_deliveries
from wickline.core.clock import get_wall_time
from wickline.core.queue import Queue

BRIDGE_SECRET = "a-bridge-secret-of-at-least-32-characters"


class ChannelStandIns:
    def __init__(self, url):
        self.client = httpx2.Client(base_url=f"{url}/control", timeout=60)

    def list_pushes(self, token=None):
        return self.client.get("/push/inbox", params={"token": token} if token else {}).json()

    def list_pushed_alert_ids(self, token=None):
        return [push["data"]["body"]["alertId"] for push in self.list_pushes(token)]

    def list_chat_messages(self, chat_id):
        return self.client.get("/chat/inbox", params={"chatId": chat_id}).json()

    def set_push_behavior(self, token, **behavior):
        self.client.post("/push/behavior", json={"token": token, **behavior}).raise_for_status()

    def set_chat_behavior(self, chat_id, **behavior):
        self.client.post("/chat/behavior", json={"chatId": chat_id, **behavior}).raise_for_status()


@pytest.fixture(scope="session")
def channels_url():
    router = APIRouter()
    router.include_router(create_push_router())
    router.include_router(create_chat_router(BRIDGE_SECRET, "http://127.0.0.1"))
    with serve_router(router) as url:
        yield url


@pytest.fixture
def channels(channels_url, override_settings):
    override_settings(
        push_gateway_url=f"{channels_url}/push",
        push_ios_topic="app.wickline",
        chat_bridge_url=f"{channels_url}/chat/messages",
        chat_bridge_secret=SecretStr(BRIDGE_SECRET),
        chat_name="the test chat",
    )
    stand_ins = ChannelStandIns(channels_url)
    with stand_ins.client:
        yield stand_ins


def run_deliveries():
    run_queued_tasks(Queue.PUSH, Queue.CHAT)


def run_retries(session):
    """Make every scheduled retry due, then run the sweep and the deliveries that it starts."""
    is_scheduled = Delivery.next_attempt_at.is_not(None)
    session.execute(update(Delivery).where(is_scheduled).values(next_attempt_at=get_wall_time()))
    session.commit()
    enqueue_due_deliveries()
    run_deliveries()
