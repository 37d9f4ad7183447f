import json
from typing import Any

import orjson
from flask.json.provider import JSONProvider


class OrjsonProvider(JSONProvider):
    """Writes with orjson, which embeds the JSON fragments that PostgreSQL builds."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return orjson.dumps(obj, option=orjson.OPT_NON_STR_KEYS).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        # orjson would refuse a whole push for one unpaired surrogate in one entry.
        try:
            return json.loads(s)
        except RecursionError:
            raise ValueError("The JSON document is nested too deeply.") from None
