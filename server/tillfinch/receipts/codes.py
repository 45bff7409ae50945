"""The fields of a receipt's QR code, and the receipt id that derives from them."""

from dataclasses import dataclass
from datetime import datetime

FISCAL_NUMBER_PATTERN = r"^[0-9]{1,20}$"
RECEIPT_ID_PATTERN = r"^[0-9]{1,20}-[0-9]{1,20}-[0-9]{1,20}$"


@dataclass(frozen=True)
class ReceiptCode:
    fiscal_drive: str
    doc_number: str
    fiscal_sign: str
    purchased_at: datetime
    total_minor: int
    op_type: int

    @property
    def receipt_id(self) -> str:
        return build_receipt_id(self.fiscal_drive, self.doc_number, self.fiscal_sign)


def build_receipt_id(fiscal_drive: str | int, doc_number: str | int, fiscal_sign: str | int) -> str:
    """Join the three fiscal numbers, each without leading zeros."""
    return f"{int(fiscal_drive)}-{int(doc_number)}-{int(fiscal_sign)}"
