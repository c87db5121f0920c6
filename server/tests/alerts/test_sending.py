from uuid import uuid4

from wickline.accounts.models import PushPlatform
from wickline.adapters.notifications import Notification, SendResult
from wickline.adapters.push_gateway import MAX_PUSHES_PER_REQUEST
from wickline.alerts.destinations import Device
from wickline.alerts.sending import Message, group_by_request, send_messages


def create_push_message(platform):
    device = Device(uuid4(), uuid4().hex, platform)
    return Message(device, Notification(uuid4(), None, "ETH long entry", "Dip: price 100."))


def test_pushes_share_a_request_only_with_their_own_platform():
    platforms = [PushPlatform.IOS, PushPlatform.ANDROID, PushPlatform.IOS]
    first_ios, android, second_ios = messages = list(map(create_push_message, platforms))

    assert group_by_request(messages) == [[first_ios, second_ios], [android]]


def test_more_pushes_than_the_gateway_takes_at_once_are_all_accepted(channels):
    messages = [create_push_message(PushPlatform.IOS) for _ in range(MAX_PUSHES_PER_REQUEST + 1)]

    assert send_messages(messages) == dict.fromkeys(messages, SendResult.ACCEPTED)
