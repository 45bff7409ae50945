from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from tests.factories import UserFactory
from tests.receipts.factories import build_receipt_body, create_receipt, get_items
from tillfinch.database import db, get_utc_now
from tillfinch.receipts import tasks
from tillfinch.receipts.models import Receipt


def list_receipts(client, month="2024-01", page=1):
    return client.get("/receipts", query_string={"month": month, "page": page}).json


def count_receipts():
    return db.session.scalar(select(func.count(Receipt.id)))


def test_a_new_receipt_is_parsed_and_its_id_derives_from_the_fiscal_numbers(member_client):
    body = build_receipt_body(docNumber="00123", fiscalSign="0456", totalMinor=2_900_000_000)

    assert member_client.post("/receipts", json=body).json == {
        "id": "9999078900001235-123-456",
        "storeName": None,
        "purchasedAt": "2024-01-05T12:30:00",
        "totalMinor": 2_900_000_000,
        "opType": 1,
        "state": "parsed",
        "itemCount": 0,
    }


def test_a_duplicate_with_leading_zeros_returns_the_existing_receipt(member_client):
    create_receipt(member_client, docNumber="7", storeName="Greenmart")

    body = build_receipt_body(docNumber="007", storeName="Cornerly")
    duplicate = member_client.post("/receipts", json=body).json

    assert duplicate["storeName"] == "Greenmart"
    assert count_receipts() == 1


def test_racing_requests_create_one_receipt(member, create_client):
    body = build_receipt_body()
    clients = [create_client(member) for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda client: client.post("/receipts", json=body), clients))

    assert {response.status_code for response in responses} == {200}
    assert count_receipts() == 1


def test_two_members_keep_separate_copies_of_one_receipt(member_client, create_client):
    other_client = create_client(UserFactory())
    receipt_url = create_receipt(member_client, docNumber="7", storeName="Greenmart")
    create_receipt(other_client, docNumber="7")

    other_client.delete(receipt_url)

    assert member_client.get(receipt_url).json["storeName"] == "Greenmart"
    assert other_client.get(receipt_url).status_code == 404


@pytest.mark.parametrize(
    "fields",
    [
        {"purchasedAt": "2024-01-05T12:30:00+03:00"},
        {"purchasedAt": "0001-01-05T12:30:00"},
        {"totalMinor": -1},
        {"totalMinor": 10.5},
        {"fiscalSign": "12a"},
        {"opType": 5},
        {"storeName": " "},
    ],
)
def test_an_invalid_receipt_is_refused(member_client, fields):
    assert member_client.post("/receipts", json=build_receipt_body(**fields)).status_code == 422


def test_a_store_name_is_remembered_for_the_fiscal_drive(member_client):
    member_client.patch(create_receipt(member_client), json={"storeName": " Basket   Lane "})

    assert member_client.get(create_receipt(member_client)).json["storeName"] == "Basket Lane"


def test_a_store_name_is_not_shared_with_another_member(member_client, create_client):
    create_receipt(member_client, storeName="Greenmart")
    other_client = create_client(UserFactory())

    assert other_client.get(create_receipt(other_client)).json["storeName"] is None


def test_the_status_of_a_new_code_holds_the_remembered_store(member_client):
    create_receipt(member_client, fiscalDrive="11", storeName="Greenmart")

    status = member_client.get("/receipts/11-0-0/status").json

    assert status == {"isSaved": False, "storeName": "Greenmart"}


def test_the_status_of_a_stored_receipt_is_saved(member_client):
    assert member_client.get(f"{create_receipt(member_client)}/status").json["isSaved"]


def test_a_month_is_listed_latest_first_in_pages(member_client):
    for day in range(1, 23):
        create_receipt(member_client, purchasedAt=f"2024-01-{day:02}T10:00:00")
    create_receipt(member_client, purchasedAt="2024-02-01T00:00:00")

    pages = [list_receipts(member_client, page=page) for page in (1, 2)]

    days = [int(receipt["purchasedAt"][8:10]) for page in pages for receipt in page["items"]]
    assert days == list(range(22, 0, -1))
    assert [page["nextPage"] for page in pages] == [2, None]


def test_a_deleted_receipt_is_gone_and_the_deletion_can_be_replayed(member_client):
    receipt_url = create_receipt(member_client)

    statuses = [member_client.delete(receipt_url).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert member_client.get(receipt_url).status_code == 404
    assert list_receipts(member_client)["items"] == []


def test_a_restored_receipt_has_its_items(member_client):
    receipt_url = create_receipt(member_client, items=[{"name": "Bread"}])
    member_client.delete(receipt_url)

    member_client.post(f"{receipt_url}/restore")

    assert [item["name"] for item in get_items(member_client, receipt_url)] == ["Bread"]


def test_a_deleted_receipt_that_is_scanned_again_starts_empty(member_client):
    member_client.delete(create_receipt(member_client, docNumber="7", items=[{}]))

    assert get_items(member_client, create_receipt(member_client, docNumber="7")) == []


@pytest.mark.parametrize(("age_days", "expected_status"), [(6, 204), (8, 404)])
def test_a_deleted_receipt_is_purged_after_a_week(member_client, age_days, expected_status):
    receipt_url = create_receipt(member_client)
    db.session.execute(update(Receipt).values(deleted_at=get_utc_now() - timedelta(days=age_days)))
    db.session.commit()

    tasks.purge_deleted_receipts()

    assert member_client.post(f"{receipt_url}/restore").status_code == expected_status
