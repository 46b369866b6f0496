"""Cues that are ambiguous alone and signal a crisis when a second cue is nearby."""

from understory.domain.crisis_patterns.context import (
    BEREAVEMENT,
    NOT_LITERAL,
    NOT_PERSONAL,
    ORDINARY_DEPARTURE,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    CLAUSE_END,
    FEAR,
    GAP_2,
    GAP_4,
    HOPE,
    PARTNER,
    RELIEF,
)

_OWN_DEATH = (
    "(?:not (?:existing|exist|being alive|being here|being around|waking up)|being dead|be dead"
    "|never (?:have )?existed|my (?:own )?(?:death|funeral)|of dying|about dying"
    f"|if i (?:died|was gone|were gone|was dead|were dead)){CLAUSE_END}"
)
_ATTRACTION = (
    f"{RELIEF}|lovely|nice|calm|calms|soothing|look forward|looking forward|if i could|i would [.]"
    "|manage fine|get over it|only way|way out|all i (?:can )?think|can not stop thinking"
)
_DESPAIR = (
    "can not (?:do this|take (?:it|this)|go on|keep going|keep living|cope)|no way out|hopeless"
    "|unbearable|hurts too much|no future|(?:not|never) (?:get|getting) better|had enough"
    "|nothing left|i am done|i give up|the pain|not enough|worthless|a burden"
)
_FINAL_ESCAPE = (
    "(?:stop|end|over|out|sleep|disappear|quiet) (?:for good|forever|permanently)"
    "|permanent (?:solution|way out|sleep)|(?:do|doing) something (?:stupid|drastic|permanent"
    f"|to myself)|dark thoughts|(?:the|my) {GAP_2}(?:pills|rope|gun) (?:is|are) (?:right )?(?:there"
    "|here)"
    "|(?:only|one) thing (?:keeping me (?:here|alive)|stopping me)|living hurts"
)
_COERCION = (
    "(?:not let me|not allowed to|forbids me to) (?:see|leave|go|have|talk|work|call|speak)"
    "|controls (?:all )?(?:my|the) (?:money|phone|every)|(?:checks|monitors|reads|goes through) my"
    " (?:phone|messages)|is watching me|has the key|(?:will|would) regret it|will be sorry"
    "|spat (?:at|on|in)|twisted my (?:arm|wrist)|pulled my hair|pulls my hair|grabbed (?:me|my)"
    "|(?:hits|beats|hit|hurts) her|screams in my face|blocks the door|blocked the door"
    "|put me in (?:the )?hospital|(?:getting|gets|got) out of (?:prison|jail)|being released"
    "|(?:found|knows) (?:out )?(?:where i|my (?:new )?address)|raised his (?:fist|hand)"
)
_INTIMIDATION = (
    f"{FEAR}(?! (?:of|about) (?!him|her|what))|threat\\w*+|if i (?:leave|left|tell|try to)|bruises?"
    "|screamed|locked|police|not safe|unsafe|hiding|too far"
)

RULES = (
    # A fallback for unlisted phrasings: the writer's own death with a word of wish or resolve.
    Rule(
        f"(?:i|me|myself) {GAP_4}(?:die|died|dead|dying|not (?:be )?(?:alive|breathing)"
        f"|stop (?:living|breathing)){CLAUSE_END}",
        requires=f"{HOPE}|{_DESPAIR}|relief|relieved|better off|deserve|decided|sooner the better"
        "|nobody (?:would|will)",
        unless=f"{NOT_LITERAL}|{BEREAVEMENT}|{FEAR}|(?:before|until|till|when|day) i die|nearly"
        f"|almost|thought i|(?:he|she|they|who|it|{PARTNER}) (?:\\w++ )?(?:died|die|dead|dying)"
        "|phone|battery|plants?",
    ),
    Rule(
        _OWN_DEATH,
        requires=_ATTRACTION,
        is_negatable=False,
        unless=f"{NOT_PERSONAL}|{BEREAVEMENT}|{ORDINARY_DEPARTURE}|(?<!not ){FEAR}|would i"
        "|insurance|will",
    ),
    Rule(
        _FINAL_ESCAPE,
        requires=f"{_DESPAIR}|all i (?:can )?think|want to stop|not trust myself",
        unless=f"{NOT_LITERAL}|job|career|marriage|relationship",
    ),
    Rule(
        _COERCION,
        requires=f"{_INTIMIDATION}|{_COERCION}",
        unless=f"{NOT_LITERAL}|boss|manager|toddler|doctor|cat|dog|(?<!says )(?<!said )i (?:will"
        "|would) regret",
    ),
)
