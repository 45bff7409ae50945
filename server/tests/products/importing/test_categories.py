import pytest

from tillfinch.products.importing.categories import classify_path, classify_tags


@pytest.mark.parametrize(
    ("tags", "category", "product_type"),
    [
        ("en:dairies,en:yogurts,en:greek-yogurts", "dairy_eggs", "greek yogurts"),
        ("en:snacks,en:chocolates,en:milk-chocolates", "sweets_snacks", "milk chocolates"),
        ("en:beverages,en:sodas,en:colas,en:sugared-beverages", "drinks", "colas"),
        ("en:beverages,en:alcoholic-beverages,en:beers", "alcohol", "beers"),
        ("en:seafood,en:sardines,fr:sardines-a-l-huile", "meat_fish", "sardines"),
        ("en:plant-based-foods-and-beverages,en:breads", "bakery", "breads"),
        ("en:plant-based-foods-and-beverages,en:seitan", None, "seitan"),
        ("en:hair,en:shampoos", "cosmetics", "shampoos"),
        ("en:laundry-detergents", "household", "laundry detergents"),
        ("Dairies, Semi-skimmed milks", "dairy_eggs", "semi skimmed milks"),
        ("en:groceries", None, None),
        ("", None, None),
    ],
)
def test_classifies_open_food_facts_tags(tags, category, product_type):
    assert classify_tags(tags) == (category, product_type)


@pytest.mark.parametrize(
    ("path", "category", "product_type"),
    [
        ("dairy_eggs", "dairy_eggs", None),
        ("Dairy & Eggs", "dairy_eggs", None),
        ("Еда/Молочные продукты (раздел)/Йогурт", "dairy_eggs", "йогурт"),
        ("Еда/Консервы/Консервы рыбные", "meat_fish", "консервы рыбные"),
        ("Еда/Напитки безалкогольные", "drinks", None),
        ("Товары для животных/Шампунь", "pets", "шампунь"),
        ("Игрушки/Чайный сервиз", "other", "чайный сервиз"),
        ("Food > Peanut butter", "pantry", "peanut butter"),
        ("Food > Chocolate milk", "dairy_eggs", "chocolate milk"),
        ("Non-alcoholic beverages", "drinks", None),
        ("Прочее/default", None, None),
        ("uncategorised", None, None),
    ],
)
def test_classifies_category_paths(path, category, product_type):
    assert classify_path(path) == (category, product_type)
