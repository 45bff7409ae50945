import click
from flask.cli import AppGroup

from tillfinch.users import service
from tillfinch.users.emails import normalize_email
from tillfinch.users.models import Role

cli = AppGroup("users", help="Manage accounts.")


@cli.command("set-role")
@click.argument("email", type=normalize_email)
@click.argument("role", type=click.Choice([role.value for role in Role]))
def set_role(email: str, role: str) -> None:
    """Give the account of EMAIL the role ROLE."""
    user = service.find_user_by_email(email)
    if user is None:
        raise click.ClickException(f"No account has the email {email!r}; it must sign in first.")
    service.set_role(user, Role(role))
    click.echo(f"{user.email} is now a {role}.")
