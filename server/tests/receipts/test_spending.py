from datetime import date

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from tests.factories import UserFactory
from tests.receipts.factories import add_item, create_receipt
from tillfinch.database import db
from tillfinch.receipts.spending import get_spending, list_month_totals

amounts = st.one_of(st.integers(0, 5), st.integers(0, 10**10))
item_fields = st.fixed_dictionaries(
    {"sumMinor": amounts, "category": st.sampled_from(["bakery", "pets", "baby", "uncategorised"])}
)
receipt_fields = st.fixed_dictionaries(
    {
        "totalMinor": amounts,
        "opType": st.sampled_from([1, 1, 1, 2, 3, 4]),
        "items": st.lists(item_fields, max_size=4),
    }
)


def request_spending(client, month="2024-01", **query):
    return client.get("/spending", query_string={"month": month, **query}).json


def request_category_items(client, category):
    query = {"month": "2024-01", "category": category}
    return client.get("/spending/items", query_string=query).json["items"]


def get_shares(spending):
    return [tuple(share.values()) for share in spending["categories"]]


@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(receipts=st.lists(receipt_fields, max_size=4))
@example(receipts=[])
def test_categories_add_up_to_the_total_and_shares_to_100(create_client, receipts):
    client = create_client(UserFactory())
    for fields in receipts:
        create_receipt(client, **fields)

    spending = request_spending(client)

    total_minor = sum(fields["totalMinor"] for fields in receipts if fields["opType"] == 1)
    refund_minor = sum(fields["totalMinor"] for fields in receipts if fields["opType"] == 2)
    shares = spending["categories"]
    assert (spending["totalMinor"], spending["netMinor"]) == (
        total_minor,
        total_minor - refund_minor,
    )
    assert sum(share["amountMinor"] for share in shares) == total_minor
    assert sum(share["sharePercent"] for share in shares) == (100 if total_minor else 0)
    for share in shares:
        items = request_category_items(client, share["category"])
        assert sum(item["amountMinor"] for item in items) == share["amountMinor"]


def test_a_shortfall_and_a_receipt_without_items_are_uncategorised(member_client):
    create_receipt(member_client, totalMinor=700, items=[{"sumMinor": 600, "category": "pets"}])
    create_receipt(member_client, totalMinor=300)

    assert get_shares(request_spending(member_client)) == [
        ("pets", 600, 60),
        ("uncategorised", 400, 40),
    ]


def test_a_discount_is_prorated_over_the_categories(member_client):
    items = [{"sumMinor": 400, "category": "baby"}, {"sumMinor": 600, "category": "pets"}]
    create_receipt(member_client, totalMinor=900, items=items)

    assert get_shares(request_spending(member_client)) == [("pets", 540, 60), ("baby", 360, 40)]


def test_a_corrected_category_moves_the_amount(member_client):
    item_url = add_item(
        member_client, create_receipt(member_client), sumMinor=30000, category="pets"
    )

    member_client.patch(item_url, json={"category": "baby"})

    assert get_shares(request_spending(member_client)) == [("baby", 30000, 100)]


def test_deleted_receipts_and_other_members_are_not_counted(member_client, create_client):
    member_client.delete(create_receipt(member_client, items=[{"category": "pets"}]))
    create_receipt(create_client(UserFactory()), items=[{"category": "pets"}])

    spending = request_spending(member_client)

    assert (spending["totalMinor"], spending["receiptCount"], spending["categories"]) == (0, 0, [])
    assert request_category_items(member_client, "pets") == []


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "UTC", "Pacific/Pago_Pago"])
def test_a_receipt_from_2350_on_the_31st_stays_in_its_month(member, member_client, time_zone):
    create_receipt(member_client, purchasedAt="2024-01-31T23:50:00", totalMinor=100)
    create_receipt(member_client, purchasedAt="2024-02-01T00:00:00", totalMinor=7)
    db.session.execute(text("SELECT set_config('TimeZone', :name, true)"), {"name": time_zone})

    totals = [(total.month, total.total_minor) for total in list_month_totals(member.id)]

    assert totals == [("2024-02", 7), ("2024-01", 100)]
    assert get_spending(member.id, "2024-01", date(2024, 2, 1)).total_minor == 100


@pytest.mark.parametrize(
    ("today", "expected_comparison"),
    [
        ("2024-03-10", ("2024-02-10", False, 1000, -8)),
        ("2024-03-30", ("2024-02-29", True, 1600, -43)),
        ("2024-05-02", ("2024-02-29", True, 1600, -43)),
    ],
)
def test_a_month_is_compared_with_the_same_point_of_the_previous_one(
    member_client, today, expected_comparison
):
    create_receipt(member_client, purchasedAt="2024-02-10T23:59:59", totalMinor=1000)
    create_receipt(member_client, purchasedAt="2024-02-11T00:00:00", totalMinor=600)
    create_receipt(member_client, purchasedAt="2024-03-02T09:00:00", totalMinor=920)

    comparison = request_spending(member_client, "2024-03", today=today)["comparison"]

    assert tuple(comparison.values()) == expected_comparison


def test_there_is_no_comparison_with_an_empty_month(member_client):
    create_receipt(member_client)

    assert request_spending(member_client)["comparison"] is None


def test_a_category_lists_its_largest_items_first(member_client):
    items = [
        {"name": "Litter", "sumMinor": 100, "category": "pets"},
        {"name": "Cat food", "sumMinor": 900, "category": "pets"},
        {"name": "Nappies", "sumMinor": 500, "category": "baby"},
    ]
    create_receipt(member_client, items=items)

    names = [item["name"] for item in request_category_items(member_client, "pets")]

    assert names == ["Cat food", "Litter"]


@pytest.mark.parametrize("month", ["2024-13", "2024-1", "0000-01", "January"])
def test_an_invalid_month_is_refused(member_client, month):
    assert member_client.get("/spending", query_string={"month": month}).status_code == 422
