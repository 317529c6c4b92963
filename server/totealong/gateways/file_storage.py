"""Private file storage."""

from typing import Protocol


class FileStorage(Protocol):
    def write_file(self, key: str, content: bytes, content_type: str) -> None: ...

    def read_file(self, key: str) -> bytes: ...

    def delete_file(self, key: str) -> None: ...
