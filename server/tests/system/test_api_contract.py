"""Schemathesis sends seeded, generated requests to every operation of `openapi.json`."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH
from tests.access.records import create_records, get_id_placeholder
from tests.access.route_table import ROUTES
from tillfinch.auth.tokens import issue_token

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(json.loads(OPENAPI_PATH.read_text(encoding="utf-8")))


@pytest.fixture
def existing_values(member_client, moderator_client):
    """Parameter values that name records. The moderator, who sends the requests, owns them."""
    values = create_records(moderator_client, member_client, moderator_client)
    return {name: str(value) for name, value in values.items()} | {
        "productId": values["gtin"],
        "region": "moscow",
        "email": "a@example.com",
        "month": ROUTES["GET /spending"].query["month"],
    }


def refer_to_existing_records(case, existing_values):
    """Generated identifiers would stop nearly every request at a 404."""
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({key: existing_values[key] for key in existing_values.keys() & values})
    if "{id}" in case.path:
        case.path_parameters["id"] = existing_values[get_id_placeholder(case.path)]


@schema.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_no_server_error(case, app, moderator, existing_values):
    # The WSGI transport does not decompress responses.
    headers = {"Authorization": f"Bearer {issue_token(moderator)}", "Accept-Encoding": "identity"}

    with app.app_context():
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)
    refer_to_existing_records(case, existing_values)
    with app.app_context():
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)
