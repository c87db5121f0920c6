from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Request
from fastapi.concurrency import run_in_threadpool

from wickline.accounts.dependencies import BearerClaims, CurrentUser
from wickline.accounts.tokens import authenticate_user
from wickline.adapters.chat_bridge import SIGNATURE_HEADER
from wickline.alerts import channels, chat_link, history
from wickline.alerts.destinations import remove_push_token
from wickline.alerts.schemas import (
    AlertChannels,
    AlertPage,
    ChatLinkCode,
    ChatLinkRequest,
    ChatLinkResult,
    MarkAlertsReadRequest,
    PushPreference,
    PushTokenRegistration,
    PushTokenRevocation,
    TestAlertResult,
    UnreadAlerts,
)
from wickline.core.async_database import run_transaction
from wickline.core.dependencies import ClientAddress, DatabaseSession
from wickline.core.rate_limits import enforce_account_limit, enforce_address_limit

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def list_alerts(
    session: DatabaseSession,
    user: CurrentUser,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    before: UUID | None = None,
) -> AlertPage:
    """Return alerts, newest first. Pass a page's `nextCursor` as `before` to get the next."""
    return history.get_alert_page(session, user, limit=limit, before_id=before)


@router.get("/alerts/unread")
def get_unread_alerts(session: DatabaseSession, user: CurrentUser) -> UnreadAlerts:
    return UnreadAlerts(count=history.count_unread_alerts(session, user))


@router.post("/alerts/read")
def mark_alerts_read(
    session: DatabaseSession, user: CurrentUser, body: MarkAlertsReadRequest
) -> UnreadAlerts:
    """Mark the alert `throughId` and all older ones as read."""
    history.mark_read_through(session, user, body.through_id)
    return UnreadAlerts(count=history.count_unread_alerts(session, user))


@router.get("/me/alert-channels")
def get_alert_channels(session: DatabaseSession, user: CurrentUser) -> AlertChannels:
    return channels.describe_channels(session, user)


@router.put("/me/push")
def set_push_preference(
    session: DatabaseSession, user: CurrentUser, body: PushPreference
) -> AlertChannels:
    channels.set_push_enabled(session, user, is_enabled=body.is_enabled)
    return channels.describe_channels(session, user)


@router.put("/me/push-token")
def register_push_token(
    session: DatabaseSession, user: CurrentUser, body: PushTokenRegistration
) -> AlertChannels:
    channels.store_push_token(session, user, token=body.token, platform=body.platform)
    return channels.describe_channels(session, user)


@router.post("/push-tokens/revocations", status_code=HTTPStatus.NO_CONTENT)
def revoke_push_token(
    session: DatabaseSession, address: ClientAddress, body: PushTokenRevocation
) -> None:
    """Remove a device's token. It takes no JWT, so that it works after an offline sign-out."""
    enforce_address_limit("revoke-push-token", address)
    remove_push_token(session, body.user_id, body.token)


@router.post("/me/chat-link")
def create_chat_link(
    session: DatabaseSession, user: CurrentUser, address: ClientAddress
) -> ChatLinkCode:
    enforce_address_limit("create-chat-link", address)
    enforce_account_limit("create-chat-link", str(user.id))
    return chat_link.issue_link_code(session, user)


@router.delete("/me/chat-link")
def delete_chat_link(session: DatabaseSession, user: CurrentUser) -> AlertChannels:
    chat_link.unlink_chat(session, user)
    return channels.describe_channels(session, user)


@router.post("/me/test-alert")
async def send_test_alert(request: Request, claims: BearerClaims) -> TestAlertResult:
    # A `DatabaseSession` would be unavailable to other requests until the slowest channel answers.
    user = await run_transaction(request, lambda session: authenticate_user(session, claims))
    await run_in_threadpool(enforce_account_limit, "send-test-alert", str(user.id))
    destinations = await run_transaction(
        request, lambda session: channels.load_test_destinations(session, user)
    )
    results = await run_in_threadpool(channels.deliver_test_alert, destinations)
    deliveries = await run_transaction(
        request, lambda session: channels.record_test_results(session, user, results)
    )
    return TestAlertResult(deliveries=deliveries)


async def verify_bridge_request(
    request: Request, signature: Annotated[str, Header(alias=SIGNATURE_HEADER)] = ""
) -> None:
    chat_link.require_bridge_signature(await request.body(), signature)


@router.post("/chat-bridge/link-codes", dependencies=[Depends(verify_bridge_request)])
def receive_link_code(session: DatabaseSession, body: ChatLinkRequest) -> ChatLinkResult:
    """The chat bridge's webhook for a message that a user sent."""
    chat_link.consume_request_id(body.id)
    enforce_account_limit("redeem-link-code", body.chat_id)
    return chat_link.redeem_link_code(session, chat_id=body.chat_id, code=body.code)
