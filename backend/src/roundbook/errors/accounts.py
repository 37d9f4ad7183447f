from roundbook.errors.base import ApiError


class CodeRequestedTooSoonError(ApiError):
    code = "sign_in_code_requested_too_soon"
    message_template = "A code was just issued for this address; retry in {retry_after_seconds} s."
    status_code = 429


class CodeIncorrectError(ApiError):
    code = "sign_in_code_incorrect"
    message_template = "The code is incorrect; {remaining_attempt_count} attempts remain."
    status_code = 401


class CodeExpiredError(ApiError):
    code = "sign_in_code_expired"
    message_template = "The address has no valid code: it expired, was used or has no attempt left."
    status_code = 401


class AccountDeactivatedError(ApiError):
    code = "account_deactivated"
    message_template = "The user of this address is deactivated."
    status_code = 403


class AlreadyInOrganisationError(ApiError):
    code = "already_in_organisation"
    message_template = "The session's address already belongs to an organisation."
    status_code = 409


class AlreadyMemberError(ApiError):
    code = "already_member"
    message_template = "The address already belongs to member {name} of this organisation."
    status_code = 409


class InvitationNotPendingError(ApiError):
    code = "invitation_not_pending"
    message_template = "Invitation {invitation_id} is {status}; expected pending."
    status_code = 409


class LastAdminError(ApiError):
    code = "last_admin"
    message_template = "User {user_id} is the last active admin."
    status_code = 409


class CurrencyLockedError(ApiError):
    code = "currency_locked"
    message_template = "currency cannot change, because invoices exist in {currency}."
    status_code = 409


class PasskeyChallengeInvalidError(ApiError):
    code = "passkey_challenge_invalid"
    message_template = "Challenge {challenge_id} is unknown, expired or already used."


class PasskeyRejectedError(ApiError):
    code = "passkey_rejected"
    message_template = "The credential failed verification: {reason}"
