"""A verifier of sandbox receipts: sandbox:<monthly|yearly>:<purchase time in epoch ms|now>."""

import re
from datetime import UTC, datetime, timedelta

from understory.adapters.clock import Clock
from understory.adapters.purchases import InvalidReceiptError
from understory.domain.instants import truncate_to_milliseconds

_RECEIPT_PATTERN = re.compile(r"sandbox:(monthly|yearly):(now|[0-9]{1,13})")
_PLAN_DURATIONS = {"monthly": timedelta(days=30), "yearly": timedelta(days=365)}


class SandboxPurchaseVerifier:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    def verify_receipt(self, receipt: str) -> datetime:
        match = _RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt is not a sandbox receipt")
        plan, purchase_time = match.groups()
        purchased_at = (
            truncate_to_milliseconds(self._clock.get_current_time())
            if purchase_time == "now"
            else datetime.fromtimestamp(int(purchase_time) / 1000, UTC)
        )
        return purchased_at + _PLAN_DURATIONS[plan]
