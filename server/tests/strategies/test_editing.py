from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.market import create_coin
from tests.factories.rules import build_condition, build_groups
from tests.factories.strategies import (
    DEFAULT_RULES,
    build_strategy_body,
    create_live_strategy,
    create_strategy,
)
from wickline.core.clock import get_wall_time
from wickline.engine.simulation import Position, PositionPhase
from wickline.plans.limits import Plan
from wickline.strategies import service
from wickline.strategies.models import Strategy
from wickline.strategies.schemas import BacktestSummary

THIRTY_MINUTE_GROUPS = build_groups([build_condition(timeframe="30m")])


def post_strategy(client, headers, **overrides):
    return client.post("/strategies", json=build_strategy_body(**overrides), headers=headers)


def put_strategy(client, headers, strategy, version=1, **overrides):
    body = build_strategy_body(version=version, **overrides)
    return client.put(f"/strategies/{strategy.id}", json=body, headers=headers)


def count_strategies(session):
    return session.scalar(select(func.count(Strategy.id)))


def record_backtest(session, strategy):
    summary = BacktestSummary(
        run_id=uuid4(), months=3, total_pct=12.5, sparkline=[0, 12.5], finished_at=get_wall_time()
    )
    service.record_last_backtest(
        session, strategy.id, symbol=strategy.symbol, rules=strategy.rules, summary=summary
    )
    session.commit()


def test_new_strategy_is_a_flat_draft_with_the_submitted_rules(client, headers):
    groups = build_groups([build_condition("close", "gt", "ema200", "4h"), build_condition()])

    response = post_strategy(client, headers, entryGroups=groups, direction="short")

    assert response.status_code == 201
    stored = client.get(f"/strategies/{response.json()['id']}", headers=headers).json()
    assert (stored["entryGroups"], stored["direction"]) == (groups, "short")
    assert (stored["status"], stored["inPosition"], stored["timeframe"]) == ("draft", False, "1h")


def test_name_is_trimmed(client, headers):
    body = post_strategy(client, headers, name="  dip_buy *v2 <b>[ ").json()

    assert body["name"] == "dip_buy *v2 <b>["


@pytest.mark.parametrize(
    "symbol", ["ETH", " eth ", " ethusdt", "eth/usdt", "ETH-USDT", "ETH / USDT"]
)
def test_symbol_is_accepted_as_people_type_it(client, headers, symbol):
    assert post_strategy(client, headers, symbol=symbol).json()["symbol"] == "ETHUSDT"


def test_list_has_own_strategies_newest_first(client, session, user, headers):
    create_strategy(session, user, name="Older")
    create_strategy(session, create_user(session), name="Another user's")
    create_strategy(session, user, name="Newer")

    strategies = client.get("/strategies", headers=headers).json()

    assert [strategy["name"] for strategy in strategies] == ["Newer", "Older"]


def test_concurrent_creations_with_one_id_store_one_strategy(client, session, headers):
    strategy_id = str(uuid4())

    with ThreadPoolExecutor(4) as pool:
        responses = list(
            pool.map(lambda _: post_strategy(client, headers, id=strategy_id), range(4))
        )

    assert [response.json()["id"] for response in responses] == [strategy_id] * 4
    assert count_strategies(session) == 1


def test_repeated_creation_keeps_a_later_edit(client, session, user, headers):
    strategy = create_strategy(session, user)
    put_strategy(client, headers, strategy, name="Edited")

    assert post_strategy(client, headers, id=str(strategy.id)).json()["name"] == "Edited"


def test_creation_with_another_users_id_is_not_found(client, session, headers):
    strategy = create_strategy(session, create_user(session))

    assert post_strategy(client, headers, id=str(strategy.id)).status_code == 404


def test_strategy_after_the_500th_is_refused(client, session, user, headers):
    for index in range(499):
        strategy = Strategy(user_id=user.id, name=f"Strategy {index}")
        strategy.set_rules("ETHUSDT", DEFAULT_RULES)
        session.add(strategy)
    session.commit()

    accepted, refused = post_strategy(client, headers), post_strategy(client, headers)

    assert (accepted.status_code, refused.status_code) == (201, 409)
    assert "500" in refused.json()["message"]


@pytest.mark.parametrize(
    "overrides",
    [{"entryGroups": THIRTY_MINUTE_GROUPS}, {"exits": {"conditions": THIRTY_MINUTE_GROUPS}}],
    ids=["entry", "exit"],
)
def test_30m_condition_needs_platinum(client, session, overrides):
    pro_headers = build_auth_headers(create_user(session, plan=Plan.PRO))
    platinum_headers = build_auth_headers(create_user(session, plan=Plan.PLATINUM))

    refused = post_strategy(client, pro_headers, **overrides)

    assert (refused.status_code, refused.json()["limit"]) == (403, "timeframe")
    assert post_strategy(client, platinum_headers, **overrides).status_code == 201


def test_edit_to_30m_needs_platinum(client, session, user, headers):
    strategy = create_strategy(session, user)

    response = put_strategy(client, headers, strategy, entryGroups=THIRTY_MINUTE_GROUPS)

    assert response.status_code == 403


def test_edit_stores_the_rules_and_increments_the_version(client, session, user, headers):
    strategy = create_strategy(session, user)
    filters = {"btcAgree": True, "sentiment": "fear", "breadth": False}

    body = put_strategy(client, headers, strategy, filters=filters).json()

    session.refresh(strategy)
    assert (body["filters"], body["version"], strategy.has_market_filters) == (filters, 2, True)


def test_save_over_a_newer_version_is_a_conflict(client, session, user, headers):
    strategy = create_strategy(session, user, name="From the web", version=2)

    response = put_strategy(client, headers, strategy, name="From the phone")

    session.refresh(strategy)
    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert strategy.name == "From the web"


def test_retried_save_is_not_a_conflict(client, session, user, headers):
    strategy = create_strategy(session, user)

    responses = [put_strategy(client, headers, strategy, name="Edited") for _ in range(2)]

    assert [response.json()["version"] for response in responses] == [2, 2]


def test_only_one_of_concurrent_saves_succeeds(client, session, user, headers):
    strategy = create_strategy(session, user)

    with ThreadPoolExecutor(4) as pool:
        responses = pool.map(
            lambda name: put_strategy(client, headers, strategy, name=name), "ABCD"
        )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize("overrides", [{"direction": "short"}, {"symbol": "BTCUSDT"}])
def test_rules_of_a_live_strategy_cannot_change(client, session, user, headers, overrides):
    create_coin(session, "BTCUSDT", candle_count=8)
    strategy = create_live_strategy(session, user)

    response = put_strategy(client, headers, strategy, **overrides)

    assert (response.status_code, response.json()["code"]) == (409, "strategy_live")


def test_renaming_a_live_strategy_keeps_its_position(client, session, user, headers):
    strategy = create_live_strategy(session, user, position=Position(PositionPhase.ENTRY_PENDING))

    body = put_strategy(client, headers, strategy, name="Renamed").json()

    assert (body["name"], body["status"], body["inPosition"]) == ("Renamed", "live", True)


def test_deleted_strategy_is_not_found(client, session, user, headers):
    path = f"/strategies/{create_live_strategy(session, user).id}"

    assert client.delete(path, headers=headers).status_code == 204
    assert client.get(path, headers=headers).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PUT", ""), ("DELETE", ""), ("POST", "/live"), ("POST", "/pause")],
)
def test_another_users_strategy_is_not_found(client, session, headers, method, suffix):
    strategy = create_live_strategy(session, create_user(session))
    body = build_strategy_body(version=1) if method == "PUT" else None

    response = client.request(
        method, f"/strategies/{strategy.id}{suffix}", json=body, headers=headers
    )

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("overrides", "is_outdated"),
    [({"name": "Renamed"}, False), ({"direction": "short"}, True), ({"symbol": "BTCUSDT"}, True)],
    ids=["name", "rules", "coin"],
)
def test_backtest_is_outdated_by_edits_that_change_trades(
    client, session, user, headers, overrides, is_outdated
):
    create_coin(session, "BTCUSDT", candle_count=8)
    strategy = create_strategy(session, user)
    record_backtest(session, strategy)

    last_backtest = put_strategy(client, headers, strategy, **overrides).json()["lastBacktest"]

    assert (last_backtest["totalPct"], last_backtest["isOutdated"]) == (12.5, is_outdated)


def test_undoing_an_edit_makes_the_backtest_current_again(client, session, user, headers):
    strategy = create_strategy(session, user)
    record_backtest(session, strategy)
    put_strategy(client, headers, strategy, direction="short")

    body = put_strategy(client, headers, strategy, version=2).json()

    assert body["lastBacktest"]["isOutdated"] is False


def test_backtest_of_a_deleted_strategy_is_ignored(client, session, user, headers):
    strategy = create_strategy(session, user)
    client.delete(f"/strategies/{strategy.id}", headers=headers)

    record_backtest(session, strategy)

    assert count_strategies(session) == 0
