"""Access control. A route's OpenAPI `security` value is enforced before its input is parsed."""

from typing import Any, cast
from uuid import UUID

from flask import Response, g, request
from flask_openapi import OpenAPI

from tillfinch.auth.account_lock import enable_account_lock
from tillfinch.auth.tokens import create_unauthorized_error, get_account, get_viewer, verify_token
from tillfinch.connections import is_get_request
from tillfinch.errors import ApiError
from tillfinch.users.models import User, Viewer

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


def find_viewer() -> Viewer | None:
    """Return the signed-in member. This is all that a `GUEST` route knows about one."""
    return cast(Viewer | None, g.get("viewer"))


def find_current_user() -> User | None:
    return cast(User | None, g.get("user"))


def get_current_user() -> User:
    user = find_current_user()
    if user is None:
        raise create_unauthorized_error()
    return user


def _load_account(user_id: UUID) -> User:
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
    if authorization is None or not authorization.token:
        raise create_unauthorized_error()
    user_id = verify_token(authorization.token)
    if security == GUEST:
        g.viewer = get_viewer(user_id)
        return
    user = g.user = _load_account(user_id)
    g.viewer = Viewer(user.id, user.region, user.is_moderator)
    if security == MODERATOR and not user.is_moderator:
        raise ApiError(403, "forbidden", "Only moderators can do this.")


def _forbid_caching(response: Response) -> Response:
    """Keep accounts' data out of the phone's HTTP cache, which outlives a sign-out."""
    if "public" not in response.headers.get("Cache-Control", ""):
        response.headers["Cache-Control"] = "no-store"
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
