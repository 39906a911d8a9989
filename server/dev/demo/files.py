import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"

Record = dict[str, Any]


def load_data_file(file_name: str) -> dict[str, Any]:
    with (DATA_DIRECTORY / file_name).open("rb") as file:
        return tomllib.load(file)
