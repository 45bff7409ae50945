"""The counters that are derived from visible reviews: ratings, histograms and expert progress.

A transaction changes one review and takes its row locks in one order: the review, its product,
its author. The counters are therefore exact under concurrency, and transactions cannot deadlock.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from tillfinch.database import db
from tillfinch.events.publishing import (
    AccountTopic,
    Notice,
    publish_account_change,
    publish_product_change,
)
from tillfinch.products.models import Product
from tillfinch.reviews.models import Review, StarCount
from tillfinch.search.indexing import index_product
from tillfinch.users.models import User

_UPDATE_PRODUCT_RATING = (
    select(Product)
    .from_statement(
        update(Product)
        .where(Product.id == bindparam("gtin"))
        .values(
            rating_sum=Product.rating_sum + bindparam("star_difference"),
            rating_count=Product.rating_count + bindparam("count_difference"),
        )
        .returning(Product)
    )
    .execution_options(populate_existing=True)
)
_INSERT_STAR_COUNT = insert(StarCount)
_ADD_TO_STAR_COUNT = _INSERT_STAR_COUNT.on_conflict_do_update(
    index_elements=[StarCount.product_id, StarCount.stars],
    set_={"review_count": StarCount.review_count + _INSERT_STAR_COUNT.excluded.review_count},
)


@dataclass(frozen=True)
class _Contribution:
    """What one review adds to the counters. All values are 0 unless it is visible."""

    review_count: int = 0
    stars: int = 0
    thanks_count: int = 0


def _get_contribution(review: Review) -> _Contribution:
    if not review.is_visible:
        return _Contribution()
    return _Contribution(review_count=1, stars=review.stars, thanks_count=review.thanks_count)


@contextmanager
def track_review_change(review: Review) -> Iterator[None]:
    """Apply the block's changes to `review` to the counters. The caller has locked `review`."""
    before = _get_contribution(review)
    yield
    after = _get_contribution(review)
    if after.stars != before.stars:
        _update_product_rating(review.product_id, before, after)
    if after != before:
        _update_author_progress(review, before, after)
    publish_product_change(review.product_id)


def _update_product_rating(gtin: str, before: _Contribution, after: _Contribution) -> None:
    differences = {
        "star_difference": after.stars - before.stars,
        "count_difference": after.review_count - before.review_count,
    }
    product = db.session.scalars(_UPDATE_PRODUCT_RATING, {"gtin": gtin, **differences}).one()
    for stars, difference in ((before.stars, -1), (after.stars, 1)):
        if stars:
            values = {"product_id": gtin, "stars": stars, "review_count": difference}
            db.session.connection().execute(_ADD_TO_STAR_COUNT, values)
    if after.review_count != before.review_count:
        index_product(product)


def _update_author_progress(review: Review, before: _Contribution, after: _Contribution) -> None:
    if review.user_id is None:
        return
    author = db.session.get_one(
        User, review.user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    was_expert = author.is_expert
    author.review_count += after.review_count - before.review_count
    author.thanks_received += after.thanks_count - before.thanks_count
    has_become_expert = author.is_expert and not was_expert
    notice = Notice("You've earned the Expert badge!", "profile") if has_become_expert else None
    publish_account_change(author.id, AccountTopic.PROFILE, notice)
