"""How routes are declared: views take validated models and return a model, or None for 204."""

from collections.abc import Callable
from typing import Any

from flask import Response
from flask_openapi import APIBlueprint, OpenAPI
from pydantic import BaseModel

from tillfinch.errors import ErrorResponse


def _get_operation_id(*, bp_name: str, name: str, path: str, method: str) -> str:
    """Use the Flask endpoint name, which is how `auth.access` finds a request's operation."""
    return f"{bp_name}.{name}"


def create_blueprint(name: str) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_responses={"422": ErrorResponse, "default": ErrorResponse},
        operation_id_callback=_get_operation_id,
    )


class Api(OpenAPI):
    def ensure_sync(self, func: Callable[..., Any]) -> Callable[..., Any]:
        """No view or hook is a coroutine. Flask would inspect each of them on every request."""
        return func

    def make_response(self, rv: Any) -> Response:  # noqa: ANN401
        if rv is None:
            return Response(status=204)
        if isinstance(rv, BaseModel):
            return Response(rv.model_dump_json(by_alias=True), mimetype="application/json")
        return super().make_response(rv)
