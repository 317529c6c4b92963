def create_invite(client, circle, **fields):
    return client.post("/invites", json={"circleId": str(circle.id), **fields}).json


def accept_invite(client, invite):
    return client.post(f"/invites/{invite['token']}/accept")


def list_circle_names(client):
    return [circle["name"] for circle in client.get("/sync").json["circles"]]
