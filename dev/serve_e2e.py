"""The servers that Playwright tests against: a temporary stack and the dev entry's web export."""

import os
import subprocess
import sys
import tempfile

from dev.databases import get_development_storage
from dev.environment import LOOPBACK_HOST, Ports
from dev.lifecycle import handle_stop_signals, supervise_stack
from dev.prerequisites import require_storage
from dev.stack import start_temporary_stack

# e2e/support/addresses.ts has the same ports.
PORTS = Ports(api=18000, stand_ins=18900, identity=18901, smtp=18925, app=18081)


def export_web_app(output_directory: str) -> None:
    environment = os.environ | {
        "EXPO_OFFLINE": "1",
        "EXPO_NO_TELEMETRY": "1",
        "EXPO_PUBLIC_API_URL": f"http://{LOOPBACK_HOST}:{PORTS.api}",
        "EXPO_PUBLIC_STAND_INS_URL": f"http://{LOOPBACK_HOST}:{PORTS.stand_ins}",
    }
    # Metro caches EXPO_PUBLIC_ values, hence --clear.
    arguments = ["export", "--platform=web", "--clear", f"--output-dir={output_directory}"]
    command = ["npm", "exec", "--workspace=dev/app", "--", "expo", *arguments]
    subprocess.run(command, env=environment, check=True)


def serve_e2e() -> None:
    require_storage(get_development_storage())
    with start_temporary_stack(ports=PORTS) as stack, tempfile.TemporaryDirectory() as directory:
        stack.create_test_logins()
        export_web_app(directory)
        stack.wait_for_history()
        stack.commands["web"] = [sys.executable, "-m", "dev.serve_web", directory, str(PORTS.app)]
        stack.start_process("web")
        supervise_stack(stack)


if __name__ == "__main__":
    with handle_stop_signals():
        serve_e2e()
