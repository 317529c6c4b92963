from tests.support.responses import get_synced


def list_circle_names(client):
    return [circle["name"] for circle in get_synced(client, "circles")]


def find_synced_user(client, user):
    """Return `user` as `client` receives them in `GET /sync`, or None."""
    users_by_id = {row["id"]: row for row in get_synced(client, "users")}
    return users_by_id.get(str(user.id))


def remove_member(client, circle, user):
    return client.delete(f"/circles/{circle.id}/members/{user.id}")


def mute_circle(client, circle):
    return client.patch(f"/circles/{circle.id}/membership", json={"muted": True})
