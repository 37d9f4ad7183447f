from sqlalchemy import func, update

from roundbook.database.base import db
from roundbook.database.models import SyncCounter


def replace_epochs() -> int:
    """Give every organisation a new epoch, which expires its cursors. Return their count."""
    statement = update(SyncCounter).values(epoch=func.gen_random_uuid())
    org_ids = db.session.scalars(statement.returning(SyncCounter.org_id)).all()
    db.session.commit()
    return len(org_ids)
