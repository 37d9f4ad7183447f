import pytest

from tests.support.signing import Visit


@pytest.fixture
def visit(organisation, technician_client):
    return Visit(organisation, technician_client)


@pytest.fixture
def equipment(organisation, visit):
    return organisation.add_equipment(visit.site)
