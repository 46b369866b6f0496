"""Assembly of a model request from the templates in prompts/."""

import json
from functools import cache
from importlib.resources import files

from understory.adapters.language_model import ModelRequest
from understory.domain.model_outputs import ModelOutput
from understory.domain.prompt_data import PromptData

DATA_START_TAG = "<member_data>"
DATA_END_TAG = "</member_data>"


def build_model_request(
    template_name: str, data: PromptData, output_type: type[ModelOutput]
) -> ModelRequest:
    """Return a request with the instructions as system prompt and data as user prompt."""
    output_schema = output_type.model_json_schema()
    templates = [_read_template(name) for name in ("common", template_name, "output_format")]
    # "<" can occur only inside a JSON string, where its escape decodes to the same text.
    # Member text therefore cannot contain DATA_END_TAG.
    data_json = data.model_dump_json(by_alias=True).replace("<", "\\u003c")
    return ModelRequest(
        schema_name=template_name,
        output_schema=output_schema,
        system_prompt="\n".join([*templates, json.dumps(output_schema)]),
        user_prompt=f"{DATA_START_TAG}\n{data_json}\n{DATA_END_TAG}",
    )


@cache
def _read_template(name: str) -> str:
    return files("understory.content").joinpath("prompts", f"{name}.md").read_text("utf-8")
