import codecs
import os
import sys
from collections import Counter
from concurrent.futures.process import BrokenProcessPool
from io import BufferedReader
from pathlib import Path

import click
import psycopg
from flask.cli import AppGroup
from sqlalchemy.exc import OperationalError
from tqdm import tqdm

from tillfinch.config import get_settings
from tillfinch.database import db
from tillfinch.events.publishing import publish_catalogue_change, publish_moderation_change
from tillfinch.products.importing.fields import ProductFields
from tillfinch.products.importing.formats import open_catalogue
from tillfinch.products.importing.pipeline import import_catalogue
from tillfinch.products.importing.writing import RowOutcome
from tillfinch.search.tiers import merge_pending_lists, rebalance_tiers
from tillfinch.tabular.errors import TabularFileError
from tillfinch.tabular.lines import DEFAULT_ENCODING
from tillfinch.uploads.service import delete_public_images

DEFAULT_WORKER_COUNT = min(os.cpu_count() or 1, 4)
# Keeps searches fast during an import, also in the tiers that it has finished writing to.
BATCHES_PER_INDEX_MERGE = 30

cli = AppGroup("products", help="Manage the product catalogue.")


def _validate_encoding(context: click.Context, parameter: click.Parameter, encoding: str) -> str:
    try:
        codecs.lookup(encoding)
    except LookupError as error:
        raise click.BadParameter(str(error)) from None
    return encoding


@cli.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--attribution", help="The credit that the app shows for these products.")
@click.option(
    "--encoding",
    default=DEFAULT_ENCODING,
    callback=_validate_encoding,
    help="The text encoding of FILE, such as cp1251 or utf-16.  [default: UTF-8]",
)
@click.option(
    "--workers",
    "worker_count",
    type=click.IntRange(1, 32),
    default=DEFAULT_WORKER_COUNT,
    show_default=True,
    help="Worker processes, each with one database connection.",
)
def import_products(file: Path, attribution: str | None, encoding: str, worker_count: int) -> None:
    """Add or update the products in FILE, which may be gzipped.

    FILE is an Open Food Facts export (JSONL or tab-separated) or a plain CSV with the columns
    gtin and name. Bad rows are reported and skipped. An interrupted import can be run again.
    """
    overrides = {"attribution": attribution} if attribution else {}
    outcomes: Counter[RowOutcome] = Counter()
    try:
        with file.open("rb") as stream:
            _import_stream(stream, encoding, worker_count, overrides, outcomes)
    except TabularFileError as error:
        raise click.ClickException(f"{file}: {error}") from None
    except (OperationalError, psycopg.OperationalError, BrokenProcessPool) as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(f"the import stopped and can be run again: {reason}") from None
    finally:
        if outcomes.total():
            click.echo(", ".join(f"{outcomes[outcome]:,} {outcome}" for outcome in RowOutcome))
    if outcomes.total() == outcomes[RowOutcome.REJECTED]:
        raise click.ClickException(f"{file}: no valid product rows")
    rebalance_tiers()
    publish_catalogue_change()
    publish_moderation_change()
    db.session.commit()


def _import_stream(
    stream: BufferedReader,
    encoding: str,
    worker_count: int,
    overrides: ProductFields,
    outcomes: Counter[RowOutcome],
) -> None:
    """Import `stream`, adding to `outcomes` and writing progress and rejections to stderr."""
    # A pipe has no size.
    byte_count = os.fstat(stream.fileno()).st_size or None
    results = import_catalogue(
        open_catalogue(stream, encoding),
        get_settings().database_url,
        worker_count=worker_count,
        overrides=overrides,
    )
    with tqdm(total=byte_count, unit="B", unit_scale=True, delay=1, mininterval=1) as progress_bar:
        for batch_count, result in enumerate(results, 1):
            outcomes.update(result.outcomes)
            if batch_count % BATCHES_PER_INDEX_MERGE == 0:
                merge_pending_lists()
            delete_public_images(*result.replaced_image_urls)
            if result.rejections:
                lines = [f"line {number}: {reason}" for number, reason in result.rejections]
                tqdm.write("\n".join(lines), file=sys.stderr)
            if byte_count:
                progress_bar.n = byte_count if stream.closed else stream.tell()
            progress_bar.set_postfix_str(f"{outcomes.total():,} rows", refresh=False)
            progress_bar.update(0)
