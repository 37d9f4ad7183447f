"""The weekly digest of overdue, defective, unreached and soon due equipment."""

import logging
from datetime import UTC, date, datetime
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from roundbook.controllers.deadline_texts import STATE_NAMES
from roundbook.controllers.digests import (
    DigestUnit,
    claim_delivery,
    get_week_start,
    list_digest_units,
    list_pending_recipients,
)
from roundbook.controllers.lookups import get_organisation
from roundbook.database.base import db
from roundbook.database.models import Organisation, User
from roundbook.domain.dates import get_date_in_time_zone
from roundbook.domain.enums import Language
from roundbook.domain.unit_states import UnitState
from roundbook.task_queue import enqueue_task
from roundbook.tasks.digest_texts import DIGEST_TEXTS
from roundbook.tasks.mail import send_mail

logger = logging.getLogger(__name__)

MAX_SECTION_UNIT_COUNT = 10


def _describe_unit(unit: DigestUnit, language: Language) -> tuple[str, str]:
    other_state_names = [STATE_NAMES[language][state] for state in unit.states[1:]]
    details = [unit.type, unit.identifier, unit.site_name, *other_state_names]
    return unit.earliest_due.isoformat(), " · ".join(filter(None, details))


def _build_sections(units: list[DigestUnit], language: Language) -> list[dict[str, object]]:
    """Each unit is listed once, under its most urgent state."""
    sections: list[dict[str, object]] = []
    for state in UnitState:
        state_units = [unit for unit in units if unit.states[0] is state]
        if not state_units:
            continue
        listed_units = state_units[:MAX_SECTION_UNIT_COUNT]
        remaining_count = len(state_units) - len(listed_units)
        remainder = DIGEST_TEXTS[language]["remainder"].format(unit_count=remaining_count)
        sections.append(
            {
                "title": f"{STATE_NAMES[language][state]}: {len(state_units)}",
                "rows": [_describe_unit(unit, language) for unit in listed_units],
                "remainder": remainder if remaining_count else None,
            }
        )
    return sections


def _send_digest(
    user: User, organisation: Organisation, units: list[DigestUnit], today: date
) -> None:
    texts = {
        key: DIGEST_TEXTS[user.language][key].format(
            organisation_name=organisation.name, today=today
        )
        for key in ("subject", "title", "introduction", "opt_out")
    }
    try:
        send_mail(
            recipients=[user.email],
            subject=texts["subject"],
            template_name="digest",
            language=user.language,
            values={"texts": texts, "sections": _build_sections(units, user.language)},
        )
    except SMTPRecipientsRefused:
        logger.warning("The SMTP server refused the digest of user %s; not retrying.", user.id)


@shared_task(name="send_weekly_digests")
def send_weekly_digests(org_id: str) -> None:
    """A delivery is committed only after its mail, so the next hourly run repeats a failed one."""
    organisation = get_organisation(UUID(org_id))
    now = datetime.now(UTC)
    today = get_date_in_time_zone(now, organisation.time_zone)
    week_start = get_week_start(now, organisation.time_zone)
    units = list_digest_units(organisation.id, today)
    for user in list_pending_recipients(organisation, week_start):
        try:
            if claim_delivery(user, week_start) and units:
                _send_digest(user, organisation, units, today)
        except OSError:
            logger.exception("The digest of user %s was not sent.", user.id)
            db.session.rollback()
        else:
            db.session.commit()


@shared_task(name="enqueue_weekly_digests")
def enqueue_weekly_digests() -> None:
    now = datetime.now(UTC)
    for organisation in db.session.scalars(select(Organisation)).all():
        if list_pending_recipients(organisation, get_week_start(now, organisation.time_zone)):
            enqueue_task("send_weekly_digests", str(organisation.id))
