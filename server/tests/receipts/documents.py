"""Builders of lookup responses in the tax service's format."""

from datetime import datetime

from tillfinch.receipts.codes import ReceiptCode

CODE = ReceiptCode(
    fiscal_drive="9999078900001235",
    doc_number="12345",
    fiscal_sign="3456789012",
    purchased_at=datetime.fromisoformat("2024-01-05T12:30:00"),
    total_minor=30000,
    op_type=1,
)


def build_line(name="Молоко 3,2% 1л", sum=30000, **fields):
    return {"name": name, "price": sum, "quantity": 1, "sum": sum} | fields


def build_document(code=CODE, **fields):
    return {
        "code": 3,
        "fiscalDriveNumber": code.fiscal_drive,
        "fiscalDocumentNumber": int(code.doc_number),
        "fiscalSign": int(code.fiscal_sign),
        "totalSum": code.total_minor,
        "user": 'ООО "Северторг"',
        "retailPlace": "Магазин Рябина №12",
        "operator": "Кассир Петрова",
        "buyerPhoneOrAddress": "buyer@example.com",
        "items": [build_line(sum=code.total_minor)],
    } | fields
