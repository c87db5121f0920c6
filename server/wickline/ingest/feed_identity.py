"""Which feed the settings name, and whether the database holds another.

The `api` command imports this module in uvicorn's supervisor, so it loads neither ccxt nor the
models, which import the engine.
"""

import logging
import os

from pydantic import HttpUrl, field_validator
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from wickline.core.database import create_session, get_engine
from wickline.core.settings import EnvironmentSettings, load_settings

logger = logging.getLogger(__name__)

# A feed that never ranked a coin has stored no prices, as after a mistyped first setting.
SELECT_FEED_WITH_PRICES = text("SELECT feed_id, is_sample FROM feed_state WHERE ranked_time > 0")


class FeedSettings(EnvironmentSettings):
    exchange_id: str
    exchange_api_url: HttpUrl
    feed_id: str | None = None
    feed_is_sample: bool = False

    @property
    def feed_identity(self) -> str:
        return self.feed_id or f"{self.exchange_id}@{self.exchange_api_url.host}"

    @field_validator("exchange_id")
    @classmethod
    def normalize_exchange_id(cls, value: str) -> str:
        return value.strip().lower()


class FeedMismatchError(Exception):
    pass


def require_same_feed(session: Session, *, feed_id: str, is_sample: bool) -> None:
    stored = session.execute(SELECT_FEED_WITH_PRICES).one_or_none()
    if stored is not None and tuple(stored) != (feed_id, is_sample):
        raise FeedMismatchError(
            f"This database holds prices from the feed {stored.feed_id!r} "
            f"(sample={stored.is_sample}), but the settings name {feed_id!r} (sample={is_sample}). "
            "Restore the feed's settings, or use an empty database."
        )


def exit_on_feed_mismatch() -> None:
    """The check of a process that only reads prices, and starts without a feed or a database."""
    if not os.environ.get("EXCHANGE_ID"):
        return
    settings = load_settings(FeedSettings)
    try:
        with create_session() as session:
            require_same_feed(
                session, feed_id=settings.feed_identity, is_sample=settings.feed_is_sample
            )
    except FeedMismatchError as error:
        raise SystemExit(str(error)) from None
    except DBAPIError as error:
        logger.warning("Could not read the database's feed: %s", error.orig)
    finally:
        get_engine().dispose()
