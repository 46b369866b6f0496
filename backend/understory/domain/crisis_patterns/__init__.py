"""Pattern data of the crisis screen, by category.

Patterns are regular expressions over the output of `normalize_text`: lower case, one space
between tokens, contractions expanded, intensifiers removed, and "." and "," as tokens.
"""

from collections.abc import Mapping

from understory.domain.crisis_patterns import (
    indirect,
    other_languages,
    preparation,
    self_harm,
    suicide,
    violence,
)
from understory.domain.crisis_patterns.rule import Rule

RULES_BY_CATEGORY: Mapping[str, tuple[Rule, ...]] = {
    "direct_suicidal": suicide.DIRECT_RULES,
    "passive_suicidal": suicide.PASSIVE_RULES,
    "burdensomeness": suicide.BURDENSOMENESS_RULES,
    "concern_for_another_person": suicide.THIRD_PERSON_RULES,
    "plan_and_means": preparation.MEANS_RULES,
    "overdose": preparation.OVERDOSE_RULES,
    "farewell": preparation.FAREWELL_RULES,
    "self_harm": self_harm.RULES,
    "danger_from_others": violence.VICTIM_RULES,
    "danger_to_others": violence.AGGRESSOR_RULES,
    "combined_cues": indirect.RULES,
    "other_languages": other_languages.RULES,
}
