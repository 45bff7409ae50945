"""One production API process, with PostgreSQL, Redis and SMTP behind proxies that can be cut."""

import subprocess
import sys
import time
from contextlib import contextmanager
from types import SimpleNamespace
from urllib.parse import urlsplit

import httpx
import pytest
import socketio
from sqlalchemy import make_url

from dev.ports import find_free_port
from dev.processes import build_environment, run_gunicorn, run_redis, wait_until
from tests.factories import ProductFactory
from tests.system.tcp_proxy import TcpProxy
from tillfinch.auth.tokens import issue_token
from tillfinch.connections import MAX_UNCHECKED_IDLE_SECONDS

# The app's own timeout: an answer that takes longer never reaches the user.
CLIENT_TIMEOUT_SECONDS = 10


def replace_port(database_url, port):
    url = make_url(database_url).set(host="127.0.0.1", port=port)
    return url.render_as_string(hide_password=False)


@pytest.fixture(scope="module")
def deployment(migrated_app, database_url, running_mail_sink):
    url = make_url(database_url)
    with run_redis() as redis_url:
        postgres = TcpProxy((url.host or "127.0.0.1", url.port or 5432))
        redis = TcpProxy(("127.0.0.1", urlsplit(redis_url).port))
        smtp = TcpProxy(("127.0.0.1", running_mail_sink.port))
        for proxy in (postgres, redis, smtp):
            proxy.start()
        environment = build_environment(
            migrated_app.config["SETTINGS"],
            database_url=replace_port(database_url, postgres.port),
            redis_url=f"redis://127.0.0.1:{redis.port}",
            mail_port=smtp.port,
            receipt_lookup_url=f"http://127.0.0.1:{find_free_port()}",
        )
        with run_gunicorn(environment) as base_url:
            httpx.get(f"{base_url}/health", timeout=60)
            yield SimpleNamespace(base_url=base_url, postgres=postgres, redis=redis, smtp=smtp)
        for proxy in (postgres, redis, smtp):
            proxy.stop()


@pytest.fixture
def api(deployment, member):
    headers = {"Authorization": f"Bearer {issue_token(member)}"}
    with httpx.Client(
        base_url=deployment.base_url, headers=headers, timeout=CLIENT_TIMEOUT_SECONDS
    ) as client:
        yield client


@contextmanager
def cut_connection(proxy):
    proxy.stop()
    try:
        yield
    finally:
        proxy.start()


def request_code(api):
    return api.post("/auth/code", json={"email": "marina@example.com"})


def test_postgres_outage_gives_503_and_recovers(deployment, api):
    with cut_connection(deployment.postgres):
        response = api.get("/me")

    assert (response.status_code, response.json()["error"]["code"]) == (503, "unavailable")
    assert api.get("/me").status_code == 200


def test_connection_that_died_while_idle_is_replaced_unnoticed(deployment, api):
    api.get("/me")
    with cut_connection(deployment.postgres):
        time.sleep(MAX_UNCHECKED_IDLE_SECONDS)

    assert api.get("/me").status_code == 200


def test_smtp_outage_gives_503_and_recovers(deployment, api):
    with cut_connection(deployment.smtp):
        response = request_code(api)

    assert (response.status_code, response.json()["error"]["code"]) == (503, "mail_unavailable")
    assert request_code(api).status_code == 204


def test_product_reads_survive_a_redis_outage(deployment, api):
    product = ProductFactory()

    with cut_connection(deployment.redis):
        assert api.get(f"/products/{product.id}").status_code == 200


def test_writes_survive_a_redis_outage(deployment, api):
    with cut_connection(deployment.redis):
        assert api.patch("/me", json={"displayName": "Marina"}).status_code == 200


def test_sign_in_survives_a_redis_outage(deployment, api):
    with cut_connection(deployment.redis):
        assert request_code(api).status_code == 204


def test_live_updates_resume_after_a_redis_outage(deployment, api, member, app):
    events = []
    socket = socketio.Client()
    socket.on("accountChanged", events.append)
    socket.connect(deployment.base_url, auth={"token": issue_token(member)}, transports="websocket")
    with cut_connection(deployment.redis):
        api.get("/health")
    publisher = socketio.RedisManager(
        f"redis://127.0.0.1:{deployment.redis.port}", channel="tillfinch", write_only=True
    )

    def publish_and_get_events():
        publisher.emit("accountChanged", {"topic": "cards"}, room=f"account:{member.id}")
        return events

    assert wait_until(publish_and_get_events)[0] == {"topic": "cards"}
    socket.disconnect()


def test_command_names_database_url_in_one_line_if_postgres_is_down(migrated_app, database_url):
    environment = build_environment(
        migrated_app.config["SETTINGS"],
        database_url=replace_port(database_url, find_free_port()),
        redis_url=f"redis://127.0.0.1:{find_free_port()}",
    )
    command = [sys.executable, "-m", "flask", "--app", "tillfinch.worker", "db", "upgrade"]

    result = subprocess.run(command, env=environment, capture_output=True, text=True)

    assert len(result.stderr.splitlines()) == 1
    assert "check DATABASE_URL" in result.stderr
