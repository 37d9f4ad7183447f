"""Sign-in and invitation mail, and the clean-up of expired credentials."""

from uuid import UUID

from celery import shared_task

from roundbook.controllers import accounts
from roundbook.controllers.invitations import select_pending_invitations
from roundbook.database.base import db
from roundbook.database.models import Invitation
from roundbook.domain.enums import Language
from roundbook.tasks.account_texts import INVITATION_TEXTS, ROLE_NAMES, SIGN_IN_CODE_TEXTS
from roundbook.tasks.mail import send_mail


# The retries end within the code's lifetime. A retry is a new message, so it hides the code again.
@shared_task(
    name="send_sign_in_code",
    autoretry_for=(OSError,),
    retry_backoff=2,
    max_retries=3,
    retry_kwargs={"argsrepr": "(...)"},
)
def send_sign_in_code(email: str, code: str, language_code: str) -> None:
    language = Language(language_code)
    texts = SIGN_IN_CODE_TEXTS[language]
    # The code is not in the subject, which mail servers log.
    send_mail(
        recipients=[email],
        subject=texts["subject"],
        template_name="sign_in_code",
        language=language,
        values={"texts": texts, "code": code},
    )


@shared_task(name="send_invitation", autoretry_for=(OSError,), retry_backoff=30, max_retries=6)
def send_invitation(invitation_id: str) -> None:
    statement = select_pending_invitations().where(Invitation.id == UUID(invitation_id))
    row = db.session.execute(statement).first()
    db.session.close()
    if row is None:
        return
    invitation, organisation, inviter = row
    texts = {
        key: text.format(organisation_name=organisation.name, inviter_name=inviter.name)
        for key, text in INVITATION_TEXTS[inviter.language].items()
    }
    rows = [
        (texts["organisation"], organisation.name),
        (texts["role"], ROLE_NAMES[inviter.language][invitation.role]),
        (texts["email"], invitation.email),
    ]
    send_mail(
        recipients=[invitation.email],
        subject=texts["subject"],
        template_name="invitation",
        language=inviter.language,
        values={"texts": texts, "rows": rows},
        reply_to=inviter.email,
    )


@shared_task(name="delete_expired_credentials")
def delete_expired_credentials() -> None:
    accounts.delete_expired_credentials()
