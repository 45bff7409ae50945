from uuid import uuid4

import pytest

from tests.factories import ProductFactory, UserFactory
from tests.receipts.documents import build_line
from tests.receipts.factories import add_item, create_receipt, get_items
from tillfinch.categories import Category
from tillfinch.products.models import ProductStatus


def edit_first_item(client, receipt_url, **changes):
    item_id = get_items(client, receipt_url)[0]["id"]
    return client.patch(f"{receipt_url}/items/{item_id}", json=changes)


def test_an_entered_item_gets_a_category_and_a_unit_price(member_client):
    item = {"name": "Бананы", "qty": 1.14, "sumMinor": 15949}

    receipt = member_client.get(create_receipt(member_client, items=[item])).json

    assert receipt["state"] == "itemized"
    assert receipt["unitemizedMinor"] == 30000 - 15949
    assert receipt["items"][0]["category"] == "fruit_vegetables"
    assert receipt["items"][0]["priceMinor"] == 13990


def test_a_quantity_may_have_any_number_of_trailing_zeros(member_client):
    receipt_url = create_receipt(member_client, items=[{"qty": "2." + "0" * 20_000}])

    assert get_items(member_client, receipt_url)[0]["qty"] == 2


def test_a_replayed_item_is_added_once(member_client):
    item = {"id": str(uuid4())}

    assert len(get_items(member_client, create_receipt(member_client, items=[item, item]))) == 1


@pytest.mark.parametrize(
    "changes",
    [{"name": " "}, {"qty": 0}, {"qty": 0.0000001}, {"sumMinor": -1}, {"category": "toys"}],
)
def test_an_invalid_edit_is_refused(member_client, changes):
    receipt_url = create_receipt(member_client, items=[{}])

    assert edit_first_item(member_client, receipt_url, **changes).status_code == 422


def test_a_larger_sum_is_reported_as_a_discount(member_client):
    receipt_url = create_receipt(member_client, totalMinor=30000, items=[{}])

    edit_first_item(member_client, receipt_url, sumMinor=32000, qty=2)

    receipt = member_client.get(receipt_url).json
    assert (receipt["discountMinor"], receipt["items"][0]["priceMinor"]) == (2000, 16000)


def test_deleting_the_last_item_returns_the_receipt_to_parsed(member_client):
    receipt_url = create_receipt(member_client)
    item_url = add_item(member_client, receipt_url)

    statuses = [member_client.delete(item_url).status_code for _ in range(2)]

    assert statuses == [204, 204]
    receipt = member_client.get(receipt_url).json
    assert (receipt["state"], receipt["itemCount"]) == ("parsed", 0)


def test_another_member_cannot_edit_an_item(member_client, create_client):
    item_url = add_item(member_client, create_receipt(member_client))

    assert create_client(UserFactory()).patch(item_url, json={"name": "X"}).status_code == 404


def test_a_correction_is_applied_to_later_receipts(member_client, create_fetched_receipt):
    edit_first_item(member_client, create_fetched_receipt(build_line("Молоко 1л")), category="pets")

    later_url = create_fetched_receipt(build_line("МОЛОКО  1Л"))

    assert get_items(member_client, later_url)[0]["category"] == "pets"


def test_a_correction_is_not_applied_for_another_member(
    member_client, create_client, create_fetched_receipt
):
    edit_first_item(member_client, create_fetched_receipt(build_line("Молоко")), category="pets")
    other_client = create_client(UserFactory())

    other_url = create_fetched_receipt(build_line("Молоко"), client=other_client)

    assert get_items(other_client, other_url)[0]["category"] == "dairy_eggs"


def test_a_gtin_links_the_product_whose_category_comes_first(member_client, create_fetched_receipt):
    product = ProductFactory(name="Body milk", category=Category.COSMETICS)

    [item] = get_items(member_client, create_fetched_receipt(build_line("Молоко", gtin=product.id)))

    assert (item["productId"], item["productName"]) == (product.id, "Body milk")
    assert item["category"] == "cosmetics"


def test_a_product_filed_under_other_leaves_the_category_to_the_name(
    member_client, create_fetched_receipt
):
    line = build_line("Молоко", gtin=ProductFactory(category=Category.OTHER).id)

    assert get_items(member_client, create_fetched_receipt(line))[0]["category"] == "dairy_eggs"


def test_a_correction_of_a_linked_item_is_remembered(member_client, create_fetched_receipt):
    line = build_line(gtin=ProductFactory().id)
    edit_first_item(member_client, create_fetched_receipt(line), category="pets")

    assert get_items(member_client, create_fetched_receipt(line))[0]["category"] == "pets"


def test_a_hidden_product_does_not_show_its_name(member_client, create_fetched_receipt):
    line = build_line(gtin=ProductFactory(status=ProductStatus.HIDDEN).id)

    assert get_items(member_client, create_fetched_receipt(line))[0]["productName"] is None


@pytest.mark.parametrize(("store_name", "is_linked"), [("GREENMART", True), ("Cornerly", False)])
def test_a_picked_product_is_remembered_for_that_store_only(
    member_client, create_fetched_receipt, store_name, is_linked
):
    product = ProductFactory()
    receipt_url = create_fetched_receipt(build_line(), storeName="Greenmart")
    edit_first_item(member_client, receipt_url, productId=product.id)

    later_url = create_fetched_receipt(build_line(), fiscalDrive="2", storeName=store_name)

    assert (get_items(member_client, later_url)[0]["productId"] == product.id) is is_linked


def test_a_pick_made_before_the_store_had_a_name_is_remembered(
    member_client, create_fetched_receipt
):
    product = ProductFactory()
    create_receipt(member_client, items=[{"name": "Kefir", "product": product}])

    later_url = create_fetched_receipt(build_line("Kefir"), storeName="Greenmart")

    assert get_items(member_client, later_url)[0]["productId"] == product.id


def test_picking_a_product_replaces_the_category(member_client):
    receipt_url = create_receipt(member_client, items=[{"category": "pets"}])

    edit_first_item(member_client, receipt_url, productId=ProductFactory().id)

    assert get_items(member_client, receipt_url)[0]["category"] == "dairy_eggs"


def test_unlinking_forgets_the_pick(member_client, create_fetched_receipt):
    receipt_url = create_fetched_receipt(build_line())
    edit_first_item(member_client, receipt_url, productId=ProductFactory().id)

    edit_first_item(member_client, receipt_url, productId=None)

    assert get_items(member_client, receipt_url)[0]["productId"] is None
    assert get_items(member_client, create_fetched_receipt(build_line()))[0]["productId"] is None


def test_a_product_outside_the_catalogue_cannot_be_picked(member_client):
    receipt_url = create_receipt(member_client, items=[{}])

    assert edit_first_item(member_client, receipt_url, productId="4607001770015").status_code == 404
