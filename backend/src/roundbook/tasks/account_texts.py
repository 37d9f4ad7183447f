"""The wording of sign-in and invitation mail."""

from roundbook.domain.enums import Language, Role

SIGN_IN_CODE_TEXTS = {
    Language.EN: {
        "subject": "Your Roundbook sign-in code",
        "title": "Your sign-in code",
        "instruction": "Enter this code in Roundbook. It works once, for 10 minutes.",
        "warning": "Don't share it with anyone. If you didn't ask for it, ignore this mail.",
    },
    Language.AR: {
        "subject": "رمز تسجيل الدخول إلى Roundbook",
        "title": "رمز تسجيل الدخول",
        "instruction": "أدخل هذا الرمز في Roundbook. يصلح لمرة واحدة خلال 10 دقائق.",
        "warning": "لا تشاركه مع أحد. إن لم تطلبه فتجاهل هذه الرسالة.",
    },
}

INVITATION_TEXTS = {
    Language.EN: {
        "subject": "Join {organisation_name} on Roundbook",
        "title": "You are invited",
        "introduction": "{inviter_name} invited you to Roundbook, the app for maintenance rounds.",
        "organisation": "Organisation",
        "role": "Your role",
        "email": "Sign in as",
        "instruction": "Open the Roundbook app, sign in with this address and tap Join.",
        "warning": "If you don't know the sender, ignore this mail. You join only by accepting.",
    },
    Language.AR: {
        "subject": "انضم إلى {organisation_name} على Roundbook",
        "title": "لديك دعوة",
        "introduction": "دعاك {inviter_name} إلى Roundbook، تطبيق جولات الصيانة.",
        "organisation": "المؤسسة",
        "role": "دورك",
        "email": "سجّل الدخول بعنوان",
        "instruction": "افتح تطبيق Roundbook وسجّل الدخول بهذا العنوان ثم اضغط «انضمام».",
        "warning": "إن لم تعرف المرسل فتجاهل هذه الرسالة. لن تنضم إلا بقبول الدعوة.",
    },
}

ROLE_NAMES = {
    Language.EN: {
        Role.ADMIN: "Admin",
        Role.DISPATCHER: "Dispatcher",
        Role.TECHNICIAN: "Technician",
        Role.SAFETY_MANAGER: "Safety manager",
    },
    Language.AR: {
        Role.ADMIN: "مسؤول",
        Role.DISPATCHER: "منسّق",
        Role.TECHNICIAN: "فنّي",
        Role.SAFETY_MANAGER: "مدير السلامة",
    },
}
