"""Clients of the `stack` fixture, which each module defines with the processes that it needs."""

import pytest
from sqlalchemy import create_engine

from tests.support.channels import ChannelStandIns
from tests.support.feed import StandInExchange
from tests.system.traders import Trader


@pytest.fixture(scope="module")
def database(stack):
    engine = create_engine(stack.storage.database_url, pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture(scope="module")
def exchange(stack):
    return StandInExchange(stack.stand_ins_url)


@pytest.fixture
def channels(stack):
    stand_ins = ChannelStandIns(stack.stand_ins_url)
    with stand_ins.client:
        yield stand_ins


@pytest.fixture
def create_trader(stack):
    traders = []

    def register_trader(plan):
        traders.append(Trader(stack.create_client(plan)))
        return traders[-1]

    yield register_trader
    for trader in traders:
        trader.client.delete("/me").raise_for_status()
        trader.client.close()
