from tillfinch.auth import service
from tillfinch.auth.access import MEMBER, PUBLIC, get_current_user
from tillfinch.auth.limits import limit_by_address, limiter
from tillfinch.auth.schemas import CodeRequest, CodeVerification, SignIn, Token
from tillfinch.auth.tokens import issue_token
from tillfinch.config import get_settings
from tillfinch.routing import create_blueprint
from tillfinch.users.schemas import Profile

blueprint = create_blueprint("auth")


@blueprint.post("/auth/code", security=PUBLIC, responses={204: None})
@limit_by_address
def request_code(body: CodeRequest) -> None:
    with limiter.limit(
        get_settings().sign_in_limit_per_email,
        key_func=lambda: service.compute_keyed_hash(body.email),
    ):
        service.request_code(body.email)


@blueprint.post("/auth/verify", security=PUBLIC, responses={200: SignIn})
@limit_by_address
def verify_code(body: CodeVerification) -> SignIn:
    user = service.verify_code(body.email, body.code)
    return SignIn(token=issue_token(user), user=Profile.model_validate(user))


@blueprint.post("/auth/refresh", security=MEMBER, responses={200: Token})
def refresh_token() -> Token:
    return Token(token=issue_token(get_current_user()))
