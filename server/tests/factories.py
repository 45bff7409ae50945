from datetime import date

import factory
from stdnum import ean

from tillfinch.categories import Category
from tillfinch.database import db
from tillfinch.products.models import Product
from tillfinch.quality.models import Finding, FindingKind
from tillfinch.users.models import User


def create_gtin(index):
    digits = f"469{index:09d}"
    return digits + ean.calc_check_digit(digits)


class ModelFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"member{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Member {index}")
    region = "moscow"


class ProductFactory(ModelFactory):
    class Meta:
        model = Product

    id = factory.Sequence(create_gtin)
    name = "Blueberry yogurt"
    brand = "Lugovo"
    category = Category.DAIRY_EGGS


class BlacklistingFactory(ModelFactory):
    class Meta:
        model = Finding

    kind = FindingKind.BLACKLISTING
    agency = "Shelf Watch"
    agency_key = factory.LazyAttribute(lambda finding: finding.agency.lower())
    text = "Contains soy protein not on the label."
    published_on = date(2026, 11, 2)


class QualityScoreFactory(BlacklistingFactory):
    kind = FindingKind.SCORE
    score = 4
    text = ""
