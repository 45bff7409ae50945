"""Writes that overlap the deletion of their account."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from flask import g
from sqlalchemy import text

from dev.processes import wait_until
from tests.access.route_table import GUEST, MODERATOR, ROUTES
from tests.receipts.factories import create_receipt, upload_photo
from tillfinch.database import db
from tillfinch.uploads import service as uploads_service
from tillfinch.uploads.images import convert_to_jpegs

WRITE_ROUTES = [
    name
    for name, route in ROUTES.items()
    if route.access != GUEST and not name.startswith("GET") and name != "DELETE /me"
]
SELECT_WAITING_LOCKS = text("""
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'
""")


def has_waiting_request():
    with db.engine.connect() as connection:
        return len(connection.execute(SELECT_WAITING_LOCKS).all()) > 0


@pytest.fixture
def delete_account_before_view(app, monkeypatch, create_client):
    """Sends `DELETE /me` on another thread once the next write has been authenticated."""
    deletions = []

    def start_deletion():
        if not deletions:
            deletions.append(executor.submit(create_client(g.user).delete, "/me"))
            wait_until(has_waiting_request)

    def register():
        functions = [*app.before_request_funcs[None], start_deletion]
        monkeypatch.setitem(app.before_request_funcs, None, functions)
        return deletions

    with ThreadPoolExecutor(1) as executor:
        yield register


@pytest.mark.parametrize("route_name", WRITE_ROUTES)
def test_neither_the_write_nor_the_deletion_fails_on_the_server(
    member, moderator, create_client, send_request, delete_account_before_view, route_name
):
    client = create_client(moderator if ROUTES[route_name].access == MODERATOR else member)
    client.environ_base["HTTP_WRITE_SEQUENCE"] = "phone:1"
    deletions = delete_account_before_view()

    assert send_request(client, route_name).status_code < 500
    assert deletions[0].result().status_code == 204


def test_upload_answers_401_if_the_account_is_deleted_during_the_conversion(
    member_client, monkeypatch
):
    receipt_url = create_receipt(member_client)

    def delete_account_and_convert(content, max_sides):
        member_client.delete("/me")
        return convert_to_jpegs(content, max_sides)

    monkeypatch.setattr(uploads_service, "convert_to_jpegs", delete_account_and_convert)

    response = upload_photo(member_client, receipt_url)

    assert (response.status_code, response.json["error"]["code"]) == (401, "account_deleted")
