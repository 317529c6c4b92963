class FakeMailGateway:
    """Records mail, and prints the subject, which holds the sign-in code."""

    def __init__(self) -> None:
        self.emails: list[dict[str, str]] = []

    def send(self, recipient: str, subject: str, body: str, html_body: str | None = None) -> None:
        self.emails.append(
            {"to": recipient, "subject": subject, "body": body, "htmlBody": html_body or ""}
        )
        print(f"Mail to {recipient}: {subject}", flush=True)
