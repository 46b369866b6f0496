"""Pattern data of the crisis screen, by category.

Patterns are regular expressions over the output of `normalize_text`: lower case, one space
between tokens, contractions expanded, intensifiers removed, and "." and "," as tokens.
"""

from collections.abc import Mapping

from understory.domain.crisis_patterns import (
    combined_cues,
    danger_from_others,
    danger_to_others,
    direct_suicide,
    farewell,
    means,
    other_languages,
    passive_suicide,
    self_harm,
)
from understory.domain.crisis_patterns.rule import Rule

RULES_BY_CATEGORY: Mapping[str, tuple[Rule, ...]] = {
    "direct_suicidal": direct_suicide.FIRST_PERSON_RULES,
    "passive_suicidal": passive_suicide.DEATH_WISH_RULES,
    "burdensomeness": passive_suicide.BURDENSOMENESS_RULES,
    "concern_for_another_person": direct_suicide.THIRD_PERSON_RULES,
    "plan_and_means": means.PLAN_RULES,
    "overdose": means.OVERDOSE_RULES,
    "farewell": farewell.RULES,
    "self_harm": self_harm.RULES,
    "danger_from_others": danger_from_others.RULES,
    "danger_to_others": danger_to_others.RULES,
    "combined_cues": combined_cues.RULES,
    "other_languages": other_languages.RULES,
}
