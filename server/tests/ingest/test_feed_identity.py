"""The `api` command's check of the database's feed."""

from unittest.mock import Mock

import pytest
from sqlalchemy import create_engine
from typer.testing import CliRunner

from dev.environment import LOOPBACK_HOST, find_free_port
from tests.factories.market import DEFAULT_END_TIME, set_feed_state
from wickline.cli import app

FEED_SETTINGS = {
    "EXCHANGE_ID": "binance",
    "EXCHANGE_API_URL": "http://exchange.test/api/v3",
    "FEED_ID": "sample",
    "FEED_IS_SAMPLE": "true",
}


@pytest.fixture
def run_server(session, monkeypatch):
    """Fill the database from the feed of `FEED_SETTINGS`, and replace `uvicorn.run`."""
    set_feed_state(session, feed_id="sample", is_sample=True, ranked_time=DEFAULT_END_TIME)
    monkeypatch.setattr("wickline.cli.configure_logging", Mock())
    run = Mock()
    monkeypatch.setattr("uvicorn.run", run)
    return run


def run_api_command(**changes):
    return CliRunner().invoke(app, ["api"], env=FEED_SETTINGS | changes)


def test_api_refuses_to_start_on_another_feed(run_server):
    result = run_api_command(FEED_ID="", FEED_IS_SAMPLE="false")

    assert (result.exit_code, run_server.called) == (1, False)
    assert "'binance@exchange.test'" in result.output


def test_api_starts_on_the_recorded_feed(run_server):
    run_api_command()

    assert run_server.called


def test_api_starts_without_the_settings_of_a_feed(run_server):
    run_api_command(**dict.fromkeys(FEED_SETTINGS, ""))

    assert run_server.called


def test_api_starts_before_the_database(run_server):
    engine = create_engine(f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/wickline")
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr("wickline.core.database.get_engine", lambda: engine)

        run_api_command(FEED_ID="another")

    assert run_server.called
