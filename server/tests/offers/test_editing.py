from datetime import date
from uuid import uuid4

import pytest

from tests.offers.factories import OfferFactory
from tillfinch.offers import service

OFFER_ID = str(uuid4())
OFFER_URL = f"/moderation/offers/{OFFER_ID}"
OFFER_BODY = {
    "storeName": "Cornerly",
    "title": "300 ₽ off your first order",
    "code": "HELLO300",
    "url": "https://example.com/hello",
    "validUntil": "2999-02-28",
    "active": True,
}


@pytest.fixture
def put_offer(moderator_client):
    return lambda **fields: moderator_client.put(OFFER_URL, json=OFFER_BODY | fields)


def list_public_offers(client):
    return client.get("/offers").json["items"]


def test_replayed_creation_makes_one_offer(put_offer, client):
    put_offer()
    put_offer()

    assert list_public_offers(client) == [OFFER_BODY | {"id": OFFER_ID}]


def test_edit_replaces_the_offer(put_offer, moderator_client):
    put_offer()

    put_offer(title="400 ₽ off", url=None)

    offer = moderator_client.get(OFFER_URL).json
    assert (offer["title"], offer["url"]) == ("400 ₽ off", None)


def test_blank_code_is_stored_as_none(put_offer):
    assert put_offer(code="  ").json["code"] is None


def test_deactivation_hides_the_offer(put_offer, moderator_client, client):
    put_offer()

    moderator_client.patch(OFFER_URL, json={"active": False})

    assert list_public_offers(client) == []


def test_reactivation_shows_the_offer(put_offer, moderator_client, client):
    put_offer(active=False)

    moderator_client.patch(OFFER_URL, json={"active": True})

    assert len(list_public_offers(client)) == 1


def test_moderator_sees_inactive_and_expired_offers(moderator_client):
    OfferFactory(title="Expired", valid_until=date(2020, 1, 1))
    OfferFactory(title="Inactive", active=False)

    items = moderator_client.get("/moderation/offers").json["items"]

    assert [item["title"] for item in items] == ["Inactive", "Expired"]


def test_moderator_list_is_paged(moderator_client):
    OfferFactory.create_batch(21)

    pages = [moderator_client.get(f"/moderation/offers?page={page}").json for page in (1, 2)]

    assert [(len(page["items"]), page["nextPage"]) for page in pages] == [(20, 2), (1, None)]


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"url": "javascript:alert(1)"}, "http:// or https://"),
        ({"url": "tillfinch://wallet"}, "http:// or https://"),
        ({"url": "example.com"}, "http:// or https://"),
        ({"title": " "}, "Describe the offer."),
        ({"title": "я" * 121}, "up to 120 characters"),
        ({"code": "A" * 41}, "up to 40 characters"),
        ({"storeName": ""}, "Enter the store's name."),
    ],
)
def test_invalid_offer_is_refused_with_the_reason(put_offer, fields, expected_reason):
    response = put_offer(**fields)

    assert response.status_code == 422
    assert expected_reason in response.json["error"]["message"]


def test_offer_beyond_the_limit_is_refused(put_offer, client, monkeypatch):
    monkeypatch.setattr(service, "MAX_LIVE_OFFER_COUNT", 1)
    OfferFactory()

    assert put_offer().json["error"]["code"] == "too_many_offers"
    assert len(list_public_offers(client)) == 1


def test_ended_offers_do_not_count_towards_the_limit(put_offer, monkeypatch):
    monkeypatch.setattr(service, "MAX_LIVE_OFFER_COUNT", 1)
    OfferFactory(active=False)
    OfferFactory(valid_until=date(2020, 1, 1))

    assert put_offer().status_code == 200


@pytest.mark.parametrize(
    ("method", "url"),
    [("GET", "/moderation/offers"), ("GET", OFFER_URL), ("PUT", OFFER_URL), ("PATCH", OFFER_URL)],
)
def test_member_is_refused(member_client, method, url):
    assert member_client.open(url, method=method, json=OFFER_BODY).status_code == 403


def test_change_reaches_a_guest_live(put_offer, connect_socket):
    socket = connect_socket()

    put_offer()

    assert [event["name"] for event in socket.get_received()] == ["offersChanged"]
