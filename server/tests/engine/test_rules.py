import pytest
from pydantic import ValidationError

from tests.factories.rules import create_condition, create_rules
from wickline.engine.rules import StrategyRules

CONDITION = {"indicator": "rsi", "timeframe": "4h", "comparator": "lt", "operand": {"value": 30}}
GROUP = {"conditions": [CONDITION]}
DOCUMENT = {
    "direction": "long",
    "entryGroups": [GROUP],
    "filters": {"btcAgree": False, "sentiment": "any", "breadth": False},
    "exits": {"conditions": [], "maxBars": 5},
}
OPERAND_PATH = "entryGroups.0.conditions.0.operand"


def replace_operand(operand):
    return {"entryGroups": [{"conditions": [CONDITION | {"operand": operand}]}]}


def replace_exits(**exits):
    return {"exits": {"conditions": [], **exits}}


@pytest.mark.parametrize(
    ("changes", "expected_path"),
    [
        ({"entryGroups": []}, "entryGroups"),
        ({"entryGroups": [GROUP] * 6}, "entryGroups"),
        ({"entryGroups": [{"conditions": []}]}, "entryGroups.0.conditions"),
        ({"entryGroups": [{"conditions": [CONDITION] * 6}]}, "entryGroups.0.conditions"),
        (replace_operand({}), f"{OPERAND_PATH}.value"),
        (replace_operand(30), OPERAND_PATH),
        (replace_operand({"value": float("nan")}), f"{OPERAND_PATH}.value"),
        (replace_operand({"value": True}), f"{OPERAND_PATH}.value"),
        (replace_operand({"value": 1, "indicator": "adx"}), f"{OPERAND_PATH}.value"),
        (replace_operand({"indicator": "sma"}), f"{OPERAND_PATH}.indicator"),
        (replace_operand({"indicator": "ema20"}), OPERAND_PATH),
        (replace_exits(), "exits"),
        (replace_exits(conditions=[GROUP] * 6), "exits.conditions"),
        (replace_exits(takeProfitPct=0.09), "exits.takeProfitPct"),
        (replace_exits(takeProfitPct=1000.1), "exits.takeProfitPct"),
        (replace_exits(stopLossPct=99.1), "exits.stopLossPct"),
        (replace_exits(trailingPct=0), "exits.trailingPct"),
        (replace_exits(maxBars=0), "exits.maxBars"),
        (replace_exits(maxBars=5001), "exits.maxBars"),
        (replace_exits(maxBars=1.5), "exits.maxBars"),
        (replace_exits(maxBars=1, stoplossPct=2), "exits.stoplossPct"),
    ],
)
def test_an_invalid_value_gives_one_error_at_its_field(changes, expected_path):
    with pytest.raises(ValidationError) as failure:
        StrategyRules.model_validate(DOCUMENT | changes)

    paths = [".".join(map(str, error["loc"])) for error in failure.value.errors()]
    assert paths == [expected_path]


def test_the_limits_themselves_are_valid():
    changes = replace_exits(takeProfitPct=1000, stopLossPct=99, trailingPct=0.1, maxBars=5000)

    assert StrategyRules.model_validate(DOCUMENT | changes).model_dump() == DOCUMENT | changes


def test_the_timeframe_is_the_shortest_among_entry_and_exit_conditions():
    rules = create_rules(
        create_condition("rsi", "lt", 30, "4h"),
        exit_conditions=[create_condition("rsi", "gt", 70, "1h")],
    )

    assert rules.timeframe == "1h"
