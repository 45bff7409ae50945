"""Access to a feed's bytes, from a file or a URL, within limits of size and time."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

import httpx

from tillfinch.feeds.errors import FeedError
from tillfinch.schemas import is_web_url

MAX_FEED_BYTES = 500_000_000
NETWORK_TIMEOUT_SECONDS = 30.0
DOWNLOAD_TIMEOUT_SECONDS = 600.0

_RETRYABLE_STATUSES = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)


@contextmanager
def open_feed(location: str) -> Iterator[IO[bytes]]:
    """Yield the seekable content at `location`. A download is buffered on disk, not in memory."""
    if is_web_url(location):
        with TemporaryFile() as file:
            _download(location, file)
            file.seek(0)
            yield file
    else:
        with _open_file(Path(location)) as file:
            yield file


def _open_file(path: Path) -> IO[bytes]:
    try:
        _check_size(path.stat().st_size)
        return path.open("rb")
    except OSError as error:
        raise FeedError(f"cannot read {path}: {error.strerror}") from error


def _download(url: str, file: IO[bytes]) -> None:
    deadline = time.monotonic() + DOWNLOAD_TIMEOUT_SECONDS
    try:
        with httpx.stream(
            "GET", url, timeout=NETWORK_TIMEOUT_SECONDS, follow_redirects=True
        ) as response:
            _check_status(response)
            _check_size(int(response.headers.get("Content-Length", 0)))
            for chunk in response.iter_bytes():
                _check_size(file.tell() + len(chunk))
                if time.monotonic() > deadline:
                    raise FeedError(f"the download exceeded {DOWNLOAD_TIMEOUT_SECONDS:.0f} seconds")
                file.write(chunk)
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise FeedError(
            f"the download failed: {type(error).__name__}: {error}",
            is_retryable=isinstance(error, httpx.TransportError),
        ) from error


def _check_status(response: httpx.Response) -> None:
    if response.status_code != HTTPStatus.OK:
        raise FeedError(
            f"the server answered with HTTP {response.status_code}",
            is_retryable=response.is_server_error or response.status_code in _RETRYABLE_STATUSES,
        )


def _check_size(byte_count: int) -> None:
    if byte_count > MAX_FEED_BYTES:
        raise FeedError(f"the feed exceeds the limit of {MAX_FEED_BYTES:,} bytes")
