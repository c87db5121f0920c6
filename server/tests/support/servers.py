import threading
from contextlib import contextmanager

import uvicorn
from fastapi import FastAPI

from dev.polling import wait_until


@contextmanager
def serve_router(router):
    """Serve a stand-in's `router` on a free loopback port, and yield its base URL."""
    app = FastAPI()
    app.include_router(router)
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_config=None))
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started, "the stand-in has started")
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        thread.join()
