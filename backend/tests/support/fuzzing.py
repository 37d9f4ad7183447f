"""Hypothesis settings, and values at and beyond the edges of every field type."""

import os

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st

# Seeded, and without shrinking: each example changes the database.
FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8")),
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)

EDGE_VALUES = [
    *(None, True, False, [], {}, [None], [[]], {"\x00": None}, {"\ud800": None}),
    *(0, 1, -1, 0.5, 1e-320, 1e308, float("nan"), float("inf")),
    *(36_500, 10**6, 10**7, 2**31, 10**12, 2**63, 10**400),
    *("", " ", "\x00", "\ud800", "\r\n", "{0}%s'\"<\\", "ﷺ" * 200, "x" * 20_001),
    *("0", "-0", "1E+2", "1E-9999", "1E+999999", "NaN", "a@example.com"),
    *("0001-01-01", "1900-01-01", "2200-01-01", "9999-12-31", "2027-02-30"),
    *("0001-01-01T00:00:00+23:59", "1970-01-01T00:00:00Z", "2200-01-01T00:00:00Z"),
    *("9999-12-31T23:59:59-23:59", "00:00", "23:59:59.999999", "12:00Z"),
    "00000000-0000-0000-0000-000000000000",
]

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)


def list_paths(value):
    """List the path of every nested field, and of the first item of every list."""
    keys = value if isinstance(value, dict) else [0] if isinstance(value, list) and value else []
    return [(key, *path) for key in keys for path in [(), *list_paths(value[key])]]


def replace_field(payload, path, value):
    key, *nested_path = path
    variant = payload.copy()
    variant[key] = replace_field(payload[key], nested_path, value) if nested_path else value
    return variant
