from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from tillfinch.schemas import ApiModel, RegionId, RequestModel
from tillfinch.users.models import EXPERT_REVIEW_COUNT, EXPERT_THANKS_COUNT, Role


def _clean_display_name(display_name: str) -> str:
    words = display_name.split()
    if not any(character.isprintable() for character in "".join(words)):
        raise ValueError("Enter a name.")
    return " ".join(words)


DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=40),
    AfterValidator(_clean_display_name),
]


class Profile(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    region: str | None
    role: Role
    review_count: int
    thanks_received: int
    is_expert: bool
    expert_review_count: int = EXPERT_REVIEW_COUNT
    expert_thanks_count: int = EXPERT_THANKS_COUNT
    created_at: datetime


class ProfileUpdate(RequestModel):
    """A field that is absent or null stays unchanged."""

    display_name: DisplayName | None = None
    region: RegionId | None = None
