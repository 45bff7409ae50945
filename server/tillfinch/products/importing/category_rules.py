"""The vocabulary that maps a source's category names to `Category`.

A keyword matches whole words; `*` stands for any ending. English keywords also match in the plural.
"""

from tillfinch.categories import Category

# Open Food Facts lists every ancestor of a category, so the first of these tags decides.
TAXONOMY_TAGS = (
    (Category.BABY, "baby-foods baby-milks"),
    (Category.PETS, "pet-food cat-food dog-food open-pet-food-facts"),
    (Category.COSMETICS, "open-beauty-facts"),
    (Category.HEALTH, "dietary-supplements"),
    (Category.ALCOHOL, "alcoholic-beverages"),
    (Category.SWEETS_SNACKS, "ice-creams-and-sorbets frozen-desserts"),
    (Category.READY_MEALS, "meals sandwiches instant-noodles pizzas-pies-and-quiches"),
    (Category.BAKERY, "breads viennoiseries pastries"),
    (Category.DAIRY_EGGS, "dairies eggs plant-milks milk-substitutes dairy-substitutes"),
    (Category.PANTRY, "breakfast-cereals sauces condiments sweet-spreads nut-butters fats"),
    (Category.SWEETS_SNACKS, "snacks sweet-snacks sugary-snacks salty-snacks nuts"),
    (Category.DRINKS, "beverages coffees teas"),
    (Category.MEAT_FISH, "meats meats-and-their-products seafood"),
    (Category.PANTRY, "cereals-and-their-products sweeteners"),
    (Category.FRUIT_VEGETABLES, "fruits-and-vegetables-based-foods"),
)

# A department decides for everything below it: a toy teapot is a toy. The first rule wins.
DEPARTMENT_KEYWORDS = (
    (Category.PETS, "pet, cat food, dog food, животных, кошек, собак, зоотовар*"),
    (Category.BABY, "baby, infant, diaper, nappies, детское питание, детьми, подгузники"),
    (Category.HOUSEHOLD, "toilet paper, бумага туалетная, туалетная бумага, полотенца бумажные"),
    (Category.TOBACCO, "tobacco, cigar, cigarette, табак*, табачн*, сигар*"),
    (
        Category.HEALTH,
        "health, medicine, pharmacy, supplement, vitamin, лекарств*, аптека, медицинск*, "
        "витамин*, бад, бады, здоровье, спортивное питание",
    ),
    (
        Category.COSMETICS,
        "cosmetic, beauty, perfume, fragrance, shampoo, hair, skin, skincare, makeup, make up, "
        "hygiene, personal care, deodorant, toothpaste, shower gel, face, lip, sunscreen, "
        "косметик*, парфюм*, гигиен*, волосами, шампун*, зубная, дезодорант*",
    ),
    (
        Category.HOUSEHOLD,
        "household, cleaning, cleaner, detergent, laundry, dishwashing, kitchenware, "
        "хозяйственн*, хозтовары, бытовая химия, посуда, посуды, стирки, салфетки, насекомыми, "
        "текстиль, для дома",
    ),
    (
        Category.OTHER,
        "toy, clothing, media, book, electronics, tool, adult, игрушк*, одежда, обувь, медиа, "
        "техника, канцеляр*, инструмент*, полиграфия, творчества, праздников, растениеводство, "
        "сувенир*, автомоб*, галантерея, спорт, строительн*, краска, клей, материалы, мебель, "
        "упаковка",
    ),
)

FOOD_KEYWORDS = (
    (
        Category.ALCOHOL,
        "alcohol, alcoholic beverage, alcoholic drink, beer, ale, lager, wine, vodka, whisky, "
        "whiskey, spirit, liquor, liqueur, rum, gin, cider, алкогол*, алкогольные напитки, пиво, "
        "вино, вина, водка, коньяк*, виски, ликер*, шампанское, сидр, "
        "слабоалкогольные, винный",
    ),
    (
        Category.DAIRY_EGGS,
        "dairy, dairies, milk, cheese, yogurt, yoghurt, butter, cream, egg, kefir, молочные, "
        "молочная, молоко, кисломолочн*, сыр, сыры, сырки, йогурт*, кефир*, творо*, сметан*, "
        "сливки, масло сливочное, сливочное масло, маргарин, яйц*",
    ),
    (
        Category.MEAT_FISH,
        "meat, beef, pork, poultry, chicken, turkey, sausage, ham, salami, bacon, fish, seafood, "
        "мясо, мясн*, колбас*, сосиск*, птица, паштет*, котлет*, рыб*, морепродукт*, икра, "
        "консервы рыбные, консервы мясные",
    ),
    (
        Category.FRUIT_VEGETABLES,
        "fruit, vegetable, produce, berries, mushroom, potato, tomato, овощ*, фрукт*, "
        "сухофрукт*, ягод*, гриб*, зелень, консервы овощные, консервы фруктовые",
    ),
    (
        Category.BAKERY,
        "bakery, bread, bun, pastry, pastries, croissant, muffin, donut, хлеб*, выпечк*, булочк*, "
        "круассан*, сухари, сушки",
    ),
    (
        Category.SWEETS_SNACKS,
        "sweet, snack, snack food, candy, candies, confectionery, confectioneries, chocolate, "
        "biscuit, cookie, cake, dessert, ice cream, chip, crisp, cracker, wafer, popcorn, nut, "
        "bar, gum, сладост*, кондитерск*, конфет*, шоколад*, печенье, торт*, пряник*, вафл*, "
        "халва, десерт*, мороженое, чипсы, снэк*, снек*, сухарики, крекер*, попкорн, орех*, "
        "семечки, жевательн*",
    ),
    (
        Category.DRINKS,
        "drink, beverage, non alcoholic beverage, juice, water, soda, lemonade, tea, coffee, "
        "ginger ale, root beer, напит*, сок, соки, вода, воды, лимонад*, квас, чай, кофе, какао, "
        "цикорий, кисель",
    ),
    (
        Category.READY_MEALS,
        "meal, ready meal, pizza, soup, salad, sandwich, dumpling, готовые, готовая, кулинария, "
        "полуфабрикат*, пельмени, вареники, пицца, суп, супы, салат, салаты, блины, "
        "быстрого приготовления",
    ),
    (
        Category.PANTRY,
        "pantry, grocery, pasta, noodle, rice, flour, sugar, salt, spice, seasoning, sauce, "
        "condiment, dressing, ketchup, mustard, mayonnaise, vinegar, oil, cereal, grain, bean, "
        "honey, jam, syrup, peanut butter, canned food, бакалея, макарон*, круп*, рис, мука, "
        "сахар, соль, приправ*, специи, соус*, кетчуп*, горчица, хрен, майонез*, уксус, масло, "
        "масложиров*, каши, хлопья, мюсли, мед, варенье, джем*, сироп*, консервы, томатная паста",
    ),
)

# Names that say too little for two products to be of the same kind.
GENERIC_NAMES = frozenset(
    {
        *("default", "other", "misc", "unknown", "unclassified", "null", "еда"),
        *("uncategorized", "uncategorised"),
        *("food", "foods", "groceries", "non food products", "farming products", "breakfasts"),
        *("plant based foods", "plant based beverages", "fruits and vegetables"),
        *("beverages", "sugared beverages", "non sugared beverages", "non alcoholic beverages"),
        *("sweetened beverages", "unsweetened beverages", "artificially sweetened beverages"),
        *("alcoholic beverages", "dairies", "snacks", "sugary snacks", "sweet snacks"),
        *("salty snacks", "fresh foods", "frozen foods", "canned foods", "dried products"),
        *("open beauty facts", "open products facts", "open pet food facts"),
        *("неклассифицированные", "прочее", "разное", "другое", "продукты", "продукты питания"),
        *("косметика", "парфюмерия", "аптека", "лекарственные средства", "хозяйственные товары"),
        *("бытовая химия", "бакалея", "напитки", "алкоголь", "молочные продукты", "консервы"),
        *("алкогольные напитки", "напитки безалкогольные", "кондитерские изделия"),
    }
)
