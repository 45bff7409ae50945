from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from tillfinch.cards.models import CardFormat
from tillfinch.cards.numbers import MAX_NUMBER_LENGTH, validate_card_number
from tillfinch.schemas import ApiModel, RequestModel
from tillfinch.stores.schemas import TypedStoreName

_PHONE_CLOCK_YEARS = range(1970, 3000)


def _normalize_phone_time(time: datetime) -> datetime:
    if time.year not in _PHONE_CLOCK_YEARS:
        raise ValueError("Check the date on your phone.")
    return time.astimezone(UTC)


PhoneTime = Annotated[AwareDatetime, AfterValidator(_normalize_phone_time)]


class CardPath(RequestModel):
    card_id: UUID


class CardInput(RequestModel):
    store_name: TypedStoreName
    number: str = Field(description=f"1 to {MAX_NUMBER_LENGTH} characters, stored unchanged.")
    format: CardFormat
    color: str = Field(pattern="^#[0-9A-Fa-f]{6}$")
    edited_at: PhoneTime = Field(description="When the member saved this version on the phone.")

    @model_validator(mode="after")
    def validate_number(self) -> Self:
        validate_card_number(self.number, self.format)
        return self


class CardUse(RequestModel):
    used_at: PhoneTime


class CardDetail(ApiModel):
    id: UUID
    store_name: str
    number: str
    format: CardFormat
    color: str
    created_at: datetime
    edited_at: datetime
    last_used_at: datetime


class CardList(ApiModel):
    items: list[CardDetail] = Field(description="Most recently used first.")
    max_count: int = Field(description="How many cards a member can store.")
