"""The base model and the field types that every request and response shares."""

from collections.abc import Sequence
from functools import cache
from typing import Annotated, Any, Generic, Self, TypeVar
from urllib.parse import urlsplit

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

from tillfinch.categories import Category
from tillfinch.gtin import GTIN_PATTERN, normalize_gtin

PAGE_SIZE = 20

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """A response body. Python attributes are snake_case and JSON keys are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A request body, form, path or query string."""

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        """PostgreSQL text holds neither NUL nor unpaired surrogates."""
        if isinstance(value, str) and any(
            character == "\0" or "\ud800" <= character <= "\udfff" for character in value
        ):
            raise ValueError("The text contains a character that can't be saved.")
        return value

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """Cache the schema, which flask-openapi asks for each time that it parses a query."""
        return super().model_json_schema(*args, **kwargs)


def is_web_url(url: str) -> bool:
    """Return whether `url` is an absolute http or https address without whitespace."""
    try:
        parts = urlsplit(url)
    except ValueError:
        return False
    has_whitespace = url.split() != [url]
    return parts.scheme in ("http", "https") and bool(parts.hostname) and not has_whitespace


def _validate_web_url(url: str) -> str:
    if not is_web_url(url):
        raise ValueError("The link must start with http:// or https://.")
    return url


def _validate_product_category(category: Category) -> Category:
    if category is Category.UNCATEGORISED:
        raise ValueError("Choose a category.")
    return category


Gtin = Annotated[str, Field(pattern=GTIN_PATTERN), AfterValidator(normalize_gtin)]
RegionId = Annotated[str, Field(pattern="^[a-z0-9-]{1,40}$")]
WebUrl = Annotated[str, Field(max_length=2000), AfterValidator(_validate_web_url)]
ProductCategory = Annotated[Category, AfterValidator(_validate_product_category)]


class GtinPath(RequestModel):
    gtin: Gtin


class RegionQuery(RequestModel):
    region: RegionId | None = None


class PageQuery(RequestModel):
    page: int = Field(default=1, ge=1, le=10_000)

    @property
    def offset(self) -> int:
        return (self.page - 1) * PAGE_SIZE


class Page(ApiModel, Generic[ItemT]):
    """Subclass this with the item type, so that the OpenAPI schema gets a readable name."""

    items: list[ItemT]
    next_page: int | None

    @classmethod
    def from_lookahead(cls, items: Sequence[ItemT], page: int) -> Self:
        """Build page number `page` from a query with a limit of `PAGE_SIZE + 1`."""
        has_next_page = len(items) > PAGE_SIZE
        return cls(items=list(items[:PAGE_SIZE]), next_page=page + 1 if has_next_page else None)
