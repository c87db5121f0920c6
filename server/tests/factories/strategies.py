from tests.factories.rules import build_condition, build_groups
from wickline.engine.rules import StrategyRules
from wickline.strategies.models import Strategy, StrategyStatus


def build_strategy_body(**overrides):
    return {
        "name": "Oversold dip",
        "symbol": "ETHUSDT",
        "direction": "long",
        "entryGroups": build_groups([build_condition()]),
        "filters": {"btcAgree": False, "sentiment": "any", "breadth": False},
        "exits": {"conditions": [], "takeProfitPct": 4, "stopLossPct": 2},
    } | overrides


DEFAULT_RULES = StrategyRules.model_validate(build_strategy_body())


def create_strategy(session, user, symbol="ETHUSDT", rules=DEFAULT_RULES, **values):
    strategy = Strategy(**{"user_id": user.id, "name": "Oversold dip"} | values)
    strategy.set_rules(symbol, rules)
    session.add(strategy)
    session.commit()
    return strategy


def create_live_strategy(session, user, last_evaluated_close=0, **values):
    live_values = {
        "status": StrategyStatus.LIVE,
        "live_since": last_evaluated_close,
        "last_evaluated_close": last_evaluated_close,
    }
    return create_strategy(session, user, **live_values | values)
