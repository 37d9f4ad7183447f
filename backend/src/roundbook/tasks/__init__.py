"""Importing this package registers every Celery task."""

from roundbook.tasks import accounts, deliveries, digests

__all__ = ["accounts", "deliveries", "digests"]
