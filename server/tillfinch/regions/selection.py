from tillfinch.auth.access import find_current_user


def resolve_region(requested_region: str | None) -> str | None:
    """Return the region that a request asks for, or else the signed-in member's home region."""
    user = find_current_user()
    return requested_region or (user.region if user else None)
