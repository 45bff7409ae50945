import json
import re

import pytest

from dev.export_openapi import OPENAPI_PATH
from tests.access.route_table import GUEST, MODERATOR, ROUTES
from tests.factories import UserFactory

OWNER_READ_ROUTES = (
    "GET /me",
    "GET /cards",
    "GET /me/saved-offers",
    "GET /receipts/{id}",
    "GET /receipts/{id}/photo",
)

for_each_route = pytest.mark.parametrize("route_name", ROUTES)


def get_success_statuses(route_name):
    """The sign-in code in the route table is a guess, so its refusal is the normal answer."""
    return {400} if route_name == "POST /auth/verify" else {200, 204}


def list_documented_routes():
    paths = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]
    return {
        f"{method.upper()} {path}" for path, operations in paths.items() for method in operations
    }


def test_route_table_covers_every_documented_route():
    assert set(ROUTES) == list_documented_routes()


def test_every_served_route_is_documented(app):
    served_routes = {
        f"{method} {re.sub('<(.+?)>', lambda match: '{' + match[1] + '}', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert served_routes == list_documented_routes()


@for_each_route
def test_guest_reaches_guest_routes_only(client, send_request, route_name):
    is_allowed = ROUTES[route_name].access == GUEST

    status = send_request(client, route_name).status_code

    assert status in (get_success_statuses(route_name) if is_allowed else {401})


@for_each_route
def test_member_reaches_all_but_moderator_routes(member_client, send_request, route_name):
    is_allowed = ROUTES[route_name].access != MODERATOR

    status = send_request(member_client, route_name).status_code

    assert status in (get_success_statuses(route_name) if is_allowed else {403})


@for_each_route
def test_another_member_neither_sees_nor_changes_private_records(
    member, member_client, create_client, send_request, route_name
):
    def read_owner_records():
        own_reviews = send_request(member_client, "GET /me/reviews").json["items"]
        bodies = [send_request(member_client, name).data for name in OWNER_READ_ROUTES]
        return bodies, [item["review"] for item in own_reviews]

    records_before = read_owner_records()

    response = send_request(create_client(UserFactory()), route_name)

    assert b"owner-secret" not in response.data
    assert member.email.encode() not in response.data
    assert response.data != send_request(member_client, "GET /receipts/{id}/photo").data
    assert read_owner_records() == records_before


@pytest.mark.parametrize("route_name", OWNER_READ_ROUTES)
def test_no_cache_may_store_a_private_record(member_client, send_request, route_name):
    assert send_request(member_client, route_name).cache_control.no_store


@for_each_route
def test_moderator_reaches_moderator_routes_but_no_private_record(
    member, moderator_client, send_request, route_name
):
    response = send_request(moderator_client, route_name)

    assert response.status_code < 300 or ROUTES[route_name].access != MODERATOR
    assert b"owner-secret" not in response.data
    assert member.email.encode() not in response.data
