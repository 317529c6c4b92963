"""An invented town around 39.7800, -89.6500, where the preview's fake position starts."""

from uuid import NAMESPACE_URL, uuid5

from sqlalchemy import select

from dev.demo_data.people import DemoPeople
from totealong.core.database import db
from totealong.stores.models import Store, StoreCategory

BRANCHES: list[tuple[str, str, StoreCategory, float, float]] = [
    ("Corner Market", "12 Elm St", "grocery", 39.7900, -89.6425),
    ("Corner Market", "480 Lake Ave", "grocery", 39.7520, -89.6232),
    ("Valley Wholesale", "2100 Commerce Dr", "wholesale", 39.7410, -89.7120),
    ("Oak Pharmacy", "55 Oak St", "pharmacy", 39.7712, -89.6672),
    ("Hill Hardware", "301 Hill Rd", "hardware", 39.8035, -89.6640),
    ("Bluebird Coffee", "8 Main St", "coffee", 39.7838, -89.6556),
    ("La Cocina", "140 Main St", "fastFood", 39.7845, -89.6738),
    ("Sweet Pea Bakery", "27 Birch Ln", "treats", 39.7660, -89.6440),
    ("Petal Florist", "63 Garden Way", "other", 39.7820, -89.6215),
]


def seed_rows(people: DemoPeople) -> None:
    for index, (chain_name, branch_name, category, lat, lon) in enumerate(BRANCHES):
        source_id = f"demo:{index}"
        db.session.add(
            Store(
                id=uuid5(NAMESPACE_URL, source_id),
                source_id=source_id,
                chain_name=chain_name,
                branch_name=branch_name,
                category=category,
                lat=lat,
                lon=lon,
            )
        )


def get_demo_store(chain_name: str) -> Store:
    """Return the first demo branch of `chain_name`."""
    return db.session.scalars(
        select(Store)
        .where(Store.chain_name == chain_name, Store.source_id.startswith("demo:"))
        .order_by(Store.source_id)
        .limit(1)
    ).one()
