"""The test vectors in `contract/`, which the app's tests share."""

import json
from pathlib import Path
from typing import Any

CONTRACT_DIRECTORY = Path(__file__).parents[3] / "contract"


def load_vectors(file_name: str) -> Any:
    return json.loads((CONTRACT_DIRECTORY / file_name).read_bytes())
