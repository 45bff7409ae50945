from uuid import uuid4

import pytest


@pytest.fixture
def card_id():
    return str(uuid4())


@pytest.fixture
def put_card(member_client, card_id):
    def put(*, client=member_client, card_id=card_id, **fields):
        body = {
            "storeName": "Greenmart",
            "number": "2900000148215",
            "format": "EAN13",
            "color": "#1C6B48",
            "editedAt": "2027-01-10T12:00:00Z",
        }
        return client.put(f"/cards/{card_id}", json=body | fields)

    return put


@pytest.fixture
def list_cards(member_client):
    return lambda client=member_client: client.get("/cards").json["items"]
