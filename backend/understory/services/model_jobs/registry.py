"""The feature of each job kind."""

from understory.services.chat import CHAT_FEATURE
from understory.services.goal_steps import GOAL_STEPS_FEATURE
from understory.services.letters import LETTER_FEATURE
from understory.services.model_jobs.feature import AnyFeature
from understory.services.reflections import REFLECTION_FEATURE
from understory.services.reports import REPORT_FEATURE

_FEATURES: list[AnyFeature] = [
    REPORT_FEATURE,
    CHAT_FEATURE,
    REFLECTION_FEATURE,
    GOAL_STEPS_FEATURE,
    LETTER_FEATURE,
]
FEATURE_BY_KIND = {feature.kind: feature for feature in _FEATURES}
