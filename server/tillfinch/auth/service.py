import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from tillfinch.auth.mail import send_sign_in_code
from tillfinch.auth.models import SignInCode
from tillfinch.config import get_settings
from tillfinch.database import db, get_utc_now
from tillfinch.errors import ApiError
from tillfinch.users.models import User
from tillfinch.users.service import get_or_create_user

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5


def compute_keyed_hash(text: str) -> str:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), text.encode(), "sha256").hexdigest()


def request_code(email: str) -> None:
    """Mail a new code. It replaces the previous one only once the mail server has accepted it."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    now = get_utc_now()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
    db.session.commit()

    send_sign_in_code(email, code, CODE_LIFETIME_MINUTES)
    values = {
        "code_hash": compute_keyed_hash(f"{email}:{code}"),
        "failed_attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()


def verify_code(email: str, code: str) -> User:
    """Consume the code and return the account of `email`, which is created on first sign-in."""
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at < get_utc_now()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise ApiError(400, "code_expired", "That code has expired. Ask for a new one.")
    if not hmac.compare_digest(stored_code.code_hash, compute_keyed_hash(f"{email}:{code}")):
        stored_code.failed_attempt_count += 1
        db.session.commit()
        raise ApiError(400, "code_incorrect", "That code isn't right. Check it and try again.")

    db.session.delete(stored_code)
    user = get_or_create_user(email)
    db.session.commit()
    return user
