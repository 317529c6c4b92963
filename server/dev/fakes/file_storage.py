class FakeFileStorage:
    """Keeps files in memory."""

    def __init__(self) -> None:
        self.files: dict[str, bytes] = {}

    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        self.files[key] = content

    def read_file(self, key: str) -> bytes:
        return self.files[key]

    def delete_file(self, key: str) -> None:
        self.files.pop(key, None)
