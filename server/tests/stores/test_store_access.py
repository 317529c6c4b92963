import pytest

from tests.support.stores import StoreFactory
from totealong.core.errors import NotFoundError
from totealong.stores.access import store_visibility


def test_imported_store_is_visible_to_any_user(stranger):
    store = StoreFactory()

    assert store_visibility.get_visible(stranger.id, store.id) == store


def test_user_created_store_is_visible_to_its_creator_and_friends(circle, owner, member, stranger):
    store = StoreFactory(creator_id=owner.id)

    assert set(store_visibility.get_viewer_ids(store.id)) == {owner.id, member.id}


def test_user_created_store_is_not_found_for_a_stranger(circle, owner, stranger):
    store = StoreFactory(creator_id=owner.id)

    with pytest.raises(NotFoundError):
        store_visibility.get_visible(stranger.id, store.id)
