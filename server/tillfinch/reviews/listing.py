"""Pages of reviews, each built in a constant number of statements."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tillfinch.database import db
from tillfinch.moderation.models import Flag
from tillfinch.products.models import Product
from tillfinch.products.summaries import build_product_summaries
from tillfinch.reviews.models import IS_VISIBLE, Review, StarCount, Thanks
from tillfinch.reviews.schemas import OwnReview, OwnReviewPage, ProductReviewPage, ReviewDetail
from tillfinch.schemas import PAGE_SIZE, Page, PageQuery
from tillfinch.users.models import User

_MOST_THANKED_FIRST = (Review.thanks_count.desc(), Review.created_at.desc(), Review.id.desc())


def list_product_reviews(
    product: Product, viewer: User | None, query: PageQuery
) -> ProductReviewPage:
    # The subquery skips the earlier pages in the index alone, without reading their rows.
    page_ids = (
        select(Review.id)
        .where(Review.product_id == product.id, IS_VISIBLE)
        .order_by(*_MOST_THANKED_FIRST)
        .offset(query.offset)
        .limit(PAGE_SIZE + 1)
    )
    reviews = db.session.scalars(
        select(Review)
        .where(Review.id.in_(page_ids))
        .options(joinedload(Review.author))
        .order_by(*_MOST_THANKED_FIRST)
    ).all()
    items = [ReviewDetail.model_validate(review) for review in reviews]
    if viewer and items:
        _mark_viewer_reactions(items, viewer)
    return ProductReviewPage(
        **dict(Page.from_lookahead(items, query.page)),
        rating_avg=product.rating_avg,
        rating_count=product.rating_count,
        star_counts=_get_star_counts(product.id),
        own_review=_find_own_review(product.id, viewer) if viewer else None,
    )


def _get_reacted_ids(model: type[Thanks | Flag], review_ids: list[UUID], viewer: User) -> set[UUID]:
    conditions = (model.review_id.in_(review_ids), model.user_id == viewer.id)
    return set(db.session.scalars(select(model.review_id).where(*conditions)))


def _mark_viewer_reactions(items: Sequence[ReviewDetail], viewer: User) -> None:
    review_ids = [item.id for item in items]
    thanked_ids = _get_reacted_ids(Thanks, review_ids, viewer)
    reported_ids = _get_reacted_ids(Flag, review_ids, viewer)
    for item in items:
        item.is_thanked = item.id in thanked_ids
        item.is_reported = item.id in reported_ids


def _get_star_counts(gtin: str) -> list[int]:
    statement = select(StarCount.stars, StarCount.review_count).filter_by(product_id=gtin)
    counts = {row.stars: row.review_count for row in db.session.execute(statement)}
    return [counts.get(stars, 0) for stars in range(1, 6)]


def _find_own_review(gtin: str, viewer: User) -> ReviewDetail | None:
    review = db.session.scalar(
        select(Review).filter_by(user_id=viewer.id, product_id=gtin, is_deleted=False)
    )
    return ReviewDetail.model_validate(review) if review else None


def list_own_reviews(user: User, query: PageQuery) -> OwnReviewPage:
    page_ids = (
        select(Review.id)
        .filter_by(user_id=user.id, is_deleted=False)
        .order_by(Review.created_at.desc(), Review.id)
        .offset(query.offset)
        .limit(PAGE_SIZE + 1)
    )
    reviews = db.session.scalars(
        select(Review)
        .where(Review.id.in_(page_ids))
        .options(joinedload(Review.product, innerjoin=True))
        .order_by(Review.created_at.desc(), Review.id)
    ).all()
    products = build_product_summaries([review.product for review in reviews], region=None)
    items = [
        OwnReview(review=ReviewDetail.model_validate(review), product=product)
        for review, product in zip(reviews, products, strict=True)
    ]
    return OwnReviewPage.from_lookahead(items, query.page)
