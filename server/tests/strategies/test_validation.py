import json
import math

import pytest

from tests.factories.rules import build_condition, build_groups
from tests.factories.strategies import build_strategy_body, create_strategy

CONDITION = build_condition()
CONDITION_PATH = "entryGroups.0.conditions.0"


def override_condition(**values):
    return {"entryGroups": build_groups([build_condition(**values)])}


def override_exits(**values):
    return {"exits": {"conditions": []} | values}


MALFORMED_STRATEGIES = {
    "invisible name": ({"name": "\u200b \ufeff"}, "name"),
    "unknown coin": ({"symbol": "NOPEUSDT"}, "symbol"),
    "NUL in the coin": ({"symbol": "ETH\x00USDT"}, "symbol"),
    "blank name": ({"name": "   "}, "name"),
    "name of 61 characters": ({"name": "x" * 61}, "name"),
    "NUL in the name": ({"name": "a\x00b"}, "name"),
    "line break in the name": ({"name": "a\nb"}, "name"),
    "lone surrogate in the name": ({"name": "a\ud800"}, "name"),
    "unknown direction": ({"direction": "sideways"}, "direction"),
    "no entry group": ({"entryGroups": []}, "entryGroups"),
    "six entry groups": ({"entryGroups": build_groups(*[[CONDITION]] * 6)}, "entryGroups"),
    "empty group": ({"entryGroups": build_groups([])}, "entryGroups.0.conditions"),
    "six conditions": ({"entryGroups": build_groups([CONDITION] * 6)}, "entryGroups.0.conditions"),
    "unknown indicator": (override_condition(indicator="atr"), f"{CONDITION_PATH}.indicator"),
    "unknown timeframe": (override_condition(timeframe="1d"), f"{CONDITION_PATH}.timeframe"),
    "unknown comparator": (override_condition(comparator="eq"), f"{CONDITION_PATH}.comparator"),
    "different units": (override_condition(operand="ema50"), f"{CONDITION_PATH}.operand"),
    "NaN value": (override_condition(operand=math.nan), f"{CONDITION_PATH}.operand.value"),
    "infinite value": (override_condition(operand=math.inf), f"{CONDITION_PATH}.operand.value"),
    "oversized value": (override_condition(operand=10**400), f"{CONDITION_PATH}.operand.value"),
    "no exit": (override_exits(), "exits"),
    "six exit groups": (
        override_exits(conditions=build_groups(*[[CONDITION]] * 6)),
        "exits.conditions",
    ),
    "misspelled exit": (override_exits(maxBars=5, stopLoss=2), "exits.stopLoss"),
    "take-profit below 0.1": (override_exits(takeProfitPct=0.09), "exits.takeProfitPct"),
    "take-profit above 1000": (override_exits(takeProfitPct=1000.1), "exits.takeProfitPct"),
    "negative stop-loss": (override_exits(stopLossPct=-2), "exits.stopLossPct"),
    "stop-loss above 99": (override_exits(stopLossPct=99.1), "exits.stopLossPct"),
    "NaN stop-loss": (override_exits(stopLossPct=math.nan), "exits.stopLossPct"),
    "trailing stop above 99": (override_exits(trailingPct=100), "exits.trailingPct"),
    "zero bars": (override_exits(maxBars=0), "exits.maxBars"),
    "bars above 5000": (override_exits(maxBars=5001), "exits.maxBars"),
    "fractional bars": (override_exits(maxBars=1.5), "exits.maxBars"),
    "unknown sentiment": (
        {"filters": {"btcAgree": False, "sentiment": "panic", "breadth": False}},
        "filters.sentiment",
    ),
}


@pytest.mark.parametrize("method", ["POST", "PUT"])
@pytest.mark.parametrize(
    ("overrides", "field"), MALFORMED_STRATEGIES.values(), ids=MALFORMED_STRATEGIES.keys()
)
def test_malformed_strategy_is_refused_with_its_field(
    client, session, user, headers, method, overrides, field
):
    strategy = create_strategy(session, user)
    path = "/strategies" if method == "POST" else f"/strategies/{strategy.id}"
    # Unlike the client's encoder, `json.dumps` emits NaN and lone surrogates.
    content = json.dumps(build_strategy_body(version=1, **overrides))

    response = client.request(
        method, path, content=content, headers=headers | {"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == field


def test_strategy_at_every_limit_is_accepted(client, headers):
    groups = build_groups(*[[CONDITION] * 5] * 5)
    exits = {
        "conditions": groups,
        "takeProfitPct": 1000,
        "stopLossPct": 99,
        "trailingPct": 0.1,
        "maxBars": 5000,
    }
    body = build_strategy_body(name="📈" * 60, entryGroups=groups, exits=exits)

    response = client.post("/strategies", json=body, headers=headers)

    assert (response.status_code, response.json()["exits"]) == (201, exits)
