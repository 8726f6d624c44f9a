from tests.features.bills.fixtures import bill, payment, payment_page

__all__ = ["bill", "payment", "payment_page"]
