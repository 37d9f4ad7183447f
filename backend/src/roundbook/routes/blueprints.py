from roundbook.routes import (
    attachments,
    health,
    sync,
)

BLUEPRINTS = [
    attachments.blueprint,
    health.blueprint,
    sync.blueprint,
]
