from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tillfinch.auth.models import SignInCode
from tillfinch.database import db
from tillfinch.events.publishing import AccountTopic, close_account_room, publish_account_change
from tillfinch.regions.service import get_region
from tillfinch.users.models import Role, User
from tillfinch.users.schemas import ProfileUpdate
from tillfinch.users.signals import account_deleting


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def update_profile(user: User, update: ProfileUpdate) -> None:
    if update.display_name is not None:
        user.display_name = update.display_name
    if update.region is not None:
        user.region = get_region(update.region).id
    publish_account_change(user.id, AccountTopic.PROFILE)
    db.session.commit()


def set_role(user: User, role: Role) -> None:
    user.role = role
    publish_account_change(user.id, AccountTopic.PROFILE)
    db.session.commit()


def delete_account(user: User) -> None:
    """Delete `user`. Each foreign key to `users` either cascades or is set to NULL."""
    account_deleting.send(user)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
    close_account_room(user.id)
    db.session.commit()
