from tests.factories import ProductFactory
from tests.moderation.helpers import create_pending_product, create_price, get_queue
from tests.prices.factories import PriceEntryFactory
from tests.reviews.factories import add_flags, create_review
from tillfinch.moderation.models import FlagReason
from tillfinch.prices.models import PriceFlagReason, PriceStatus


def test_the_queue_holds_all_three_kinds_oldest_first(moderator_client):
    create_pending_product()
    add_flags(create_review())
    create_price(status=PriceStatus.FLAGGED)
    add_flags(create_review(), count=2)
    create_price()

    assert [item["kind"] for item in get_queue(moderator_client)] == ["product", "review", "price"]
    assert moderator_client.get("/moderation/queue/count").json == {"count": 3}


def test_a_review_comes_with_its_text_author_and_reports(member, moderator_client):
    review = create_review(member, stars=1, text="Buy from me")
    add_flags(review, count=1, reason=FlagReason.OFFENSIVE)
    add_flags(review, count=2, reason=FlagReason.SPAM)

    [item] = get_queue(moderator_client)

    assert item["review"] == {"stars": 1, "text": "Buy from me"}
    assert (item["authorName"], item["product"]["id"]) == (member.display_name, review.product_id)
    assert item["reports"] == [{"reason": "spam", "count": 2}, {"reason": "offensive", "count": 1}]


def test_a_price_comes_with_its_store_and_its_regions_average(moderator_client):
    product = ProductFactory()
    PriceEntryFactory(gtin=product.id, amount_minor=5000)
    PriceEntryFactory(gtin=product.id, amount_minor=9000, store__region_id="kazan")
    outlier = PriceEntryFactory(
        gtin=product.id,
        amount_minor=90000,
        store__region_id="kazan",
        store__name="Basket Lane",
        status=PriceStatus.FLAGGED,
        flag_reason=PriceFlagReason.OUTLIER,
    )

    [item] = get_queue(moderator_client)

    assert item["price"] == {
        "amountMinor": 90000,
        "averageMinor": 9000,
        "storeName": "Basket Lane",
        "observedAt": outlier.observed_at.isoformat(),
        "source": "user",
        "flagReason": "outlier",
    }


def test_a_deleted_review_leaves_the_queue(member, member_client, moderator_client):
    review = add_flags(create_review(member))

    member_client.delete(f"/me/reviews/{review.product_id}")

    assert get_queue(moderator_client) == []


def test_the_queue_is_paged(moderator_client):
    products = [create_pending_product() for _ in range(21)]

    second_page = moderator_client.get("/moderation/queue?page=2").json

    assert moderator_client.get("/moderation/queue").json["nextPage"] == 2
    assert [item["id"] for item in second_page["items"]] == [f"product-{products[-1].id}"]


def test_the_statement_count_does_not_grow_with_the_queue(moderator_client, record_statements):
    statement_counts = set()
    for _ in range(3):
        add_flags(create_review())
        create_price(status=PriceStatus.FLAGGED)
        create_pending_product()
        with record_statements() as statements:
            get_queue(moderator_client)
        statement_counts.add(len(statements))

    assert len(statement_counts) == 1
