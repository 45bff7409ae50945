from datetime import date
from uuid import UUID

from pydantic import Field, field_validator

from tillfinch.schemas import ApiModel, Page, RequestModel, WebUrl
from tillfinch.stores.schemas import TypedStoreName

MAX_TITLE_LENGTH = 120
MAX_CODE_LENGTH = 40


class OfferPath(RequestModel):
    offer_id: UUID


class OfferQuery(RequestModel):
    today: date | None = Field(
        default=None, description="The date in the shopper's time zone. Defaults to the UTC date."
    )


class OfferActivation(RequestModel):
    active: bool = Field(strict=True)


class OfferInput(OfferActivation):
    store_name: TypedStoreName
    title: str
    code: str | None = None
    url: WebUrl | None = None
    valid_until: date

    @field_validator("title")
    @classmethod
    def clean_title(cls, title: str) -> str:
        title = " ".join(title.split())
        if not title:
            raise ValueError("Describe the offer.")
        if len(title) > MAX_TITLE_LENGTH:
            raise ValueError(f"The title can be up to {MAX_TITLE_LENGTH} characters long.")
        return title

    @field_validator("code")
    @classmethod
    def clean_code(cls, code: str | None) -> str | None:
        code = (code or "").strip()
        if len(code) > MAX_CODE_LENGTH:
            raise ValueError(f"The code can be up to {MAX_CODE_LENGTH} characters long.")
        return code or None


class OfferDetail(ApiModel):
    id: UUID
    store_name: str
    title: str
    code: str | None
    url: str | None
    valid_until: date = Field(description="The last day on which the offer applies.")
    active: bool


class OfferList(ApiModel):
    items: list[OfferDetail] = Field(description="The offer that ends first comes first.")


class OfferPage(Page[OfferDetail]):
    pass


class SavedOfferList(ApiModel):
    offer_ids: list[UUID]
