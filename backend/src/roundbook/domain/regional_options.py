"""The currencies and time zones that an organisation can choose from."""

from functools import cache
from zoneinfo import available_timezones

from babel.core import get_global
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_territory_currencies

from roundbook.domain.enums import Language

WORLD = "001"


@cache
def list_currencies() -> frozenset[str]:
    """Return the ISO 4217 codes that are legal tender in some territory."""
    return frozenset(
        currency
        for territory in get_global("territory_currencies")
        for currency in get_territory_currencies(territory)
    )


@cache
def list_time_zones() -> frozenset[str]:
    """Return all IANA names, including the deprecated ones that devices still report."""
    return frozenset(available_timezones() - {"localtime", "Factory"})


@cache
def get_currency_names(language: Language) -> dict[str, str]:
    return {code: get_currency_name(code, locale=language) for code in sorted(list_currencies())}


@cache
def get_time_zone_names(language: Language) -> dict[str, str]:
    """Name each zone that belongs to a territory, which leaves out aliases and fixed offsets."""
    territories = get_global("zone_territories")
    time_zones = sorted(name for name in list_time_zones() if territories.get(name, WORLD) != WORLD)
    return {name: get_timezone_location(name, locale=language) for name in time_zones}
