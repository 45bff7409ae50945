import click
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError

from tillfinch.regions import service
from tillfinch.schemas import RegionId

cli = AppGroup("regions", help="Manage the regions that prices belong to.")


@cli.command("add")
@click.argument("region_id")
@click.argument("name")
def add_region(region_id: str, name: str) -> None:
    """Add the region REGION_ID, or rename it to NAME."""
    try:
        TypeAdapter(RegionId).validate_python(region_id)
    except ValidationError:
        raise click.BadParameter(
            f"expected 1 to 40 lower-case letters, digits or hyphens, got {region_id!r}",
            param_hint="REGION_ID",
        ) from None
    if not name.strip():
        raise click.BadParameter(f"expected a name, got {name!r}", param_hint="NAME")
    service.save_region(region_id, name.strip())


@cli.command("list")
def list_regions() -> None:
    """Print each region's id and name."""
    for region in service.list_regions():
        click.echo(f"{region.id}\t{region.name}")
