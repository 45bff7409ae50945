from sqlalchemy import select

from tillfinch.auth.access import PUBLIC
from tillfinch.config import get_settings
from tillfinch.database import db
from tillfinch.regions.service import list_regions
from tillfinch.routing import create_blueprint
from tillfinch.system.schemas import AppConfig, Health, RegionOption

blueprint = create_blueprint("system")


@blueprint.get("/health", security=PUBLIC, responses={200: Health})
def get_health() -> Health:
    """Answers 503 while PostgreSQL is unreachable."""
    db.session.execute(select(1))
    return Health(status="ok")


@blueprint.get("/config", security=PUBLIC, responses={200: AppConfig})
def get_config() -> AppConfig:
    regions = [RegionOption.model_validate(region) for region in list_regions()]
    return AppConfig(currency=get_settings().currency, regions=regions)
