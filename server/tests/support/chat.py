from uuid import uuid4

from tests.support.clients import connect_socket, create_client


class ChatClient:
    """One user's HTTP client and socket, bound to one thread."""

    def __init__(self, user, thread_type, thread_id):
        self.http = create_client(user)
        self.socket = connect_socket(self.http.token)
        self.thread = {"threadType": thread_type, "threadId": str(thread_id)}

    def send_message(self, body="Hello", **fields):
        """Return the acknowledgement."""
        payload = {"id": str(uuid4()), **self.thread, "body": body, **fields}
        return self.socket.emit("message", payload, callback=True)

    def join_thread(self):
        return self.socket.emit("join", self.thread["threadId"], callback=True)

    def get_page(self, **bounds):
        return self.http.get("/messages", query_string={**self.thread, **bounds})

    def list_bodies(self, **bounds):
        return [message["body"] for message in self.get_page(**bounds).json["messages"]]

    def pop_received_bodies(self):
        return [message["body"] for message in self.socket.pop_payloads("message:new")]

    def mark_read(self, sequence):
        return self.http.put("/read-positions", json={**self.thread, "sequence": sequence})

    def get_snapshot(self):
        return self.http.get("/sync").json

    def get_inbox_thread(self):
        (thread,) = self.get_snapshot()["threads"]
        return thread
