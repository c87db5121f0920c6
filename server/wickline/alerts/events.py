from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from wickline.alerts.schemas import AlertChannelsChangedEvent, AlertsChangedEvent
from wickline.core.events import publish_after_commit


def publish_alerts_changed(session: Session, user_ids: Iterable[UUID]) -> None:
    event = AlertsChangedEvent(type="alertsChanged")
    for user_id in set(user_ids):
        publish_after_commit(session, event, user_id=user_id)


def publish_channels_changed(session: Session, user_id: UUID) -> None:
    event = AlertChannelsChangedEvent(type="alertChannelsChanged")
    publish_after_commit(session, event, user_id=user_id)
