from roundbook.errors.base import ApiError


class RoundHasStartedStopsError(ApiError):
    code = "round_has_started_stops"
    message_template = "Round {round_id} has started stops and cannot be deleted."
    status_code = 409


class StopAlreadyStartedError(ApiError):
    code = "stop_already_started"
    message_template = "Stop {stop_id} has an intervention and cannot be removed or skipped."
    status_code = 409


class StopNotAssignedError(ApiError):
    code = "stop_not_assigned"
    message_template = "The user is not assigned to the round of stop {stop_id}."
    status_code = 403


class TechnicianNotAssignableError(ApiError):
    code = "technician_not_assignable"
    message_template = "User {user_id} is inactive or has a role that does no field work."


class StopEquipmentNotAtSiteError(ApiError):
    code = "stop_equipment_not_at_site"
    message_template = "Equipment {equipment_id} in equipment_ids is not at site {site_id}."


class StopSiteRetiredError(ApiError):
    code = "stop_site_retired"
    message_template = "Site {site_id} is retired and cannot get a new stop."


class TooManyStopsError(ApiError):
    code = "too_many_stops"
    message_template = "The round would have {stop_count} stops; the limit is {max_stop_count}."
