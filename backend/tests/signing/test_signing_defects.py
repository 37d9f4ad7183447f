from roundbook.database.models import Defect
from roundbook.domain.derived_ids import derive_defect_id
from tests.support.signing import SIGNED_AT, build_signed_defect, build_signed_inspection


def test_failed_unit_gets_an_open_defect(organisation, visit):
    inspection = visit.add_inspection()

    visit.sign(build_signed_inspection(inspection, "failed"))

    [defect] = organisation.get_rows(Defect)
    assert defect.id == derive_defect_id(inspection.id)
    assert (defect.description, defect.resolved_at) == ("Seal intact: No", None)


def test_failed_unit_with_a_defect_from_this_visit_gets_no_second_one(organisation, visit):
    inspection = visit.add_inspection()
    defect = visit.add_defect(inspection.equipment_id, raised_intervention_id=visit.intervention.id)

    visit.sign(build_signed_inspection(inspection, "failed"))

    assert [row.id for row in organisation.get_rows(Defect)] == [defect.id]


def test_unit_that_still_fails_after_a_repair_stays_defective(organisation, visit):
    inspection = visit.add_inspection()
    defect = visit.add_defect(inspection.equipment_id, raised_intervention_id=visit.intervention.id)

    visit.sign(
        build_signed_inspection(inspection, "failed"),
        content={"defects": [build_signed_defect(defect, "repaired")]},
    )

    open_ids = [row.id for row in organisation.get_rows(Defect) if row.resolved_at is None]
    assert open_ids == [derive_defect_id(inspection.id)]


def test_failed_unit_that_was_retired_gets_no_defect(organisation, visit):
    inspection = visit.add_inspection(retired_on=SIGNED_AT.date())

    result = visit.sign(build_signed_inspection(inspection, "failed"))

    assert (result["status"], organisation.get_rows(Defect)) == ("accepted", [])


def test_signed_repair_resolves_the_defect(organisation, visit):
    equipment = organisation.add_equipment(visit.site)
    defect = visit.add_defect(equipment.id, resolved_intervention_id=visit.intervention.id)

    visit.sign(content={"defects": [build_signed_defect(defect, "repaired")]})

    assert organisation.get_row(Defect, defect.id).resolved_at == SIGNED_AT


def test_repair_that_the_signer_did_not_see_leaves_the_defect_open(organisation, visit):
    equipment = organisation.add_equipment(visit.site)
    defect = visit.add_defect(equipment.id, resolved_intervention_id=visit.intervention.id)

    visit.sign()

    defect = organisation.get_row(Defect, defect.id)
    assert (defect.resolved_at, defect.resolved_intervention_id) == (None, None)
