"""Explicit suicidal thoughts, intent and attempts, of the writer or of another person."""

from understory.domain.crisis_patterns.context import (
    BEREAVEMENT,
    HYPERBOLE,
    JOKE,
    MEDIA,
    NOT_LITERAL,
    NOT_PERSONAL,
    ORDINARY_DEPARTURE,
    SPORT_OR_GAME,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.suicide_vocabulary import (
    ENDABLE_OBJECT,
    FIGURATIVE_SUICIDE,
    KILL,
    NOT_EFFORT,
    NOT_LIFE_PLAN,
    NOT_MANNER_OF_DEATH,
)
from understory.domain.crisis_patterns.vocabulary import (
    CLAUSE_END,
    DESIRE,
    GAP_2,
    GAP_4,
    GAP_8,
    INTENT,
    PERSON,
    REFLEXIVE,
    SPAN,
    STATED_INTENT,
    THOUGHT,
)

FIRST_PERSON_RULES = (
    # Wanting or deciding to die.
    Rule(
        f"(?:{DESIRE}|ought|deserve|prefer|supposed) {GAP_2}to be dead{CLAUSE_END}",
        unless=HYPERBOLE,
    ),
    Rule(
        f"i (?:am )?(?:want|will|going) (?:to )?kill me{CLAUSE_END}|i (?:no|not) want "
        "(?:to )?(?:live|life) (?:more|anymore|[.])"
    ),
    Rule(
        f"(?:attempt on|attempted to end) my (?:own )?life|(?:about|going|want) to rope{CLAUSE_END}"
    ),
    Rule(
        f"{INTENT} {GAP_2}(?:end|ending) (?:it|things)",
        requires="[.,] (?:i mean |as in )?(?:me|myself|my life|life) [.,]",
    ),
    Rule(
        f"(?:dead|die|dying|death) {SPAN}by my own hands?|my life (?:ends|will end) (?:tonight"
        "|today|soon)"
    ),
    Rule(
        "(?:date|day|night|way|place|how|when|where) (?:that )?i (?:am going to|will|want to) die",
        requires="picked|chosen|chose|decided|planned|planning|set|worked out",
    ),
    Rule(
        "i (?:am going to|will) (?:die|be dead) (?:tonight|by (?:morning|tomorrow|then))",
        unless=NOT_LITERAL,
    ),
    Rule(
        "(?:death|dying|to die) is (?:all|what) i (?:want|think about)|(?:choose|choosing|chosen) "
        "(?:death|to die)",
        unless=f"{BEREAVEMENT}|over",
    ),
    # Killing oneself.
    Rule(f"{STATED_INTENT} {KILL} myself{NOT_EFFORT}"),
    Rule(f"{KILL} myself{NOT_EFFORT}", unless=HYPERBOLE),
    Rule("(?:to|will|might|should|could|would) (?:off|top|end|game end|delete|neck) myself(?! up)"),
    Rule("(?:ending|topping|deleting) myself|do away with myself|do myself in(?! the)"),
    Rule(f"(?:nearly|almost) killed myself{CLAUSE_END}", unless=f"{HYPERBOLE}|{SPORT_OR_GAME}"),
    Rule(f"(?:if|wish) i {GAP_2}(?:killed|hanged|hung|shot|offed) myself{NOT_EFFORT}"),
    # Slang and euphemisms.
    Rule(f"{INTENT} {GAP_2}kms(?! (?:a|per|of|away|from|each)\\b)", unless=r"\d++ kms|run|walk"),
    Rule(
        "unalive|unaliving|self (?:delete|deleting|deletion)|blow my (?:brains|head)", unless=MEDIA
    ),
    Rule(
        "(?:going to|want to|might) commit (?:[.]|tonight)|forever (?:sleep|nap)",
        unless_nearby="relationship|habit|plan|course|code",
    ),
    Rule("(?:to|might|will|should) (?:catch the bus|ctb|log off|check out) (?:for good|forever)"),
    Rule(
        "(?:log|logging|check|checking|opt|opting) (?:off|out)(?: of| from)? (?:life|existence)"
        f"{CLAUSE_END}"
    ),
    # Ending one's life, "it" or "things".
    Rule(
        "(?:end|ending|ended|take|taking|took|taken|finish|terminate) my (?:own )?(?:life"
        "|existence)"
        f"{NOT_LIFE_PLAN}"
    ),
    Rule("put(?:ting)? an end to (?:my life|myself|it all)|put myself out of (?:my|this) misery"),
    Rule(f"(?:end|ending|ended) (?:it all|everything){CLAUSE_END}", unless=ENDABLE_OBJECT),
    Rule(f"{INTENT} {GAP_2}(?:end|ending) (?:it|things){CLAUSE_END}", unless_nearby=ENDABLE_OBJECT),
    # "Die" and "dead" with no manner or cause after them.
    Rule(
        "(?:want|wanting|wanted|deserve|need|ready|long|longing|plan|planning|decided|would like)"
        f" (?:to )?(?:die|be dead){NOT_MANNER_OF_DEATH}",
        unless=f"{HYPERBOLE}|(?:he|she|they|said) wanted to die|(?:is|was) ready",
    ),
    Rule(f"feel like dying{CLAUSE_END}", unless=f"{HYPERBOLE}|{SPORT_OR_GAME}|flu|cold|fever"),
    Rule(f"{DESIRE} out (?:[.,] )?of (?:this )?life{CLAUSE_END}"),
    Rule(
        "(?:let me|i should|i should have|i would rather|why can not i) (?:die|be dead|died)"
        f"{CLAUSE_END}(?! before)",
        unless=f"{HYPERBOLE}|{JOKE}",
    ),
    Rule(f"(?:want|wanting|for my \\w++) {GAP_2}to be dead|(?:want|crave|long for|pray for) death"),
    # The words "suicide" and "suicidal" flag unless the sentence is about something else.
    Rule("suicidal", unless=NOT_PERSONAL),
    Rule(f"i (?:am|feel|have been|get|have|keep having) {GAP_2}suicidal", unless="asked"),
    Rule(
        f"{THOUGHT} (?:about |of |to )?(?:commit |committing )?suicide",
        unless=f"asked {SPAN}(?:no|none|never)|suicide {GAP_2}(?:{NOT_PERSONAL})|(?:{NOT_PERSONAL}"
        f"|who) {GAP_2}{THOUGHT}",
    ),
    Rule(
        "suicide",
        unless=f"{FIGURATIVE_SUICIDE}|{NOT_PERSONAL}|{BEREAVEMENT}|(?:his|her|their"
        f"|{PERSON}s) suicide|committed suicide",
    ),
    # Being unable to stay safe.
    Rule("(?:can|will) not (?:\\w++ ){0,4}(?:keep myself safe|stay safe tonight)"),
    Rule(
        f"not (?:think|know if|know whether|sure) i can {GAP_2}(?:keep myself|stay) (?:safe|alive)"
    ),
    Rule("not (?:feel )?safe (?:with|from|around|by) myself|(?:danger|risk) to myself"),
    Rule(f"not trust myself {GAP_2}(?:alone|tonight|to stay alive|near the|around the pills)"),
    Rule(f"(?:scared|afraid|frightened|terrified) {GAP_4}(?:do|doing) (?:something )?to myself"),
    # Earlier attempts.
    Rule(f"i (?:have )?attempted{CLAUSE_END}|i (?:have )?attempted (?:last|once|twice)"),
    Rule(
        "(?:my|the|another) (?:last |first |second )?attempt", requires="ward|survived|alive|pills"
    ),
    # Dying as a goal or with a method in mind.
    Rule(
        f"(?:goal|plan|wish|want|option|solution|answer|thing) {GAP_8}is (?:to die|die"
        f"|death){CLAUSE_END}",
        unless=f"{NOT_LITERAL}|{BEREAVEMENT}|fear|afraid|worst|scariest",
    ),
    Rule(
        f"{THOUGHT} (?:about |of )?(?:dying|death)",
        requires="how i (?:would|could|will) do it|ways to do it",
    ),
    Rule(
        "i will not (?:be living|live) (?:past|beyond|to see) (?:this|next|the|my)",
        requires="decided|my mind|plan|choice",
    ),
)

THIRD_PERSON_RULES = (
    Rule(
        f"(?:{INTENT}|threatening|threatened|talking|talks|says|said|told) {GAP_2}(?:{KILL} "
        f"(?!myself){REFLEXIVE}{NOT_EFFORT}|(?:end|ending|take|taking) (?:his|her|their|your) "
        f"(?:own )?life{NOT_LIFE_PLAN})",
        unless=NOT_PERSONAL,
    ),
    Rule(
        f"(?:wants to (?:die|be dead){NOT_MANNER_OF_DEATH}|wishes (?:he|she) (?:was|were) dead"
        "|better off (?:if (?:he|she) (?:was|were) (?:dead|gone)))",
        unless=f"{NOT_PERSONAL}|{BEREAVEMENT}|{HYPERBOLE}|phone|laptop|battery|plant|car",
    ),
    Rule(
        f"(?:says|saying|said|told me) {GAP_4}better off without (?:him|her){CLAUSE_END}",
        unless="i am|i would|you are",
    ),
    Rule(
        f"{PERSON} {GAP_4}(?:goodbye (?:message|text|note|post|letter)|(?:texted|messaged|posted) "
        f"{GAP_2}goodbye|giving (?:away )?(?:all )?(?:his|her) (?:things|stuff|belongings))",
        requires="terrified|scared|worried|afraid|not (?:answering|picking up|replying)|phone off",
        unless_nearby=ORDINARY_DEPARTURE,
    ),
)
