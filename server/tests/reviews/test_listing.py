import pytest

from tests.factories import ProductFactory, UserFactory
from tests.reviews.factories import add_flags, create_review
from tests.reviews.helpers import get_reviews
from tillfinch.products.models import ProductStatus


@pytest.fixture
def product(app):
    return ProductFactory()


def test_reviews_are_sorted_by_thanks_then_newest(client, product):
    for text, thanks_count in (("older", 0), ("thanked", 2), ("newer", 0)):
        create_review(product=product, text=text, thanks_count=thanks_count)

    texts = [item["text"] for item in get_reviews(client, product.id)["items"]]

    assert texts == ["thanked", "newer", "older"]


def test_pages_hold_every_review_once(client, product):
    expected_ids = [str(create_review(product=product).id) for _ in range(21)]

    first_page, second_page = (get_reviews(client, product.id, page) for page in (1, 2))

    assert (first_page["nextPage"], second_page["nextPage"]) == (2, None)
    items = first_page["items"] + second_page["items"]
    assert sorted(item["id"] for item in items) == sorted(expected_ids)


def test_the_histogram_counts_visible_reviews(client, product):
    for stars in (5, 5, 2):
        create_review(product=product, stars=stars)
    add_flags(create_review(product=product, stars=1))

    page = get_reviews(client, product.id)

    assert (page["starCounts"], page["ratingAvg"], page["ratingCount"]) == ([0, 1, 0, 0, 2], 4.0, 3)


def test_only_the_author_sees_a_flagged_review(client, member, member_client, product):
    add_flags(create_review(member, product))

    guest_page = get_reviews(client, product.id)

    assert (guest_page["items"], guest_page["ownReview"]) == ([], None)
    assert get_reviews(member_client, product.id)["ownReview"]["status"] == "flagged"


def test_the_marks_are_the_viewers_own(member_client, product):
    add_flags(create_review(product=product, thanks_count=1), count=1)

    [item] = get_reviews(member_client, product.id)["items"]

    assert (item["isThanked"], item["isReported"]) == (False, False)


def test_the_author_is_a_name_and_a_badge(client, product):
    create_review(UserFactory(display_name="Oleg", review_count=10, thanks_received=50), product)

    [item] = get_reviews(client, product.id)["items"]

    assert item["author"] == {"displayName": "Oleg", "isExpert": True}


def test_a_hidden_product_has_no_review_list(client):
    product = ProductFactory(status=ProductStatus.HIDDEN)

    assert client.get(f"/products/{product.id}/reviews").status_code == 404


def test_own_reviews_are_newest_first_in_any_status(member, member_client):
    create_review()
    create_review(member, ProductFactory(name="Older"))
    add_flags(create_review(member, ProductFactory(name="Newer")))
    member_client.delete(f"/me/reviews/{create_review(member).product_id}")

    items = member_client.get("/me/reviews").json["items"]

    assert [(item["product"]["name"], item["review"]["status"]) for item in items] == [
        ("Newer", "flagged"),
        ("Older", "visible"),
    ]


@pytest.mark.parametrize(
    ("path", "expected_count"), [("/products/{}/reviews", 3), ("/me/reviews", 3)]
)
def test_the_statement_count_does_not_grow_with_the_page(
    member, member_client, product, record_statements, path, expected_count
):
    for _ in range(10):
        create_review(product=product)
        create_review(member)

    with record_statements() as statements:
        member_client.get(path.format(product.id))

    assert len(statements) == expected_count
