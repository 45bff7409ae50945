from datetime import date, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories import UserFactory
from tests.offers.factories import OfferFactory
from tillfinch.database import db
from tillfinch.offers import service
from tillfinch.offers.models import SavedOffer


@pytest.fixture
def offer(app):
    return OfferFactory()


def list_saved_ids(client):
    return client.get("/me/saved-offers").json["offerIds"]


def test_guest_sees_offers_that_end_first_at_the_top(client):
    OfferFactory(title="Later", valid_until=date(2999, 2, 1))
    OfferFactory(title="Sooner", valid_until=date(2999, 1, 1))

    assert [item["title"] for item in client.get("/offers").json["items"]] == ["Sooner", "Later"]


def test_inactive_offer_is_hidden(client):
    OfferFactory(active=False)

    assert client.get("/offers").json["items"] == []


@pytest.mark.parametrize(
    ("server_time", "today", "expected_count"),
    [
        pytest.param("2027-01-31T23:59:59Z", None, 1, id="last second in UTC"),
        pytest.param("2027-02-01T00:00:00Z", None, 0, id="next day in UTC"),
        pytest.param("2027-01-31T20:59:59Z", "2027-01-31", 1, id="last second in Moscow"),
        pytest.param("2027-01-31T21:00:00Z", "2027-02-01", 0, id="next day in Moscow"),
        pytest.param("2027-02-01T11:59:59Z", "2027-01-31", 1, id="last second in UTC-12"),
        pytest.param("2027-02-01T12:00:00Z", "2027-01-31", 0, id="date that has ended everywhere"),
    ],
)
def test_offer_is_visible_on_its_last_day_and_gone_the_next(
    client, monkeypatch, server_time, today, expected_count
):
    OfferFactory(valid_until=date(2027, 1, 31))
    monkeypatch.setattr(service, "get_utc_now", lambda: datetime.fromisoformat(server_time))

    response = client.get("/offers", query_string={"today": today})

    assert len(response.json["items"]) == expected_count


def test_saving_twice_saves_once(member_client, offer):
    responses = [member_client.put(f"/me/saved-offers/{offer.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_saved_ids(member_client) == [str(offer.id)]


def test_unsaving_twice_succeeds(member_client, offer):
    member_client.put(f"/me/saved-offers/{offer.id}")

    responses = [member_client.delete(f"/me/saved-offers/{offer.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_saved_ids(member_client) == []


def test_saved_offers_are_per_member(member_client, create_client, offer):
    other_client = create_client(UserFactory())
    member_client.put(f"/me/saved-offers/{offer.id}")

    other_client.delete(f"/me/saved-offers/{offer.id}")

    assert (list_saved_ids(member_client), list_saved_ids(other_client)) == ([str(offer.id)], [])


@pytest.mark.parametrize("fields", [{"active": False}, {"valid_until": date(2020, 1, 1)}])
def test_late_save_of_an_ended_offer_succeeds_and_stays_hidden(member_client, fields):
    response = member_client.put(f"/me/saved-offers/{OfferFactory(**fields).id}")

    assert (response.status_code, list_saved_ids(member_client)) == (204, [])


def test_unknown_offer_cannot_be_saved(member_client):
    assert member_client.put(f"/me/saved-offers/{uuid4()}").status_code == 404


def test_guest_cannot_save(client, offer):
    assert client.put(f"/me/saved-offers/{offer.id}").status_code == 401


def test_save_reaches_the_members_other_phone(member_client, member, connect_socket, offer):
    socket = connect_socket(member)

    member_client.put(f"/me/saved-offers/{offer.id}")

    assert [event["args"][0]["topic"] for event in socket.get_received()] == ["savedOffers"]


def test_account_deletion_removes_saved_offers(member_client, offer):
    member_client.put(f"/me/saved-offers/{offer.id}")

    member_client.delete("/me")

    assert db.session.scalars(select(SavedOffer)).all() == []
