"""UUIDv5 ids, so that devices that create the same record independently agree on its id."""

from uuid import UUID, uuid5

NAMESPACE = UUID("6f1d3c0e-8a54-4b7e-9c21-5d0b7a9e4f63")


def derive_intervention_id(round_stop_id: UUID, cancellation_count: int) -> UUID:
    return uuid5(NAMESPACE, f"intervention:{round_stop_id}:{cancellation_count}")


def derive_inspection_id(intervention_id: UUID, equipment_id: UUID) -> UUID:
    return uuid5(NAMESPACE, f"inspection:{intervention_id}:{equipment_id}")


def derive_invoice_id(report_id: UUID) -> UUID:
    return uuid5(NAMESPACE, f"invoice:{report_id}")


def derive_defect_id(inspection_id: UUID) -> UUID:
    """Return the id of the defect that signing raises for a failed inspection."""
    return uuid5(NAMESPACE, f"defect:{inspection_id}")


def derive_equipment_deadline_id(equipment_id: UUID, index: int) -> UUID:
    """Return the id of the deadline made from a template's `default_deadlines[index]`."""
    return uuid5(NAMESPACE, f"equipment_deadline:{equipment_id}:{index}")
