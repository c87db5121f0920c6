"""The PostgreSQL engine, the declarative base and the unit of work."""

import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Any, ClassVar, Concatenate, ParamSpec, TypeVar

from sqlalchemy import BigInteger, DateTime, Engine, Enum, MetaData, Text, Uuid, create_engine
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session

from wickline.core.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 5
ENGINE_OPTIONS: dict[str, Any] = {
    "hide_parameters": True,
    "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
}
AFTER_COMMIT_KEY = "after_commit_callbacks"

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        int: BigInteger,
        uuid.UUID: Uuid,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        list[Any]: JSONB(none_as_null=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_engine(
        settings.database_url.get_secret_value(),
        pool_size=settings.database_pool_size,
        max_overflow=settings.database_pool_size,
        pool_pre_ping=True,
        **ENGINE_OPTIONS,
    )


def create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


def run_after_commit(session: Session, callback: Callable[[], None]) -> None:
    """Defer `callback` until `commit_session` succeeds, so that other processes see the rows."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def commit_session(session: Session) -> None:
    callbacks = session.info.pop(AFTER_COMMIT_KEY, [])
    session.commit()
    for callback in callbacks:
        callback()


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session that commits when the block ends, and rolls back when it raises."""
    with create_session() as session:
        yield session
        commit_session(session)


def call_in_transaction(
    function: Callable[Concatenate[Session, Parameters], ResultT],
    *arguments: Parameters.args,
    **options: Parameters.kwargs,
) -> ResultT:
    with open_transaction() as session:
        return function(session, *arguments, **options)
