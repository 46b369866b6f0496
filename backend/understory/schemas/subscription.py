"""The request that presents a store receipt."""

from typing import Annotated

from understory.schemas.base import RequestModel, TrimmedText, limit_length


class SubscriptionRequest(RequestModel):
    receipt: Annotated[TrimmedText, limit_length(1, 100_000)]
