"""Evaluates all live strategies on a coin in one transaction, with a fixed number of queries."""

from collections.abc import Sequence

from sqlalchemy import Text, bindparam, case, func, select
from sqlalchemy.orm import Session

from wickline.alerts.creation import lock_recipients, store_alerts
from wickline.core.bulk import insert_rows, update_rows
from wickline.core.events import publish_after_commit, publish_to_users_after_commit
from wickline.engine.arrays import convert_to_decimal
from wickline.engine.filters import EMPTY_MARKET_HISTORY, MARKET_STATE_TIMEFRAME
from wickline.engine.simulation import Trade
from wickline.engine.timeframes import DURATIONS_MS
from wickline.live.models import LiveTrade
from wickline.live.progress import CoinContext, DueStrategy, Progress, advance_strategies
from wickline.live.schemas import LiveEvaluatedEvent
from wickline.live.window import load_window
from wickline.market.clock import get_market_time
from wickline.market.market_state import load_market_history
from wickline.market.models import Coin, MarketState
from wickline.strategies.activation import IS_LIVE
from wickline.strategies.models import Strategy
from wickline.strategies.schemas import StrategiesChangedEvent

NEXT_CLOSE = Strategy.last_evaluated_close + case(DURATIONS_MS, value=Strategy.timeframe)
LAST_MARKET_STATE_TIME = select(func.max(MarketState.time)).scalar_subquery()
IS_DUE = (
    IS_LIVE
    & (Coin.symbol == Strategy.symbol)
    & Coin.history_ready
    & (Coin.last_close_time >= NEXT_CLOSE)
    & (
        ~Strategy.has_market_filters
        | (LAST_MARKET_STATE_TIME + MARKET_STATE_TIMEFRAME.duration_ms > NEXT_CLOSE)
    )
)

RULES_JSON = func.json_build_object(
    *("direction", Strategy.direction),
    *("entryGroups", Strategy.entry_groups),
    *("filters", Strategy.filters),
    *("exits", Strategy.exits),
).cast(Text)
# A strategy that a request is changing is skipped; if it stays live, the sweep evaluates it.
LOCK_DUE_STRATEGIES = (
    select(
        Strategy.id,
        Strategy.user_id,
        Strategy.name,
        Strategy.timeframe,
        Strategy.rules_digest,
        Strategy.last_evaluated_close,
        Strategy.has_market_filters,
        Strategy.position,
        RULES_JSON,
    )
    .where(Strategy.symbol == bindparam("symbol"), IS_DUE)
    .with_for_update(of=Strategy, key_share=True, skip_locked=True)
)
# Two evaluations of one coin run in turn, so that neither skips rows that the other holds.
LOCK_COIN_EVALUATION = select(
    Coin.base, func.pg_advisory_xact_lock(func.hashtext("live:" + Coin.symbol))
).where(Coin.symbol == bindparam("symbol"))


def list_due_symbols(session: Session) -> Sequence[str]:
    """Return the coins that have a live strategy with a close left to evaluate."""
    return session.scalars(select(Coin.symbol).where(IS_DUE).distinct()).all()


def evaluate_strategies(session: Session, symbol: str) -> None:
    """Advance the due strategies on `symbol`, and store their positions, trades and alerts."""
    parameters = {"symbol": symbol}
    base = session.execute(LOCK_COIN_EVALUATION, parameters).scalar_one()
    strategies = list(map(DueStrategy._make, session.execute(LOCK_DUE_STRATEGIES, parameters)))
    if not strategies:
        return
    context = load_context(session, symbol, base, strategies)
    if progresses := advance_strategies(strategies, context):
        store_progress(session, progresses)
        event = LiveEvaluatedEvent(type="liveEvaluated", symbol=symbol)
        publish_after_commit(session, event, user_id=None)


def load_context(
    session: Session, symbol: str, base: str, strategies: Sequence[DueStrategy]
) -> CoinContext:
    oldest_close = min(strategy.last_evaluated_close for strategy in strategies)
    market = EMPTY_MARKET_HISTORY
    if any(strategy.has_market_filters for strategy in strategies):
        market = load_market_history(session, from_time=oldest_close)
    return CoinContext(
        symbol=symbol,
        base=base,
        window=load_window(session, symbol, after_close=oldest_close),
        market=market,
        market_time=get_market_time(session),
    )


def store_progress(session: Session, progresses: Sequence[Progress]) -> None:
    priorities = lock_recipients(
        session, {progress.strategy.user_id for progress in progresses if progress.alerts}
    )
    # A position never changes without its alert, so a locked user's strategy stays due.
    stored = [item for item in progresses if not item.alerts or item.strategy.user_id in priorities]
    update_rows(session, Strategy, [build_position_row(progress) for progress in stored])
    trade_rows = [build_trade_row(item.strategy, trade) for item in stored for trade in item.trades]
    insert_rows(session, LiveTrade, trade_rows)
    store_alerts(session, [alert for progress in stored for alert in progress.alerts], priorities)
    event = StrategiesChangedEvent(type="strategiesChanged")
    user_ids = {item.strategy.user_id for item in stored if item.alerts or item.trades}
    publish_to_users_after_commit(session, event, user_ids)


def build_position_row(progress: Progress) -> dict[str, object]:
    position = progress.position
    return {
        "id": progress.strategy.id,
        "last_evaluated_close": progress.last_evaluated_close,
        "position_phase": position.phase,
        "position_entry_time": position.entry_time,
        "position_entry_price": position.entry_price,
        "position_extreme_price": position.extreme_price,
        "position_bar_count": position.bar_count,
        "position_pending_exit_reason": position.pending_exit_reason,
    }


def build_trade_row(strategy: DueStrategy, trade: Trade) -> dict[str, object]:
    return {
        "strategy_id": strategy.id,
        "rules_digest": strategy.rules_digest,
        "entry_time": trade.entry_time,
        "entry_price": convert_to_decimal(trade.entry_price),
        "exit_time": trade.exit_time,
        "exit_price": convert_to_decimal(trade.exit_price),
        "pct": trade.pct,
        "reason": trade.reason,
    }
