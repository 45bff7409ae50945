"""Splits a catalogue file into batches, and imports one batch in a worker process."""

import gc
import multiprocessing
import os
import signal
import threading
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from typing import NamedTuple

from sqlalchemy import Engine, create_engine

from tillfinch.products.importing.fields import ProductFields
from tillfinch.products.importing.formats import CatalogueFile, FieldParser
from tillfinch.products.importing.writing import RowOutcome, write_products
from tillfinch.tabular.cells import parse_gtin
from tillfinch.tabular.errors import RowError, TabularFileError
from tillfinch.tabular.reader import Row

# These bound each process's memory and the time for which a batch holds its row locks.
MAX_BATCH_ROW_COUNT = 10_000
MAX_BATCH_CHARACTER_COUNT = 6_000_000

_GARBAGE_COLLECTION_THRESHOLD = 200_000


class Rejection(NamedTuple):
    line_number: int
    reason: str


@dataclass
class Batch:
    gtins: list[str] = field(default_factory=list)
    rows: list[Row] = field(default_factory=list)
    rejections: list[Rejection] = field(default_factory=list)


class BatchResult(NamedTuple):
    outcomes: Counter[RowOutcome]
    rejections: list[Rejection]
    replaced_image_urls: list[str | None]


def split_batches(catalogue: CatalogueFile, max_row_count: int) -> Iterator[Batch]:
    """Yield the rows in file order. The rows before a `TabularFileError` are yielded first."""
    batch, character_count = Batch(), 0
    try:
        for row_count, row in enumerate(catalogue.rows, 1):
            try:
                batch.gtins.append(row.parse_required(catalogue.gtin_column, parse_gtin))
                batch.rows.append(row)
            except RowError as error:
                batch.rejections.append(Rejection(row.line_number, str(error)))
            character_count += sum(map(len, row.cells.values()))
            if row_count % max_row_count == 0 or character_count >= MAX_BATCH_CHARACTER_COUNT:
                yield batch
                batch, character_count = Batch(), 0
    except TabularFileError:
        if batch.rows or batch.rejections:
            yield batch
        raise
    if batch.rows or batch.rejections:
        yield batch


def import_batch(
    batch: Batch, parse_fields: FieldParser, overrides: ProductFields, database_url: str
) -> BatchResult:
    """Import `batch` in one transaction. A later row for a GTIN updates an earlier one."""
    fields_by_gtin: dict[str, ProductFields] = {}
    rejections = list(batch.rejections)
    duplicate_count = 0
    for gtin, row in zip(batch.gtins, batch.rows, strict=True):
        try:
            fields = parse_fields(row)
        except RowError as error:
            rejections.append(Rejection(row.line_number, str(error)))
            continue
        duplicate_count += gtin in fields_by_gtin
        fields_by_gtin.setdefault(gtin, {}).update(fields, **overrides)
    with _get_engine(database_url).begin() as connection:
        outcomes, replaced_image_urls = write_products(connection, fields_by_gtin)
    outcomes.update({RowOutcome.DUPLICATE: duplicate_count, RowOutcome.REJECTED: len(rejections)})
    return BatchResult(outcomes, sorted(rejections), replaced_image_urls)


def initialize_worker() -> None:
    """Leave Ctrl+C to the parent process, and exit when it does, even if it is killed."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    # A batch allocates many objects and no cycles; the default threshold rescans them often.
    gc.set_threshold(_GARBAGE_COLLECTION_THRESHOLD)


def _exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


@cache
def _get_engine(database_url: str) -> Engine:
    return create_engine(database_url, hide_parameters=True)
