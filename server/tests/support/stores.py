import factory

from tests.support.factories import ModelFactory
from totealong.stores.models import Store


class StoreFactory(ModelFactory):
    """Creates an imported store, or a user-created one when `creator_id` is given."""

    class Meta:
        model = Store

    chain_name = "Corner Market"
    branch_name = "12 Elm St"
    category = "grocery"
    lat = 39.79
    lon = -89.64
    creator_id = None
    source_id = factory.Maybe("creator_id", None, factory.Sequence(lambda index: f"test:{index}"))
