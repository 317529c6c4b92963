from pathlib import Path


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


class DirectoryFileStorage:
    """Keeps files under `directory`, so that they outlive a restart as their rows do."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_file(self, key: str) -> bytes:
        return (self._directory / key).read_bytes()

    def delete_file(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)
