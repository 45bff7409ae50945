from concurrent.futures import ThreadPoolExecutor
from itertools import permutations
from uuid import uuid4

import pytest

from tests.factories import UserFactory
from tests.helpers import dump_database
from tillfinch.cards import service

NEXT_DAY = "2027-01-11T12:00:00Z"


@pytest.fixture
def writes(put_card, member_client, card_id):
    return {
        "create": put_card,
        "edit": lambda: put_card(storeName="Cornerly", editedAt=NEXT_DAY),
        "delete": lambda: member_client.delete(f"/cards/{card_id}"),
    }


@pytest.fixture
def record_use(member_client):
    return lambda card_id, used_at: member_client.put(
        f"/cards/{card_id}/last-use", json={"usedAt": used_at}
    )


def test_replayed_creation_makes_one_card(put_card, list_cards):
    first_response = put_card()

    assert put_card().json == first_response.json
    assert list_cards() == [first_response.json]


@pytest.mark.parametrize("order", sorted(set(permutations(["create", "create", "edit"]))))
def test_latest_edit_wins_in_any_order(writes, list_cards, order):
    for name in order:
        writes[name]()

    assert [card["storeName"] for card in list_cards()] == ["Cornerly"]


@pytest.mark.parametrize("order", list(permutations(["create", "edit", "delete"])))
def test_deletion_wins_in_any_order_with_replays(writes, list_cards, order):
    for name in order * 2:
        writes[name]()

    assert list_cards() == []


def test_deletion_wins_over_concurrent_writes(writes, list_cards):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda write: write(), [*writes.values()] * 2))

    assert {response.status_code for response in responses} <= {200, 204, 410}
    assert list_cards() == []


def test_edit_of_a_deleted_card_says_so(writes):
    writes["delete"]()

    response = writes["edit"]()

    assert (response.status_code, response.json["error"]["code"]) == (410, "card_deleted")


def test_deletion_leaves_neither_number_nor_store_in_the_database(writes):
    card = writes["create"]().json
    assert card["number"] in dump_database()

    writes["delete"]()

    assert card["number"] not in dump_database()
    assert card["storeName"] not in dump_database()


def test_account_deletion_removes_cards_and_tombstones(put_card, member_client, member):
    put_card()
    member_client.delete(f"/cards/{uuid4()}")

    member_client.delete("/me")

    assert str(member.id) not in dump_database()


def test_another_member_cannot_read_a_card(put_card, list_cards, create_client):
    put_card()

    assert list_cards(create_client(UserFactory())) == []


def test_another_member_cannot_change_a_card(put_card, list_cards, create_client, card_id):
    card = put_card().json
    other_client = create_client(UserFactory())

    put_card(client=other_client, storeName="Cornerly", editedAt=NEXT_DAY)
    other_client.put(f"/cards/{card_id}/last-use", json={"usedAt": NEXT_DAY})
    other_client.delete(f"/cards/{card_id}")

    assert list_cards() == [card]


def test_guest_has_no_access(client, put_card):
    assert (client.get("/cards").status_code, put_card(client=client).status_code) == (401, 401)


def test_most_recently_used_card_comes_first(put_card, list_cards, record_use, card_id):
    put_card()
    put_card(card_id=uuid4(), storeName="Cornerly", editedAt=NEXT_DAY)

    record_use(card_id, "2027-01-12T12:00:00Z")

    assert [card["storeName"] for card in list_cards()] == ["Greenmart", "Cornerly"]


def test_late_replay_of_an_earlier_use_changes_nothing(put_card, list_cards, record_use, card_id):
    put_card()
    record_use(card_id, "2027-01-12T12:00:00Z")
    cards = list_cards()

    record_use(card_id, NEXT_DAY)

    assert list_cards() == cards


def test_use_of_a_deleted_card_succeeds(writes, record_use, card_id):
    writes["delete"]()

    assert record_use(card_id, NEXT_DAY).status_code == 204


def test_concurrent_creations_stop_at_the_limit(put_card, monkeypatch):
    monkeypatch.setattr(service, "MAX_CARD_COUNT", 2)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: put_card(card_id=uuid4()), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409]


def test_full_wallet_still_accepts_edits(writes, monkeypatch):
    monkeypatch.setattr(service, "MAX_CARD_COUNT", 1)
    writes["create"]()

    assert writes["edit"]().json["storeName"] == "Cornerly"


@pytest.mark.parametrize("name", ["create", "delete"])
def test_change_reaches_the_members_other_phone(writes, connect_socket, member, name):
    socket = connect_socket(member)

    writes[name]()

    [event] = socket.get_received()
    assert (event["name"], event["args"][0]["topic"]) == ("accountChanged", "cards")
