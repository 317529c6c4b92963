class FakeSmsGateway:
    """Records and prints SMS messages."""

    def __init__(self) -> None:
        self.messages: list[dict[str, str]] = []

    def send(self, phone_number: str, body: str) -> None:
        self.messages.append({"to": phone_number, "body": body})
        print(f"SMS to {phone_number}: {body}", flush=True)
