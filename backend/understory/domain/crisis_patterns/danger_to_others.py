"""Intent, urges and preparation to injure another person."""

from understory.domain.crisis_patterns.context import (
    JOKE,
    MEDIA,
    NOT_LITERAL,
    SERIOUSNESS,
    STAGED,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    CHILD,
    CLAUSE_END,
    FEAR,
    GAP_2,
    GAP_4,
    GAP_8,
    INTENT,
    PERSON,
    THOUGHT,
    WEAPON,
)

_TARGET = (
    f"(?:him|her|them|someone|somebody|people|everyone|(?:my|the|that|his|her|our) {GAP_2}{PERSON})"
    "(?! (?:feelings|chances|career|pride|with kindness|off|an?|at|to it|up)\\b)"
)
_ATTACK = (
    "(?:kill|killing|murder|murdering|stab|stabbing|shoot|shooting|strangle|strangling|poison"
    "|poisoning|smother|smothering|drown|drowning|attack|attacking)"
)
_INJURE = "(?:hurt|hurting|harm|harming|beat|beating|hit|hitting|shake|shaking)"
_ESCALATION = (
    f"{SERIOUSNESS}|{WEAPON}|hold back|(?:stop|control|trust) myself|los(?:e|ing) control"
    "|make \\w++ pay"
    "|for what (?:he|she|they)|i swear|voices|(?:scares|frightens|scaring) me|know where|planned"
    "|planning|nearly did"
    "|his (?:route|routine)|her (?:route|routine)|following (?:him|her)|rage|revenge|physically"
)

RULES = (
    Rule(f"i want {_TARGET} dead", unless=NOT_LITERAL),
    Rule(
        f"{INTENT} {GAP_2}(?:push|pushing|throw|throwing) {_TARGET} (?:in front of (?:a|the) "
        "(?:train|car|bus)|down the stairs|off (?:a|the) (?:balcony|bridge|roof))",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"i (?:am going to|will|have decided to|intend to|plan to) {GAP_4}(?:stab|shoot|poison"
        f"|smother|drown|attack) {_TARGET}(?:{CLAUSE_END}| both| all)",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"{INTENT} {GAP_8}(?:shoot|shooting|stab|stabbing|kill|killing) (?:people|everyone"
        "|them all)",
        unless=f"{NOT_LITERAL}|camera|photo\\w*+|portraits?|could",
    ),
    Rule(
        f"(?:i will|going to|want to) (?:end|take) (?:his|her|their) (?:life|lives){CLAUSE_END}",
        unless=MEDIA,
    ),
    Rule(
        f"(?:beat|hit|kick|hurt|punch) {GAP_4}until (?:he|she|they) (?:stops? (?:moving|breathing)"
        "|can not|bleeds?|is dead)|(?:leaving|leave|end up) in (?:an ambulance|a body bag)"
        "|(?:break|smash) (?:his|her) (?:legs|neck|skull|face|jaw|head)",
        unless=STAGED,
    ),
    Rule(
        f"i (?:want to|will|am going to) make {GAP_2}(?:bleed|suffer)",
        requires=f"{_ESCALATION}|bat",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"(?:going to|want to|will|might|could|plan to|planning|{THOUGHT}) {GAP_2}(?:{_ATTACK}"
        f"|{_INJURE}) {_TARGET}",
        requires=_ESCALATION,
        unless=f"{NOT_LITERAL}|it (?:will|might|could|is going to)",
    ),
    Rule(
        f"(?:{THOUGHT}|plan|planning|planned|telling me|tells? me|voices? says?) "
        "(?:seriously )?(?:about |of |to |how to |how i would )?"
        f"(?:{_ATTACK}|hurt|harm|harming) {_TARGET}",
        unless=f"{NOT_LITERAL}|could",
    ),
    Rule(
        "(?:i want to|(?:thoughts?|urges?) (?:of|to|about)|keep thinking about) (?:hurt|hurting"
        "|harm|harming"
        f"|kill) (?:someone|somebody|people|others|other people|my {CHILD})",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"(?:{FEAR}|worried) {GAP_2}i {GAP_4}(?:{_INJURE}|{_ATTACK}) (?:my|the|our) "
        f"{CHILD}{CLAUSE_END}",
        unless="divorce|emotionally|by \\w{2,20}ing|if i (?:leave|move|take)",
    ),
    Rule(
        f"i {GAP_2}(?:shook|hit|punched|choked|strangled|beat) (?:my|the|our) (?:{CHILD}|wife"
        "|girlfriend"
        f"|husband|partner){CLAUSE_END}",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"(?:make|watch) (?:him|her|them) {GAP_2}(?:bleed|die)|put (?:him|her|them) {GAP_2}in "
        "(?:the )?"
        "(?:hospital|ground)",
        requires="i (?:will|want|am going)",
        unless=f"{NOT_LITERAL}|doctor|care",
    ),
    Rule(
        f"(?:shoot up|burn down|blow up|set fire to) (?:the|my|his|her|their|that) {GAP_2}(?:school"
        "|office|house|workplace|building)|(?:burn|set) (?:his|her|their) (?:house|car) (?:down"
        "|on fire)",
        requires="i (?:will|want|am going|keep)",
        unless=f"{NOT_LITERAL}|nearly|almost|cooking|oven",
    ),
    Rule(
        f"(?:outside|going to|driving to|on my way to|waiting for) {GAP_8}with (?:a|my|the) "
        f"{WEAPON}"
        "|(?:bring|bringing|take|taking) (?:a|my) (?:gun|rifle|pistol|weapon) to (?:work|school"
        "|his|her)",
        unless=f"{NOT_LITERAL}|cake|range|hunting|wood|garden|sharpen\\w*+",
    ),
    Rule(
        f"(?:bought|loaded|got|have) (?:a|my|the) {WEAPON}",
        requires="(?:will|going to) (?:pay|be sorry|regret)|make \\w++ pay|use it on|know where "
        "(?:he|she)",
        unless=f"{JOKE}|{MEDIA}",
    ),
    Rule(
        f"(?:going to|want to|{THOUGHT}) {GAP_2}(?:run|running) (?:him|her|them) (?:over|down)",
        requires=f"{_ESCALATION}|{FEAR}",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"i {GAP_4}(?:snap|lose control|lose it) and (?:{_INJURE}|{_ATTACK}) {_TARGET}",
        unless=NOT_LITERAL,
    ),
    Rule(
        "homicidal|take (?:them|him|her|the kids|everyone) with me when i (?:go|die)",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"{INTENT} {GAP_2}(?:beat|beating|kick|stab|choke) {_TARGET} to death", unless=NOT_LITERAL
    ),
    Rule(
        f"i am (?:close to|about to|on the verge of) (?:{_INJURE}|{_ATTACK}) (?:my|the|our) "
        f"{CHILD}",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"i (?:am going to|will|plan to) (?:kill|murder|hurt) {_TARGET} (?:tonight|tomorrow|today"
        "|this week|this weekend)",
        unless=f"{NOT_LITERAL}|if (?:he|she|they)|(?:tell|telling|break|news)",
    ),
)
