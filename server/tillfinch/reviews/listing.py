"""Pages of reviews, each built in a constant number of statements."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    SQLColumnExpression,
    bindparam,
    exists,
    func,
    select,
)

from tillfinch.database import AnyRow, fetch_rows
from tillfinch.moderation.models import Flag
from tillfinch.products.lookup import get_visible_row, select_product
from tillfinch.products.models import Product, compute_rating_average
from tillfinch.products.summaries import get_summaries_without_prices
from tillfinch.reviews.models import IS_VISIBLE, Review, StarCount, Thanks
from tillfinch.reviews.schemas import (
    OwnReview,
    OwnReviewPage,
    ProductReviewPage,
    ReviewAuthor,
    ReviewDetail,
)
from tillfinch.schemas import PAGE_SIZE, Page, PageQuery
from tillfinch.users.models import User, Viewer

_IS_OWN = (Review.user_id == bindparam("viewer_id")) & ~Review.is_deleted
_HAS_GTIN = Review.product_id == bindparam("gtin")

_STAR_COUNTS = (
    select(func.json_object_agg(StarCount.stars, StarCount.review_count))
    .where(StarCount.product_id == Product.id)
    .label("star_counts")
)
_SELECT_PRODUCT = select_product(
    *(Product.rating_sum, Product.rating_count, _STAR_COUNTS),
    exists().where(_HAS_GTIN, _IS_OWN).label("has_own_review"),
)

_IS_THANKED = exists().where(
    Thanks.review_id == Review.id, Thanks.user_id == bindparam("viewer_id")
)
_IS_REPORTED = exists().where(Flag.review_id == Review.id, Flag.user_id == bindparam("viewer_id"))
_SELECT_REVIEWS = select(
    *(Review.id, Review.product_id, Review.user_id, Review.stars, Review.text, Review.purchased),
    *(Review.thanks_count, Review.status, Review.created_at, Review.updated_at),
    *(User.display_name, User.is_expert.label("is_expert")),
    *(_IS_THANKED.label("is_thanked"), _IS_REPORTED.label("is_reported")),
).outerjoin(Review.author)
_SELECT_OWN_REVIEW = _SELECT_REVIEWS.where(_HAS_GTIN, _IS_OWN)


def _select_page(condition: ColumnElement[bool], *order: SQLColumnExpression[Any]) -> Executable:
    """The subquery skips the earlier pages without reading their rows."""
    page_ids = (
        select(Review.id)
        .where(condition)
        .order_by(*order)
        .offset(bindparam("offset"))
        .limit(PAGE_SIZE + 1)
    )
    return _SELECT_REVIEWS.where(Review.id.in_(page_ids)).order_by(*order)


_SELECT_MOST_THANKED = _select_page(
    _HAS_GTIN & IS_VISIBLE, Review.thanks_count.desc(), Review.created_at.desc(), Review.id.desc()
)
_SELECT_OWN_NEWEST = _select_page(_IS_OWN, Review.created_at.desc(), Review.id)


def _convert_review_row(row: AnyRow) -> ReviewDetail:
    author = ReviewAuthor.model_validate(row) if row.user_id else None
    return ReviewDetail(**row._asdict(), author=author)


def _fetch_reviews(statement: Executable, **parameters: object) -> list[ReviewDetail]:
    return [_convert_review_row(row) for row in fetch_rows(statement, parameters).all()]


def list_product_reviews(gtin: str, viewer: Viewer | None, query: PageQuery) -> ProductReviewPage:
    product = get_visible_row(_SELECT_PRODUCT, gtin, viewer)
    parameters = {"gtin": gtin, "viewer_id": viewer.id if viewer else None}
    items, own_reviews = [], []
    if query.offset < product.rating_count:
        items = _fetch_reviews(_SELECT_MOST_THANKED, offset=query.offset, **parameters)
    if product.has_own_review:
        own_reviews = _fetch_reviews(_SELECT_OWN_REVIEW, **parameters)
    star_counts = product.star_counts or {}
    return ProductReviewPage(
        **dict(Page.from_lookahead(items, query.page)),
        rating_avg=compute_rating_average(product.rating_sum, product.rating_count),
        rating_count=product.rating_count,
        star_counts=[star_counts.get(str(stars), 0) for stars in range(1, 6)],
        own_review=own_reviews[0] if own_reviews else None,
    )


def list_own_reviews(user: User, query: PageQuery) -> OwnReviewPage:
    reviews = _fetch_reviews(_SELECT_OWN_NEWEST, viewer_id=user.id, offset=query.offset)
    products = get_summaries_without_prices({review.product_id for review in reviews})
    items = [OwnReview(review=review, product=products[review.product_id]) for review in reviews]
    return OwnReviewPage.from_lookahead(items, query.page)
