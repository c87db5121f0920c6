"""The lifecycle of a background job: queued, running, then done or failed.

The row is the record, and a queue message only prompts a worker to claim it. A message that is
delivered twice therefore runs the job once, and `requeue_lost_jobs` replaces one that is lost.
"""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from threading import Event, Thread
from typing import ClassVar, Generic, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.orm import Mapped, Session, mapped_column

from wickline.core.clock import get_wall_time
from wickline.core.database import Base, open_transaction
from wickline.core.errors import ApiError
from wickline.core.queue import Queue, enqueue_after_commit

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
HEARTBEAT_INTERVAL_SECONDS = 0.5
HEARTBEAT_TIMEOUT = timedelta(seconds=15)
REQUEUE_INTERVAL_SECONDS = 5

INTERNAL_ERROR_MESSAGE = "Something went wrong on our side. Try again."
INTERRUPTED_MESSAGE = "The server was interrupted before it could finish. Try again."


class JobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


UNFINISHED_STATUSES = (JobStatus.QUEUED, JobStatus.RUNNING)


class Job(Base):
    """The columns of every job table. `task_name` names the task that calls `execute_job`."""

    __abstract__ = True
    task_name: ClassVar[str]

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED, index=True)
    progress: Mapped[float] = mapped_column(default=0.0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The time of the last heartbeat or enqueueing, on the database's clock, which workers share.
    heartbeat_at: Mapped[datetime] = mapped_column(server_default=func.now())
    error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_wall_time)


JobT = TypeVar("JobT", bound=Job)
ResultT = TypeVar("ResultT")

# Takes the completed fraction, from 0 to 1. It does no I/O, so it may be called in a tight loop.
ProgressReporter = Callable[[float], None]


class JobError(Exception):
    """An expected failure, whose message the app shows to the user."""


@dataclass
class Attempt(Generic[JobT]):
    """One worker's claim on a job. It is void once the job has been requeued or deleted."""

    model: type[JobT]
    job_id: UUID
    number: int
    progress: float = 0.0

    @property
    def is_current(self) -> ColumnElement[bool]:
        return and_(
            self.model.id == self.job_id,
            self.model.status == JobStatus.RUNNING,
            self.model.attempt_count == self.number,
        )

    def report_progress(self, fraction: float) -> None:
        self.progress = fraction

    def update_job(self, **values: object) -> None:
        with open_transaction() as session:
            session.execute(update(self.model).where(self.is_current).values(**values))


def submit_job(session: Session, job: Job) -> None:
    """Insert `job`, and enqueue its task when `session` commits."""
    session.add(job)
    session.flush()
    _enqueue_job(session, job)


def execute_job(
    model: type[JobT],
    job_id: str,
    *,
    compute_result: Callable[[Session, JobT, ProgressReporter], ResultT],
    store_result: Callable[[Session, JobT, ResultT], None],
) -> None:
    """Run the job `job_id`, unless it is finished, deleted or claimed by another worker.

    `compute_result` may run again after a crash, so it must be idempotent. `store_result` runs
    with the job's row locked, and commits at most once, together with the status `done`.
    """
    claim = _claim_job(model, UUID(job_id))
    if claim is None:
        return
    attempt = Attempt(model, claim.id, claim.attempt_count)
    try:
        with _keep_alive(attempt), open_transaction() as session:
            result = compute_result(session, claim, attempt.report_progress)
        with open_transaction() as session:
            job = session.scalar(select(model).where(attempt.is_current).with_for_update())
            if job is not None:
                store_result(session, job, result)
                job.status, job.progress = JobStatus.DONE, 1.0
    except (JobError, ApiError) as error:
        attempt.update_job(status=JobStatus.FAILED, error=str(error))
    except OperationalError as error:
        logger.warning("Leaving job %s to be requeued after a database error: %s", job_id, error)
    except Exception:
        logger.exception("%s %s failed", model.__name__, job_id)
        attempt.update_job(status=JobStatus.FAILED, error=INTERNAL_ERROR_MESSAGE)


def requeue_lost_jobs(model: type[Job]) -> None:
    """Enqueue again each unfinished job without a heartbeat, or fail it after its last attempt."""
    lost_jobs = (
        select(model)
        .where(model.status.in_(UNFINISHED_STATUSES))
        .where(model.heartbeat_at < func.now() - HEARTBEAT_TIMEOUT)
        .with_for_update(skip_locked=True)
    )
    with open_transaction() as session:
        for job in session.scalars(lost_jobs).all():
            if job.attempt_count >= MAX_ATTEMPT_COUNT:
                job.status, job.error = JobStatus.FAILED, INTERRUPTED_MESSAGE
            else:
                job.status, job.progress, job.heartbeat_at = JobStatus.QUEUED, 0.0, func.now()
                _enqueue_job(session, job)


def _enqueue_job(session: Session, job: Job) -> None:
    enqueue_after_commit(session, job.task_name, str(job.id), queue=Queue.JOBS)


def _claim_job(model: type[JobT], job_id: UUID) -> JobT | None:
    claim = (
        update(model)
        .where(model.id == job_id, model.status == JobStatus.QUEUED)
        .values(
            status=JobStatus.RUNNING, attempt_count=model.attempt_count + 1, heartbeat_at=func.now()
        )
        .returning(model)
    )
    with open_transaction() as session:
        return session.scalar(claim)


@contextmanager
def _keep_alive(attempt: Attempt[JobT]) -> Iterator[None]:
    """Store heartbeats and progress from a thread, so that a long step is not taken for a crash."""
    stopped = Event()

    def send_heartbeats() -> None:
        while not stopped.wait(HEARTBEAT_INTERVAL_SECONDS):
            try:
                attempt.update_job(heartbeat_at=func.now(), progress=attempt.progress)
            except SQLAlchemyError as error:
                logger.warning("Could not store the heartbeat of job %s: %s", attempt.job_id, error)

    thread = Thread(target=send_heartbeats, name=f"heartbeat-{attempt.job_id}", daemon=True)
    thread.start()
    try:
        yield
    finally:
        stopped.set()
        thread.join()
