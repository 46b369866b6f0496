"""One model call, with its reply validated and screened."""

from pydantic import ValidationError

from understory.adapters.language_model import InvalidModelOutputError
from understory.content.prompt_templates import build_model_request
from understory.domain.model_outputs import ModelOutput
from understory.domain.prompt_data import PromptData, iterate_texts
from understory.domain.safety import detect_crisis
from understory.runtime import get_adapters
from understory.services.model_jobs.feature import AnyFeature


def generate_output(feature: AnyFeature, data: PromptData) -> ModelOutput | None:
    """Return the model's output, or None if the model or the crisis screen flags it."""
    request = build_model_request(feature.kind, data, feature.output_type)
    reply = get_adapters().language_model.generate_json(request)
    try:
        if ModelOutput.model_validate_json(reply).safety_flag:
            return None
        output: ModelOutput = feature.output_type.model_validate_json(reply)
    except ValidationError as error:
        error_types = sorted({detail["type"] for detail in error.errors()})
        raise InvalidModelOutputError(f"validation failed: {error_types}") from None
    return None if any(map(detect_crisis, iterate_texts(output))) else output
