from tillfinch.auth.access import GUEST, MEMBER, find_viewer, get_current_user
from tillfinch.reviews import listing, service
from tillfinch.reviews.schemas import (
    OwnReviewPage,
    ProductReviewPage,
    ReviewDetail,
    ReviewPath,
    ReviewSubmission,
)
from tillfinch.routing import create_blueprint
from tillfinch.schemas import GtinPath, PageQuery

blueprint = create_blueprint("reviews")


@blueprint.get("/products/<gtin>/reviews", security=GUEST, responses={200: ProductReviewPage})
def list_product_reviews(path: GtinPath, query: PageQuery) -> ProductReviewPage:
    return listing.list_product_reviews(path.gtin, find_viewer(), query)


@blueprint.post("/reviews", security=MEMBER, responses={200: ReviewDetail})
def save_review(body: ReviewSubmission) -> ReviewDetail:
    """Create the member's one review of the product, or replace its content."""
    return ReviewDetail.model_validate(service.save_review(get_current_user(), body))


@blueprint.post("/reviews/<reviewId>/thanks", security=MEMBER, responses={204: None})
def thank_review(path: ReviewPath) -> None:
    service.thank_review(get_current_user(), path.review_id)


@blueprint.get("/me/reviews", security=MEMBER, responses={200: OwnReviewPage})
def list_own_reviews(query: PageQuery) -> OwnReviewPage:
    return listing.list_own_reviews(get_current_user(), query)


@blueprint.delete("/me/reviews/<gtin>", security=MEMBER, responses={204: None})
def delete_review(path: GtinPath) -> None:
    service.delete_review(get_current_user(), path.gtin)
