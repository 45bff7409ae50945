from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tillfinch.products.schemas import ProductSummary
from tillfinch.reviews.models import ReviewStatus
from tillfinch.schemas import ApiModel, Gtin, Page, RequestModel

MAX_TEXT_LENGTH = 2000


class ReviewPath(RequestModel):
    review_id: UUID


class ReviewSubmission(RequestModel):
    product_id: Gtin
    stars: int = Field(ge=1, le=5, strict=True)
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)] = ""
    purchased: bool = False


class ReviewAuthor(ApiModel):
    display_name: str | None
    is_expert: bool


class ReviewDetail(ApiModel):
    id: UUID
    product_id: str
    user_id: UUID | None
    author: ReviewAuthor | None = Field(description="Null once the account is deleted.")
    stars: int
    text: str
    purchased: bool
    thanks_count: int
    status: ReviewStatus
    created_at: datetime
    updated_at: datetime
    is_thanked: bool = Field(default=False, description="Whether the viewer has thanked it.")
    is_reported: bool = Field(default=False, description="Whether the viewer has flagged it.")


class ProductReviewPage(Page[ReviewDetail]):
    """The visible reviews, most thanked first."""

    rating_avg: float | None
    rating_count: int
    star_counts: list[int] = Field(description="The number of reviews with 1 to 5 stars.")
    own_review: ReviewDetail | None = Field(description="The viewer's review, in any status.")


class OwnReview(ApiModel):
    review: ReviewDetail
    product: ProductSummary


class OwnReviewPage(Page[OwnReview]):
    """The member's reviews in any status, newest first."""
