"""A request whose account is deleted after its token was accepted."""

import pytest
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from tests.access.route_table import GUEST, MODERATOR, ROUTES
from tests.factories import UserFactory
from tillfinch.database import db
from tillfinch.users.models import Role, User

WRITE_ROUTES = [
    name for name, route in ROUTES.items() if route.access != GUEST and not name.startswith("GET")
]


@pytest.fixture
def run_before_view(app, monkeypatch):
    """Registers a function that runs between the access check and the view."""

    def register(function):
        functions = [*app.before_request_funcs[None], function]
        monkeypatch.setitem(app.before_request_funcs, None, functions)

    return register


@pytest.fixture
def create_racing_client(create_client, run_before_view):
    """The account of this client is deleted on another connection during its request."""

    def create(user):
        def delete_user():
            with db.engine.begin() as connection:
                connection.execute(delete(User).filter_by(id=user.id))

        run_before_view(delete_user)
        return create_client(user)

    return create


@pytest.mark.parametrize(
    "route_name",
    [
        "PATCH /me",
        "POST /prices/{priceId}/flags",
        "POST /reviews",
        "POST /reviews/{reviewId}/thanks",
        "POST /receipts",
        "PUT /cards/{cardId}",
        "PUT /me/saved-offers/{offerId}",
        "POST /moderation/{id}/hide",
    ],
)
def test_write_that_refers_to_the_account_answers_401(
    create_racing_client, send_request, route_name
):
    client = create_racing_client(UserFactory(role=Role.MODERATOR))

    response = send_request(client, route_name)

    assert (response.status_code, response.json["error"]["code"]) == (401, "account_deleted")


@pytest.mark.parametrize("headers", [{}, {"HTTP_WRITE_SEQUENCE": "a:1"}], ids=["direct", "queued"])
@pytest.mark.parametrize("route_name", WRITE_ROUTES)
def test_no_write_answers_with_a_server_error(
    member, moderator, create_racing_client, send_request, route_name, headers
):
    client = create_racing_client(moderator if ROUTES[route_name].access == MODERATOR else member)
    client.environ_base.update(headers)

    assert send_request(client, route_name).status_code < 500


def test_violation_is_still_a_server_error_while_the_account_exists(member_client, run_before_view):
    run_before_view(lambda: UserFactory(region="no-such-region"))

    with pytest.raises(IntegrityError):
        member_client.patch("/me", json={"displayName": "Marina"})
