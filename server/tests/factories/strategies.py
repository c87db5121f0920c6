from wickline.engine.rules import StrategyRules
from wickline.strategies.models import Strategy, StrategyStatus


def build_condition(indicator="rsi", timeframe="1h", comparator="lt", operand=30):
    """Return a condition's JSON. `operand` is a number or an indicator's identifier."""
    return {
        "indicator": indicator,
        "timeframe": timeframe,
        "comparator": comparator,
        "operand": {"indicator" if isinstance(operand, str) else "value": operand},
    }


def build_groups(*condition_lists):
    return [{"conditions": conditions} for conditions in condition_lists]


def build_strategy_body(**overrides):
    return {
        "name": "Oversold dip",
        "symbol": "ETHUSDT",
        "direction": "long",
        "entryGroups": build_groups([build_condition()]),
        "filters": {"btcAgree": False, "sentiment": "any", "breadth": False},
        "exits": {"conditions": [], "takeProfitPct": 4, "stopLossPct": 2},
    } | overrides


def build_rules(**overrides):
    return StrategyRules.model_validate(build_strategy_body(**overrides))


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
