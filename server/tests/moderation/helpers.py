from tests.factories import ProductFactory
from tests.prices.factories import PriceEntryFactory
from tillfinch.database import db, get_utc_now
from tillfinch.products.models import ProductSource, ProductStatus


def create_pending_product(**fields):
    return ProductFactory(
        status=ProductStatus.PENDING,
        source=ProductSource.USER,
        submitted_at=get_utc_now(),
        **fields,
    )


def create_price(**fields):
    return PriceEntryFactory(gtin=ProductFactory().id, **fields)


def get_status(target):
    db.session.refresh(target)
    return target.status


def get_queue(moderator_client):
    return moderator_client.get("/moderation/queue").json["items"]


def get_log(moderator_client):
    return moderator_client.get("/moderation/actions").json["items"]


def undo_decision(moderator_client, decision_response):
    return moderator_client.post(f"/moderation/actions/{decision_response.json['actionId']}/undo")
