"""Storage of uploaded images. Each file has a random name and never changes."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from threading import BoundedSemaphore
from uuid import uuid4

from flask import Response, send_from_directory
from gevent import get_hub, monkey
from werkzeug.datastructures import FileStorage

from tillfinch.config import get_settings
from tillfinch.errors import ApiError
from tillfinch.uploads.images import TooManyPixelsError, UnreadableImageError, convert_to_jpegs

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
PUBLIC_URL_PREFIX = "/uploads/"
PUBLIC_IMAGE_SIDE = 1200
THUMBNAIL_SIDE = 256
# Large enough to read a long receipt.
PRIVATE_IMAGE_SIDE = 3000
# Also how long a cache can go on serving a photo that a moderator has withdrawn.
PUBLIC_CACHE_SECONDS = 24 * 60 * 60

# Bounds memory use: a 50-megapixel PNG decodes to 200 MB.
_conversion_semaphore = BoundedSemaphore(2)


@dataclass(frozen=True)
class PublicImage:
    url: str
    thumbnail_url: str


def create_size_error() -> ApiError:
    return ApiError(413, "photo_too_large", "The photo is larger than 15 MB.")


def _get_public_directory() -> Path:
    return get_settings().uploads_directory.resolve() / "public"


def _get_withdrawn_directory() -> Path:
    return get_settings().uploads_directory.resolve() / "withdrawn"


def _get_private_directory() -> Path:
    return get_settings().uploads_directory.resolve() / "private"


def _convert_without_blocking(content: bytes, max_sides: Sequence[int]) -> list[bytes]:
    """Under gevent, convert in a native thread so that the event loop keeps serving."""
    with _conversion_semaphore:
        if monkey.is_module_patched("threading"):
            return get_hub().threadpool.apply(convert_to_jpegs, (content, max_sides))
        return convert_to_jpegs(content, max_sides)


def _store_jpegs(file: FileStorage, max_sides: Sequence[int], directory: Path) -> list[str]:
    content = file.stream.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise create_size_error()
    try:
        jpegs = _convert_without_blocking(content, max_sides)
    except TooManyPixelsError as error:
        message = "The photo is larger than 50 megapixels."
        raise ApiError(413, "photo_too_large", message) from error
    except UnreadableImageError as error:
        message = "That file isn't a readable JPEG, PNG or WebP photo."
        raise ApiError(415, "unreadable_photo", message) from error

    directory.mkdir(parents=True, exist_ok=True)
    file_names = [f"{uuid4().hex}.jpg" for _ in jpegs]
    for file_name, jpeg in zip(file_names, jpegs, strict=True):
        (directory / file_name).write_bytes(jpeg)
    return file_names


def store_public_image(file: FileStorage) -> PublicImage:
    image_name, thumbnail_name = _store_jpegs(
        file, [PUBLIC_IMAGE_SIDE, THUMBNAIL_SIDE], _get_public_directory()
    )
    return PublicImage(PUBLIC_URL_PREFIX + image_name, PUBLIC_URL_PREFIX + thumbnail_name)


def send_public_image(file_name: str) -> Response:
    response = send_from_directory(_get_public_directory(), file_name, max_age=PUBLIC_CACHE_SECONDS)
    response.cache_control.immutable = True
    return response


def _list_file_names(urls: Sequence[str | None]) -> list[str]:
    """Skip None and addresses on other hosts."""
    return [Path(url).name for url in urls if url and url.startswith(PUBLIC_URL_PREFIX)]


def _move_images(urls: Sequence[str | None], source: Path, destination: Path) -> None:
    for file_name in _list_file_names(urls):
        destination.mkdir(parents=True, exist_ok=True)
        with suppress(FileNotFoundError):
            (source / file_name).rename(destination / file_name)


def withdraw_public_images(*urls: str | None) -> None:
    """Stop serving `urls`, and keep their files for `restore_public_images`."""
    _move_images(urls, _get_public_directory(), _get_withdrawn_directory())


def restore_public_images(*urls: str | None) -> None:
    _move_images(urls, _get_withdrawn_directory(), _get_public_directory())


def _list_image_paths(*urls: str | None) -> list[Path]:
    """Return the existing files behind `urls`, whether served or withdrawn."""
    directories = (_get_public_directory(), _get_withdrawn_directory())
    paths = (directory / name for name in _list_file_names(urls) for directory in directories)
    return [path for path in paths if path.exists()]


def read_public_image(url: str | None) -> bytes | None:
    paths = _list_image_paths(url)
    return paths[0].read_bytes() if paths else None


def delete_public_images(*urls: str | None) -> None:
    for path in _list_image_paths(*urls):
        path.unlink(missing_ok=True)


def store_private_image(file: FileStorage) -> str:
    """Return the name of the stored file, which no public route serves."""
    [file_name] = _store_jpegs(file, [PRIVATE_IMAGE_SIDE], _get_private_directory())
    return file_name


def send_private_image(file_name: str) -> Response:
    """The caller checks that the current user owns `file_name`."""
    return send_from_directory(_get_private_directory(), file_name)


def delete_private_image(file_name: str) -> None:
    (_get_private_directory() / file_name).unlink(missing_ok=True)
