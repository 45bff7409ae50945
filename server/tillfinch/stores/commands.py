import click
from flask.cli import AppGroup

from tillfinch.regions.service import list_regions
from tillfinch.stores import service
from tillfinch.stores.names import clean_store_name

cli = AppGroup("stores", help="Manage the stores that prices belong to.")


@cli.command("add")
@click.argument("region_id")
@click.argument("name", type=clean_store_name)
@click.option("--lat", type=float, help="Latitude in degrees.")
@click.option("--lng", type=float, help="Longitude in degrees.")
def add_store(region_id: str, name: str, lat: float | None, lng: float | None) -> None:
    """Register the store NAME in REGION_ID, or correct its spelling and coordinates."""
    _validate_region(region_id)
    service.register_store(region_id, name, _validate_coordinates(lat, lng))


@cli.command("list")
@click.argument("region_id")
def list_stores(region_id: str) -> None:
    """Print the name, coordinates and origin of each store in REGION_ID."""
    _validate_region(region_id)
    for store in service.list_stores(region_id):
        coordinates = "-" if store.lat is None else f"{store.lat},{store.lng}"
        origin = "registered" if store.is_registered else "typed by a member"
        click.echo(f"{store.name}\t{coordinates}\t{origin}")


def _validate_region(region_id: str) -> None:
    if region_id not in {region.id for region in list_regions()}:
        raise click.ClickException(f"no region has the id {region_id!r}; see `flask regions list`")


def _validate_coordinates(lat: float | None, lng: float | None) -> tuple[float, float] | None:
    if lat is None and lng is None:
        return None
    if lat is None or lng is None or not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise click.UsageError("expected both --lat (-90 to 90) and --lng (-180 to 180)")
    return lat, lng
