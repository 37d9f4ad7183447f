from roundbook.routes import (
    attachments,
    health,
    rounds,
    sync,
)

BLUEPRINTS = [
    attachments.blueprint,
    health.blueprint,
    rounds.blueprint,
    sync.blueprint,
]
