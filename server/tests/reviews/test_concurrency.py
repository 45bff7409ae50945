from concurrent.futures import ThreadPoolExecutor
from functools import partial
from random import Random

from sqlalchemy import func, select

from tests.factories import ProductFactory, UserFactory
from tests.reviews.factories import create_review
from tests.reviews.helpers import assert_counters_equal_a_recount, get_reviews, post_review
from tillfinch.database import db
from tillfinch.moderation.models import Flag
from tillfinch.reviews.models import ReviewStatus

MEMBER_COUNT = 50


def send_concurrently(requests):
    """Return the set of status codes. There are as many threads as database connections."""
    Random(0).shuffle(requests)
    with ThreadPoolExecutor(db.engine.pool.size()) as executor:
        return set(executor.map(lambda send: send().status_code, requests))


def test_50_concurrent_reviews_thanks_and_flags_leave_exact_counters(client, create_client):
    product = ProductFactory()
    thanked_review = create_review(product=product)
    flagged_review = create_review(product=product, thanks_count=2)
    requests = []
    for index, user in enumerate(UserFactory.create_batch(MEMBER_COUNT)):
        user_client = create_client(user)
        requests += [
            partial(post_review, user_client, product.id, index % 5 + 1),
            partial(user_client.post, f"/reviews/{thanked_review.id}/thanks"),
            partial(
                user_client.post, f"/reviews/{flagged_review.id}/flags", json={"reason": "spam"}
            ),
        ]

    # Each request is sent twice, as after a lost response.
    assert send_concurrently(requests * 2) == {200, 204}

    assert_counters_equal_a_recount()
    assert get_reviews(client, product.id)["starCounts"] == [10, 10, 10, 11, 10]
    assert thanked_review.thanks_count == MEMBER_COUNT
    assert flagged_review.status is ReviewStatus.FLAGGED
    assert db.session.scalar(select(func.count(Flag.id))) == MEMBER_COUNT


def test_members_who_act_on_each_others_reviews_do_not_deadlock(create_client, moderator_client):
    users = UserFactory.create_batch(6)
    products = ProductFactory.create_batch(3)
    reviews = [create_review(user, product) for user in users for product in products]
    random = Random(1)
    requests = []
    for review in reviews:
        author_client = create_client(review.author)
        other_clients = [create_client(user) for user in users if user.id != review.user_id]
        requests += [
            partial(post_review, author_client, review.product_id, random.randint(1, 5)),
            partial(author_client.delete, f"/me/reviews/{review.product_id}"),
            partial(post_review, author_client, review.product_id, random.randint(1, 5)),
            partial(moderator_client.post, f"/moderation/review-{review.id}/approve"),
            partial(moderator_client.post, f"/moderation/review-{review.id}/hide"),
            *(partial(other.post, f"/reviews/{review.id}/thanks") for other in other_clients),
            *(
                partial(other.post, f"/reviews/{review.id}/flags", json={"reason": "spam"})
                for other in other_clients[:3]
            ),
        ]

    assert send_concurrently(requests) <= {200, 204, 404}

    assert_counters_equal_a_recount()


def test_authors_can_delete_their_accounts_while_being_thanked(create_client):
    authors = UserFactory.create_batch(5)
    products = ProductFactory.create_batch(3)
    reviews = [create_review(author, product) for author in authors for product in products]
    thanker_clients = [create_client(user) for user in UserFactory.create_batch(5)]
    requests = [partial(create_client(author).delete, "/me") for author in authors] + [
        partial(thanker_client.post, f"/reviews/{review.id}/thanks")
        for thanker_client in thanker_clients
        for review in reviews
    ]

    assert send_concurrently(requests) == {204}

    assert_counters_equal_a_recount()
