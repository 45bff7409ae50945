"""A stand-in for the operator's receipt lookup endpoint.

It invents items that add up to the requested total. The fiscal drive number selects a preset, so
that receipts looked up at the same time do not affect each other.
"""

import socket
from collections import Counter
from enum import StrEnum
from random import Random
from typing import Any

from flask import Flask, request
from flask.typing import ResponseReturnValue

from dev.demo.baskets import build_basket_for_total, build_long_basket
from tillfinch.money import parse_amount_minor
from tillfinch.receipts.fiscal_documents import MAX_ITEM_COUNT


class Preset(StrEnum):
    NOT_READY_TWICE = "9999078900000001"
    RATE_LIMITED = "9999078900000002"
    ERROR_INSIDE_200 = "9999078900000003"
    CONNECTION_DROPPED = "9999078900000004"
    CONNECTION_DROPPED_ONCE = "9999078900000005"
    OTHER_DOCUMENT = "9999078900000006"
    LONGEST_RECEIPT = "9999078900000007"


def create_lookup_app() -> Flask:
    app = Flask(__name__)
    request_counts: Counter[tuple[str, str, str]] = Counter()

    @app.post("/")
    def look_up_receipt() -> ResponseReturnValue:
        code = request.get_json()
        fiscal_numbers = (code["fn"], code["i"], code["fp"])
        request_counts[fiscal_numbers] += 1
        match code["fn"], request_counts[fiscal_numbers]:
            case Preset.NOT_READY_TWICE, 1 | 2:
                return {"code": 2, "data": "The receipt has not reached the tax service yet."}
            case Preset.RATE_LIMITED, _:
                return {"error": "Daily limit reached."}, 429, {"Retry-After": "3600"}
            case Preset.ERROR_INSIDE_200, _:
                return {"code": 5, "data": "No such receipt."}
            case (Preset.CONNECTION_DROPPED, _) | (Preset.CONNECTION_DROPPED_ONCE, 1):
                request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
                return ""
            case Preset.OTHER_DOCUMENT, _:
                return _build_response(code | {"i": str(int(code["i"]) + 1)})
            case _:
                return _build_response(code)

    return app


def _build_response(code: dict[str, str]) -> dict[str, Any]:
    total_minor = parse_amount_minor(code["s"])
    random = Random(int(code["fp"]))
    items = (
        build_long_basket(random, total_minor, MAX_ITEM_COUNT)
        if code["fn"] == Preset.LONGEST_RECEIPT
        else build_basket_for_total(random, total_minor)
    )
    document = {
        "fiscalDriveNumber": code["fn"],
        "fiscalDocumentNumber": int(code["i"]),
        "fiscalSign": int(code["fp"]),
        "operationType": int(code["n"]),
        "totalSum": total_minor,
        "user": 'ООО "Зелёная Лавка"',
        "retailPlace": "Магазин Greenmart №12",
        "operator": "Кассир Тестовый",
        "items": items,
    }
    return {"code": 1, "data": {"json": document}}
