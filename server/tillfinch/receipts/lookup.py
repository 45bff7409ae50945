"""HTTP client for the operator's receipt lookup endpoint. docs/receipts.md has the contract."""

import ssl
import time
from functools import cache
from http import HTTPStatus

import httpx
from pydantic import SecretStr

from tillfinch.money import format_amount
from tillfinch.receipts.codes import ReceiptCode
from tillfinch.receipts.failures import FetchFailure, ReceiptLookupError
from tillfinch.receipts.fiscal_documents import FiscalDocument, parse_fiscal_document

CONNECT_TIMEOUT_SECONDS = 3
RESPONSE_TIMEOUT_SECONDS = 15
MAX_RESPONSE_BYTES = 5_000_000


def request_fiscal_document(code: ReceiptCode, url: str, token: SecretStr | None) -> FiscalDocument:
    """Make one request for the document of `code`. Raises ReceiptLookupError."""
    deadline = time.monotonic() + RESPONSE_TIMEOUT_SECONDS
    try:
        with httpx.stream(
            "POST",
            url,
            json=_build_request_body(code),
            headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else {},
            timeout=httpx.Timeout(RESPONSE_TIMEOUT_SECONDS, connect=CONNECT_TIMEOUT_SECONDS),
            verify=_get_ssl_context(),
        ) as response:
            _check_status(response)
            body = _read_body(response, deadline)
    except httpx.HTTPError:
        raise ReceiptLookupError(FetchFailure.UNREACHABLE) from None
    return parse_fiscal_document(body, code)


@cache
def _get_ssl_context() -> ssl.SSLContext:
    """httpx would otherwise load the root certificates again for each request."""
    return httpx.create_ssl_context()


def _build_request_body(code: ReceiptCode) -> dict[str, str]:
    return {
        "t": code.purchased_at.strftime("%Y%m%dT%H%M%S"),
        "s": format_amount(code.total_minor),
        "fn": code.fiscal_drive,
        "i": code.doc_number,
        "fp": code.fiscal_sign,
        "n": str(code.op_type),
    }


def _check_status(response: httpx.Response) -> None:
    match response.status_code:
        case HTTPStatus.OK:
            return
        case HTTPStatus.ACCEPTED:
            raise ReceiptLookupError(FetchFailure.NOT_READY, _parse_retry_after(response))
        case HTTPStatus.TOO_MANY_REQUESTS:
            raise ReceiptLookupError(FetchFailure.RATE_LIMITED, _parse_retry_after(response))
        case HTTPStatus.NOT_FOUND:
            raise ReceiptLookupError(FetchFailure.NO_DOCUMENT)
        case _:
            raise ReceiptLookupError(FetchFailure.UNREACHABLE)


def _parse_retry_after(response: httpx.Response) -> int:
    header = response.headers.get("Retry-After", "")
    return int(header) if header.isdecimal() else 0


def _read_body(response: httpx.Response, deadline: float) -> bytes:
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise ReceiptLookupError(FetchFailure.NO_DOCUMENT)
        # httpx applies its timeout to each read, so a slow stream needs its own deadline.
        if time.monotonic() > deadline:
            raise ReceiptLookupError(FetchFailure.TIMEOUT)
    return bytes(body)
