"""A user's channel settings, and the test alert."""

from collections.abc import Mapping, Sequence
from uuid import uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from wickline.accounts.models import PushPlatform, PushToken, User
from wickline.accounts.service import lock_user
from wickline.adapters.notifications import Notification, SendResult
from wickline.alerts.destinations import (
    Destination,
    is_channel_available,
    load_destinations,
    remove_destination,
)
from wickline.alerts.events import publish_channels_changed
from wickline.alerts.models import AlertChannel, DeliveryStatus
from wickline.alerts.schemas import AlertChannels, AlertDelivery, ChatChannel, PushChannel
from wickline.alerts.sending import Message, send_messages
from wickline.core.clock import get_wall_time
from wickline.core.errors import ConflictError
from wickline.core.settings import get_settings

MAX_DEVICES_PER_USER = 10


def describe_channels(session: Session, user: User) -> AlertChannels:
    device_count = session.execute(select(func.count()).where(PushToken.user_id == user.id))
    return AlertChannels(
        push=PushChannel(
            is_available=is_channel_available(AlertChannel.PUSH),
            is_enabled=user.push_enabled,
            device_count=device_count.scalar_one(),
        ),
        chat=ChatChannel(
            is_available=is_channel_available(AlertChannel.CHAT),
            name=get_settings().chat_name,
            is_linked=user.chat_id is not None,
        ),
    )


def set_push_enabled(session: Session, user: User, *, is_enabled: bool) -> None:
    lock_user(session, user)
    user.push_enabled = is_enabled
    publish_channels_changed(session, user.id)


def store_push_token(session: Session, user: User, *, token: str, platform: PushPlatform) -> None:
    """Give `token` to `user`, and drop their least recently registered devices over the limit."""
    lock_user(session, user)
    values = {"user_id": user.id, "platform": platform, "registered_at": get_wall_time()}
    session.execute(
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )
    surplus_tokens = (
        select(PushToken.token)
        .where(PushToken.user_id == user.id)
        .order_by(PushToken.registered_at.desc())
        .offset(MAX_DEVICES_PER_USER)
    )
    session.execute(delete(PushToken).where(PushToken.token.in_(surplus_tokens)))


def load_test_destinations(session: Session, user: User) -> list[Destination]:
    destinations = [
        destination
        for channel in AlertChannel
        for destination in load_destinations(session, channel, [user.id]).get(user.id, [])
    ]
    if not destinations:
        raise ConflictError("no_alert_channel", "Turn on push notifications or link a chat first.")
    return destinations


def deliver_test_alert(destinations: Sequence[Destination]) -> dict[Destination, SendResult]:
    """Make one attempt for each destination."""
    notification = Notification(
        uuid4(), None, "Wickline test alert", "Alerts from your live strategies will arrive here."
    )
    messages = [Message(destination, notification) for destination in destinations]
    results = send_messages(messages)
    return {message.destination: results[message] for message in messages}


def record_test_results(
    session: Session, user: User, results: Mapping[Destination, SendResult]
) -> list[AlertDelivery]:
    """Remove the destinations that no longer exist, and return the status of each channel."""
    lock_user(session, user)
    statuses = {destination.channel: DeliveryStatus.FAILED for destination in results}
    for destination, result in results.items():
        if result is SendResult.ACCEPTED:
            statuses[destination.channel] = DeliveryStatus.SENT
        elif result is SendResult.DESTINATION_GONE:
            remove_destination(session, destination)
    return [AlertDelivery(channel=channel, status=status) for channel, status in statuses.items()]
