from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories import create_gtin
from tests.prices.factories import PriceEntryFactory, StoreFactory
from tillfinch.database import db
from tillfinch.prices import dates
from tillfinch.prices.dates import get_today
from tillfinch.prices.models import PriceEntry, PriceStatus


@pytest.fixture
def post_price(member_client, gtin):
    def post(amount_minor=10000, *, client=member_client, **fields):
        body = {
            "id": str(uuid4()),
            "productId": gtin,
            "region": "moscow",
            "storeName": "Basket Lane",
            "amountMinor": amount_minor,
            "observedAt": str(get_today()),
        }
        return client.post("/prices", json=body | fields)

    return post


@pytest.fixture
def create_own_entry(member, gtin):
    def create(**fields):
        return PriceEntryFactory(gtin=gtin, user_id=member.id, store__name="Basket Lane", **fields)

    return create


def list_stored_amounts():
    return sorted(db.session.scalars(select(PriceEntry.amount_minor)))


def test_saved_price_appears_in_the_comparison(post_price, client, gtin):
    post_price(8990)

    [item] = client.get(f"/products/{gtin}/prices?region=moscow").json["items"]
    assert (item["store"]["name"], item["amountMinor"]) == ("Basket Lane", 8990)


def test_first_price_is_never_an_outlier(post_price):
    assert post_price(99_000_000).json["status"] == "visible"


@pytest.mark.parametrize(
    ("amount_minor", "expected_status"),
    [(50000, "visible"), (50001, "flagged"), (2000, "visible"), (1999, "flagged")],
)
def test_flags_beyond_five_times_or_a_fifth(post_price, gtin, amount_minor, expected_status):
    PriceEntryFactory(gtin=gtin, amount_minor=10000)

    assert post_price(amount_minor).json["status"] == expected_status


def test_outlier_baseline_ignores_other_regions(post_price, gtin):
    PriceEntryFactory(gtin=gtin, amount_minor=100, store__region_id="kazan")

    assert post_price(10000).json["status"] == "visible"


def test_outlier_baseline_excludes_the_replaced_price(post_price, gtin):
    PriceEntryFactory(gtin=gtin, amount_minor=10000)
    post_price(50000)

    assert post_price(60000).json["flagReason"] == "outlier"


def test_second_price_for_a_store_and_day_replaces_the_first(post_price):
    post_price(10000)
    post_price(12000)

    assert list_stored_amounts() == [12000]


def test_prices_of_other_days_stores_and_members_are_kept(post_price, moderator_client):
    post_price(100)
    post_price(101, observedAt=str(get_today() - timedelta(1)))
    post_price(102, storeName="Cornerly")
    post_price(103, client=moderator_client)

    assert list_stored_amounts() == [100, 101, 102, 103]


def test_concurrent_prices_for_a_new_store_leave_one_entry(post_price):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(post_price, range(100, 108)))

    assert {response.status_code for response in responses} == {200}
    assert len(list_stored_amounts()) == 1


def test_replay_returns_the_same_entry(post_price):
    price_id = str(uuid4())

    assert post_price(id=price_id).json == post_price(id=price_id).json
    assert list_stored_amounts() == [10000]


def test_replay_does_not_undo_hiding(post_price, create_own_entry):
    entry = create_own_entry(status=PriceStatus.HIDDEN)

    assert post_price(id=str(entry.id)).json["status"] == "hidden"


def test_id_of_another_members_price_is_refused(post_price, gtin):
    assert post_price(id=str(PriceEntryFactory(gtin=gtin).id)).status_code == 409


def test_repeating_an_amount_keeps_the_entry_and_so_its_flags(post_price):
    assert post_price().json["id"] == post_price().json["id"]


def test_author_can_correct_an_outlier(post_price, gtin):
    PriceEntryFactory(gtin=gtin, amount_minor=10000)
    post_price(90000)

    assert post_price(9000).json["status"] == "visible"


@pytest.mark.parametrize("status", [PriceStatus.HIDDEN, PriceStatus.FLAGGED])
def test_replacing_a_hidden_or_reported_price_is_flagged(post_price, create_own_entry, status):
    create_own_entry(status=status)

    assert post_price(11000).json["status"] == "flagged"


def test_replacing_a_hidden_price_twice_is_still_flagged(post_price, create_own_entry):
    create_own_entry(status=PriceStatus.HIDDEN)
    post_price(10000)

    assert post_price(12000).json["status"] == "flagged"


@pytest.mark.parametrize(
    ("utc_hour", "observed_at", "expected_status"),
    [(12, "2027-01-11", 200), (10, "2027-01-11", 200), (9, "2027-01-11", 422)],
    ids=["midnight in UTC+12", "midnight in UTC+14", "tomorrow everywhere"],
)
def test_date_may_be_today_anywhere(
    post_price, monkeypatch, utc_hour, observed_at, expected_status
):
    monkeypatch.setattr(dates, "get_utc_now", lambda: datetime(2027, 1, 10, utc_hour, tzinfo=UTC))

    assert post_price(observedAt=observed_at).status_code == expected_status


def test_price_dated_ahead_of_utc_counts_at_once(post_price, client, gtin, monkeypatch):
    monkeypatch.setattr(dates, "get_utc_now", lambda: datetime(2027, 1, 10, 13, tzinfo=UTC))
    post_price(8990, observedAt="2027-01-11")

    assert client.get(f"/products/{gtin}?region=moscow").json["avgPrice"] == 8990


@pytest.mark.parametrize("typed_name", ["basket lane", "  BASKET   LANE ", "BasketLane"])
def test_typed_name_matches_a_store_in_any_case_and_spacing(post_price, typed_name):
    store = StoreFactory(name="Basket Lane")

    assert post_price(storeName=typed_name).json["store"]["id"] == str(store.id)


def test_typed_name_does_not_match_a_store_of_another_region(post_price):
    store = StoreFactory(name="Basket Lane", region_id="kazan")

    assert post_price().json["store"]["id"] != str(store.id)


@pytest.mark.parametrize(
    "fields",
    [
        {"amountMinor": 0},
        {"amountMinor": 89.9},
        {"amountMinor": 10**19},
        {"storeName": " . "},
        {"storeName": "x" * 101},
        {"region": "atlantis"},
    ],
)
def test_invalid_submission_is_refused(post_price, fields):
    assert post_price(**fields).status_code == 422
    assert list_stored_amounts() == []


def test_unknown_product_is_not_found(post_price):
    assert post_price(productId=create_gtin(999_999)).status_code == 404


def test_watchers_of_the_product_are_notified(post_price, gtin, connect_socket):
    socket = connect_socket()
    socket.emit("watchProduct", gtin)

    post_price()

    assert [event["name"] for event in socket.get_received()] == ["productChanged"]


def test_moderators_are_notified_of_an_outlier(post_price, gtin, connect_socket, moderator):
    PriceEntryFactory(gtin=gtin, amount_minor=10000)
    socket = connect_socket(moderator)

    post_price(90000)

    assert [event["name"] for event in socket.get_received()] == ["moderationChanged"]


def test_account_deletion_keeps_the_price_without_its_author(post_price, member_client):
    post_price()

    member_client.delete("/me")

    assert db.session.scalars(select(PriceEntry.user_id)).all() == [None]
