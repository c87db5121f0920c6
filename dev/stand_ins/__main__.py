import typer
import uvicorn

from dev.stand_ins.app import create_app


def serve_stand_ins(host: str, port: int) -> None:
    uvicorn.run(
        create_app(), host=host, port=port, log_level="warning", timeout_graceful_shutdown=1
    )


if __name__ == "__main__":
    typer.run(serve_stand_ins)
