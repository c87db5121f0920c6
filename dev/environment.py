"""The settings that point the server at the stand-ins."""

import os
import secrets
import socket
from dataclasses import dataclass
from pathlib import Path

from dev.databases import Storage
from dev.paths import ROOT_DIRECTORY, SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"


@dataclass(frozen=True)
class Ports:
    api: int
    stand_ins: int
    identity: int
    smtp: int
    app: int

    @property
    def stand_ins_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.stand_ins}"


DEVELOPMENT_PORTS = Ports(api=8000, stand_ins=8900, identity=8901, smtp=8925, app=8081)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        port: int = server.getsockname()[1]
        return port


def find_free_ports() -> Ports:
    ports: set[int] = set()
    while len(ports) < 5:
        ports.add(find_free_port())
    return Ports(*ports)


def load_secret(state_directory: Path, name: str) -> str:
    """Return a random secret that survives a restart, so that sessions do too."""
    path = state_directory / f"{name}.secret"
    if not path.exists():
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def build_environment(
    storage: Storage, ports: Ports, state_directory: Path, *, public_host: str = LOOPBACK_HOST
) -> dict[str, str]:
    """Return the variables of every process. `public_host` is the host that the app connects to."""
    stand_ins_url = ports.stand_ins_url
    app_hosts = sorted({"localhost", LOOPBACK_HOST, public_host})
    return {
        **storage.to_environment(),
        "PYTHONPATH": os.pathsep.join([str(ROOT_DIRECTORY), str(SERVER_DIRECTORY)]),
        "JWT_SECRET": load_secret(state_directory, "jwt"),
        "CORS_ORIGINS": ",".join(f"http://{host}:{ports.app}" for host in app_hosts),
        "PUSH_GATEWAY_URL": f"{stand_ins_url}/push",
        "PUSH_IOS_TOPIC": "app.wickline",
        "CHAT_BRIDGE_URL": f"{stand_ins_url}/chat/messages",
        "CHAT_BRIDGE_SECRET": load_secret(state_directory, "chat-bridge"),
        "CHAT_NAME": "the Wickline chat",
        "STORE_ENTITLEMENTS_URL": f"{stand_ins_url}/store/entitlements",
        "STORE_API_KEY": load_secret(state_directory, "store"),
        "OIDC_ISSUER": f"http://{public_host}:{ports.identity}",
        "OIDC_CLIENT_ID": "wickline",
        "OIDC_PROVIDER_NAME": "Test ID",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(ports.smtp),
        "SMTP_START_TLS": "false",
        "MAIL_SENDER": "Wickline <no-reply@example.com>",
        "DEV_API_URL": f"http://{LOOPBACK_HOST}:{ports.api}",
        "DEV_STATE_DIR": str(state_directory),
    }
