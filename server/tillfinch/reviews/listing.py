"""Pages of reviews, each built in a constant number of statements."""

from collections.abc import Sequence

from sqlalchemy import any_, bindparam, select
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
# The subquery skips the earlier pages in the index alone, without reading their rows.
_SELECT_PAGE_IDS = (
    select(Review.id)
    .where(Review.product_id == bindparam("gtin"), IS_VISIBLE)
    .order_by(*_MOST_THANKED_FIRST)
    .offset(bindparam("offset"))
    .limit(PAGE_SIZE + 1)
)
_SELECT_PAGE = (
    select(Review)
    .where(Review.id.in_(_SELECT_PAGE_IDS))
    .options(joinedload(Review.author))
    .order_by(*_MOST_THANKED_FIRST)
)
_SELECT_THANKED_IDS = select(Thanks.review_id).where(
    Thanks.review_id == any_(bindparam("review_ids")), Thanks.user_id == bindparam("user_id")
)
_SELECT_REPORTED_IDS = select(Flag.review_id).where(
    Flag.review_id == any_(bindparam("review_ids")), Flag.user_id == bindparam("user_id")
)
_SELECT_STAR_COUNTS = select(StarCount.stars, StarCount.review_count).where(
    StarCount.product_id == bindparam("gtin")
)
_SELECT_OWN_REVIEW = select(Review).where(
    Review.user_id == bindparam("user_id"),
    Review.product_id == bindparam("gtin"),
    ~Review.is_deleted,
)


def list_product_reviews(
    product: Product, viewer: User | None, query: PageQuery
) -> ProductReviewPage:
    items = _list_visible_reviews(product, query)
    if viewer and items:
        _mark_viewer_reactions(items, viewer)
    return ProductReviewPage(
        **dict(Page.from_lookahead(items, query.page)),
        rating_avg=product.rating_avg,
        rating_count=product.rating_count,
        star_counts=_get_star_counts(product),
        own_review=_find_own_review(product.id, viewer) if viewer else None,
    )


def _list_visible_reviews(product: Product, query: PageQuery) -> list[ReviewDetail]:
    if query.offset >= product.rating_count:
        return []
    reviews = db.session.scalars(_SELECT_PAGE, {"gtin": product.id, "offset": query.offset})
    return [ReviewDetail.model_validate(review) for review in reviews]


def _mark_viewer_reactions(items: Sequence[ReviewDetail], viewer: User) -> None:
    parameters = {"review_ids": [item.id for item in items], "user_id": viewer.id}
    thanked_ids = set(db.session.scalars(_SELECT_THANKED_IDS, parameters))
    reported_ids = set(db.session.scalars(_SELECT_REPORTED_IDS, parameters))
    for item in items:
        item.is_thanked = item.id in thanked_ids
        item.is_reported = item.id in reported_ids


def _get_star_counts(product: Product) -> list[int]:
    counts: dict[int, int] = {}
    if product.rating_count > 0:
        counts = dict(db.session.execute(_SELECT_STAR_COUNTS, {"gtin": product.id}).all())
    return [counts.get(stars, 0) for stars in range(1, 6)]


def _find_own_review(gtin: str, viewer: User) -> ReviewDetail | None:
    review = db.session.scalar(_SELECT_OWN_REVIEW, {"gtin": gtin, "user_id": viewer.id})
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
