from uuid import uuid4

import pytest

from tests.factories import ProductFactory
from tests.reviews.factories import add_flags, create_review
from tests.reviews.helpers import get_notice_texts, get_progress, get_reviews, post_review


def test_a_member_thanks_a_review_only_once(member_client):
    review = create_review()

    responses = [member_client.post(f"/reviews/{review.id}/thanks") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    [item] = get_reviews(member_client, review.product_id)["items"]
    assert (item["thanksCount"], item["isThanked"]) == (1, True)


def test_a_member_cannot_thank_their_own_review(member, member_client):
    response = member_client.post(f"/reviews/{create_review(member).id}/thanks")

    assert response.json["error"]["code"] == "own_review"


def test_an_unknown_review_cannot_be_thanked(member_client):
    assert member_client.post(f"/reviews/{uuid4()}/thanks").status_code == 404


def test_a_flagged_review_cannot_be_thanked(member_client):
    review = add_flags(create_review())

    responses = [member_client.post(f"/reviews/{review.id}/thanks") for _ in range(2)]

    assert [response.status_code for response in responses] == [404, 404]


def test_a_replay_succeeds_after_the_review_is_flagged(member_client):
    review = create_review()
    member_client.post(f"/reviews/{review.id}/thanks")
    add_flags(review)

    assert member_client.post(f"/reviews/{review.id}/thanks").status_code == 204


def test_an_anonymised_review_can_be_thanked(member, member_client, moderator_client):
    review = create_review(member)
    member_client.delete("/me")

    assert moderator_client.post(f"/reviews/{review.id}/thanks").status_code == 204


def test_the_author_hears_of_thanks(member, connect_socket):
    socket = connect_socket(member)

    create_review(member, ProductFactory(name="Kefir {0} " + "x" * 60), thanks_count=1)

    assert get_notice_texts(socket) == [
        f"Someone thanked your review of “Kefir {{0}} {'x' * 29}…”."
    ]


@pytest.mark.parametrize(
    ("review_count", "thanks_count", "is_expert"), [(9, 50, False), (10, 49, False), (10, 50, True)]
)
def test_an_expert_has_10_reviews_and_50_thanks(
    member, member_client, review_count, thanks_count, is_expert
):
    create_review(member, thanks_count=thanks_count)
    for _ in range(review_count - 1):
        create_review(member)

    assert get_progress(member_client) == (review_count, thanks_count, is_expert)


def test_the_author_hears_once_of_becoming_an_expert(member, member_client, connect_socket):
    create_review(member, thanks_count=50)
    socket = connect_socket(member)

    for product in ProductFactory.create_batch(10):
        post_review(member_client, product.id)

    assert get_notice_texts(socket) == ["You've earned the Expert badge!"]


def test_only_visible_reviews_count_towards_expert_status(member, member_client):
    create_review(member, thanks_count=1)

    add_flags(create_review(member, thanks_count=2))

    assert get_progress(member_client) == (1, 1, False)
