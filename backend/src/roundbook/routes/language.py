from flask import request

from roundbook.domain.enums import Language


def get_request_language() -> Language:
    """Return the supported language that best matches the Accept-Language header."""
    return Language(request.accept_languages.best_match(Language, default=Language.EN))
