"""Runs a catalogue import: this process reads the file, and workers parse and write batches."""

import multiprocessing
from collections import deque
from collections.abc import Iterator
from concurrent.futures import Future, ProcessPoolExecutor
from typing import NamedTuple

from tillfinch.products.importing.batches import (
    MAX_BATCH_ROW_COUNT,
    BatchResult,
    import_batch,
    initialize_worker,
    split_batches,
)
from tillfinch.products.importing.fields import ProductFields
from tillfinch.products.importing.formats import CatalogueFile
from tillfinch.tabular.errors import TabularFileError

# Batches submitted beyond one for each worker, so that no worker waits for the reader.
_QUEUED_BATCH_COUNT = 2


class _SubmittedBatch(NamedTuple):
    gtins: frozenset[str]
    future: Future[BatchResult]


def import_catalogue(
    catalogue: CatalogueFile,
    database_url: str,
    *,
    worker_count: int,
    overrides: ProductFields,
    batch_row_count: int = MAX_BATCH_ROW_COUNT,
) -> Iterator[BatchResult]:
    """Import `catalogue` and yield the result of each committed batch, in file order.

    `overrides` replaces fields of every row. If the file turns out to be unreadable, the results
    of the rows before the fault are yielded and then `TabularFileError` is raised.
    """
    submitted: deque[_SubmittedBatch] = deque()
    # A forked worker would inherit this process's database connections.
    context = multiprocessing.get_context("spawn")
    with ProcessPoolExecutor(worker_count, context, initialize_worker) as executor:
        try:
            for batch in split_batches(catalogue, batch_row_count):
                gtins = frozenset(batch.gtins)
                # Batches that share a GTIN run in file order, so that the later row wins.
                while len(submitted) >= worker_count + _QUEUED_BATCH_COUNT or any(
                    not gtins.isdisjoint(other.gtins) for other in submitted
                ):
                    yield submitted.popleft().future.result()
                future = executor.submit(
                    import_batch, batch, catalogue.parse_fields, overrides, database_url
                )
                submitted.append(_SubmittedBatch(gtins, future))
        except TabularFileError:
            yield from (batch.future.result() for batch in submitted)
            raise
        yield from (batch.future.result() for batch in submitted)
