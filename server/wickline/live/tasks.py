from wickline.core.database import open_transaction
from wickline.core.queue import Queue, celery_app, enqueue_after_commit, schedule_task
from wickline.live.evaluation import evaluate_strategies, list_due_symbols

EVALUATE_TASK = "live.evaluate_coin"
SWEEP_TASK = "live.enqueue_due_coins"
SWEEP_INTERVAL_SECONDS = 5


@celery_app.task(name=EVALUATE_TASK)
def evaluate_coin(symbol: str) -> None:
    with open_transaction() as session:
        evaluate_strategies(session, symbol)


@celery_app.task(name=SWEEP_TASK)
def enqueue_due_coins() -> None:
    """Start the evaluations that waited for the market state, and those whose task was lost."""
    with open_transaction() as session:
        for symbol in list_due_symbols(session):
            enqueue_after_commit(session, EVALUATE_TASK, symbol, queue=Queue.LIVE)


schedule_task(SWEEP_TASK, interval_seconds=SWEEP_INTERVAL_SECONDS)
