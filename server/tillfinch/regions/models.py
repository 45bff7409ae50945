from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.database import Base


class Region(Base):
    __tablename__ = "regions"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
