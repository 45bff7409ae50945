"""Builders that go through the API, so that every derived value is stored as in production."""

from io import BytesIO
from itertools import count
from uuid import uuid4

from tests.receipts.documents import CODE
from tests.uploads.factories import create_image_bytes

_doc_numbers = count(1)


def build_receipt_body(**fields):
    return {
        "fiscalDrive": CODE.fiscal_drive,
        "docNumber": str(next(_doc_numbers)),
        "fiscalSign": CODE.fiscal_sign,
        "purchasedAt": "2024-01-05T12:30:00",
        "totalMinor": 30000,
    } | fields


def create_receipt(client, items=(), **fields):
    """Return the URL of a new receipt. Each of `items` holds arguments for `add_item`."""
    response = client.post("/receipts", json=build_receipt_body(**fields))
    assert response.status_code == 200, response.json
    receipt_url = f"/receipts/{response.json['id']}"
    for item in items:
        add_item(client, receipt_url, **item)
    return receipt_url


def add_item(client, receipt_url, product=None, **fields):
    """Return the URL of a new item, which is linked to `product` if one is given."""
    body = {"id": str(uuid4()), "name": "Zzz", "qty": 1, "sumMinor": 10000} | fields
    response = client.post(f"{receipt_url}/items", json=body)
    assert response.status_code == 204, response.json
    item_url = f"{receipt_url}/items/{body['id']}"
    if product is not None:
        assert client.patch(item_url, json={"productId": product.id}).status_code == 204
    return item_url


def get_items(client, receipt_url):
    return client.get(receipt_url).json["items"]


def upload_photo(client, receipt_url, content=None):
    photo = (BytesIO(content or create_image_bytes()), "receipt.jpg")
    return client.put(f"{receipt_url}/photo", data={"photo": photo})
