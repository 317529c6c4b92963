import pytest

from tests.support.settlements import create_done_run


@pytest.fixture
def unpaid_request(owner, member, circle):
    """The member's request for 2,000 cents on the owner's run, which is done."""
    (request,) = create_done_run(owner, {member: [1200, 800]})
    return request
