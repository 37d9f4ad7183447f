"""The wording of the weekly digest."""

from roundbook.domain.enums import Language

DIGEST_TEXTS = {
    Language.EN: {
        "subject": "Deadlines this week at {organisation_name}",
        "title": "Deadlines this week",
        "introduction": "This is where the equipment of {organisation_name} stands on {today}.",
        "remainder": "And {unit_count} more. Open Deadlines in Roundbook to see them all.",
        "opt_out": "You get this mail once a week. Turn it off in Roundbook under Settings.",
    },
    Language.AR: {
        "subject": "مواعيد هذا الأسبوع في {organisation_name}",
        "title": "مواعيد هذا الأسبوع",
        "introduction": "هذه حالة معدات {organisation_name} بتاريخ {today}.",
        "remainder": "معدات أخرى: {unit_count}. افتح «المواعيد» في Roundbook لعرضها كلها.",
        "opt_out": "تصلك هذه الرسالة مرة في الأسبوع. يمكنك إيقافها من «الإعدادات» في Roundbook.",
    },
}
