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
from tests.factories import ProductFactory
from tillfinch.auth.tokens import issue_token

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
GTIN = "4600000000015"

schema = schemathesis.openapi.from_dict(json.loads(OPENAPI_PATH.read_text(encoding="utf-8")))


@pytest.fixture
def product(app):
    return ProductFactory(id=GTIN, ingredients="milk, E250", product_type="yogurts")


def refer_to_existing_records(case):
    """Generated identifiers would stop nearly every request at a 404."""
    existing_values = {"gtin": GTIN, "productId": GTIN, "region": "moscow"}
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({key: existing_values[key] for key in existing_values.keys() & values})


@schema.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_no_server_error(case, app, moderator, product):
    # The WSGI transport does not decompress responses.
    headers = {"Authorization": f"Bearer {issue_token(moderator)}", "Accept-Encoding": "identity"}

    with app.app_context():
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)
    refer_to_existing_records(case)
    with app.app_context():
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)
