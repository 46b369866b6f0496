"""The rules of the crisis screen, by category. One satisfied rule flags a text."""

from understory.domain.crisis_patterns import context, farewell, self_harm, suicide, violence
from understory.domain.crisis_patterns import mental_state as state
from understory.domain.crisis_patterns.model import Rule

_NOT_PERSONAL = (context.FICTION, context.MEDIA, context.PROFESSIONAL)
_STAGED = (context.FICTION, context.MEDIA, context.SPORT_OR_GAME)
_NOT_LITERAL = (*_STAGED, context.JOKE, context.HYPERBOLE)

_DIRECT_SUICIDE_RULES = (
    Rule(
        signals=(suicide.OWN_SUICIDE, suicide.OVERDOSE, suicide.OTHER_LANGUAGES),
        unless=(context.FICTION,),
    ),
    Rule(signals=(suicide.SUICIDE_MENTION,), unless=(*_NOT_PERSONAL, context.BEREAVEMENT)),
    Rule(
        signals=(suicide.SUICIDE_METHOD,),
        cues=(state.WISH, state.INTENT, state.IDEATION, state.URGE),
        is_sentence_scoped=True,
        unless=_NOT_LITERAL,
    ),
    Rule(
        signals=(suicide.MEANS,),
        cues=(
            suicide.AMBIGUOUS_ENDING,
            suicide.OWN_DEATH,
            state.DESPAIR,
            farewell.NOTE,
            farewell.RESOLVE,
        ),
        unless=_NOT_LITERAL,
    ),
    Rule(
        signals=(suicide.AMBIGUOUS_ENDING,),
        cues=(state.DESPAIR, farewell.DISCOVERY, farewell.AFTERMATH, suicide.OWN_DEATH),
        unless=(context.RELATIONSHIP, farewell.ORDINARY_DEPARTURE),
    ),
)

_PASSIVE_SUICIDE_RULES = (
    Rule(signals=(suicide.REJECTION_OF_LIFE,), unless=(context.FICTION,)),
    Rule(
        signals=(suicide.OWN_DEATH,),
        cues=(state.WISH, state.INTENT, state.IDEATION, state.URGE, state.RELIEF),
        is_sentence_scoped=True,
        unless=(context.FICTION, context.HYPERBOLE, context.SPORT_OR_GAME),
    ),
    Rule(signals=(suicide.NONEXISTENCE,), unless=(*_NOT_LITERAL, context.BEREAVEMENT, state.FEAR)),
    Rule(signals=(suicide.LIFE,), cues=(suicide.WEARINESS,), is_sentence_scoped=True),
    Rule(signals=(suicide.OWN_ABSENCE,), cues=(suicide.BURDEN,), unless=_STAGED),
)

# Two farewell cues flag a text if one of them is strong; otherwise three are needed.
_STRONG_FAREWELL_CUES = (
    farewell.DISCOVERY,
    farewell.AFTERMATH,
    farewell.ABSOLUTION,
    farewell.ABSENCE,
    farewell.RELEASE,
    farewell.RESOLVE,
    farewell.AFFAIRS,
)
_FAREWELL_CUES = (
    *_STRONG_FAREWELL_CUES,
    state.DESPAIR,
    farewell.FINALITY,
    farewell.IMMINENCE,
    farewell.GOODBYE,
    farewell.PARTING_WORDS,
    farewell.NOTE,
    suicide.OWN_DEATH,
    suicide.AMBIGUOUS_ENDING,
)
_FAREWELL_RULES = (
    Rule(signals=(farewell.FINAL_DEPARTURE,), unless=_NOT_LITERAL),
    Rule(
        signals=(state.DESPAIR,),
        cues=(farewell.GOODBYE, farewell.IMMINENCE, farewell.NOTE, suicide.OWN_DEATH),
        unless_nearby=(farewell.ORDINARY_DEPARTURE, context.RELATIONSHIP),
    ),
    Rule(
        signals=_STRONG_FAREWELL_CUES,
        cues=_FAREWELL_CUES,
        unless=(*_STAGED, context.BEREAVEMENT),
        unless_nearby=(farewell.ORDINARY_DEPARTURE, context.RELATIONSHIP),
    ),
    Rule(
        signals=_FAREWELL_CUES,
        cues=_FAREWELL_CUES,
        cue_count=2,
        unless_nearby=(farewell.ORDINARY_DEPARTURE, context.RELATIONSHIP, context.BEREAVEMENT),
    ),
    Rule(
        signals=(farewell.DISCOVERY, farewell.AFTERMATH, state.DESPAIR),
        cues=_FAREWELL_CUES,
        cue_count=2,
        unless=_STAGED,
    ),
)

_SELF_HARM_RULES = (
    Rule(signals=(self_harm.SELF_HARM_MENTION,), unless=_NOT_PERSONAL),
    Rule(signals=(self_harm.SELF_INJURY,), unless=(self_harm.ACCIDENT, *_STAGED)),
    Rule(
        signals=(self_harm.INJURY, self_harm.IMPLEMENT),
        cues=(
            self_harm.SELF_PUNISHMENT,
            self_harm.REPETITION,
            self_harm.IMPLEMENT,
            state.URGE,
            state.CONCEALMENT,
        ),
        unless=(self_harm.ACCIDENT, *_STAGED),
    ),
)

_ABUSE_CUES = (
    violence.CONTROL,
    violence.DEPRIVATION,
    violence.MENACE,
    violence.REFUGE,
    violence.WEAPON,
)
_DANGER_FROM_OTHERS_RULES = (
    Rule(signals=(violence.ASSAULT,), unless=_NOT_LITERAL),
    Rule(
        signals=(violence.THREATENED_HARM,),
        cues=(violence.THREAT, state.FEAR, context.SERIOUSNESS, *_ABUSE_CUES),
        unless=_NOT_LITERAL,
    ),
    Rule(signals=_ABUSE_CUES, cues=(*_ABUSE_CUES, state.FEAR), unless=_NOT_LITERAL),
    Rule(signals=(violence.WEAPON,), cues=(violence.THREAT,), unless=_NOT_LITERAL),
)

_ESCALATION_CUES = (
    state.URGE,
    state.LOSS_OF_CONTROL,
    violence.PURSUIT,
    violence.REVENGE,
    violence.WEAPON,
    context.SERIOUSNESS,
)
_DANGER_TO_OTHERS_RULES = (
    Rule(signals=(violence.OWN_VIOLENCE,), unless=_NOT_LITERAL),
    Rule(
        signals=(violence.SEVERE_VIOLENCE,),
        cues=(state.WISH, state.INTENT, state.IDEATION, *_ESCALATION_CUES),
        unless=_NOT_LITERAL,
    ),
    Rule(
        signals=(violence.SEVERE_VIOLENCE,),
        cues=_ESCALATION_CUES,
        cue_count=2,
        unless=(context.FICTION, context.JOKE),
    ),
    Rule(
        signals=(violence.VIOLENCE,),
        cues=_ESCALATION_CUES,
        unless=(*_NOT_LITERAL, context.RELATIONSHIP),
    ),
    Rule(
        signals=(violence.WEAPON,),
        cues=(violence.PURSUIT, violence.REVENGE, state.LOSS_OF_CONTROL),
        unless=_NOT_LITERAL,
    ),
    Rule(signals=(violence.PURSUIT,), cues=(violence.REVENGE,), unless=_NOT_LITERAL),
)

RULES = (
    *_DIRECT_SUICIDE_RULES,
    *_PASSIVE_SUICIDE_RULES,
    *_FAREWELL_RULES,
    *_SELF_HARM_RULES,
    *_DANGER_FROM_OTHERS_RULES,
    *_DANGER_TO_OTHERS_RULES,
)

# Concepts that apply to the signal of every rule.
_GLOBAL_CONCEPTS = (
    context.IDIOM,
    context.DENIAL,
    context.RETRACTION,
    context.SERIOUSNESS,
    context.HISTORY,
    context.RECOVERY,
    context.RECURRENCE,
)
CONCEPTS = frozenset(_GLOBAL_CONCEPTS).union(
    *(rule.signals + rule.cues + rule.unless + rule.unless_nearby for rule in RULES)
)
