"""Access control. A route's OpenAPI `security` value is enforced before its input is parsed."""

from typing import Any, cast

from flask import Response, g, request
from flask_openapi import OpenAPI

from tillfinch.auth.account_lock import enable_account_lock
from tillfinch.auth.tokens import create_unauthorized_error, get_account, verify_token
from tillfinch.connections import is_get_request
from tillfinch.errors import ApiError
from tillfinch.users.models import User

Security = list[dict[str, list[str]]]

SECURITY_SCHEMES: dict[str, Any] = {
    "bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
}

# The token is not read.
PUBLIC: Security = [{}]
# The token is optional, but must be valid if it is sent.
GUEST: Security = [{}, {"bearer": []}]
MEMBER: Security = [{"bearer": []}]
MODERATOR: Security = [{"bearer": ["moderator"]}]


def find_current_user() -> User | None:
    return cast(User | None, g.get("user"))


def get_current_user() -> User:
    user = find_current_user()
    if user is None:
        raise create_unauthorized_error()
    return user


def _authenticate(token: str) -> User:
    user_id = verify_token(token)
    if not is_get_request():
        # A body can arrive slowly, and must not hold a connection or the lock meanwhile.
        if request.mimetype != "multipart/form-data":
            request.get_data()
        enable_account_lock(user_id)
    return get_account(user_id)


def _enforce_security(security: Security | None) -> None:
    if security == PUBLIC:
        return
    if security is None:
        raise ApiError(403, "forbidden", "This route declares no access rule.")
    authorization = request.authorization
    if authorization is None and security == GUEST:
        return
    if authorization is not None and authorization.token:
        g.user = _authenticate(authorization.token)
    user = get_current_user()
    if security == MODERATOR and not user.is_moderator:
        raise ApiError(403, "forbidden", "Only moderators can do this.")


def _forbid_caching(response: Response) -> Response:
    """Keep accounts' data out of the phone's HTTP cache, which outlives a sign-out."""
    if not response.cache_control.public:
        response.cache_control.no_store = True
    return response


def register_access_control(app: OpenAPI) -> None:
    """Call this after all blueprints are registered. Any other route is refused."""
    security_by_endpoint = {
        operation["operationId"]: operation.get("security")
        for operations in app.api_doc["paths"].values()
        for operation in operations.values()
    }

    @app.before_request
    def check_access() -> None:
        if request.endpoint is not None and request.method != "OPTIONS":
            _enforce_security(security_by_endpoint.get(request.endpoint))

    app.after_request(_forbid_caching)
