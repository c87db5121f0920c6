"""Creates, migrates and drops the databases and Redis namespaces of development and tests."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.paths import SERVER_DIRECTORY

DEFAULT_DATABASE_URL = "postgresql://localhost/wickline_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"


@dataclass(frozen=True)
class Storage:
    database_url: str
    redis_url: str
    redis_namespace: str

    def to_environment(self) -> dict[str, str]:
        return {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "REDIS_NAMESPACE": self.redis_namespace,
        }


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or "postgres"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def get_development_storage() -> Storage:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    return Storage(
        database_url,
        os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        os.environ.get("REDIS_NAMESPACE") or get_database_name(database_url),
    )


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database when it is missing, and migrate it."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


def clear_redis_namespace(storage: Storage) -> None:
    with Redis.from_url(storage.redis_url) as redis:
        for key in redis.scan_iter(f"{storage.redis_namespace}:*", count=1000):
            redis.delete(key)


def drop_storage(storage: Storage) -> None:
    name = sql.Identifier(get_database_name(storage.database_url))
    with connect_to_server(storage.database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    clear_redis_namespace(storage)


def build_temporary_storage(servers: Storage | None = None) -> Storage:
    """Return an unused database name and Redis namespace, by default on the development servers."""
    servers = servers or get_development_storage()
    name = f"wickline_test_{secrets.token_hex(4)}"
    return Storage(replace_database_name(servers.database_url, name), servers.redis_url, name)


@contextmanager
def provision_storage(storage: Storage) -> Iterator[Storage]:
    """Create and migrate `storage`, and drop it afterwards."""
    try:
        prepare_database(storage.database_url)
        yield storage
    finally:
        drop_storage(storage)
