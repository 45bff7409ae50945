import pytest

from tests.factories import ProductFactory


@pytest.fixture
def gtin(app):
    return ProductFactory().id
