from uuid import uuid4

import pytest

from roundbook.database.models import RoundStop
from tests.support.client import build_entry


class SavedRound:
    """A round that a dispatcher saved through the API, with one stop per site name."""

    def __init__(self, organisation, client, site_names, **values):
        self.organisation = organisation
        self.client = client
        self.id = uuid4()
        self.sites = [organisation.add_site(name=name) for name in site_names]
        self.stop_ids = [uuid4() for _ in self.sites]
        stops = [
            {"id": stop_id, "site_id": site.id}
            for stop_id, site in zip(self.stop_ids, self.sites, strict=True)
        ]
        entry = build_entry("rounds", "insert", {"stops": stops} | values, self.id)
        result = client.push_entry(entry)
        assert result["status"] == "accepted", result

    def push_update(self, **payload):
        return self.client.push_entry(build_entry("rounds", "update", payload, self.id))

    def list_stops(self):
        stops = [stop for stop in self.organisation.get_rows(RoundStop) if stop.round_id == self.id]
        return sorted(stops, key=lambda stop: stop.position)

    def list_stop_ids(self):
        return [stop.id for stop in self.list_stops()]

    def start_stop(self, index, **values):
        stop_id = self.stop_ids[index]
        intervention = self.organisation.add_intervention(
            self.client.user, self.sites[index], round_stop_id=stop_id, **values
        )
        self.organisation.update_row(RoundStop, stop_id, intervention_id=intervention.id)
        return intervention


@pytest.fixture
def create_round(organisation, dispatcher_client, technician_client):
    defaults = {"date": "2027-01-11", "technician_ids": [technician_client.user.id]}

    def save_round(site_names=("Harbour Hotel", "Mill Lane Depot"), **values):
        return SavedRound(organisation, dispatcher_client, site_names, **defaults | values)

    return save_round


@pytest.fixture
def saved_round(create_round):
    return create_round()
