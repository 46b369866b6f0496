"""What a feature supplies to the job life cycle."""

from abc import ABC, abstractmethod
from typing import Any, Generic, TypeVar

from understory.domain.enums import JobStatus
from understory.domain.model_outputs import ModelOutput
from understory.domain.prompt_data import PromptData
from understory.models import ModelJob, SyncedRow
from understory.services.user_transaction import UserTransaction

Target = TypeVar("Target", bound=SyncedRow)
Data = TypeVar("Data", bound=PromptData)
Output = TypeVar("Output", bound=ModelOutput)


class ModelFeature(ABC, Generic[Target, Data, Output]):
    """One kind of model call. Its target is the synced row that shows the job's status."""

    # Names both the job kind and the template in content/prompts.
    kind: str
    target_type: type[Target]
    output_type: type[Output]
    rate_limit: str

    @abstractmethod
    def get_input_texts(self, target: Target) -> list[str]:
        """Return the member texts whose crisis signal flags the job."""

    @abstractmethod
    def build_data(self, transaction: UserTransaction, target: Target) -> Data:
        """Return everything that the model may see."""

    @abstractmethod
    def store_output(
        self, transaction: UserTransaction, target: Target, data: Data, output: Output
    ) -> None:
        """Write a valid, unflagged output. set_status follows and saves target."""

    @abstractmethod
    def set_status(self, transaction: UserTransaction, target: Target, status: JobStatus) -> None:
        """Record status on target and save it."""

    def admit_job(self, transaction: UserTransaction, job: ModelJob) -> None:
        """Raise ApiError unless the member is entitled to job."""

    def is_output_complete(self, data: Data, output: Output) -> bool:
        """Return False to have a usable output retried while attempts remain."""
        return True


AnyFeature = ModelFeature[Any, Any, Any]
