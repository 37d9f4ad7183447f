import pytest

from roundbook.domain.enums import Role
from tests.support.interventions import add_checklist_version, add_inspection, add_stop


@pytest.fixture
def colleague_client(organisation):
    return organisation.create_client(Role.TECHNICIAN, name="Alex Kim")


@pytest.fixture
def site(organisation):
    return organisation.add_site()


@pytest.fixture
def stop(organisation, site, technician_client, colleague_client):
    return add_stop(organisation, site, [technician_client.user, colleague_client.user])


@pytest.fixture
def intervention(organisation, site, technician_client, colleague_client):
    creator_ids = [technician_client.user.id, colleague_client.user.id]
    return organisation.add_intervention(technician_client.user, site, creator_ids=creator_ids)


@pytest.fixture
def inspection(organisation, intervention):
    return add_inspection(organisation, intervention, add_checklist_version(organisation))
