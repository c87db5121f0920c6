"""Checks that end a development command with one line that says what to do."""

import socket
from collections.abc import Iterable

import psycopg
from redis import Redis, RedisError

from dev.databases import Storage, connect_to_server
from dev.environment import LOOPBACK_HOST


def require_storage(storage: Storage) -> None:
    try:
        connect_to_server(storage.database_url).close()
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Start PostgreSQL, or set DATABASE_URL to it ({reason}).") from None
    try:
        Redis.from_url(storage.redis_url, socket_connect_timeout=5).ping()
    except RedisError as error:
        raise SystemExit(f"Start Redis, or set REDIS_URL to it ({error})") from None


def require_free_ports(ports: Iterable[int]) -> None:
    for port in ports:
        with socket.socket() as probe:
            if probe.connect_ex((LOOPBACK_HOST, port)) == 0:
                raise SystemExit(f"Port {port} is in use. Stop the program that listens on it.")
