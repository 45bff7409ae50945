from tillfinch.auth.access import find_viewer


def resolve_region(requested_region: str | None) -> str | None:
    """Return the region that a request asks for, or else the signed-in member's home region."""
    viewer = find_viewer()
    return requested_region or (viewer.region if viewer else None)
