"""Regions, the test logins, and the members who write the demo reviews."""

from tillfinch.database import db
from tillfinch.regions.service import save_region
from tillfinch.users.models import Role, User
from tillfinch.users.service import get_or_create_user

HOME_REGION = "moscow"
REGION_WITHOUT_PRICES = "yekaterinburg"
REGIONS = {
    HOME_REGION: "Moscow",
    "saint-petersburg": "Saint Petersburg",
    REGION_WITHOUT_PRICES: "Yekaterinburg",
}

MEMBER_EMAIL = "member@example.com"
NEAR_EXPERT_EMAIL = "near-expert@example.com"
MODERATOR_EMAIL = "moderator@example.com"
TEST_LOGINS = {
    MEMBER_EMAIL: "Anna V.",
    NEAR_EXPERT_EMAIL: "Marina K.",
    MODERATOR_EMAIL: "Pavel D.",
}

_FIRST_NAMES = "Oleg Irina Dmitry Sveta Artem Katya Timur Lena Nikita Olga Ildar Nastya".split()  # noqa: SIM905
_SHOPPER_NAMES = [
    f"{first_name}{initial}"
    for initial in ("", " S.", " M.", " R.", " T.")
    for first_name in _FIRST_NAMES
]
SHOPPERS = {f"shopper{index}@example.com": name for index, name in enumerate(_SHOPPER_NAMES)}


def get_shoppers() -> list[User]:
    return [get_or_create_user(email) for email in SHOPPERS]


def load_accounts() -> None:
    for region_id, name in REGIONS.items():
        save_region(region_id, name)
    for email, display_name in (TEST_LOGINS | SHOPPERS).items():
        user = get_or_create_user(email)
        if user.display_name is None:
            user.display_name = display_name
            user.region = HOME_REGION
            user.role = Role.MODERATOR if email == MODERATOR_EMAIL else Role.MEMBER
    db.session.commit()
