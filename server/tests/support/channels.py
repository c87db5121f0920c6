"""The push gateway and chat bridge stand-ins, and a client of their control routes."""

import httpx2
from fastapi import APIRouter

from dev.stand_ins.chat_bridge.router import create_router as create_chat_router
from dev.stand_ins.push_gateway.router import create_router as create_push_router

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


def create_channels_router():
    router = APIRouter()
    router.include_router(create_push_router())
    router.include_router(create_chat_router(BRIDGE_SECRET, "http://127.0.0.1"))
    return router
