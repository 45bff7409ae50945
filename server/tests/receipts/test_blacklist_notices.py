import pytest

from tests.factories import BlacklistingFactory, ProductFactory, UserFactory
from tests.receipts.documents import build_line
from tests.receipts.factories import create_receipt, get_items
from tillfinch.database import db
from tillfinch.quality.signals import products_blacklisted


@pytest.fixture
def product(app):
    return ProductFactory()


@pytest.fixture
def receipt_url(member_client, product):
    return create_receipt(member_client, items=[{"name": "Sausages", "product": product}])


def blacklist_product(gtin, **fields):
    BlacklistingFactory(gtin=gtin, text="Undeclared soy.", **fields)
    products_blacklisted.send({gtin})
    db.session.commit()


def list_notices(client):
    return client.get("/blacklist-notices").json["items"]


def test_only_a_buyer_is_told_live(member, product, receipt_url, connect_socket):
    buyer_socket, other_socket = connect_socket(member), connect_socket(UserFactory())

    blacklist_product(product.id)

    [event] = buyer_socket.get_received()
    assert event["args"][0]["notice"] == {
        "text": "You bought Sausages. It is now blacklisted.",
        "path": receipt_url.replace("/receipts", "receipt"),
    }
    assert other_socket.get_received() == []


def test_a_buyer_who_was_offline_gets_one_notice_for_the_latest_purchase(
    member_client, product, receipt_url
):
    create_receipt(member_client, purchasedAt="2023-12-01T10:00:00", items=[{"product": product}])

    blacklist_product(product.id)

    [notice] = list_notices(member_client)
    assert (notice["itemName"], notice["reason"]) == ("Sausages", "Undeclared soy.")
    assert receipt_url.endswith(notice["receiptId"])


def test_a_gtin_outside_the_catalogue_gives_a_notice(member_client, create_fetched_receipt):
    create_fetched_receipt(build_line(gtin="4607001770015"))

    blacklist_product("4607001770015")

    assert len(list_notices(member_client)) == 1


def test_a_dismissed_notice_stays_on_the_receipt(member_client, product, receipt_url):
    blacklist_product(product.id)

    member_client.delete(f"/blacklist-notices/{product.id}")

    assert list_notices(member_client) == []
    assert get_items(member_client, receipt_url)[0]["blacklistReason"] == "Undeclared soy."


def test_a_delisting_withdraws_the_notice(member_client, product, receipt_url):
    BlacklistingFactory(gtin=product.id, is_delisted=True)

    assert list_notices(member_client) == []
    assert get_items(member_client, receipt_url)[0]["blacklistReason"] is None


def test_a_new_listing_overrides_an_earlier_dismissal(member_client, product, receipt_url):
    member_client.delete(f"/blacklist-notices/{product.id}")

    blacklist_product(product.id)

    assert len(list_notices(member_client)) == 1


def test_another_member_gets_no_notice(create_client, product, receipt_url):
    blacklist_product(product.id)

    assert list_notices(create_client(UserFactory())) == []
