"""Purchase verification interface."""

from datetime import datetime
from typing import Protocol


class InvalidReceiptError(Exception):
    """The receipt does not prove a purchase."""


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> datetime:
        """Return the end of the period that receipt paid for, or raise InvalidReceiptError."""


class RejectingPurchaseVerifier:
    """Verifier for a deployment that has no store adapter: it refuses every receipt."""

    def verify_receipt(self, receipt: str) -> datetime:  # noqa: ARG002
        raise InvalidReceiptError("no store adapter is configured")
