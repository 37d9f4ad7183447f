from sqlalchemy import exc

PROGRAM_LIMIT_SQLSTATE_CLASS = "54"


def is_transient_error(error: Exception) -> bool:
    """Whether `error` comes from the database's availability rather than from the request."""
    if isinstance(error, exc.OperationalError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return not sqlstate.startswith(PROGRAM_LIMIT_SQLSTATE_CLASS)
    return isinstance(error, exc.InterfaceError | exc.TimeoutError)
