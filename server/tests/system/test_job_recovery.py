"""A backtest finishes although its worker is killed or its queue message is lost."""

from contextlib import closing

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.databases import clear_redis_namespace
from dev.polling import wait_until
from dev.stack import start_temporary_stack
from tests.factories.market import create_coin
from tests.factories.strategies import build_strategy_body
from tests.support.jobs import post_strategy, submit_backtest, wait_for_job


@pytest.fixture(scope="module")
def stack():
    with start_temporary_stack(["api", "scheduler", "maintenance"]) as running_stack:
        yield running_stack


@pytest.fixture(scope="module")
def coin(database):
    with Session(database) as session:
        return create_coin(session)


@pytest.fixture
def client(stack, coin):
    with closing(stack.create_client()) as user_client:
        yield user_client
    stack.kill_process("jobs")


def test_run_of_a_killed_worker_is_finished_by_the_next_worker(stack, database, client):
    path = submit_backtest(client, post_strategy(client, build_strategy_body()))
    with database.begin() as connection:
        # The worker blocks on its read of the candles, so it is killed in the middle of the run.
        connection.execute(text("LOCK TABLE candles"))
        stack.start_process("jobs")
        wait_until(lambda: client.get(path).json()["status"] == "running", "the run is claimed")
        stack.kill_process("jobs")

    stack.start_process("jobs")

    assert wait_for_job(client, path)["period"] is not None


def test_queued_run_is_finished_after_redis_is_emptied(stack, client):
    path = submit_backtest(client, post_strategy(client, build_strategy_body()))
    clear_redis_namespace(stack.storage)

    stack.start_process("jobs")

    assert wait_for_job(client, path)["period"] is not None
