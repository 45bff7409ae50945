from pydantic import Field, field_validator

from tillfinch.products.schemas import ProductSummary
from tillfinch.schemas import Page, PageQuery, ProductCategory, RegionQuery

MAX_QUERY_LENGTH = 200


class SearchQuery(PageQuery, RegionQuery):
    q: str = Field(
        default="",
        max_length=MAX_QUERY_LENGTH,
        description="Words of a name or brand, the last of which may be incomplete, or a barcode.",
    )
    category: ProductCategory | None = None

    @field_validator("category", mode="before")
    @classmethod
    def convert_empty_category(cls, value: object) -> object:
        """`?category=` means every category."""
        return value or None


class SearchPage(Page[ProductSummary]):
    pass
