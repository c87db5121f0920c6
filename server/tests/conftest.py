import os
import secrets

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from pydantic import SecretStr

from dev.databases import build_temporary_storage, clear_redis_namespace, provision_storage
from dev.paths import ROOT_DIRECTORY
from dev.prerequisites import require_storage
from tests.factories.accounts import build_auth_headers, create_user
from tests.support.channels import BRIDGE_SECRET, ChannelStandIns, create_channels_router
from tests.support.servers import serve_router
from wickline.api import create_app
from wickline.core.database import create_session, get_engine
from wickline.core.settings import Settings, get_settings
from wickline.models import metadata

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")

TEST_STORAGE = build_temporary_storage()


def pytest_configure():
    """Replace the developer's settings before collection, which already makes Celery read them."""
    for name in Settings.model_fields:
        os.environ.pop(name.upper(), None)
    os.environ.update(
        TEST_STORAGE.to_environment(), JWT_SECRET=secrets.token_hex(32), PASSWORD_HASH_ROUNDS="4"
    )


@pytest.fixture(scope="session")
def storage():
    """The database and Redis namespace of this test run, which in-process server code uses."""
    require_storage(TEST_STORAGE)
    with provision_storage(TEST_STORAGE):
        yield TEST_STORAGE
        get_engine().dispose()


@pytest.fixture
def session(storage):
    """A session on an empty database. Commit what a request or task must see."""
    with create_session() as database_session:
        yield database_session
    with get_engine().begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    clear_redis_namespace(storage)


@pytest.fixture
def override_settings(storage, monkeypatch):
    """Return a function that changes settings until the end of the test."""

    def apply_overrides(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return apply_overrides


@pytest.fixture(scope="session")
def shared_client(storage):
    with TestClient(create_app()) as test_client:
        yield test_client


@pytest.fixture
def client(shared_client, session):
    return shared_client


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def headers(user):
    return build_auth_headers(user)


@pytest.fixture(scope="session")
def channels_url():
    with serve_router(create_channels_router()) as url:
        yield url


@pytest.fixture
def channels(channels_url, override_settings):
    """Point the server at the push and chat stand-ins, and return their control client."""
    override_settings(
        push_gateway_url=f"{channels_url}/push",
        push_ios_topic="app.wickline",
        chat_bridge_url=f"{channels_url}/chat/messages",
        chat_bridge_secret=SecretStr(BRIDGE_SECRET),
        chat_name="the test chat",
    )
    stand_ins = ChannelStandIns(channels_url)
    with stand_ins.client:
        yield stand_ins


@pytest.fixture(scope="session")
def market_data_directory():
    if not os.environ.get("DEV_MARKET_DATA_DIR"):
        pytest.skip("DEV_MARKET_DATA_DIR is not set")
    return (ROOT_DIRECTORY / os.environ["DEV_MARKET_DATA_DIR"]).resolve()
