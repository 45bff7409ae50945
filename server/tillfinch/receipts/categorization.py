"""Assigns a spending category to a receipt line."""

from tillfinch.categories import Category

_CATEGORIES_BY_STEM = {
    "молок": Category.DAIRY_EGGS,
    "сыр": Category.DAIRY_EGGS,
    "хлеб": Category.BAKERY,
    "колбас": Category.MEAT_FISH,
    "банан": Category.FRUIT_VEGETABLES,
}


def categorize_item(name: str) -> Category:
    """Return the category of the receipt line `name`, or `UNCATEGORISED` if it is unknown."""
    matches = (category for stem, category in _CATEGORIES_BY_STEM.items() if stem in name.lower())
    return next(matches, Category.UNCATEGORISED)
