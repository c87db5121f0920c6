import random

import pytest

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.market import (
    CANDLE_MS,
    DEFAULT_END_TIME,
    close_candles,
    create_coin,
    create_market_state,
    create_sentiment_reading,
    generate_rows,
    set_feed_state,
    set_market_time,
)
from tests.factories.rules import BTC_FILTER, build_condition, build_groups, generate_rules
from tests.factories.strategies import create_live_strategy
from wickline.engine.rules import MarketFilters, SentimentFilter
from wickline.engine.timeframes import HOUR_MS, floor_time
from wickline.live.evaluation import evaluate_strategies
from wickline.plans.limits import Plan

ALWAYS_TRUE = build_groups([build_condition("close", "gt", 0)])
ABOVE_100 = build_groups([build_condition("close", "gt", 100)])


@pytest.fixture
def request_scan(client, headers):
    def send_request(entry_groups, **fields):
        body = {"entryGroups": entry_groups, "direction": "long"} | fields
        return client.post("/scans", json=body, headers=headers)

    return send_request


def generate_filtered_rules(generator):
    filters = MarketFilters(
        btc_agree=generator.random() < 0.2,
        sentiment=generator.choices(list(SentimentFilter), weights=(8, 1, 1))[0],
        breadth=generator.random() < 0.2,
    )
    return generate_rules(generator).model_copy(update={"filters": filters})


@pytest.mark.parametrize(
    "close_time",
    [
        pytest.param(DEFAULT_END_TIME, id="4h close"),
        pytest.param(DEFAULT_END_TIME + HOUR_MS, id="1h close"),
        pytest.param(DEFAULT_END_TIME + 3 * CANDLE_MS, id="30m close"),
    ],
)
def test_scan_lists_exactly_the_coins_where_a_flat_live_strategy_enters(
    session, client, close_time
):
    user = create_user(session, plan=Plan.PLATINUM)
    symbols = [f"COIN{seed}USDT" for seed in range(6)]
    for seed, symbol in enumerate(symbols):
        create_coin(
            session,
            symbol,
            generate_rows(100 if seed == 0 else 900, seed),
            end_time=close_time,
            history_ready=seed != 1,
        )
    create_market_state(session)
    create_sentiment_reading(session)
    generator = random.Random(close_time)
    all_rules = [generate_filtered_rules(generator) for _ in range(30)]
    strategies_by_rules = [
        [
            create_live_strategy(
                session,
                user,
                floor_time(close_time, rules.timeframe) - rules.timeframe.duration_ms,
                symbol=symbol,
                rules=rules,
            )
            for symbol in symbols
        ]
        for rules in all_rules
    ]

    for symbol in symbols:
        evaluate_strategies(session, symbol)
    session.commit()
    session.expire_all()
    entered = [
        [strategy.symbol for strategy in strategies if strategy.in_position]
        for strategies in strategies_by_rules
    ]
    scanned = [
        client.post(
            "/scans",
            json=rules.model_dump(mode="json") | {"timeframe": rules.timeframe},
            headers=build_auth_headers(user),
        ).json()["symbols"]
        for rules in all_rules
    ]

    assert len({tuple(matches) for matches in entered}) > 5
    assert scanned == entered


def test_matches_are_listed_by_rank_with_the_scanned_close(session, request_scan):
    create_coin(session, "ETHUSDT", [120] * 4, rank=3)
    create_coin(session, "SOLUSDT", [80] * 4, rank=2)
    create_coin(session, "XRPUSDT", [110] * 4, rank=1)
    create_coin(session, "OLDUSDT", [110] * 4, rank=None)

    assert request_scan(ABOVE_100).json() == {
        "timeframe": "1h",
        "closeTime": DEFAULT_END_TIME,
        "symbols": ["XRPUSDT", "ETHUSDT"],
        "scannedCount": 3,
        "loadingCount": 0,
        "staleCount": 0,
        "failedFilters": [],
    }


def test_cross_matches_at_its_own_close_only(session, request_scan):
    crosses_100 = build_groups([build_condition("close", "crossesAbove", 100)])
    create_coin(session, candles=[99] * 4)
    matches = [request_scan(crosses_100).json()["symbols"]]

    for _ in range(2):
        close_candles(session, "ETHUSDT", [101, 101])
        matches.append(request_scan(crosses_100).json()["symbols"])

    assert matches == [[], ["ETHUSDT"], []]


def test_coin_with_incomplete_history_is_skipped(session, request_scan):
    create_coin(session, history_ready=False)

    result = request_scan(ALWAYS_TRUE).json()

    assert (result["symbols"], result["loadingCount"]) == ([], 1)


def test_coin_without_the_last_candle_is_skipped(session, request_scan):
    create_coin(session, "ETHUSDT", end_time=DEFAULT_END_TIME - HOUR_MS)
    create_coin(session, "BTCUSDT")

    result = request_scan(ALWAYS_TRUE).json()

    assert (result["symbols"], result["staleCount"]) == (["BTCUSDT"], 1)


def test_stale_feed_matches_nothing(session, request_scan):
    create_coin(session)
    assert request_scan(ALWAYS_TRUE).json()["symbols"] == ["ETHUSDT"]

    set_market_time(session, DEFAULT_END_TIME + 3 * HOUR_MS)
    result = request_scan(ALWAYS_TRUE).json()

    assert (result["symbols"], result["staleCount"]) == ([], 1)


@pytest.mark.parametrize(
    ("direction", "expected_symbols", "expected_failures"),
    [("long", ["ETHUSDT"], []), ("short", [], ["btcAgree", "breadth"])],
)
def test_failed_market_filters_are_named(
    session, request_scan, direction, expected_symbols, expected_failures
):
    create_coin(session)
    create_market_state(session)
    create_sentiment_reading(session, 30)
    filters = {"btcAgree": True, "sentiment": "fear", "breadth": True}

    result = request_scan(ALWAYS_TRUE, direction=direction, filters=filters).json()

    assert (result["symbols"], result["failedFilters"]) == (expected_symbols, expected_failures)


def test_filtered_scan_is_refused_before_the_market_state_of_the_close(session, request_scan):
    create_coin(session)
    create_market_state(session, DEFAULT_END_TIME - 4 * HOUR_MS)

    response = request_scan(ALWAYS_TRUE, filters=BTC_FILTER.model_dump(mode="json"))

    assert (response.status_code, response.json()["code"]) == (409, "market_state_pending")


def test_filtered_scan_is_refused_during_the_backfill(session, request_scan):
    create_coin(session)
    set_feed_state(session, history_ready=False)

    response = request_scan(ALWAYS_TRUE, filters=BTC_FILTER.model_dump(mode="json"))

    assert (response.status_code, response.json()["code"]) == (409, "history_loading")


def test_scan_before_the_first_ingestion_is_empty(request_scan):
    result = request_scan(ALWAYS_TRUE).json()

    assert (result["symbols"], result["closeTime"]) == ([], None)


@pytest.mark.parametrize(
    ("entry_groups", "fields"),
    [
        pytest.param(build_groups([build_condition(timeframe="30m")]), {}, id="condition"),
        pytest.param(ALWAYS_TRUE, {"timeframe": "30m"}, id="timeframe"),
    ],
)
def test_30m_is_refused_below_platinum(request_scan, entry_groups, fields):
    response = request_scan(entry_groups, **fields)

    assert (response.status_code, response.json()["limit"]) == (403, "timeframe")


@pytest.mark.parametrize(
    ("entry_groups", "fields", "expected_field"),
    [
        pytest.param([], {"timeframe": "1h"}, "entryGroups", id="no group"),
        pytest.param(ALWAYS_TRUE * 6, {}, "entryGroups", id="six groups"),
        pytest.param(ALWAYS_TRUE, {"timeframe": "4h"}, "timeframe", id="longer timeframe"),
    ],
)
def test_invalid_field_is_named(request_scan, entry_groups, fields, expected_field):
    response = request_scan(entry_groups, **fields)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, expected_field)
