"""Where a user's alerts go now: each registered device, and the linked chat."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from typing import ClassVar
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, select, update
from sqlalchemy.orm import Session

from wickline.accounts.models import PushPlatform, PushToken, User
from wickline.alerts.events import publish_channels_changed
from wickline.alerts.models import AlertChannel
from wickline.core.settings import get_settings

IS_LISTED_USER = User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
SELECT_DEVICES = (
    select(PushToken.user_id, PushToken.token, PushToken.platform)
    .join(User)
    .where(IS_LISTED_USER, User.push_enabled)
)
SELECT_CHATS = select(User.id, User.chat_id).where(IS_LISTED_USER, User.chat_id.is_not(None))


@dataclass(frozen=True, slots=True)
class Device:
    channel: ClassVar[AlertChannel] = AlertChannel.PUSH

    user_id: UUID
    address: str
    platform: PushPlatform


@dataclass(frozen=True, slots=True)
class Chat:
    channel: ClassVar[AlertChannel] = AlertChannel.CHAT

    user_id: UUID
    address: str


Destination = Device | Chat


def is_channel_available(channel: AlertChannel) -> bool:
    settings = get_settings()
    url = settings.push_gateway_url if channel is AlertChannel.PUSH else settings.chat_bridge_url
    return url is not None


def load_destinations(
    session: Session, channel: AlertChannel, user_ids: Collection[UUID]
) -> dict[UUID, list[Destination]]:
    """Return the destinations by user id, without the users whom `channel` cannot reach."""
    if not is_channel_available(channel):
        return {}
    query, destination_class = (
        (SELECT_DEVICES, Device) if channel is AlertChannel.PUSH else (SELECT_CHATS, Chat)
    )
    destinations = defaultdict(list)
    for row in session.execute(query, {"user_ids": list(user_ids)}):
        destination = destination_class(*row)
        destinations[destination.user_id].append(destination)
    return dict(destinations)


def remove_push_token(session: Session, user_id: UUID, token: str) -> None:
    """Remove `token`, unless another account has registered it since."""
    removed_token = session.scalar(
        delete(PushToken)
        .where(PushToken.token == token, PushToken.user_id == user_id)
        .returning(PushToken.token)
    )
    if removed_token is not None:
        publish_channels_changed(session, user_id)


def remove_destination(session: Session, destination: Destination) -> None:
    if isinstance(destination, Device):
        remove_push_token(session, destination.user_id, destination.address)
        return
    session.execute(
        update(User)
        .where(User.id == destination.user_id, User.chat_id == destination.address)
        .values(chat_id=None)
    )
    publish_channels_changed(session, destination.user_id)
