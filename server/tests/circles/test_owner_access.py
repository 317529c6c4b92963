import pytest

from tests.support.invites import create_invite

OWNER_ONLY_REQUESTS = [
    ("DELETE", "/circles/{circle_id}", {}),
    ("DELETE", "/circles/{circle_id}/members/{owner_id}", {}),
    ("PUT", "/circles/{circle_id}/owner", {"userId": "{member_id}"}),
    ("GET", "/circles/{circle_id}/invites", {}),
    ("POST", "/invites", {"circleId": "{circle_id}"}),
    ("DELETE", "/invites/{token}", {}),
]


@pytest.mark.parametrize(("method", "path", "body"), OWNER_ONLY_REQUESTS)
@pytest.mark.parametrize(
    ("client_name", "status_code"),
    [("member_client", 403), ("stranger_client", 404), ("anonymous_client", 401)],
)
def test_only_owner_manages_circle(
    request, owner_client, member, circle, client_name, status_code, method, path, body
):
    values = {
        "circle_id": circle.id,
        "owner_id": circle.owner_id,
        "member_id": member.id,
        "token": create_invite(owner_client, circle)["token"],
    }
    json_body = {name: template.format(**values) for name, template in body.items()}
    client = request.getfixturevalue(client_name)

    response = client.open(path.format(**values), method=method, json=json_body)

    assert response.status_code == status_code
