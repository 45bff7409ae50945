"""Follows docs/deployment.md outside the checkout: a wheel, production settings, two processes."""

import subprocess
import sys
from pathlib import Path
from types import SimpleNamespace

import httpx
import pytest
import socketio

from dev.databases import create_database_if_missing, drop_database
from dev.ports import find_free_port, is_port_open
from dev.processes import run_process, run_redis, wait_until

pytestmark = pytest.mark.deployment

SERVER_DIRECTORY = Path(__file__).parents[2]
GTIN = "4600000000015"
EMAIL = "marina@example.com"


@pytest.fixture(scope="module")
def installation_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("installation")
    build_command = ["poetry", "build", "--format", "wheel", "--output", directory]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    subprocess.run([sys.executable, "-m", "venv", directory / "venv"], check=True)
    wheel_path = next(directory.glob("*.whl"))
    subprocess.run([directory / "venv/bin/pip", "install", "--quiet", wheel_path], check=True)
    return directory


@pytest.fixture(scope="module")
def environment(installation_directory, database_url, running_mail_sink):
    deployment_database_url = f"{database_url}_deployment"
    create_database_if_missing(deployment_database_url)
    with run_redis() as redis_url, pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.chdir(installation_directory)
        yield {
            "PATH": str(installation_directory / "venv/bin"),
            "FLASK_APP": "tillfinch.worker",
            "SECRET_KEY": "a-secret-key-for-this-test-deployment",
            "DATABASE_URL": deployment_database_url,
            "REDIS_URL": redis_url,
            "UPLOADS_DIRECTORY": str(installation_directory / "uploads"),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(running_mail_sink.port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "hello@example.com",
        }
    drop_database(deployment_database_url)


@pytest.fixture(scope="module")
def deployment(environment):
    Path("products.csv").write_text(f"gtin,name,ingredients\n{GTIN},Ham,pork and E250\n")
    for arguments in ("db upgrade", "regions add moscow Moscow", "products import products.csv"):
        subprocess.run(["flask", *arguments.split()], env=environment, check=True)
    ports = [find_free_port(), find_free_port()]
    command = ["gunicorn", "--config", "python:tillfinch.gunicorn_config", "--workers", "1"]
    with (
        run_process([*command, "--bind", f"127.0.0.1:{ports[0]}"], environment),
        run_process([*command, "--bind", f"127.0.0.1:{ports[1]}"], environment),
    ):
        wait_until(lambda: all(map(is_port_open, ports)))
        first, second = (
            httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60) for port in ports
        )
        yield SimpleNamespace(first=first, second=second)


@pytest.fixture
def token(deployment, mailbox):
    """The code is requested from one process and verified by the other."""
    deployment.first.post("/auth/code", json={"email": EMAIL})
    verification = {"email": EMAIL, "code": mailbox[-1].subject[:6]}
    return deployment.second.post("/auth/verify", json=verification).json()["token"]


def test_imported_product_is_served(deployment):
    assert deployment.first.get(f"/products/{GTIN}").json()["additiveCodes"] == ["E250"]


def test_token_works_on_either_process(deployment, token):
    response = deployment.first.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_live_update_crosses_processes(deployment, token):
    events = []
    socket = socketio.Client()
    socket.on("productChanged", events.append)
    socket.connect(str(deployment.first.base_url), transports="websocket", wait_timeout=60)
    socket.call("watchProduct", GTIN)

    deployment.second.post(
        "/reviews",
        json={"productId": GTIN, "stars": 4, "text": "", "purchased": False},
        headers={"Authorization": f"Bearer {token}"},
    ).raise_for_status()

    assert wait_until(lambda: events) == [{"gtin": GTIN}]
    socket.disconnect()
