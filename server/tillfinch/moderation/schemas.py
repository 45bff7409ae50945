from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tillfinch.moderation.models import Decision, FlagReason
from tillfinch.prices.models import PriceFlagReason, PriceSource
from tillfinch.products.schemas import ProductSummary
from tillfinch.schemas import ApiModel, Page, RequestModel

_UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"

TargetId = Annotated[
    str,
    Field(
        pattern=f"^((review|price)-{_UUID_PATTERN}|product-[0-9]{{8,14}})$",
        description="`review-<id>`, `price-<id>` or `product-<gtin>`.",
    ),
]


class TargetKind(StrEnum):
    REVIEW = "review"
    PRICE = "price"
    PRODUCT = "product"


class FlaggedPricePath(RequestModel):
    price_id: UUID


class FlagSubmission(RequestModel):
    reason: FlagReason


class TargetPath(RequestModel):
    id: TargetId


class DecisionQuery(RequestModel):
    revision: str | None = Field(
        default=None,
        description="The item's revision as displayed. If it has changed since, the answer is 409.",
    )


class ActionPath(RequestModel):
    action_id: UUID


class ReportCount(ApiModel):
    reason: FlagReason
    count: int


class ModeratedReview(ApiModel):
    stars: int
    text: str


class ModeratedPrice(ApiModel):
    amount_minor: int
    average_minor: int | None = Field(description="The 90-day average in the store's region.")
    store_name: str
    observed_at: date
    source: PriceSource
    flag_reason: PriceFlagReason | None


class ModerationItem(ApiModel):
    """A review, price or product with the context for a decision."""

    id: TargetId
    kind: TargetKind
    revision: str
    product: ProductSummary
    image_url: str | None = Field(description="The product's full-size photo.")
    author_name: str | None
    reports: list[ReportCount] = Field(description="Uncleared flags, commonest reason first.")
    review: ModeratedReview | None
    price: ModeratedPrice | None


class ModerationQueueCount(ApiModel):
    count: int


class ModerationQueuePage(Page[ModerationItem]):
    """Flagged reviews, flagged prices and pending products, oldest first."""


class ModerationDecision(ApiModel):
    action_id: UUID = Field(description="The log entry, by which the decision can be undone.")


class ModerationLogEntry(ApiModel):
    id: UUID
    decision: Decision
    moderator_name: str | None
    created_at: datetime
    undone_at: datetime | None
    can_undo: bool
    item: ModerationItem | None = Field(description="Null once it is deleted or replaced.")


class ModerationLogPage(Page[ModerationLogEntry]):
    """Moderators' actions, newest first."""
