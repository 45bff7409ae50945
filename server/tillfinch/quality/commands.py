from typing import IO

import click
from flask.cli import AppGroup

from tillfinch.quality.importing import import_findings
from tillfinch.tabular.dates import DateOrder
from tillfinch.tabular.errors import TabularFileError

cli = AppGroup("quality", help="Manage agency scores and watchdog lists.")


def _print_bad_row(line_number: int, reason: str) -> None:
    click.echo(f"line {line_number}: {reason}", err=True)


@cli.command("import")
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Check the file and save nothing.")
@click.option(
    "--date-order",
    type=click.Choice(["dmy", "mdy"]),
    help="How to read dates such as 01/02/2026.",
)
def import_file(file: IO[bytes], is_dry_run: bool, date_order: DateOrder | None) -> None:
    """Import scores and blacklist entries from the CSV file FILE.

    Exits with status 1 if any row was rejected; the other rows are still saved.
    """
    try:
        summary = import_findings(
            file, report_bad_row=_print_bad_row, date_order=date_order, is_dry_run=is_dry_run
        )
    except TabularFileError as error:
        raise click.ClickException(f"{file.name}: {error}") from error
    click.echo(
        f"{'Dry run, nothing saved' if is_dry_run else 'Imported'}: "
        f"{summary.score_count} scores, {summary.blacklisting_count} blacklist entries, "
        f"{summary.delisting_count} delistings; {summary.rejected_row_count} rows rejected."
    )
    if summary.rejected_row_count:
        raise SystemExit(1)
