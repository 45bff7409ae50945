from collections.abc import Sequence

from sqlalchemy import select

from tillfinch.database import db
from tillfinch.errors import ApiError
from tillfinch.regions.models import Region


def list_regions() -> Sequence[Region]:
    return db.session.scalars(select(Region).order_by(Region.name)).all()


def get_region(region_id: str) -> Region:
    region = db.session.get(Region, region_id)
    if region is None:
        raise ApiError(422, "unknown_region", "That region isn't available. Choose another.")
    return region


def save_region(region_id: str, name: str) -> None:
    db.session.merge(Region(id=region_id, name=name))
    db.session.commit()
