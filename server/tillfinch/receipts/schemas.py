from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, NaiveDatetime, WithJsonSchema

from tillfinch.categories import Category
from tillfinch.receipts.codes import FISCAL_NUMBER_PATTERN, RECEIPT_ID_PATTERN, build_receipt_id
from tillfinch.receipts.failures import FetchFailure
from tillfinch.receipts.fiscal_documents import (
    MAX_ITEM_NAME_LENGTH,
    MAX_QUANTITY,
    QUANTITY_DECIMAL_PLACES,
    AmountMinor,
    round_quantity,
)
from tillfinch.receipts.models import ReceiptState
from tillfinch.receipts.months import MONTH_PATTERN
from tillfinch.schemas import ApiModel, Gtin, Page, PageQuery, RequestModel
from tillfinch.stores.schemas import TypedStoreName
from tillfinch.uploads.requests import PhotoFile


def _normalize_receipt_id(receipt_id: str) -> str:
    return build_receipt_id(*receipt_id.split("-"))


def _validate_purchase_time(purchased_at: datetime) -> datetime:
    if not 1000 <= purchased_at.year <= 2999:
        raise ValueError("The receipt's date isn't valid.")
    return purchased_at


def _clean_item_name(name: str) -> str:
    if not name.split():
        raise ValueError("Enter the item's name.")
    return " ".join(name.split())


WallClockTime = Annotated[
    NaiveDatetime,
    WithJsonSchema(
        {
            "type": "string",
            "pattern": r"^[12][0-9]{3}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}",
            "description": "The store's wall clock, without a time zone.",
        }
    ),
]
Month = Annotated[str, Field(pattern=MONTH_PATTERN)]
FiscalNumber = Annotated[str, Field(pattern=FISCAL_NUMBER_PATTERN)]
ItemName = Annotated[str, Field(max_length=MAX_ITEM_NAME_LENGTH), AfterValidator(_clean_item_name)]
Quantity = Annotated[
    Decimal,
    Field(gt=0, le=MAX_QUANTITY, decimal_places=QUANTITY_DECIMAL_PLACES),
    AfterValidator(round_quantity),
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "maximum": MAX_QUANTITY}),
]


class ReceiptPath(RequestModel):
    id: Annotated[str, Field(pattern=RECEIPT_ID_PATTERN), AfterValidator(_normalize_receipt_id)]

    @property
    def fiscal_drive(self) -> str:
        return self.id.partition("-")[0]


class ReceiptItemPath(ReceiptPath):
    item_id: UUID


class ReceiptListQuery(PageQuery):
    month: Month


class SpendingQuery(RequestModel):
    month: Month
    today: date | None = Field(default=None, description="The phone's date. Defaults to UTC's.")


class CategoryItemsQuery(ReceiptListQuery):
    category: Category


class ReceiptCreation(RequestModel):
    fiscal_drive: FiscalNumber
    doc_number: FiscalNumber
    fiscal_sign: FiscalNumber
    purchased_at: Annotated[WallClockTime, AfterValidator(_validate_purchase_time)]
    total_minor: AmountMinor
    op_type: int = Field(default=1, ge=1, le=4)
    store_name: TypedStoreName | None = None


class ReceiptUpdate(RequestModel):
    store_name: TypedStoreName


class ReceiptItemCreation(RequestModel):
    id: UUID
    name: ItemName
    qty: Quantity
    sum_minor: AmountMinor
    category: Category | None = Field(default=None, description="Detected if absent.")


class ReceiptItemUpdate(RequestModel):
    name: ItemName | None = None
    qty: Quantity | None = None
    sum_minor: AmountMinor | None = None
    category: Category | None = None
    product_id: Gtin | None = Field(default=None, description="An explicit null unlinks the item.")


class ReceiptPhotoForm(RequestModel):
    photo: PhotoFile


class ReceiptSummary(ApiModel):
    id: str = Field(description="`fn-i-fp`, each number without leading zeros.")
    store_name: str | None
    purchased_at: WallClockTime
    total_minor: int
    op_type: int
    state: ReceiptState
    item_count: int


class ReceiptPage(Page[ReceiptSummary]):
    pass


class ReceiptStatus(ApiModel):
    is_saved: bool
    store_name: str | None = Field(description="The name remembered for the fiscal drive.")


class ReceiptLine(ApiModel):
    id: UUID
    name: str
    qty: float
    price_minor: int
    sum_minor: int
    category: Category
    product_id: str | None
    product_name: str | None = Field(description="Null if the catalogue lacks the product.")
    blacklist_reason: str | None = Field(description="Null unless the product is blacklisted.")


class ComparedItem(ApiModel):
    id: UUID
    name: str
    product_id: str
    paid_minor: int
    store_minor: int


class ReceiptSavings(ApiModel):
    """The receipt's linked items at the cheapest other store of the region."""

    store_name: str
    items: list[ComparedItem] = Field(description="The items that the store has a price for.")
    paid_minor: int
    store_minor: int
    saved_minor: int = Field(description="Zero if the items cost no less at that store.")


class ReceiptDetail(ReceiptSummary):
    fiscal_drive: str
    doc_number: str
    fiscal_sign: str
    fetch_failure: FetchFailure | None
    has_fetched_items: bool
    items: list[ReceiptLine]
    unitemized_minor: int = Field(description="The part of the total that no item accounts for.")
    discount_minor: int = Field(description="The amount by which the items exceed the total.")
    photo_url: str | None = Field(description="Needs the owner's token.")
    savings: ReceiptSavings | None


class CategoryShare(ApiModel):
    category: Category
    amount_minor: int
    share_percent: int


class SpendingComparison(ApiModel):
    through_date: date = Field(description="The last day of the previous month that is counted.")
    is_whole_month: bool
    total_minor: int
    change_percent: int


class Spending(ApiModel):
    month: str
    total_minor: int
    refund_minor: int
    net_minor: int
    receipt_count: int
    categories: list[CategoryShare] = Field(description="Largest first.")
    comparison: SpendingComparison | None


class MonthTotal(ApiModel):
    month: str
    total_minor: int
    receipt_count: int


class MonthTotalList(ApiModel):
    items: list[MonthTotal] = Field(description="Latest first.")


class CategoryItem(ApiModel):
    """`itemId` and `name` are null for the part of a receipt's total that has no items."""

    receipt_id: str
    store_name: str | None
    purchased_at: WallClockTime
    item_id: UUID | None
    name: str | None
    amount_minor: int


class CategoryItemPage(Page[CategoryItem]):
    pass


class BlacklistNotice(ApiModel):
    product_id: str
    item_name: str
    reason: str
    receipt_id: str = Field(description="The latest receipt that holds the product.")
    purchased_at: WallClockTime


class BlacklistNoticeList(ApiModel):
    items: list[BlacklistNotice]
