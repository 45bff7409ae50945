from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.database import Base


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        UniqueConstraint("region_id", "name_key"),
        # The target of the foreign key that keeps `PriceEntry.region_id` equal to the store's.
        UniqueConstraint("id", "region_id"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinate_pair"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    region_id: Mapped[str] = mapped_column(ForeignKey("regions.id"))
    name: Mapped[str]
    name_key: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # False for a store that a member typed and the operator has not registered.
    is_registered: Mapped[bool] = mapped_column(server_default=false())
