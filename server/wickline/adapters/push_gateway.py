"""Sends push notifications through a gateway with gorush's HTTP API."""

import json
import logging
from typing import Any

import httpx2
from pydantic import BaseModel, ValidationError

from wickline.adapters.http_requests import describe_request_error
from wickline.adapters.notifications import Notification, SendResult, post_json
from wickline.core.settings import get_settings

logger = logging.getLogger(__name__)

PLATFORM_CODES = {"ios": 1, "android": 2}
ANDROID_CHANNEL_ID = "alerts"
# BadDeviceToken is absent on purpose: a gateway set to the wrong APNs environment also causes it.
DEAD_TOKEN_ERRORS = ("Unregistered", "NotRegistered", "Requested entity was not found")


class GatewayLog(BaseModel):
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
        "notif_id": alert_id,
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


def send_push(token: str, platform: str, notification: Notification) -> SendResult:
    """Send to one device. gorush answers 200 on failure too, and masks the tokens in its logs."""
    url = f"{get_settings().push_gateway_url}".rstrip("/") + "/api/push"
    request = {"notifications": [build_push_payload(token, platform, notification)]}
    try:
        content = post_json(url, json.dumps(request).encode(), {}).content
        response = GatewayResponse.model_validate_json(content)
    except (httpx2.HTTPError, ValidationError) as error:
        logger.warning("Push %s failed: %s", notification.id, describe_request_error(error))
        return SendResult.FAILED

    if response.counts == 1 and not response.logs:
        return SendResult.ACCEPTED
    reason = response.logs[0].error if response.logs else f"platform {platform} is disabled"
    if any(error in reason for error in DEAD_TOKEN_ERRORS):
        return SendResult.DESTINATION_GONE
    logger.warning("Push %s was refused: %s", notification.id, reason.replace(token, "<token>"))
    return SendResult.FAILED
