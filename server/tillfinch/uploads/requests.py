"""What a route needs in order to receive a photo as multipart form data."""

from typing import Annotated

from flask import Blueprint, request
from flask_openapi import FileStorage
from pydantic import AfterValidator
from werkzeug import datastructures

from tillfinch.database import db
from tillfinch.uploads.service import MAX_UPLOAD_BYTES, create_size_error

_MAX_FORM_OVERHEAD_BYTES = 64 * 1024


def _validate_file(value: object) -> object:
    """flask-openapi also accepts a text field in the place of a file."""
    if not isinstance(value, datastructures.FileStorage):
        raise ValueError("The photo must be sent as a file.")
    return value


PhotoFile = Annotated[FileStorage, AfterValidator(_validate_file)]


def _prepare_upload() -> None:
    if request.mimetype != "multipart/form-data":
        return
    request.max_content_length = MAX_UPLOAD_BYTES + _MAX_FORM_OVERHEAD_BYTES
    if (request.content_length or 0) > request.max_content_length:
        raise create_size_error()
    # Returns the connection that authentication used to the pool, since an upload can be slow.
    db.session.commit()


def accept_photo_uploads(blueprint: Blueprint) -> None:
    """Raise the request size limit for the multipart requests of `blueprint`."""
    blueprint.before_request(_prepare_upload)
