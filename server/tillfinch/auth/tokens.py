from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select

from tillfinch.config import get_settings
from tillfinch.database import db, fetch_rows, get_utc_now
from tillfinch.errors import ApiError
from tillfinch.users.models import User, Viewer

TOKEN_LIFETIME = timedelta(days=90)

_ALGORITHM = "HS256"
_HAS_USER_ID = User.id == bindparam("user_id")
_SELECT_USER = select(User).where(_HAS_USER_ID)
_SELECT_VIEWER = select(User.region, User.is_moderator).where(_HAS_USER_ID)


def _get_secret() -> str:
    return get_settings().secret_key.get_secret_value()


def issue_token(user: User) -> str:
    issued_at = get_utc_now()
    claims = {
        "sub": str(user.id),
        "role": user.role.value,
        "iat": issued_at,
        "exp": issued_at + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, jwt.Key.load(_get_secret(), _ALGORITHM), _ALGORITHM)


def create_unauthorized_error() -> ApiError:
    return ApiError(401, "unauthorized", "Sign in to continue.")


def create_account_deleted_error() -> ApiError:
    """On this code, the app also erases the account's unsent writes."""
    return ApiError(401, "account_deleted", "Your account has been deleted.")


# A phone sends several requests for one screen, and decoding costs nearly as much as a query.
@lru_cache(maxsize=10_000)
def _decode_token(token: str, secret: str) -> tuple[UUID, float]:
    """Return the user id and the expiry timestamp. A failure raises, so it is not cached."""
    try:
        claims = jwt.decode(
            token,
            jwt.Key.load(secret, _ALGORITHM),
            algorithms=[_ALGORITHM],
            # `iat` is not verified: the clocks of two API hosts may differ.
            options={"require": ["exp", "sub"], "verify_iat": False},
        )
    except jwt.InvalidTokenError:
        raise create_unauthorized_error() from None
    return UUID(claims["sub"]), claims["exp"]


def verify_token(token: str) -> UUID:
    """Return the user id, or raise a 401 error if `token` is malformed, forged or expired."""
    user_id, expiry_timestamp = _decode_token(token, _get_secret())
    if expiry_timestamp <= get_utc_now().timestamp():
        raise create_unauthorized_error()
    return user_id


def get_account(user_id: UUID) -> User:
    """Raise a 401 error if the account was deleted."""
    user = db.session.scalar(_SELECT_USER, {"user_id": user_id})
    if user is None:
        raise create_account_deleted_error()
    return user


def get_viewer(user_id: UUID) -> Viewer:
    """Like `get_account`, but read two columns and build no ORM instance."""
    row = fetch_rows(_SELECT_VIEWER, {"user_id": user_id}).first()
    if row is None:
        raise create_account_deleted_error()
    return Viewer(user_id, *row)
