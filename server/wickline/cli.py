"""The `python -m wickline` commands: the production processes and the operator's tools.

Each command imports what it runs, so that a process loads only its own libraries.
"""

import json
from pathlib import Path
from typing import Annotated

import typer

from wickline.core.logs import configure_logging
from wickline.core.queue import Queue
from wickline.core.settings import get_settings
from wickline.plans.limits import Plan

MAX_SOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10

# Threads share one candle cache, and the compiled simulation releases the GIL.
WORKER_THREAD_COUNTS = {
    Queue.JOBS: 4,
    Queue.LIVE: 2,
    Queue.PUSH: 8,
    Queue.CHAT: 8,
    Queue.MAINTENANCE: 2,
}

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Serve the HTTP API and the WebSocket."""
    import uvicorn

    from wickline.ingest.feed_identity import exit_on_feed_mismatch

    configure_logging()
    exit_on_feed_mismatch()
    uvicorn.run(
        "wickline.api:create_server_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        log_config=None,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@app.command("ingest")
def run_ingest() -> None:
    """Store the exchange's candles and prices, and the data derived from them."""
    from wickline.ingest.command import run_ingest_process

    run_ingest_process()


@app.command("worker")
def run_worker(queue: Queue, threads: Annotated[int | None, typer.Option(min=1)] = None) -> None:
    """Run the tasks of one queue."""
    from wickline.worker import celery_app, warm_up_worker

    configure_logging()
    warm_up_worker(queue)
    celery_app.worker_main(
        [
            "--quiet",
            "worker",
            f"--queues={queue}",
            f"--hostname={queue}@%h",
            "--pool=threads",
            f"--concurrency={threads or WORKER_THREAD_COUNTS[queue]}",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )


@app.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic tasks."""
    from wickline.worker import celery_app

    get_settings()
    celery_app.start(["--quiet", "beat", "--scheduler=celery.beat.Scheduler"])


@app.command("set-plan")
def set_plan(
    account: Annotated[str, typer.Argument(help="The account's email address or id.")],
    plan: Annotated[Plan, typer.Argument(case_sensitive=False)],
) -> None:
    """Set an account's plan without a store. `free` hands the plan back to the store."""
    from wickline.core.database import open_transaction
    from wickline.subscriptions.service import find_users, set_operator_plan

    with open_transaction() as session:
        users = find_users(session, account)
        if not users:
            raise typer.BadParameter(f"no account has the email address or id {account!r}")
        if len(users) > 1:
            user_ids = ", ".join(str(user.id) for user in users)
            raise typer.BadParameter(f"several accounts use {account!r}; give one id: {user_ids}")
        set_operator_plan(session, users[0], plan)
    typer.echo(f"{users[0].email} is on the {plan} plan.")


@app.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI description of the API."""
    from wickline.api import create_routed_app

    output_path.write_text(json.dumps(create_routed_app().openapi(), indent=2) + "\n")
