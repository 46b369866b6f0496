"""File storage on the local disk."""

import shutil
from pathlib import Path
from typing import IO


class LocalFileStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_file(self, key: str, source: IO[bytes]) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as destination:
            shutil.copyfileobj(source, destination)

    def open_file(self, key: str) -> IO[bytes]:
        return (self.directory / key).open("rb")

    def delete_file(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)
