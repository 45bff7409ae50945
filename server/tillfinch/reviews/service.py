"""Changes to reviews. Each is idempotent, so the app can replay it after a lost response."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from tillfinch.database import db, get_utc_now
from tillfinch.errors import ApiError
from tillfinch.events.publishing import (
    AccountTopic,
    Notice,
    publish_account_change,
    publish_moderation_change,
    publish_product_change,
)
from tillfinch.products.lookup import get_visible_product
from tillfinch.reviews.counters import track_review_change
from tillfinch.reviews.models import Review, ReviewStatus, Thanks
from tillfinch.reviews.notices import create_product_notice
from tillfinch.reviews.schemas import ReviewSubmission
from tillfinch.users.models import User
from tillfinch.users.signals import account_deleting

_STATUS_NOTICES = {
    ReviewStatus.VISIBLE: "Your review of {product} is visible again.",
    ReviewStatus.FLAGGED: "Your review of {product} is waiting for a moderator.",
    ReviewStatus.HIDDEN: "A moderator hid your review of {product}.",
}

# A first review starts as a deleted one, so that creating and reposting take the same path.
# Unlike DO NOTHING, the no-op update locks and returns an existing row.
_LOCK_OR_INSERT_REVIEW = (
    select(Review)
    .from_statement(
        insert(Review)
        .values(
            product_id=bindparam("gtin"),
            user_id=bindparam("author_id"),
            stars=bindparam("star_count"),
            is_deleted=True,
        )
        .on_conflict_do_update(
            index_elements=[Review.user_id, Review.product_id], set_={"stars": Review.stars}
        )
        .returning(Review)
    )
    .execution_options(populate_existing=True)
)


def _create_not_found_error() -> ApiError:
    return ApiError(404, "review_not_found", "This review is no longer available.")


def _lock_matching_review(*conditions: ColumnElement[bool]) -> Review | None:
    statement = select(Review).where(*conditions).with_for_update(key_share=True)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def lock_review(review_id: UUID) -> Review:
    review = _lock_matching_review(Review.id == review_id, ~Review.is_deleted)
    if review is None:
        raise _create_not_found_error()
    return review


def _publish_review_change(review: Review, notice: Notice | None = None) -> None:
    if review.user_id:
        publish_account_change(review.user_id, AccountTopic.REVIEWS, notice)
    if review.status is ReviewStatus.FLAGGED:
        publish_moderation_change()


def save_review(user: User, submission: ReviewSubmission) -> Review:
    """Create or replace the review of `user`. Its moderation status never changes here."""
    product = get_visible_product(submission.product_id, user)
    key = {"gtin": product.id, "author_id": user.id}
    review: Review = db.session.scalars(
        _LOCK_OR_INSERT_REVIEW, {**key, "star_count": submission.stars}
    ).one()
    with track_review_change(review):
        now = get_utc_now()
        if review.is_deleted:
            review.is_deleted = False
            review.created_at = now
        review.stars = submission.stars
        review.text = submission.text
        review.purchased = submission.purchased
        if db.session.is_modified(review):
            review.updated_at = now
    _publish_review_change(review)
    db.session.commit()
    return review


def delete_review(user: User, gtin: str) -> None:
    review = _lock_matching_review(
        Review.user_id == user.id, Review.product_id == gtin, ~Review.is_deleted
    )
    if review is None:
        return
    with track_review_change(review):
        review.is_deleted = True
        review.text = ""
        review.purchased = False
        review.thanks_count = 0
        db.session.execute(delete(Thanks).filter_by(review_id=review.id))
    _publish_review_change(review)
    db.session.commit()


def thank_review(user: User, review_id: UUID) -> None:
    review = lock_review(review_id)
    if review.user_id == user.id:
        raise ApiError(403, "own_review", "You can't thank your own review.")
    inserted_id = db.session.scalar(
        insert(Thanks)
        .values(review_id=review.id, user_id=user.id)
        .on_conflict_do_nothing()
        .returning(Thanks.id)
    )
    if inserted_id is None:
        return
    # Tested after the insert, so that a replay succeeds even if the review was hidden since.
    if not review.is_visible:
        raise _create_not_found_error()
    notice = create_product_notice("Someone thanked your review of {product}.", review.product)
    _publish_review_change(review, notice)
    with track_review_change(review):
        review.thanks_count += 1
    db.session.commit()


def set_review_status(review: Review, status: ReviewStatus) -> None:
    """Set the status of the locked `review` and notify its author. The caller commits."""
    if status is review.status:
        return
    with track_review_change(review):
        review.status = status
    _publish_review_change(review, create_product_notice(_STATUS_NOTICES[status], review.product))


@account_deleting.connect
def anonymize_reviews(user: User) -> None:
    """Detach the reviews of `user`, which keep counting, and drop the rows of deleted ones.

    The foreign key would also detach them, but after locking the user: the wrong lock order.
    """
    db.session.execute(delete(Review).where(Review.user_id == user.id, Review.is_deleted))
    statement = update(Review).filter_by(user_id=user.id).values(user_id=None)
    for gtin in db.session.scalars(statement.returning(Review.product_id)):
        publish_product_change(gtin)
