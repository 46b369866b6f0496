"""Writes the steps of the goal topic whose keywords best match the title."""

from dev.stand_in_model.phrases import find_topic, format_quote, load_phrases
from understory.domain.model_outputs import GoalStepsOutput
from understory.domain.prompt_data import GoalPromptData


def write_goal_steps(data: GoalPromptData) -> GoalStepsOutput:
    topic = find_topic(load_phrases("goals"), data.title)
    steps = [step.format(title=format_quote(data.title)) for step in topic["steps"]]
    return GoalStepsOutput(safety_flag=False, steps=steps)
