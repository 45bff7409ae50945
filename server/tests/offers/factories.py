from datetime import date
from uuid import uuid4

import factory

from tests.factories import ModelFactory
from tillfinch.offers.models import Offer


class OfferFactory(ModelFactory):
    class Meta:
        model = Offer

    id = factory.LazyFunction(uuid4)
    store_name = "Greenmart"
    title = "15% off fruit and vegetables"
    code = "FRESH15"
    valid_until = date(2999, 1, 31)
    active = True
