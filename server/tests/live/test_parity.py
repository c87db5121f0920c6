"""Live evaluation through PostgreSQL gives the trades of a backtest on the same candles."""

import os
import random
from contextlib import closing

from sqlalchemy import select

from tests.factories.market import (
    CANDLE_MS,
    DEFAULT_END_TIME,
    close_candles,
    create_coin,
    create_market_state,
    create_sentiment_reading,
    generate_rows,
)
from tests.factories.rules import generate_rules
from tests.factories.strategies import create_live_strategy
from tests.live.evaluation_process import EvaluationProcess
from wickline.alerts.models import Alert
from wickline.engine.arrays import convert_to_decimal
from wickline.engine.backtest import Window, run_backtest
from wickline.engine.labels import Trend
from wickline.engine.rules import MarketFilters, SentimentFilter
from wickline.engine.series import CoinSeries
from wickline.engine.simulation import ExitReason, PositionPhase
from wickline.engine.timeframes import DAY_MS, Timeframe
from wickline.ingest.pruning import prune_snapshots
from wickline.live.models import LiveTrade
from wickline.market.market_state import load_market_history
from wickline.market.series import load_series

SYMBOL = "ETHUSDT"
SEED = 1
STRATEGY_COUNT = int(os.environ.get("PARITY_STRATEGY_COUNT", "40"))
RESTART_COUNT = max(1, STRATEGY_COUNT // 20)
# Enough for EMA 200 on 4h.
HISTORY_CANDLE_COUNT = 1700
LIVE_CANDLE_COUNT = 288
ALERTS_BY_FINAL_PHASE = {
    PositionPhase.FLAT: [],
    PositionPhase.ENTRY_PENDING: ["entry"],
    PositionPhase.OPEN: ["entry"],
    PositionPhase.EXIT_PENDING: ["entry", "exit"],
}


def generate_filtered_rules(generator):
    rules = generate_rules(generator)
    if generator.random() < 0.3:
        rules.filters = MarketFilters(
            btc_agree=generator.random() < 0.5,
            sentiment=generator.choice(list(SentimentFilter)),
            breadth=generator.random() < 0.5,
        )
    return rules


def store_random_market(session, generator, close_time):
    if close_time % DAY_MS == 0:
        create_sentiment_reading(session, generator.choice([20, 80]), close_time)
    if close_time % Timeframe.FOUR_HOURS.duration_ms == 0:
        up_pct = generator.uniform(10, 90)
        trend = generator.choice([Trend.UP, Trend.DOWN])
        create_market_state(
            session,
            close_time,
            btc_trend=trend,
            breadth_up_pct=up_pct,
            breadth_down_pct=95 - up_pct,
        )


def replay_candles(session, generator, rows, process):
    """Feed `rows` one at a time, with missing candles, lost and repeated tasks, and restarts."""
    restart_indexes = {
        len(rows) * number // (RESTART_COUNT + 1) for number in range(1, RESTART_COUNT + 1)
    }
    batch = []
    for index, row in enumerate(rows, start=1):
        # Two successive candles are never missing, so no longer candle closes late.
        batch.append(None if index % 2 == 0 and generator.random() < 0.05 else row)
        if batch[-1] is not None:
            close_candles(session, SYMBOL, batch)
            batch = []
        if index in restart_indexes:
            process.kill_and_restart()
        if generator.random() < 0.7:
            process.run_evaluation()
        store_random_market(session, generator, DEFAULT_END_TIME + index * CANDLE_MS)
        if generator.random() < 0.3:
            process.run_evaluation()
        if generator.random() < 0.05:
            prune_snapshots(session)
            session.commit()
    process.run_evaluation()


def describe_trade(trade):
    prices = (convert_to_decimal(float(price)) for price in (trade.entry_price, trade.exit_price))
    return trade.entry_time, trade.exit_time, *prices, trade.pct, trade.reason


def test_live_trades_equal_the_backtests_trades(session, user):
    generator = random.Random(SEED)
    rows = generate_rows(HISTORY_CANDLE_COUNT + LIVE_CANDLE_COUNT, SEED)
    coin = create_coin(session, SYMBOL, rows[:HISTORY_CANDLE_COUNT])
    store_random_market(session, generator, DEFAULT_END_TIME)
    strategies = [
        create_live_strategy(
            session, user, DEFAULT_END_TIME, rules=generate_filtered_rules(generator)
        )
        for _ in range(STRATEGY_COUNT)
    ]

    with closing(EvaluationProcess(SYMBOL)) as process:
        replay_candles(session, generator, rows[HISTORY_CANDLE_COUNT:], process)

    series, market = CoinSeries(load_series(session, SYMBOL)), load_market_history(session)
    window = Window(DEFAULT_END_TIME, coin.last_close_time)
    live_trades = session.scalars(select(LiveTrade).order_by(LiveTrade.entry_time)).all()
    assert len(live_trades) > 3 * STRATEGY_COUNT
    assert {trade.reason for trade in live_trades} == set(ExitReason)
    for strategy in strategies:
        simulation = run_backtest(strategy.rules, series, window, market).simulation
        expected_trades = [describe_trade(trade) for trade in simulation.list_trades()]
        trades = [describe_trade(item) for item in live_trades if item.strategy_id == strategy.id]
        assert trades == expected_trades, strategy.rules

        session.refresh(strategy)
        assert strategy.position == simulation.position
        kinds = session.scalars(
            select(Alert.kind).where(Alert.strategy_id == strategy.id).order_by(Alert.sequence)
        )
        final_kinds = ALERTS_BY_FINAL_PHASE[simulation.position.phase]
        assert kinds.all() == ["entry", "exit"] * len(trades) + final_kinds
