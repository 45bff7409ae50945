from enum import StrEnum


class Category(StrEnum):
    """The category list that products and spending share. Products are never `UNCATEGORISED`."""

    DAIRY_EGGS = "dairy_eggs"
    MEAT_FISH = "meat_fish"
    FRUIT_VEGETABLES = "fruit_vegetables"
    BAKERY = "bakery"
    PANTRY = "pantry"
    SWEETS_SNACKS = "sweets_snacks"
    DRINKS = "drinks"
    ALCOHOL = "alcohol"
    READY_MEALS = "ready_meals"
    HOUSEHOLD = "household"
    COSMETICS = "cosmetics"
    HEALTH = "health"
    BABY = "baby"
    PETS = "pets"
    TOBACCO = "tobacco"
    OTHER = "other"
    UNCATEGORISED = "uncategorised"
