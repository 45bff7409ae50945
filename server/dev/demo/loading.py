from dev.demo.accounts import load_accounts
from dev.demo.community import load_community
from dev.demo.prices import load_prices
from dev.demo.products import load_products
from dev.demo.quality import load_quality
from dev.demo.receipts import load_receipts
from dev.demo.wallet import load_wallet


def load_demo_data() -> None:
    """Load whatever demo data is missing. A second call changes nothing."""
    load_accounts()
    load_products()
    load_prices()
    load_community()
    load_receipts()
    load_quality()
    load_wallet()
