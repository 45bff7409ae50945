"""Records of every kind, and the route table's requests for them."""

from io import BytesIO
from uuid import uuid4

from tests.access.route_table import ROUTES
from tests.factories import ProductFactory, create_gtin
from tests.offers.factories import OfferFactory
from tests.prices.factories import PriceEntryFactory
from tests.uploads.factories import create_image_bytes
from tillfinch.prices.dates import get_today
from tillfinch.prices.models import PriceStatus


def _fill_placeholders(template, values):
    if isinstance(template, dict):
        return {key: _fill_placeholders(value, values) for key, value in template.items()}
    return template.format(**values) if isinstance(template, str) else template


def get_id_placeholder(path):
    """Two kinds of route name their path parameter `id`."""
    return "targetId" if "moderation" in path else "receiptId"


def send_route_request(client, route_name, values):
    route = ROUTES[route_name]
    method, path = route_name.split()
    path = path.replace("{id}", f"{{{get_id_placeholder(path)}}}")
    options = {"method": method, "query_string": _fill_placeholders(route.query, values)}
    if route.form is not None:
        color = "blue" if "receipts" in path else "red"
        photo = (BytesIO(create_image_bytes(color=color)), "photo.jpg")
        options["data"] = _fill_placeholders(route.form, values) | {"photo": photo}
    elif route.body is not None:
        options["json"] = _fill_placeholders(route.body, values)
    return client.open(path.format(**values), **options)


def create_records(owner_client, review_author_client, moderator_client):
    """Give the owner a record of every kind, and return the route table's placeholder values."""
    product = ProductFactory()
    flagged_price, approved_price = PriceEntryFactory.create_batch(
        2, gtin=product.id, status=PriceStatus.FLAGGED
    )
    approval = moderator_client.post(f"/moderation/price-{approved_price.id}/approve")
    values = {
        "gtin": product.id,
        "newGtin": create_gtin(900_000_000),
        "today": get_today().isoformat(),
        "cardId": uuid4(),
        "itemId": uuid4(),
        "newPriceId": uuid4(),
        "priceId": approved_price.id,
        "offerId": OfferFactory().id,
        "targetId": f"price-{flagged_price.id}",
        "actionId": approval.json["actionId"],
        "marker": "owner-secret",
    }
    values["reviewId"] = send_route_request(review_author_client, "POST /reviews", values).json[
        "id"
    ]
    values["receiptId"] = send_route_request(owner_client, "POST /receipts", values).json["id"]
    for route_name in (
        "POST /receipts/{id}/items",
        "PATCH /receipts/{id}/items/{itemId}",
        "PUT /receipts/{id}/photo",
        "PUT /cards/{cardId}",
        "PUT /me/saved-offers/{offerId}",
        "POST /reviews",
        "POST /reviews/{reviewId}/thanks",
        "POST /reviews/{reviewId}/flags",
        "POST /prices",
        "POST /prices/{priceId}/flags",
        "POST /products",
    ):
        response = send_route_request(owner_client, route_name, values)
        assert response.status_code < 300, (route_name, response.json)
    image_url = owner_client.get(f"/products/{values['newGtin']}").json["imageUrl"]
    values["fileName"] = image_url.rsplit("/")[-1]
    return values
