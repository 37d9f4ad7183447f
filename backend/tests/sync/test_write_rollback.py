from uuid import uuid4

import pytest

from roundbook.database.models import Site
from roundbook.errors.base import InternalError
from roundbook.sync.context import open_write


def insert_site(organisation, site, error=None):
    with open_write(organisation.id) as context:
        context.add(site)
        context.unit_of_work.flush()
        if error:
            raise error


def test_row_of_a_rolled_back_write_can_be_inserted_again(app, organisation):
    """A push that redoes its batch does this while the first instance is still referenced."""
    first_site = Site(id=uuid4(), name="First attempt")
    site_id = first_site.id

    with app.app_context():
        with pytest.raises(InternalError):
            insert_site(organisation, first_site, InternalError())
        insert_site(organisation, Site(id=site_id, name="Second attempt"))

    assert organisation.get_row(Site, site_id).name == "Second attempt"
