from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tillfinch.database import Base


class SignInCode(Base):
    """The latest code that was sent to an email address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
