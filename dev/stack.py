"""Starts and stops the server's processes and the stand-ins, for development and system tests."""

import os
import signal
import subprocess
import sys
import tempfile
import uuid
from collections.abc import Callable, Iterable, Iterator, Mapping
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any

import httpx2
import psycopg

from dev.databases import Storage, build_temporary_storage, provision_storage
from dev.environment import LOOPBACK_HOST, Ports, build_environment, find_free_ports
from dev.logins import TEST_PASSWORD
from dev.paths import ROOT_DIRECTORY
from dev.polling import wait_until
from dev.stand_ins.exchange.environment import build_feed_environment

WORKER_NAMES = ("jobs", "live", "push", "chat", "maintenance")
PROCESS_NAMES = ("stand-ins", "identity", "api", "ingest", "scheduler", *WORKER_NAMES)
START_TIMEOUT_SECONDS = 180
STOP_TIMEOUT_SECONDS = 15

# Tests and benchmarks register many users from one address and submit many jobs.
TEST_SETTINGS = {
    "PASSWORD_HASH_ROUNDS": "4",
    "ADDRESS_REQUESTS_PER_MINUTE": "100000",
    "JOB_SUBMISSIONS_PER_MINUTE": "100000",
    "LOG_LEVEL": "WARNING",
    "DEV_MARKET_DATA_DIR": "",
    "DEV_MARKET_PROFILE": "compact",
}


class ProcessExitedError(Exception):
    pass


def build_commands(ports: Ports, bind_host: str) -> dict[str, list[str]]:
    server = [sys.executable, "-m", "wickline"]
    return {
        "stand-ins": [sys.executable, "-m", "dev.stand_ins", bind_host, str(ports.stand_ins)],
        "identity": ["node", "dev/stand_ins/identity/provider.mjs", bind_host],
        "api": [*server, "api", "--host", bind_host, "--port", str(ports.api)],
        "ingest": [*server, "ingest"],
        "scheduler": [*server, "scheduler"],
        **{name: [*server, "worker", name] for name in WORKER_NAMES},
    }


def is_responding(url: str) -> bool:
    try:
        return httpx2.get(url).is_success
    except httpx2.TransportError:
        return False


def signal_process_group(process: subprocess.Popen[bytes], signal_number: int) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal_number)


class Stack:
    def __init__(
        self,
        storage: Storage,
        ports: Ports,
        environment: Mapping[str, str],
        *,
        bind_host: str = LOOPBACK_HOST,
    ) -> None:
        self.storage = storage
        self.environment = dict(environment)
        self.api_url = f"http://{LOOPBACK_HOST}:{ports.api}"
        self.stand_ins_url = ports.stand_ins_url
        self.commands = build_commands(ports, bind_host)
        self._processes: dict[str, subprocess.Popen[bytes]] = {}

    def start_process(self, name: str) -> None:
        command = self.commands[name]
        self._processes[name] = subprocess.Popen(
            command,
            cwd=ROOT_DIRECTORY,
            env=os.environ | self.environment,
            stdin=subprocess.DEVNULL,
            # Workers log to standard error; their standard output holds Celery's shutdown banner.
            stdout=subprocess.DEVNULL if "worker" in command else None,
            # A session of its own lets one signal reach the process and its children.
            start_new_session=True,
        )

    def start_processes(self, names: Iterable[str]) -> None:
        """Start the processes, and wait for those that serve HTTP."""
        ready_urls = {"stand-ins": self.stand_ins_url, "api": f"{self.api_url}/features"}
        started_names = list(names)
        for name in started_names:
            self.start_process(name)
        for name in started_names:
            if name in ready_urls:
                self.wait_for_url(ready_urls[name])

    def get_process_id(self, name: str) -> int:
        return self._processes[name].pid

    def kill_process(self, name: str) -> None:
        process = self._processes.pop(name)
        signal_process_group(process, signal.SIGKILL)
        process.wait()

    def stop_processes(self) -> None:
        for process in self._processes.values():
            signal_process_group(process, signal.SIGTERM)
        for name, process in list(self._processes.items()):
            with suppress(subprocess.TimeoutExpired):
                process.wait(STOP_TIMEOUT_SECONDS)
            self.kill_process(name)

    def require_running_processes(self) -> None:
        for name, process in self._processes.items():
            if process.poll() is not None:
                raise ProcessExitedError(f"The {name} process exited with {process.returncode}.")

    def wait_for_condition(
        self,
        is_met: Callable[[], bool],
        description: str,
        timeout_seconds: float = START_TIMEOUT_SECONDS,
    ) -> None:
        """Poll `is_met`, and raise `ProcessExitedError` as soon as a process exits."""

        def check_condition() -> bool:
            self.require_running_processes()
            return is_met()

        wait_until(
            check_condition, description, timeout_seconds=timeout_seconds, interval_seconds=0.25
        )

    def wait_for_url(self, url: str) -> None:
        self.wait_for_condition(lambda: is_responding(url), f"{url} responds")

    def fetch_health(self) -> dict[str, Any]:
        self.require_running_processes()
        response = httpx2.get(f"{self.api_url}/health", timeout=30).raise_for_status()
        health: dict[str, Any] = response.json()
        return health

    def wait_for_history(self, timeout_seconds: float = 900) -> None:
        self.wait_for_condition(
            lambda: self.fetch_health()["historyReady"], "the backfill is complete", timeout_seconds
        )

    def create_test_logins(self) -> None:
        # The server's code reads its settings from the environment, hence a process of its own.
        command = [sys.executable, "-m", "dev.logins"]
        subprocess.run(command, cwd=ROOT_DIRECTORY, env=os.environ | self.environment, check=True)

    def create_client(self, plan: str = "free") -> httpx2.Client:
        """Register a new user on `plan`, and return an API client that is signed in as them."""
        client = httpx2.Client(base_url=self.api_url, timeout=60)
        credentials = {"email": f"{uuid.uuid4().hex}@example.com", "password": TEST_PASSWORD}
        response = client.post("/auth/register", json=credentials).raise_for_status()
        client.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"
        with psycopg.connect(self.storage.database_url) as connection:
            connection.execute(
                "UPDATE users SET plan = %s WHERE email = %s", [str(plan), credentials["email"]]
            )
        return client


@contextmanager
def start_temporary_stack(
    process_names: Iterable[str] = PROCESS_NAMES,
    environment: Mapping[str, str] | None = None,
    *,
    ports: Ports | None = None,
    servers: Storage | None = None,
) -> Iterator[Stack]:
    """Run `process_names` on a new database and Redis namespace, and remove both afterwards.

    `servers` names the PostgreSQL and Redis to use in place of the development ones.
    """
    ports = ports or find_free_ports()
    storage = build_temporary_storage(servers)
    with provision_storage(storage), tempfile.TemporaryDirectory() as directory:
        defaults = build_environment(storage, ports, Path(directory)) | TEST_SETTINGS
        settings = {**defaults, **(environment or {})}
        feed_defaults = build_feed_environment(ports.stand_ins_url, settings)
        stack = Stack(storage, ports, feed_defaults | settings)
        try:
            stack.start_processes(process_names)
            yield stack
        finally:
            stack.stop_processes()
