from enum import StrEnum

from pydantic import Field

from tillfinch.categories import Category
from tillfinch.prices.schemas import PriceSummary
from tillfinch.products.models import ProductSource, ProductStatus
from tillfinch.quality.schemas import BlacklistEntry, QualityRating
from tillfinch.schemas import ApiModel


class ProductSummary(ApiModel):
    id: str = Field(description="The canonical GTIN.")
    name: str
    brand: str
    category: Category
    thumbnail_url: str | None
    rating_avg: float | None
    rating_count: int
    avg_price: int | None = Field(description="The region's 90-day average, in minor units.")
    quality_score: float | None
    blacklisted: bool
    blacklist_reason: str | None


class ProductAdditive(ApiModel):
    """All fields but `code` are null for an additive that is not rated."""

    code: str
    name: str | None = None
    name_ru: str | None = None
    function: str | None = None
    hazard: int | None = None
    note: str | None = None


class CompositionSegment(ApiModel):
    text: str
    additive_code: str | None = None


class ProductDetail(ProductSummary):
    manufacturer: str
    image_url: str | None
    status: ProductStatus
    source: ProductSource
    attribution: str | None
    ingredients: str | None
    composition: list[CompositionSegment] = Field(
        description="`ingredients`, split at each mention of an additive."
    )
    additive_codes: list[str]
    additives: list[ProductAdditive] = Field(description="Highest hazard first.")
    blacklist: list[BlacklistEntry]
    quality_ratings: list[QualityRating]
    region: str | None
    prices: PriceSummary


class GtinStatus(ApiModel):
    """What is known about a GTIN that `GET /products/{gtin}` does not find."""

    blacklist: list[BlacklistEntry]
    awaiting_review: bool


class AlternativeReason(StrEnum):
    NO_RISKY_ADDITIVES = "noRiskyAdditives"
    SAFER_ADDITIVES = "saferAdditives"
    HIGHER_QUALITY = "higherQuality"


class Alternative(ApiModel):
    product: ProductSummary
    reason: AlternativeReason


class AlternativeList(ApiModel):
    items: list[Alternative]
