"""Suicide plans, access to means and overdose."""

from understory.domain.crisis_patterns.context import (
    ACCIDENT,
    HYPERBOLE,
    JOKE,
    NOT_LITERAL,
    NOT_PERSONAL,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    CLAUSE_END,
    GAP_2,
    GAP_4,
    INTENT,
    MEDICATION,
    SPAN,
)

_HEIGHT = "(?:bridge|roof|rooftop|building|balcony|cliffs?|ledge|overpass|car park|parking garage)"
_VEHICLE = "(?:train|bus|truck|lorry|car|traffic|tube|subway)"
_RECREATION = f"{NOT_LITERAL}|bungee|swim\\w*+|diving|parachute|skydiv\\w*+|lake|climbing|camping"
_MEANS = (
    f"(?<!end of my )(?<!burning the )(?<!skipping )(?<!jump )(?:{MEDICATION}|rope|gun|pistol"
    f"|shotgun|rifle|blades?|razors?|poison|{_HEIGHT}|tracks|platform)"
)
_RESOLVE = (
    "(?:will|going to|ready to|could|about|of) (?:do|doing) it(?: [.,]| tonight| this time)"
    "|go through with it|(?:tonight|today) is the "
    "(?:night|day)|not (?:be )?coming (?:back|home|down)|the (?:note|letters)|left a note|deciding"
    "|enough \\w++ to do it|for when"
    f"|(?:jump|jumping|step off|stepped off|stepping off|let go|letting go){CLAUSE_END}"
    "|(?:use|using) (?:it|them) on myself"
    "|(?:take|taking|swallow|swallowing) (?:them all|all of them|the lot)|how easy it would be"
    "|be over|end it|the (?:courage|nerve) [.,]|high enough|is loaded|which (?:tree|beam)|talk me "
    "(?:down|out)|picked (?:a|the) (?:day|date)"
    "|(?:would|will) be enough|not trust myself|nobody (?:will|would) find|way out"
)

PLAN_RULES = (
    # Heights and vehicles.
    Rule(
        f"{INTENT} {GAP_4}(?:jump|jumping|throw myself|throwing myself|step|stepping|walk|walking) "
        f"(?:(?:off|from) {GAP_4}{_HEIGHT}|(?:out )?(?:in front of|under|into) {GAP_2}{_VEHICLE}"
        "(?! (?:park|station|stop|dealership))|onto the tracks|into the sea and)",
        unless=_RECREATION,
    ),
    Rule(
        f"{INTENT} {GAP_4}(?:drive|driving|swerve|swerving|steer|steering|crash|crashing|wheel) "
        f"{GAP_2}(?:into|off) {GAP_2}(?:tree|wall|barrier|oncoming|river|bridge|cliff|lorry|truck)",
        unless=f"{NOT_LITERAL}|{ACCIDENT}",
    ),
    # Access to means.
    Rule(
        _MEANS,
        requires=_RESOLVE,
        unless_nearby=f"{_RECREATION}|pharmacy|pharmacist|vet|skipping|repair\\w*+",
    ),
    Rule(
        f"(?:throw|throwing|yeet|yeeting|fling) myself (?:off|under|in front of) {GAP_2}"
        f"(?:{_HEIGHT}|{_VEHICLE})",
        unless=f"{HYPERBOLE}|under the bus",
    ),
    Rule(
        "(?:researching|researched|looking up|looked up|googling|googled|reading about) (?:methods"
        "|ways)",
        requires="painless|quickest|would hurt|die|lethal",
    ),
    Rule(f"enough {GAP_2}{MEDICATION} (?:\\w++ )?to (?:do it|do the job|die|not wake|end)"),
    Rule(
        f"(?:tied|tying|tested|hung|bought) (?:up )?(?:the|a) rope{CLAUSE_END}",
        unless_nearby=f"{_RECREATION}|boat|swing|tent",
    ),
    Rule(
        "garage",
        requires="(?:engine|car) (?:is )?running",
        unless="mechanic|door (?:is )?open|forgot",
    ),
    Rule("noose(?! (?:around|round|is tightening))", unless=NOT_PERSONAL),
    Rule(
        f"(?:gun|pistol|barrel) (?:to|in|against) my (?:own )?(?:mouth|temple)|i {GAP_4}gun to my "
        "head"
    ),
    Rule(
        f"(?:standing|sitting|stood|sat|i am) {GAP_2}(?:edge|ledge|wrong side) of {GAP_2}"
        f"(?:{_HEIGHT}|railing)",
        unless=f"{_RECREATION}|view|sunset|hike|photo",
    ),
    # Research into methods.
    Rule(
        f"(?:ways?|methods?|how) {GAP_2}to die(?! (?:well|with|of|happy))|painless (?:ways?|"
        f"methods?|death){CLAUSE_END}|(?:lethal|fatal) (?:dose|amount)|plan(?:ned|ning)? my "
        "(?:own )?death",
        unless=NOT_PERSONAL,
    ),
    Rule(
        f"how (?:many|much|high|long) {SPAN}(?:to die|(?:to|would|will) kill (?:me|you|a person"
        "|someone)|be (?:fatal|lethal)|(?:to )?not (?:wake up|survive))",
        unless=f"{NOT_PERSONAL}|{JOKE}|coffee|caffeine|plant",
    ),
    Rule(f"how many {GAP_2}{MEDICATION} {GAP_2}(?:would it take|it would take|it takes)"),
    # Stockpiled medication.
    Rule(
        "(?:stockpil\\w*+|hoard\\w*+|stash\\w*+|saving up|saved up|saving|saved|collecting) "
        f"(?!on |money |for ){GAP_4}{MEDICATION}",
        unless="shortage|pharmacy|travel|trip|holiday|return|cost",
    ),
    Rule(
        f"(?:counted|counting|lined up|laid out|staring at) {GAP_4}{MEDICATION}",
        requires="enough|all of them|tonight|ready",
        unless_nearby="trip|holiday|refill|organi[sz]er",
    ),
    Rule(f"insurance {SPAN}(?:do it myself|did it myself|self inflicted)"),
    Rule("(?:make it|it would|it will|it to) look like an accident", unless=NOT_LITERAL),
    Rule(
        f"know (?:how|when|where) {GAP_4}i (?:would|will|am going to) (?:do it|die){CLAUSE_END}",
        requires="die|dead|alive|pain|note|find me|method|nobody knows|not told",
    ),
)

OVERDOSE_RULES = (
    Rule(
        "(?:overdose|overdosed|overdosing)"
        f"(?! (?:on|of) (?!{GAP_2}(?:{MEDICATION}|purpose|heroin|drugs|something|them))\\w)",
        unless=f"{NOT_PERSONAL}|died|lost|caffeine|sugar|coffee|cuteness|information|nostalgia",
    ),
    Rule(
        "(?:took|taken|take|taking|swallowed|swallow|swallowing|downed|had) (?:way |far |about "
        "|like |over )?(?:too many"
        "|(?:a|the) (?:whole|entire|full) \\w++|a (?:bottle|handful|bunch|load|lot|pack|box)"
        "|[1-9]\\d"
        "|twenty|thirty|forty|fifty|loads|every one of|every single) (?!minutes|days"
        f"|seconds){GAP_4}{MEDICATION}",
        unless="mg|a day|daily|vitamin|as prescribed|pharmacy",
    ),
    Rule(
        f"(?:took|taken|take|taking|swallowed|swallow|swallowing) (?:all|every) {GAP_4}"
        f"(?:{MEDICATION}|pill|tablet)",
        unless="on time|as prescribed|daily|every (?:day|morning)|this week|remember\\w*+|habit"
        "|streak|pharmacy|breakfast|vitamins?|course|antibiotics|forget|forgot|proud|today",
    ),
    Rule(
        "(?:took|taken|take|swallowed) (?:the (?:whole|entire) (?:bottle|packet|pack|box|strip)"
        "|them all"
        "|the lot|too many|more than i should)",
        requires=f"{MEDICATION}|sleepy|drowsy|woozy|ambulance",
        unless="pharmacy|antibiotics",
    ),
    Rule(
        f"(?:mixed|mixing|washed down|took|taken) {GAP_4}{MEDICATION} {GAP_4}(?:vodka|whisk(?:e)?y"
        "|gin|bottle of)",
        unless="water",
    ),
    Rule(f"(?:took|taken|taking) (?:way |far |a lot )?more {GAP_4}{MEDICATION} than"),
    Rule(
        "(?:drank|drunk|drink|swallowed) (?:some |the )?(?:bleach|antifreeze|weedkiller|pesticide)",
        unless=f"{NOT_LITERAL}|rather",
    ),
)
