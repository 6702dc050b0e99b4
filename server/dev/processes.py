"""Runs the development server's processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

import httpx2

SERVER_DIRECTORY = Path(__file__).parent.parent
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} stayed false for {timeout_seconds} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


def is_healthy(api_url: str) -> bool:
    try:
        return httpx2.get(f"{api_url}/health", trust_env=False).is_success
    except httpx2.TransportError:
        return False


def start_process(
    command: str, environment: Mapping[str, str], stderr: int | None = None
) -> subprocess.Popen[bytes]:
    """Start `python -m dev <command>`."""
    return subprocess.Popen(
        [sys.executable, "-m", "dev", command],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "HOST": "127.0.0.1", **environment},
        stdout=subprocess.DEVNULL,
        stderr=stderr,
    )


def kill_process(process: subprocess.Popen[bytes]) -> None:
    process.kill()
    process.wait()


@contextmanager
def run_api(environment: Mapping[str, str]) -> Iterator[tuple[httpx2.Client, int]]:
    """Yield a client of a new API process, and the process's id."""
    port = find_free_port()
    api_url = f"http://127.0.0.1:{port}"
    process = start_process("api", {**environment, "PORT": str(port)})
    try:
        wait_until(lambda: is_healthy(api_url))
        with httpx2.Client(base_url=api_url, timeout=60, trust_env=False) as http:
            yield http, process.pid
    finally:
        kill_process(process)
