from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from wickline.alerts.schemas import AlertChannelsChangedEvent, AlertsChangedEvent
from wickline.core.events import publish_after_commit, publish_to_users_after_commit


def publish_alerts_changed(session: Session, user_ids: Iterable[UUID]) -> None:
    publish_to_users_after_commit(session, AlertsChangedEvent(type="alertsChanged"), set(user_ids))


def publish_channels_changed(session: Session, user_id: UUID) -> None:
    event = AlertChannelsChangedEvent(type="alertChannelsChanged")
    publish_after_commit(session, event, user_id=user_id)
