from roundbook.routes import (
    attachments,
    auth,
    health,
    history,
    imports,
    invitations,
    money,
    organisations,
    passkeys,
    reports,
    rounds,
    sync,
)

BLUEPRINTS = [
    attachments.blueprint,
    auth.blueprint,
    health.blueprint,
    history.blueprint,
    imports.blueprint,
    invitations.blueprint,
    money.blueprint,
    organisations.blueprint,
    passkeys.blueprint,
    reports.blueprint,
    rounds.blueprint,
    sync.blueprint,
]
