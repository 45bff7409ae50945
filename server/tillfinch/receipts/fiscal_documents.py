"""Parser for the tax service's fiscal document JSON.

The models declare only the fields that Tillfinch stores, so cashier and buyer details are dropped
while parsing.
"""

import json
from collections.abc import Iterator
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    model_validator,
)
from pydantic.alias_generators import to_camel

from tillfinch.gtin import has_valid_check_digit, is_in_store_code, normalize_gtin
from tillfinch.money import MAX_AMOUNT_MINOR
from tillfinch.receipts.codes import ReceiptCode, build_receipt_id
from tillfinch.receipts.failures import FetchFailure, ReceiptLookupError
from tillfinch.receipts.store_names import derive_store_name

MAX_ITEM_COUNT = 1000
MAX_QUANTITY = 1_000_000
QUANTITY_DECIMAL_PLACES = 6
MAX_ITEM_NAME_LENGTH = 256

_DOCUMENT_PATHS = ((), ("ticket", "document", "receipt"), ("data", "json"))
_PRODUCT_CODE_FIELDS = ("productCodeNew", "productCodeData")
_FAILURE_BY_ERROR_CODE = {
    "2": FetchFailure.NOT_READY,
    "3": FetchFailure.RATE_LIMITED,
    "4": FetchFailure.RATE_LIMITED,
}


def _clean_text(value: object) -> str:
    """Collapse the padding and control characters that tills print into single spaces."""
    text = value if isinstance(value, str) else ""
    printable_text = "".join(character if character.isprintable() else " " for character in text)
    return " ".join(printable_text.split())[:MAX_ITEM_NAME_LENGTH]


def round_quantity(quantity: Decimal) -> Decimal:
    """PostgreSQL refuses a number with very many decimal places instead of rounding it."""
    return round(quantity, QUANTITY_DECIMAL_PLACES)


Text = Annotated[str, BeforeValidator(_clean_text)]
AmountMinor = Annotated[int, Field(ge=0, le=MAX_AMOUNT_MINOR)]
Quantity = Annotated[Decimal, Field(ge=0, le=MAX_QUANTITY), AfterValidator(round_quantity)]


class _DocumentModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class FiscalItem(_DocumentModel):
    name: Text = ""
    quantity: Quantity = Decimal(1)
    price: AmountMinor
    sum: AmountMinor
    gtin: str | None = None

    @model_validator(mode="before")
    @classmethod
    def _resolve_gtin(cls, item: object) -> object:
        return item | {"gtin": _find_gtin(item)} if isinstance(item, dict) else item


class FiscalDocument(_DocumentModel):
    fiscal_drive_number: int
    fiscal_document_number: int
    fiscal_sign: int
    total_sum: AmountMinor
    retail_place: Text = ""
    user: Text = ""
    items: list[FiscalItem] = Field(min_length=1, max_length=MAX_ITEM_COUNT)

    @property
    def receipt_id(self) -> str:
        return build_receipt_id(
            self.fiscal_drive_number, self.fiscal_document_number, self.fiscal_sign
        )

    @property
    def store_name(self) -> str | None:
        return derive_store_name(self.retail_place, self.user)


def parse_fiscal_document(body: bytes, code: ReceiptCode) -> FiscalDocument:
    """Return the document in `body` whose fiscal numbers and total equal those of `code`.

    Raises ReceiptLookupError if `body` is an error, is malformed or holds only other documents.
    """
    try:
        payload = json.loads(body, parse_float=Decimal)
    except (ValueError, RecursionError):
        raise ReceiptLookupError(FetchFailure.NO_DOCUMENT) from None
    documents = list(_iterate_documents(payload))
    if not documents:
        raise ReceiptLookupError(_classify_error(payload))
    for document in documents:
        if document.receipt_id == code.receipt_id and document.total_sum == code.total_minor:
            return document
    raise ReceiptLookupError(FetchFailure.MISMATCH)


def _iterate_documents(payload: object) -> Iterator[FiscalDocument]:
    for entry in payload if isinstance(payload, list) else [payload]:
        for path in _DOCUMENT_PATHS:
            try:
                yield FiscalDocument.model_validate(_get_nested_value(entry, path))
            except ValidationError:
                continue


def _classify_error(payload: object) -> FetchFailure:
    # In a document at the root, `code` is the document type, not an error code.
    if not isinstance(payload, dict) or "fiscalDriveNumber" in payload:
        return FetchFailure.NO_DOCUMENT
    return _FAILURE_BY_ERROR_CODE.get(str(payload.get("code")), FetchFailure.NO_DOCUMENT)


def _get_nested_value(value: object, path: tuple[str, ...]) -> object:
    for key in path:
        value = value.get(key) if isinstance(value, dict) else None
    return value


def _find_gtin(item: dict[str, Any]) -> str | None:
    """Return the item's canonical GTIN, ignoring misprinted and in-store codes."""
    for value in _iterate_gtin_values(item):
        # A GTIN that is given as a JSON number has lost its leading zeros.
        gtin = normalize_gtin(str(value).zfill(14))
        if gtin and int(gtin) and has_valid_check_digit(gtin) and not is_in_store_code(gtin):
            return gtin
    return None


def _iterate_gtin_values(item: dict[str, Any]) -> Iterator[object]:
    for field_name in _PRODUCT_CODE_FIELDS:
        product_code = item.get(field_name)
        if isinstance(product_code, dict):
            yield product_code.get("gtin")
            # `productCodeNew` nests the code under its symbology, such as `ean13` or `gs1m`.
            yield from (_get_nested_value(nested, ("gtin",)) for nested in product_code.values())
    yield item.get("gtin")
    yield item.get("ean13")
