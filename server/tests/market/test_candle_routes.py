import pytest

from tests.factories.market import DEFAULT_END_TIME, close_candles, create_coin
from wickline.engine.timeframes import HOUR_MS
from wickline.market.schemas import IndicatorValues


@pytest.fixture
def request_candles(client, headers):
    def send_request(**parameters):
        parameters = {"symbol": "ETHUSDT", "tf": "1h"} | parameters
        return client.get("/candles", params=parameters, headers=headers)

    return send_request


def get_open_time(hours_before_end):
    return DEFAULT_END_TIME - hours_before_end * HOUR_MS


def list_open_times(response):
    return [candle["openTime"] for candle in response.json()]


def test_candle_has_exact_decimal_prices(session, request_candles):
    rows = [
        (0.00000271, 0.00000275, 0.0000027, 0.00000272, 0.1),
        (0.00000272, 0.00000273, 0.00000009, 0.0000001, 0.2),
    ]
    create_coin(session, candles=rows)

    [candle] = request_candles().json()

    assert [candle[name] for name in ("open", "high", "low", "close", "volume")] == [
        "0.00000271",
        "0.00000275",
        "0.00000009",
        "0.0000001",
        "0.3",
    ]


def test_default_page_is_the_newest_candles_oldest_first(session, request_candles):
    create_coin(session)

    assert list_open_times(request_candles(limit=3)) == [
        get_open_time(hours) for hours in (3, 2, 1)
    ]


def test_paging_backwards_returns_the_whole_series_unchanged(session, request_candles):
    create_coin(session, candle_count=500)

    candles = page = request_candles(limit=100).json()
    while len(page) == 100:
        page = request_candles(limit=100, before=page[0]["openTime"]).json()
        candles = page + candles

    assert len(candles) == 250
    assert candles == request_candles(limit=1000).json()


@pytest.mark.parametrize(
    ("hours_before_end", "expected_hours"),
    [
        pytest.param(50, (52, 51, 50, 49, 48), id="centered"),
        pytest.param(1, (5, 4, 3, 2, 1), id="at the end"),
        pytest.param(900, (150, 149, 148, 147, 146), id="before the start"),
    ],
)
def test_page_around_a_time_is_full(session, request_candles, hours_before_end, expected_hours):
    create_coin(session, candle_count=300)

    response = request_candles(limit=5, around=get_open_time(hours_before_end))

    assert list_open_times(response) == [get_open_time(hours) for hours in expected_hours]


def test_indicators_of_a_short_page_equal_the_snapshot(session, client, headers, request_candles):
    create_coin(session, candle_count=900)
    fields = [field.alias for field in IndicatorValues.model_fields.values()]

    [candle] = request_candles(limit=1).json()
    [snapshot] = client.get("/snapshots?tf=1h", headers=headers).json()

    assert candle["ema200"] is not None
    assert {field: candle[field] for field in fields} == {
        field: snapshot[field] for field in fields
    }


def test_coin_with_120_candles_has_no_ema_200(session, request_candles):
    create_coin(session, candle_count=240)

    candles = request_candles().json()

    assert len(candles) == 120
    assert {candle["ema200"] for candle in candles} == {None}


def test_unfinished_candle_is_served_only_after_its_close(session, request_candles):
    create_coin(session)

    close_candles(session, "ETHUSDT", [100])
    assert list_open_times(request_candles(limit=1)) == [get_open_time(1)]

    close_candles(session, "ETHUSDT", [100])
    assert list_open_times(request_candles(limit=1)) == [DEFAULT_END_TIME]


def test_coin_without_a_closed_candle_of_the_timeframe_has_an_empty_page(session, request_candles):
    create_coin(session, candles=[100], end_time=DEFAULT_END_TIME + HOUR_MS)

    assert request_candles(tf="4h").json() == []


def test_symbol_is_accepted_as_people_type_it(session, request_candles):
    create_coin(session)

    assert request_candles(symbol=" ethusdt ", limit=1).json()[0]["symbol"] == "ETHUSDT"


def test_unknown_symbol_is_not_found(request_candles):
    assert request_candles(symbol="NOPEUSDT").status_code == 404


def test_page_above_the_maximum_is_refused_with_the_limit(request_candles):
    response = request_candles(limit=1001)

    assert response.status_code == 422
    assert "1000" in response.json()["message"]


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({"tf": "2h"}, "tf"),
        ({"limit": 0}, "limit"),
        ({"before": 10**30}, "before"),
        ({"before": 1, "around": 1}, "around"),
        ({"symbol": "ETH\x00"}, "symbol"),
    ],
)
def test_invalid_parameter_is_named(request_candles, parameters, expected_field):
    response = request_candles(**parameters)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, expected_field)
