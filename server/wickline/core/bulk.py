"""Writes many rows in one statement. They travel as one JSON array, typed by the table itself."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Result, text
from sqlalchemy.orm import Session

from wickline.core.database import Base

# Each row has the same keys, which are column names.
Rows = Sequence[Mapping[str, object]]


def insert_rows(session: Session, model: type[Base], rows: Rows) -> None:
    if rows:
        _execute_with_rows(session, _build_insert(model, rows), rows)


def insert_new_rows(session: Session, model: type[Base], rows: Rows) -> set[Any]:
    """Insert the `rows` that violate no unique constraint, and return their `id` values."""
    if not rows:
        return set()
    statement = f"{_build_insert(model, rows)} ON CONFLICT DO NOTHING RETURNING id"
    return set(_execute_with_rows(session, statement, rows).scalars())


def update_rows(session: Session, model: type[Base], rows: Rows) -> None:
    """Update the row that has each `id`. Objects that `session` has loaded are not refreshed."""
    if not rows:
        return
    assignments = ", ".join(f"{name} = source.{name}" for name in rows[0] if name != "id")
    statement = (
        f"UPDATE {model.__tablename__} AS target SET {assignments} "
        f"FROM {_build_recordset(model)} AS source WHERE target.id = source.id"
    )
    _execute_with_rows(session, statement, rows)


def _build_recordset(model: type[Base]) -> str:
    return f"json_populate_recordset(NULL::{model.__tablename__}, CAST(:rows AS json))"


def _build_insert(model: type[Base], rows: Rows) -> str:
    columns = ", ".join(rows[0])
    return (
        f"INSERT INTO {model.__tablename__} ({columns}) "
        f"SELECT {columns} FROM {_build_recordset(model)}"
    )


def _execute_with_rows(session: Session, statement: str, rows: Rows) -> Result[Any]:
    return session.execute(text(statement), {"rows": to_json(rows).decode()})
