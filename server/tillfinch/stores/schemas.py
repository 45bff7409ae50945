from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from tillfinch.schemas import ApiModel, RegionId, RequestModel
from tillfinch.stores.names import clean_store_name

TypedStoreName = Annotated[str, AfterValidator(clean_store_name)]


class StoreQuery(RequestModel):
    region: RegionId


class StoreDetail(ApiModel):
    id: UUID
    name: str
    lat: float | None
    lng: float | None


class StoreList(ApiModel):
    items: list[StoreDetail]
