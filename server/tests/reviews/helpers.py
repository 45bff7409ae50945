from collections import Counter

from sqlalchemy import select

from tillfinch.database import db
from tillfinch.products.models import Product
from tillfinch.reviews.models import Review, StarCount, Thanks
from tillfinch.users.models import User


def post_review(client, gtin, stars=4, **fields):
    return client.post("/reviews", json={"productId": gtin, "stars": stars, **fields})


def get_reviews(client, gtin, page=1):
    return client.get(f"/products/{gtin}/reviews?page={page}").json


def get_rating(client, gtin):
    product = client.get(f"/products/{gtin}").json
    return product["ratingAvg"], product["ratingCount"]


def get_progress(client):
    profile = client.get("/me").json
    return profile["reviewCount"], profile["thanksReceived"], profile["isExpert"]


def get_notice_texts(socket):
    notices = [event["args"][0].get("notice") for event in socket.get_received()]
    return [notice["text"] for notice in notices if notice]


def assert_counters_equal_a_recount():
    db.session.expire_all()
    reviews = db.session.scalars(select(Review)).all()
    visible_reviews = [review for review in reviews if review.is_visible]
    thanks_counts = Counter(db.session.scalars(select(Thanks.review_id)))

    for review in reviews:
        assert review.thanks_count == thanks_counts[review.id]
    for product in db.session.scalars(select(Product)):
        stars = [review.stars for review in visible_reviews if review.product_id == product.id]
        assert (product.rating_count, product.rating_sum) == (len(stars), sum(stars))
    for user in db.session.scalars(select(User)):
        own_ids = [review.id for review in visible_reviews if review.user_id == user.id]
        assert user.review_count == len(own_ids)
        assert user.thanks_received == sum(thanks_counts[review_id] for review_id in own_ids)
    star_counts = db.session.scalars(select(StarCount))
    assert Counter(
        {(row.product_id, row.stars): row.review_count for row in star_counts}
    ) == Counter((review.product_id, review.stars) for review in visible_reviews)
