import unicodedata

MAX_STORE_NAME_LENGTH = 100


def get_store_name_key(name: str) -> str:
    """Return the form under which spellings that differ in case, spacing or `ё` are equal."""
    return "".join(unicodedata.normalize("NFKC", name).casefold().split()).replace("ё", "е")


def clean_store_name(name: str) -> str:
    """Collapse the whitespace in `name`. Raises `ValueError` with a message for the user."""
    name = " ".join(name.split())
    if not any(character.isalnum() for character in name):
        raise ValueError("Enter the store's name.")
    if len(name) > MAX_STORE_NAME_LENGTH:
        raise ValueError(f"A store's name can be up to {MAX_STORE_NAME_LENGTH} characters long.")
    return name
