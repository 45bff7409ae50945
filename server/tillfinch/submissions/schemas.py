from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic.json_schema import SkipJsonSchema

from tillfinch.gtin import has_valid_check_digit, is_in_store_code
from tillfinch.products.models import ProductStatus
from tillfinch.schemas import ApiModel, Gtin, ProductCategory, RequestModel
from tillfinch.uploads.requests import PhotoFile

MAX_NAME_LENGTH = 200
MAX_BRAND_LENGTH = 100


def _validate_submitted_gtin(gtin: str) -> str:
    if not has_valid_check_digit(gtin):
        raise ValueError("This barcode has a wrong check digit. Scan it again.")
    if is_in_store_code(gtin):
        raise ValueError("This is a store's own code, so it can't be added to the catalogue.")
    return gtin


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _validate_name(name: str) -> str:
    if not name:
        raise ValueError("Enter the product's name.")
    return name


class ProductSubmission(RequestModel):
    gtin: Annotated[Gtin, AfterValidator(_validate_submitted_gtin)]
    name: Annotated[
        str,
        Field(max_length=MAX_NAME_LENGTH),
        AfterValidator(_collapse_whitespace),
        AfterValidator(_validate_name),
    ]
    brand: Annotated[
        str, Field(max_length=MAX_BRAND_LENGTH), AfterValidator(_collapse_whitespace)
    ] = ""
    category: ProductCategory
    # flask-openapi reads a part as a file only if its schema is exactly a binary string.
    photo: PhotoFile | SkipJsonSchema[None] = None


class SubmittedProduct(ApiModel):
    id: str
    status: ProductStatus
