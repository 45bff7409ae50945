import json
from dataclasses import replace
from decimal import Decimal

import pytest

from tests.receipts.documents import CODE, build_document, build_line
from tillfinch.receipts.failures import FetchFailure, ReceiptLookupError
from tillfinch.receipts.fiscal_documents import parse_fiscal_document


def parse_payload(payload, code=CODE):
    return parse_fiscal_document(json.dumps(payload).encode(), code)


def parse_line(**fields):
    return parse_payload(build_document(items=[build_line(**fields)])).items[0]


def get_failure(body):
    with pytest.raises(ReceiptLookupError) as error:
        parse_fiscal_document(body, CODE)
    return error.value.failure


@pytest.mark.parametrize(
    "payload",
    [
        build_document(),
        {"code": 1, "data": {"json": build_document()}},
        {"ticket": {"document": {"receipt": build_document()}}},
        [{"ticket": {"document": {"receipt": build_document()}}}],
    ],
)
def test_the_document_is_found_in_each_envelope(payload):
    assert parse_payload(payload).total_sum == CODE.total_minor


def test_the_requested_document_is_picked_from_a_list():
    payload = [build_document(fiscalDocumentNumber=1), build_document()]

    assert parse_payload(payload).receipt_id == CODE.receipt_id


def test_leading_zeros_in_the_code_still_match():
    assert parse_payload(build_document(), replace(CODE, doc_number="0012345")).items


def test_a_byte_order_mark_is_ignored():
    assert parse_fiscal_document(json.dumps(build_document()).encode("utf-8-sig"), CODE).items


def test_a_quantity_is_rounded_to_six_decimal_places():
    assert parse_line(quantity=1 / 3).quantity == Decimal("0.333333")


def test_a_fractional_quantity_is_exact():
    assert parse_line(quantity=1.452).quantity == Decimal("1.452")


def test_padding_and_control_characters_in_a_name_are_collapsed():
    assert parse_line(name=" Тыква\x00      1кг\n").name == "Тыква 1кг"


@pytest.mark.parametrize(
    ("fields", "expected_gtin"),
    [
        ({"productCodeNew": {"ean13": {"gtin": "4607001770015"}}}, "4607001770015"),
        ({"productCodeNew": {"gs1m": {"gtin": "04607001770015"}}}, "4607001770015"),
        ({"productCodeData": {"gtin": 4607001770015}}, "4607001770015"),
        ({"productCodeData": {"gtin": 36000291452}}, "0036000291452"),
        ({"gtin": "4607001770015"}, "4607001770015"),
        ({"gtin": "4607001770016"}, None),
        ({"gtin": "2000000000015"}, None),
        ({"productCodeData": {"gtin": 0}}, None),
        ({"productCodeNew": "unreadable"}, None),
        ({}, None),
    ],
)
def test_the_gtin_is_read_from_each_field(fields, expected_gtin):
    assert parse_line(**fields).gtin == expected_gtin


def test_cashier_and_buyer_details_are_dropped():
    document_text = repr(parse_payload(build_document()))

    assert "Петрова" not in document_text
    assert "buyer@example.com" not in document_text


@pytest.mark.parametrize(
    "field_name", ["fiscalDriveNumber", "fiscalDocumentNumber", "fiscalSign", "totalSum"]
)
def test_a_document_that_differs_from_the_code_is_refused(field_name):
    body = json.dumps(build_document(**{field_name: 7})).encode()

    assert get_failure(body) is FetchFailure.MISMATCH


@pytest.mark.parametrize(
    ("payload", "expected_failure"),
    [
        ({"code": 2, "data": "Not ready yet"}, FetchFailure.NOT_READY),
        ({"code": 3, "data": "Daily limit"}, FetchFailure.RATE_LIMITED),
        ({"code": 0, "data": "Invalid receipt"}, FetchFailure.NO_DOCUMENT),
        ({"error": "Internal error"}, FetchFailure.NO_DOCUMENT),
        ([], FetchFailure.NO_DOCUMENT),
        (build_document(items=[]), FetchFailure.NO_DOCUMENT),
        (build_document(items=[build_line(sum=299.99)]), FetchFailure.NO_DOCUMENT),
        (build_document(items=[build_line(sum=-1)]), FetchFailure.NO_DOCUMENT),
    ],
)
def test_a_payload_without_a_usable_document_is_an_error(payload, expected_failure):
    assert get_failure(json.dumps(payload).encode()) is expected_failure


@pytest.mark.parametrize("body", [b"", b"<html>Bad gateway</html>", b"\xff\xfe\xfd"])
def test_a_body_that_is_not_json_is_an_error(body):
    assert get_failure(body) is FetchFailure.NO_DOCUMENT
