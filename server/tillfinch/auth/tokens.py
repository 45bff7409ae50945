from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select

from tillfinch.config import get_settings
from tillfinch.database import db, get_utc_now
from tillfinch.errors import ApiError
from tillfinch.users.models import User

TOKEN_LIFETIME = timedelta(days=90)

_ALGORITHM = "HS256"
_SELECT_USER = select(User).where(User.id == bindparam("user_id"))


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), _ALGORITHM)


def issue_token(user: User) -> str:
    issued_at = get_utc_now()
    claims = {
        "sub": str(user.id),
        "role": user.role.value,
        "iat": issued_at,
        "exp": issued_at + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_signing_key(), _ALGORITHM)


def create_unauthorized_error() -> ApiError:
    return ApiError(401, "unauthorized", "Sign in to continue.")


def get_user_by_token(token: str) -> User:
    """Raise a 401 error if `token` is malformed, forged or expired, or its account was deleted."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(),
            algorithms=[_ALGORITHM],
            # `iat` is not verified: the clocks of two API hosts may differ.
            options={"require": ["exp", "sub"], "verify_iat": False},
        )
    except jwt.InvalidTokenError:
        raise create_unauthorized_error() from None
    user = db.session.scalar(_SELECT_USER, {"user_id": UUID(claims["sub"])})
    if user is None:
        # On this code, the app also erases the account's unsent writes.
        raise ApiError(401, "account_deleted", "Your account has been deleted.")
    return user
