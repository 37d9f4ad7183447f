"""Importing this package registers every Celery task."""

from roundbook.tasks import accounts

__all__ = ["accounts"]
