import pytest

from tests.support.chat import ChatClient


@pytest.fixture
def sender(owner, circle):
    return ChatClient(owner, "circle", circle.id)


@pytest.fixture
def reader(member, circle):
    return ChatClient(member, "circle", circle.id)
