"""Serves a web export on loopback, with index.html for the app's own paths."""

from pathlib import Path

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

from dev.environment import LOOPBACK_HOST


def serve_web(export_directory: Path, port: int) -> None:
    app = FastAPI(openapi_url=None)
    app.mount("/", StaticFiles(directory=export_directory))
    app.add_exception_handler(404, lambda *_: FileResponse(export_directory / "index.html"))
    uvicorn.run(app, host=LOOPBACK_HOST, port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(serve_web)
