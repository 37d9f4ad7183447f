import pytest

from tests.support.matrix.actors import create_actor_clients
from tests.support.organisation import Organisation


@pytest.fixture(scope="module")
def organisation(app):
    return Organisation(app)


@pytest.fixture(scope="module")
def clients(organisation):
    return create_actor_clients(organisation)
