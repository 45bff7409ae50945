from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from tillfinch.schemas import ApiModel, RequestModel
from tillfinch.users.schemas import Profile
from tillfinch.users.service import normalize_email


def _validate_email(email: str) -> str:
    """Return the address in the ASCII form that any SMTP server accepts."""
    try:
        result = validate_email(
            normalize_email(email), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError:
        raise ValueError("That doesn't look like an email address.") from None
    return str(result.ascii_email)


Email = Annotated[str, Field(max_length=320), AfterValidator(_validate_email)]


class CodeRequest(RequestModel):
    email: Email


class CodeVerification(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern="^[0-9]{6}$")]


class Token(ApiModel):
    token: str


class SignIn(Token):
    user: Profile
