"""The chat bridge contract: signed JSON requests in both directions. See docs/alerts.md."""

import hmac
import logging
import re
from http import HTTPStatus
from uuid import UUID

import httpx2

from wickline.adapters.http_requests import describe_request_error
from wickline.adapters.notifications import Notification, SendResult, post_json
from wickline.core.clock import get_wall_time
from wickline.core.settings import get_settings
from wickline.schema import ApiModel

logger = logging.getLogger(__name__)

SIGNATURE_HEADER = "Wickline-Signature"
SIGNATURE_PATTERN = re.compile(r"t=(?P<timestamp>[0-9]{1,12}),v1=[0-9a-f]{64}")
SIGNATURE_TOLERANCE_SECONDS = 300


class ChatMessage(ApiModel):
    id: UUID
    chat_id: str
    text: str


def sign_body(secret: str, body: bytes, timestamp: int) -> str:
    """Return the signature header's value for `body` at `timestamp`, in Unix seconds."""
    digest = hmac.new(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hexdigest()
    return f"t={timestamp},v1={digest}"


def build_signature_headers(secret: str, body: bytes) -> dict[str, str]:
    return {SIGNATURE_HEADER: sign_body(secret, body, int(get_wall_time().timestamp()))}


def is_signature_valid(secret: str, body: bytes, signature: str) -> bool:
    match = SIGNATURE_PATTERN.fullmatch(signature)
    if match is None:
        return False
    timestamp = int(match["timestamp"])
    is_recent = abs(get_wall_time().timestamp() - timestamp) <= SIGNATURE_TOLERANCE_SECONDS
    return is_recent and hmac.compare_digest(signature, sign_body(secret, body, timestamp))


def send_chat_message(chat_id: str, notification: Notification) -> SendResult:
    settings = get_settings()
    if settings.chat_bridge_url is None or settings.chat_bridge_secret is None:
        raise RuntimeError("CHAT_BRIDGE_URL is not set")
    text = f"{notification.title}\n{notification.body}"
    body = ChatMessage(id=notification.id, chat_id=chat_id, text=text).model_dump_json().encode()
    headers = build_signature_headers(settings.chat_bridge_secret.get_secret_value(), body)
    try:
        post_json(settings.chat_bridge_url, body, headers)
    except httpx2.HTTPError as error:
        if (
            isinstance(error, httpx2.HTTPStatusError)
            and error.response.status_code == HTTPStatus.GONE
        ):
            return SendResult.DESTINATION_GONE
        logger.warning("Chat message %s failed: %s", notification.id, describe_request_error(error))
        return SendResult.FAILED
    return SendResult.ACCEPTED
