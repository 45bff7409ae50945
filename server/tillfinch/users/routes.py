from tillfinch.auth.access import MEMBER, get_current_user
from tillfinch.routing import create_blueprint
from tillfinch.users import service
from tillfinch.users.schemas import Profile, ProfileUpdate

blueprint = create_blueprint("users")


@blueprint.get("/me", security=MEMBER, responses={200: Profile})
def get_profile() -> Profile:
    return Profile.model_validate(get_current_user())


@blueprint.patch("/me", security=MEMBER, responses={200: Profile})
def update_profile(body: ProfileUpdate) -> Profile:
    user = get_current_user()
    service.update_profile(user, body)
    return Profile.model_validate(user)


@blueprint.delete("/me", security=MEMBER, responses={204: None})
def delete_account() -> None:
    service.delete_account(get_current_user())
