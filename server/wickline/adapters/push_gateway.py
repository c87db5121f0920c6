"""Sends push notifications through a gateway with gorush's HTTP API."""

import logging
from collections.abc import Sequence
from typing import Any, NamedTuple

import httpx2
from pydantic import BaseModel, ValidationError
from pydantic_core import to_json

from wickline.adapters.http_requests import describe_request_error
from wickline.adapters.notifications import Notification, SendResult, post_json
from wickline.core.settings import get_settings

logger = logging.getLogger(__name__)

# The default of gorush's `core.max_notification`.
MAX_PUSHES_PER_REQUEST = 100
PLATFORM_CODES = {"ios": 1, "android": 2}
ANDROID_CHANNEL_ID = "alerts"
# BadDeviceToken is absent on purpose: a gateway set to the wrong APNs environment also causes it.
DEAD_TOKEN_ERRORS = ("Unregistered", "NotRegistered", "Requested entity was not found")


class Push(NamedTuple):
    token: str
    notification: Notification


class GatewayLog(BaseModel):
    notif_id: str
    error: str = ""


class GatewayResponse(BaseModel):
    counts: int
    logs: list[GatewayLog] | None = None


def build_push_payload(token: str, platform: str, notification: Notification) -> dict[str, Any]:
    alert_id = str(notification.id)
    strategy_id = str(notification.strategy_id) if notification.strategy_id else None
    text = {"title": notification.title, "message": notification.body}
    payload: dict[str, Any] = {
        "tokens": [token],
        "platform": PLATFORM_CODES[platform],
        "priority": "high",
        "sound": "default",
        **text,
        # expo-notifications reads custom data from `body`, and an Android tap's text from `data`.
        "data": {"body": {"alertId": alert_id, "strategyId": strategy_id}, "tag": alert_id, **text},
    }
    if platform == "ios":
        # On Android, `topic` would broadcast the message to an FCM topic.
        return payload | {"topic": get_settings().push_ios_topic, "collapse_id": alert_id}
    return payload | {
        "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": alert_id}}
    }


def send_pushes(platform: str, pushes: Sequence[Push]) -> list[SendResult]:
    """Send at most `MAX_PUSHES_PER_REQUEST` in one request, and return their results in order.

    gorush answers 200 on failure too. It drops a disabled platform's pushes with only a lower
    `counts`, hence one platform a request, and masks the tokens in its logs, hence `notif_id`.
    """
    url = f"{get_settings().push_gateway_url}".rstrip("/") + "/api/push"
    pushes_by_id = {f"{push.notification.id}/{index}": push for index, push in enumerate(pushes)}
    payloads = [
        build_push_payload(push.token, platform, push.notification) | {"notif_id": push_id}
        for push_id, push in pushes_by_id.items()
    ]
    try:
        content = post_json(url, to_json({"notifications": payloads}), {}).content
        response = GatewayResponse.model_validate_json(content)
    except (httpx2.HTTPError, ValidationError) as error:
        logger.warning("%d pushes failed: %s", len(pushes), describe_request_error(error))
        return [SendResult.FAILED] * len(pushes)
    if response.counts != len(pushes):
        logger.warning("%d pushes were dropped: platform %s is disabled", len(pushes), platform)
        return [SendResult.FAILED] * len(pushes)

    errors = {log.notif_id: log.error for log in response.logs or []}
    return [classify_error(push, errors.get(push_id)) for push_id, push in pushes_by_id.items()]


def classify_error(push: Push, error: str | None) -> SendResult:
    if error is None:
        return SendResult.ACCEPTED
    if any(dead_token_error in error for dead_token_error in DEAD_TOKEN_ERRORS):
        return SendResult.DESTINATION_GONE
    reason = error.replace(push.token, "<token>")
    logger.warning("Push %s was refused: %s", push.notification.id, reason)
    return SendResult.FAILED
