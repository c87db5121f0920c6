"""`npm run dev`: runs the server, the stand-ins and Expo until Ctrl-C."""

import os
import socket

import psutil
import typer

from dev.databases import get_development_storage, prepare_database
from dev.environment import (
    DEVELOPMENT_PORTS,
    LOOPBACK_HOST,
    build_environment,
)
from dev.lifecycle import handle_stop_signals, supervise_stack
from dev.paths import get_state_directory
from dev.prerequisites import require_free_ports, require_storage
from dev.stack import PROCESS_NAMES, Stack
from dev.stand_ins.exchange.environment import build_feed_environment

PORTS = DEVELOPMENT_PORTS
ALL_INTERFACES = "0.0.0.0"
VIRTUAL_INTERFACE_PREFIXES = ("lo", "docker", "br-", "bridge", "veth", "virbr", "utun", "tun")
EXPO_COMMAND = ["npm", "exec", "--workspace=dev/app", "--", "expo", "start", f"--port={PORTS.app}"]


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
        "  Test logins    dev/README.md\n",
    ]
    print("\n".join(lines), flush=True)


@handle_stop_signals()
def start_development(app: bool = True) -> None:
    server_ports = [PORTS.api, PORTS.stand_ins, PORTS.identity, PORTS.smtp]
    require_free_ports([*server_ports, PORTS.app] if app else server_ports)
    # Only a phone needs the servers on the local network.
    host = os.environ.get("DEV_HOST") or (find_network_host() if app else LOOPBACK_HOST)
    stack = create_stack(host)
    stack.create_test_logins()
    stack.commands["expo"] = EXPO_COMMAND
    try:
        stack.start_processes([*PROCESS_NAMES, "expo"] if app else PROCESS_NAMES)
        print_addresses(host, has_app=app)
        supervise_stack(stack)
    finally:
        stack.stop_processes()


if __name__ == "__main__":
    typer.run(start_development)
