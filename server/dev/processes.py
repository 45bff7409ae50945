"""Real Redis, Celery and gunicorn processes on loopback, for tests and benchmarks."""

import os
import signal
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager, suppress
from typing import IO, TypeVar

from pydantic import SecretStr

from dev.ports import find_free_port, is_port_open
from tillfinch.config import Settings

WAIT_TIMEOUT_SECONDS = 90

ResultT = TypeVar("ResultT")
Process = subprocess.Popen[bytes]


def wait_until(predicate: Callable[[], ResultT], interval_seconds: float = 0.05) -> ResultT:
    """Poll `predicate` and return its first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} was still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(interval_seconds)
    return result


def kill_process_group(process: Process) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_process(
    arguments: Sequence[str],
    environment: Mapping[str, str] | None = None,
    output: IO[bytes] | None = None,
) -> Iterator[Process]:
    process = subprocess.Popen(
        arguments, env=environment, stdout=output, stderr=output, start_new_session=True
    )
    try:
        yield process
    finally:
        kill_process_group(process)


@contextmanager
def run_redis(port: int | None = None) -> Iterator[str]:
    """Yield the URL of a new, empty Redis server."""
    port = port or find_free_port()
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--logfile", os.devnull]
    with run_process(["redis-server", *options]):
        wait_until(lambda: is_port_open(port))
        yield f"redis://127.0.0.1:{port}"


def build_environment(settings: Settings, **overrides: object) -> dict[str, str]:
    """Return environment variables that give a production process `settings` with `overrides`."""
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in (dict(settings) | overrides).items()
        if value is not None
    }
    return os.environ | variables


def run_celery(environment: Mapping[str, str], *arguments: str) -> AbstractContextManager[Process]:
    """Run, for example, `worker --concurrency 1` or `beat --schedule <path>`."""
    command = [sys.executable, "-m", "celery", "--app", "tillfinch.worker:celery", *arguments]
    return run_process(command, environment)


@contextmanager
def run_gunicorn(
    environment: Mapping[str, str], worker_count: int = 1, output: IO[bytes] | None = None
) -> Iterator[str]:
    """Yield the base URL of a production API server."""
    port = find_free_port()
    command = [sys.executable, "-m", "gunicorn", "--config", "python:tillfinch.gunicorn_config"]
    options = ["--workers", str(worker_count), "--bind", f"127.0.0.1:{port}"]
    with run_process([*command, *options], environment, output):
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"
