import pytest

from tests.access.records import create_records, send_route_request
from tests.factories import UserFactory


@pytest.fixture
def send_request(member_client, moderator_client, create_client):
    """Gives `member` a record of every kind, and returns a function that calls a route on them."""
    values = create_records(member_client, create_client(UserFactory()), moderator_client)
    values["marker"] = "new"
    return lambda client, route_name: send_route_request(client, route_name, values)
