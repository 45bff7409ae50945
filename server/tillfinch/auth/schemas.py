from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from tillfinch.schemas import ApiModel, RequestModel
from tillfinch.users.emails import normalize_email
from tillfinch.users.schemas import Profile

Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]


class CodeRequest(RequestModel):
    email: Email


class CodeVerification(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern="^[0-9]{6}$")]


class Token(ApiModel):
    token: str


class SignIn(Token):
    user: Profile
