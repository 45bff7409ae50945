"""Real Redis, Celery and gunicorn processes on loopback, for tests that cross processes."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress

from pydantic import SecretStr

from dev.mail_sink import find_free_port

WAIT_TIMEOUT_SECONDS = 90


def wait_until(predicate):
    """Poll `predicate` and return its first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} was still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.05)
    return result


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def kill_process_group(process):
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_process(arguments, environment=None):
    process = subprocess.Popen(arguments, env=environment, start_new_session=True)
    try:
        yield process
    finally:
        kill_process_group(process)


@contextmanager
def run_redis(port=None):
    """Yield the URL of a new, empty Redis server."""
    port = port or find_free_port()
    with run_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]):
        wait_until(lambda: is_port_open(port))
        yield f"redis://127.0.0.1:{port}"


def build_environment(settings, **overrides):
    """Return environment variables that give a production process `settings` with `overrides`."""
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in (dict(settings) | overrides).items()
        if value is not None
    }
    return os.environ | variables


def run_celery(environment, *arguments):
    """Run, for example, `worker --concurrency 1` or `beat --schedule <path>`."""
    command = [sys.executable, "-m", "celery", "--app", "tillfinch.worker:celery", *arguments]
    return run_process(command, environment)


@contextmanager
def run_gunicorn(environment):
    """Yield the base URL of one production API process."""
    port = find_free_port()
    command = [sys.executable, "-m", "gunicorn", "--config", "python:tillfinch.gunicorn_config"]
    with run_process([*command, "--workers", "1", "--bind", f"127.0.0.1:{port}"], environment):
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"
