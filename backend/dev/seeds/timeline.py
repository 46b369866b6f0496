"""Backdating of a transaction, so that the real services write rows in the past."""

from datetime import UTC, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import insert

from dev.stand_in_model.replies import write_output
from understory.domain.enums import JobStatus
from understory.models import SyncedRow, db
from understory.services.model_jobs.feature import AnyFeature
from understory.services.user_transaction import UserTransaction


class Timeline:
    def __init__(self, transaction: UserTransaction) -> None:
        self.transaction = transaction
        self.now = transaction.now
        self.today = transaction.today
        self._zone = ZoneInfo(transaction.user.timezone)

    def get_instant(self, age: int, hour: int) -> datetime:
        """Return the local hour of the day that is age days ago, or now if that is later."""
        local_time = datetime.combine(self.today - timedelta(days=age), time(hour), self._zone)
        return min(local_time.astimezone(UTC), self.now)

    def set_time(self, age: int, hour: int) -> None:
        self.transaction.now = self.get_instant(age, hour)

    def complete_job(self, feature: AnyFeature, target: SyncedRow) -> None:
        """Store the stand-in's output for target, without the queue or a model server."""
        data = feature.build_data(self.transaction, target)
        feature.store_output(self.transaction, target, data, write_output(feature.kind, data))
        feature.set_status(self.transaction, target, JobStatus.READY)

    def insert_rows(self, model: type[SyncedRow], rows: list[dict[str, Any]]) -> None:
        if not rows:
            return
        user_id = self.transaction.user.id
        versions = self.transaction.allocate_versions(model.__tablename__, len(rows))
        db.session.execute(
            insert(model).execution_options(render_nulls=True),
            [
                {**row, "user_id": user_id, "version": version}
                for row, version in zip(rows, versions, strict=True)
            ],
        )
