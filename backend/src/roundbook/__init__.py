"""The Roundbook server. `flask --app roundbook` finds the application factory here."""

from roundbook.app import create_app

__all__ = ["create_app"]
