"""Importing this package registers every Celery task."""

from roundbook.tasks import accounts, deliveries

__all__ = ["accounts", "deliveries"]
