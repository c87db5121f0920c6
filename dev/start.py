"""`npm run dev`: runs the server, the stand-ins and Expo until Ctrl-C."""

import os
import socket
import time
from contextlib import suppress

import httpx2
import psutil
import typer

from dev.databases import get_development_storage, prepare_database
from dev.environment import DEVELOPMENT_PORTS, LOOPBACK_HOST, build_environment
from dev.lifecycle import handle_stop_signals, supervise_stack
from dev.logins import EMAILS_BY_PLAN, TEST_PASSWORD
from dev.paths import get_state_directory
from dev.prerequisites import require_free_ports, require_storage
from dev.stack import PROCESS_NAMES, Stack
from dev.stand_ins.exchange.environment import build_feed_environment

PORTS = DEVELOPMENT_PORTS
ALL_INTERFACES = "0.0.0.0"
VIRTUAL_INTERFACE_PREFIXES = ("lo", "docker", "br-", "bridge", "veth", "virbr", "utun", "tun")
EXPO_COMMAND = ["npm", "exec", "--workspace=dev/app", "--", "expo", "start", f"--port={PORTS.app}"]
EXPO_STATUS_URL = f"http://localhost:{PORTS.app}/status"
PROGRESS_STEP_PCT = 20
PROGRESS_INTERVAL_SECONDS = 1


def find_network_host() -> str:
    """Return this computer's address on the local network, at which a phone can reach it."""
    addresses = (
        address.address
        for name, interface_addresses in psutil.net_if_addrs().items()
        if not name.startswith(VIRTUAL_INTERFACE_PREFIXES)
        for address in interface_addresses
        if address.family == socket.AF_INET
    )
    return next(addresses, LOOPBACK_HOST)


def create_stack(host: str) -> Stack:
    storage = get_development_storage()
    require_storage(storage)
    prepare_database(storage.database_url)
    state_directory = get_state_directory(storage.redis_namespace)
    state_directory.mkdir(parents=True, exist_ok=True)
    defaults = build_environment(storage, PORTS, state_directory, public_host=host)
    if not os.environ.get("EXCHANGE_ID"):
        defaults |= build_feed_environment(PORTS.stand_ins_url, defaults | os.environ)
    defaults |= {
        "LOG_LEVEL": "WARNING",
        "EXPO_OFFLINE": "1",
        "EXPO_NO_TELEMETRY": "1",
        "REACT_NATIVE_PACKAGER_HOSTNAME": host,
    }
    environment = {name: os.environ.get(name) or value for name, value in defaults.items()}
    bind_host = LOOPBACK_HOST if host == LOOPBACK_HOST else ALL_INTERFACES
    return Stack(storage, PORTS, environment, bind_host=bind_host)


def print_addresses(host: str, *, has_app: bool) -> None:
    app_lines = [
        f"  Phone          exp://{host}:{PORTS.app} in Expo Go, on this network",
        f"  Web            http://localhost:{PORTS.app}",
    ]
    lines = [
        "\nWickline is running. Ctrl-C stops everything.",
        *(app_lines if has_app else []),
        f"  API            http://localhost:{PORTS.api}",
        f"  Control page   http://localhost:{PORTS.stand_ins}",
        f"  Test logins    {', '.join(EMAILS_BY_PLAN.values())}",
        f"  Password       {TEST_PASSWORD}\n",
    ]
    print("\n".join(lines), flush=True)


def report_backfill(stack: Stack) -> None:
    """Print a line per `PROGRESS_STEP_PCT` of the backfill, and return when it is complete."""
    next_pct = 0
    while True:
        with suppress(httpx2.HTTPError):
            health = stack.fetch_health()
            if health["historyReady"]:
                break
            pct = min(int(100 * health["backfillProgress"]), 99)
            if pct >= next_pct:
                print(f"Loading the price history: {pct}%", flush=True)
                next_pct = pct - pct % PROGRESS_STEP_PCT + PROGRESS_STEP_PCT
        time.sleep(PROGRESS_INTERVAL_SECONDS)
    print(f"The price history of {health['readyCoinCount']} coins is loaded.", flush=True)


@handle_stop_signals()
def start_development(app: bool = True) -> None:
    server_ports = [PORTS.api, PORTS.stand_ins, PORTS.identity, PORTS.smtp]
    require_free_ports([*server_ports, PORTS.app] if app else server_ports)
    # Only a phone needs the servers on the local network.
    host = os.environ.get("DEV_HOST") or (find_network_host() if app else LOOPBACK_HOST)
    print("Starting Wickline...", flush=True)
    stack = create_stack(host)
    stack.create_test_logins()
    stack.commands["expo"] = EXPO_COMMAND
    try:
        stack.start_processes([*PROCESS_NAMES, "expo"] if app else PROCESS_NAMES)
        if app:
            stack.wait_for_url(EXPO_STATUS_URL)
        print_addresses(host, has_app=app)
        report_backfill(stack)
        supervise_stack(stack)
    finally:
        stack.stop_processes()


if __name__ == "__main__":
    typer.run(start_development)
