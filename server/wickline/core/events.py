"""Publishes events to connected apps over Redis pub/sub.

An event only prompts the app to update; a lost one is made up for by the app's next request.
"""

import logging
from collections.abc import Collection
from functools import partial
from uuid import UUID

from redis import RedisError
from sqlalchemy.orm import Session

from wickline.core.database import run_after_commit
from wickline.core.redis import build_redis_key, get_redis
from wickline.schema import ApiModel

logger = logging.getLogger(__name__)


def build_event_channel(user_id: UUID | None) -> str:
    """Return the channel of one user, or of all users when `user_id` is None."""
    return build_redis_key("events", str(user_id) if user_id else "all")


def publish_event(event: ApiModel, *, user_id: UUID | None) -> None:
    publish_to_users(event, [user_id])


def publish_to_users(event: ApiModel, user_ids: Collection[UUID | None]) -> None:
    """Publish `event` on the channel of each of `user_ids`, in one round trip."""
    message = event.model_dump_json()
    pipeline = get_redis().pipeline(transaction=False)
    for user_id in user_ids:
        pipeline.publish(build_event_channel(user_id), message)
    try:
        pipeline.execute()
    except RedisError as error:
        logger.warning("Could not publish %s: %s", type(event).__name__, error)


def publish_after_commit(session: Session, event: ApiModel, *, user_id: UUID | None) -> None:
    run_after_commit(session, partial(publish_event, event, user_id=user_id))


def publish_to_users_after_commit(
    session: Session, event: ApiModel, user_ids: Collection[UUID]
) -> None:
    run_after_commit(session, partial(publish_to_users, event, user_ids))
