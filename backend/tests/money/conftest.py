import pytest

from roundbook.database.models import Part
from tests.support.signing import Visit


@pytest.fixture
def visit(organisation, technician_client):
    return Visit(organisation, technician_client)


@pytest.fixture
def invoice(visit):
    """85.40: 2 parts at 15.00 and 60 minutes at 40.00 an hour, with 22 % tax."""
    return visit.issue_invoice()


@pytest.fixture
def part(organisation):
    return organisation.add_row(
        Part, code="PG-23", name="Pressure gauge", unit_price_minor=1500, stock=38
    )
