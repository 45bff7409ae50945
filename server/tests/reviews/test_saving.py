import pytest
from sqlalchemy import select

from tests.factories import ProductFactory, UserFactory
from tests.helpers import get_event_names
from tests.reviews.factories import add_flags, create_review
from tests.reviews.helpers import (
    get_progress,
    get_rating,
    get_reviews,
    post_review,
)
from tillfinch.database import db
from tillfinch.products.models import ProductStatus
from tillfinch.reviews.models import Review


@pytest.fixture
def product(app):
    return ProductFactory()


def test_a_first_review_sets_the_rating(member_client, product):
    response = post_review(member_client, product.id, 4, text=" Вкусно\n", purchased=True)

    assert response.json["text"] == "Вкусно"
    assert response.json["purchased"] is True
    assert get_rating(member_client, product.id) == (4.0, 1)


def test_a_second_review_replaces_the_first(member, member_client, product):
    create_review(product=product, stars=5)
    review = create_review(member, product, stars=4, thanks_count=1)

    edited = post_review(member_client, product.id, 2, text="Worse now").json

    assert (edited["id"], edited["thanksCount"]) == (str(review.id), 1)
    assert get_rating(member_client, product.id) == (3.5, 2)
    assert get_reviews(member_client, product.id)["starCounts"] == [0, 1, 0, 0, 1]


def test_a_replay_changes_nothing(member_client, product):
    first_response = post_review(member_client, product.id)

    assert post_review(member_client, product.id).json == first_response.json
    assert get_rating(member_client, product.id) == (4.0, 1)


def test_a_padded_gtin_reviews_the_same_product(member_client, product):
    assert post_review(member_client, f"0{product.id}").json["productId"] == product.id


def test_2000_emoji_are_within_the_text_limit(member_client, product):
    assert post_review(member_client, product.id, text="😀" * 2000).json["text"] == "😀" * 2000


@pytest.mark.parametrize(
    "fields",
    [{"stars": 0}, {"stars": 6}, {"stars": 4.5}, {"text": "a" * 2001}, {"text": "a\0b"}],
    ids=["no stars", "six stars", "half star", "long text", "NUL"],
)
def test_invalid_content_is_refused(member_client, product, fields):
    assert post_review(member_client, product.id, **fields).status_code == 422


@pytest.mark.parametrize("status", [ProductStatus.PENDING, ProductStatus.HIDDEN])
def test_a_product_that_the_member_cannot_see_cannot_be_reviewed(member_client, status):
    assert post_review(member_client, ProductFactory(status=status).id).status_code == 404


def test_deleting_resets_the_rating_and_the_authors_progress(member, member_client, product):
    create_review(member, product, thanks_count=2)

    member_client.delete(f"/me/reviews/{product.id}")

    assert get_rating(member_client, product.id) == (None, 0)
    assert get_progress(member_client) == (0, 0, False)
    assert get_reviews(member_client, product.id)["ownReview"] is None


def test_a_replayed_deletion_changes_nothing(member, member_client, product):
    create_review(product=product, stars=5)
    create_review(member, product)

    responses = [member_client.delete(f"/me/reviews/{product.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert get_rating(member_client, product.id) == (5.0, 1)


def test_deleting_erases_the_text(member, member_client, product):
    add_flags(create_review(member, product, text="My phone number is 555-0100"))

    member_client.delete(f"/me/reviews/{product.id}")

    assert db.session.scalars(select(Review.text)).all() == [""]


def test_a_repost_starts_without_thanks(member, member_client, product):
    create_review(member, product, thanks_count=2)
    member_client.delete(f"/me/reviews/{product.id}")

    assert post_review(member_client, product.id, 5).json["thanksCount"] == 0
    assert get_rating(member_client, product.id) == (5.0, 1)


@pytest.mark.parametrize("status", ["flagged", "hidden"])
@pytest.mark.parametrize("is_deleted_first", [False, True])
def test_neither_editing_nor_reposting_undoes_moderation(
    member, member_client, moderator_client, product, status, is_deleted_first
):
    review = add_flags(create_review(member, product))
    if status == "hidden":
        moderator_client.post(f"/moderation/review-{review.id}/hide")
    if is_deleted_first:
        member_client.delete(f"/me/reviews/{product.id}")

    assert post_review(member_client, product.id, 5, text="New text").json["status"] == status
    assert get_rating(member_client, product.id) == (None, 0)


def test_reposting_keeps_earlier_flags(member, member_client, product):
    review = add_flags(create_review(member, product), count=2)
    member_client.delete(f"/me/reviews/{product.id}")
    post_review(member_client, product.id)

    add_flags(review, count=1)

    assert get_reviews(member_client, product.id)["ownReview"]["status"] == "flagged"


def test_watchers_of_the_product_hear_of_a_review(member_client, product, connect_socket):
    socket = connect_socket()
    socket.emit("watchProduct", product.id)

    post_review(member_client, product.id)

    assert get_event_names(socket) == ["productChanged"]


def test_a_deleted_accounts_review_is_anonymised_and_keeps_counting(
    client, member, member_client, product
):
    create_review(member, product, thanks_count=1)

    member_client.delete("/me")

    [review] = get_reviews(client, product.id)["items"]
    assert (review["userId"], review["author"], review["thanksCount"]) == (None, None, 1)
    assert get_rating(client, product.id) == (4.0, 1)


def test_account_deletion_drops_the_rows_of_deleted_reviews(member, member_client, product):
    add_flags(create_review(member, product))
    member_client.delete(f"/me/reviews/{product.id}")

    member_client.delete("/me")

    assert db.session.scalars(select(Review.id)).all() == []


def test_a_deleted_accounts_thanks_keep_counting(create_client, member_client):
    author = UserFactory()
    review = create_review(author)
    member_client.post(f"/reviews/{review.id}/thanks")

    member_client.delete("/me")

    assert get_progress(create_client(author)) == (1, 1, False)
