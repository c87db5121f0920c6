"""Sends notifications to their destinations, in as few requests as each channel allows."""

from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

from wickline.adapters.chat_bridge import send_chat_message
from wickline.adapters.notifications import Notification, SendResult
from wickline.adapters.push_gateway import MAX_PUSHES_PER_REQUEST, Push, send_pushes
from wickline.alerts.destinations import Chat, Destination

MAX_CONCURRENT_REQUESTS = 128

request_executor = ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS, thread_name_prefix="delivery")


class Message(NamedTuple):
    destination: Destination
    notification: Notification


def send_messages(messages: Sequence[Message]) -> dict[Message, SendResult]:
    """Make the requests concurrently, so that a slow one delays no other."""
    requests = group_by_request(messages)
    return {
        message: result
        for request, results in zip(
            requests, request_executor.map(send_request, requests), strict=True
        )
        for message, result in zip(request, results, strict=True)
    }


def group_by_request(messages: Sequence[Message]) -> list[list[Message]]:
    """A request holds one chat message, or several pushes for one platform."""
    requests = []
    pushes_by_platform = defaultdict(list)
    for message in messages:
        if isinstance(message.destination, Chat):
            requests.append([message])
        else:
            pushes_by_platform[message.destination.platform].append(message)
    for pushes in pushes_by_platform.values():
        for start in range(0, len(pushes), MAX_PUSHES_PER_REQUEST):
            requests.append(pushes[start : start + MAX_PUSHES_PER_REQUEST])
    return requests


def send_request(messages: Sequence[Message]) -> list[SendResult]:
    destination, notification = messages[0]
    if isinstance(destination, Chat):
        return [send_chat_message(destination.address, notification)]
    pushes = [Push(message.destination.address, message.notification) for message in messages]
    return send_pushes(destination.platform, pushes)
