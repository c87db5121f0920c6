import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from dev.stand_ins.mail.sink import Inbox, Mail, run_smtp_sink


def create_router() -> APIRouter:
    inbox = Inbox()

    @asynccontextmanager
    async def run_sink(_: FastAPI) -> AsyncIterator[None]:
        with run_smtp_sink(inbox, int(os.environ["SMTP_PORT"])):
            yield

    router = APIRouter(lifespan=run_sink)

    @router.get("/control/mail/inbox")
    async def list_mails(recipient: str | None = None) -> list[Mail]:
        return [mail for mail in inbox.mails if recipient in (None, mail.recipient)]

    return router
