from roundbook.routes import (
    attachments,
    auth,
    health,
    invitations,
    organisations,
    passkeys,
    rounds,
    sync,
)

BLUEPRINTS = [
    attachments.blueprint,
    auth.blueprint,
    health.blueprint,
    invitations.blueprint,
    organisations.blueprint,
    passkeys.blueprint,
    rounds.blueprint,
    sync.blueprint,
]
