from datetime import date
from uuid import UUID

from pydantic import Field, field_validator

from tillfinch.money import MAX_AMOUNT_MINOR
from tillfinch.prices.dates import get_latest_date_on_earth
from tillfinch.prices.models import PriceFlagReason, PriceSource, PriceStatus
from tillfinch.schemas import ApiModel, Gtin, RegionId, RequestModel
from tillfinch.stores.schemas import StoreDetail, TypedStoreName


class LowestPrice(ApiModel):
    amount_minor: int
    store_name: str


class PricePoint(ApiModel):
    """The mean of one day's prices."""

    date: date
    amount_minor: int


class PriceSummary(ApiModel):
    """A product's visible prices of the last 90 days in one region."""

    average_minor: int | None = None
    lowest: LowestPrice | None = None
    store_count: int = 0
    history: list[PricePoint] = Field(default=[], description="Oldest first.")


class StorePrice(ApiModel):
    id: UUID
    store: StoreDetail
    amount_minor: int
    observed_at: date
    source: PriceSource
    order_url: str | None
    is_own: bool = Field(description="Whether the signed-in member added this price.")


class PriceComparison(ApiModel):
    average_minor: int | None = None
    items: list[StorePrice] = Field(
        default=[], description="Each store's latest price, cheapest first."
    )
    own_flagged_count: int = Field(
        default=0, description="How many of the signed-in member's prices await a moderator."
    )


class PriceSubmission(RequestModel):
    id: UUID
    product_id: Gtin
    region: RegionId
    store_name: TypedStoreName = Field(
        description="Matches a store of the region in any case and spacing, or creates one."
    )
    amount_minor: int = Field(strict=True, gt=0, le=MAX_AMOUNT_MINOR)
    observed_at: date

    @field_validator("observed_at")
    @classmethod
    def reject_future_date(cls, observed_at: date) -> date:
        if observed_at > get_latest_date_on_earth():
            raise ValueError("The date can't be in the future.")
        return observed_at


class SavedPrice(ApiModel):
    id: UUID
    store: StoreDetail
    amount_minor: int
    currency: str
    observed_at: date
    status: PriceStatus
    flag_reason: PriceFlagReason | None
