"""Redis and PostgreSQL servers that a fault test may restart without disturbing anything else."""

import os
import shutil
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from redis import Redis, RedisError

from dev.environment import LOOPBACK_HOST, find_free_port
from dev.polling import wait_until


class PrivateRedis:
    """Keeps nothing on disk, so a restart empties it."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}/0"

    def start(self) -> None:
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""]
        self._process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_until(self.is_responding, "the private Redis responds")

    def stop(self) -> None:
        self._process.kill()
        self._process.wait()

    def is_responding(self) -> bool:
        try:
            with Redis.from_url(self.url) as redis:
                return bool(redis.ping())
        except RedisError:
            return False


class PrivatePostgres:
    def __init__(self, data_directory: Path) -> None:
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"postgresql://postgres@{LOOPBACK_HOST}:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self._owner = "postgres" if os.geteuid() == 0 else None
        if self._owner:
            shutil.chown(data_directory, self._owner)
        self._run_program("initdb", "--auth=trust", "--username=postgres", "--no-sync", "-EUTF8")

    def start(self) -> None:
        options = f"-h {LOOPBACK_HOST} -p {self.port} -k {self.data_directory}"
        self._run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def stop(self) -> None:
        """Stop without a checkpoint, as a crash does."""
        self._run_program("pg_ctl", "stop", "--mode=immediate")

    def _run_program(self, name: str, *arguments: str) -> None:
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        subprocess.run(
            [Path(binary_directory, name), "--pgdata", self.data_directory, *arguments],
            cwd=self.data_directory,
            user=self._owner,
            stdout=subprocess.DEVNULL,
            check=True,
        )


@contextmanager
def start_private_redis() -> Iterator[PrivateRedis]:
    redis = PrivateRedis()
    redis.start()
    try:
        yield redis
    finally:
        redis.stop()


@contextmanager
def start_private_postgres() -> Iterator[PrivatePostgres]:
    with tempfile.TemporaryDirectory() as directory:
        postgres = PrivatePostgres(Path(directory))
        postgres.start()
        try:
            yield postgres
        finally:
            postgres.stop()
