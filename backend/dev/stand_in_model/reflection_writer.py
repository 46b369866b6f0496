"""Writes a reflection that quotes the entry and links it to a root."""

from dev.stand_in_model.phrases import (
    ROOT_NAMES,
    count_matches,
    find_topic,
    format_quote,
    load_phrases,
    select_excerpt,
    select_variant,
)
from understory.domain.enums import Root
from understory.domain.model_outputs import ReflectionOutput
from understory.domain.prompt_data import ReflectionPromptData


def write_reflection(data: ReflectionPromptData) -> ReflectionOutput:
    phrases = load_phrases("reflection")
    topics = sorted(phrases["topics"], key=lambda topic: topic["root"] != data.focus_root)
    topic = find_topic(topics, data.entry)
    root = Root(topic["root"])
    excerpt = select_excerpt(data.entry, lambda text: count_matches(topic["keywords"], text))
    opening = select_variant(phrases["openings"], data.entry).format(quote=format_quote(excerpt))
    sentences = [
        opening,
        topic["observation"],
        _write_link(root, data.focus_root),
        topic["question"],
    ]
    return ReflectionOutput(safety_flag=False, reflection=" ".join(sentences), root=root)


def _write_link(root: Root, focus_root: Root | None) -> str:
    phrases: dict[str, str] = load_phrases("reflection")
    if focus_root is None:
        return phrases["withoutFocus"].format(root=ROOT_NAMES[root])
    template = phrases["sameRoot" if root == focus_root else "otherRoot"]
    return template.format(root=ROOT_NAMES[root], focus_root=ROOT_NAMES[focus_root])
