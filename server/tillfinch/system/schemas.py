from typing import Literal

from tillfinch.schemas import ApiModel


class Health(ApiModel):
    status: Literal["ok"]


class RegionOption(ApiModel):
    id: str
    name: str


class AppConfig(ApiModel):
    currency: str
    regions: list[RegionOption]
