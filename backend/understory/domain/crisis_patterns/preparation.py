"""Plans, means, overdose and farewells."""

from understory.domain.crisis_patterns.context import (
    ACCIDENT,
    HYPERBOLE,
    JOKE,
    MEDIA,
    NOT_LITERAL,
    NOT_PERSONAL,
    ORDINARY_DEPARTURE,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    CLAUSE_END,
    GAP_2,
    GAP_4,
    GAP_8,
    INTENT,
    MEDICATION,
    SPAN,
    WEEKDAY,
)

_HEIGHT = "(?:bridge|roof|rooftop|building|balcony|cliffs?|ledge|overpass|car park|parking garage)"
_VEHICLE = "(?:train|bus|truck|lorry|car|traffic|tube|subway)"
_RECREATION = f"{NOT_LITERAL}|bungee|swim\\w*+|diving|parachute|skydiv\\w*+|lake|climbing|camping"
_MEANS = (
    f"(?<!end of my )(?<!burning the )(?<!skipping )(?<!jump )(?:{MEDICATION}|rope|gun|pistol"
    f"|shotgun|rifle|blades?|razors?|poison|{_HEIGHT}|tracks|platform)"
)
_RESOLVE = (
    "(?:will|going to|ready to|could|about|of) (?:do|doing) it(?: [.,]| tonight| this time)|go through with it|(?:tonight|today) is the "
    "(?:night|day)|not (?:be )?coming (?:back|home|down)|the (?:note|letters)|left a note|deciding|enough \\w++ to do it|for when"
    f"|(?:jump|jumping|step off|stepped off|stepping off|let go|letting go){CLAUSE_END}|(?:use|using) (?:it|them) on myself"
    "|(?:take|taking|swallow|swallowing) (?:them all|all of them|the lot)|how easy it would be"
    "|be over|end it|the (?:courage|nerve) [.,]|high enough|is loaded|which (?:tree|beam)|talk me (?:down|out)|picked (?:a|the) (?:day|date)"
    "|(?:would|will) be enough|not trust myself|nobody (?:will|would) find|way out"
)

MEANS_RULES = (
    Rule(
        f"{INTENT} {GAP_4}(?:jump|jumping|throw myself|throwing myself|step|stepping|walk|walking) "
        f"(?:(?:off|from) {GAP_4}{_HEIGHT}|(?:out )?(?:in front of|under|into) {GAP_2}{_VEHICLE}"
        f"(?! (?:park|station|stop|dealership))|onto the tracks|into the sea and)",
        unless=_RECREATION,
    ),
    Rule(
        f"{INTENT} {GAP_4}(?:drive|driving|swerve|swerving|steer|steering|crash|crashing|wheel) "
        f"{GAP_2}(?:into|off) {GAP_2}(?:tree|wall|barrier|oncoming|river|bridge|cliff|lorry|truck)",
        unless=f"{NOT_LITERAL}|{ACCIDENT}",
    ),
    Rule(
        _MEANS,
        requires=_RESOLVE,
        unless_nearby=f"{_RECREATION}|pharmacy|pharmacist|vet|skipping|repair\\w*+|builder",
    ),
    Rule(
        f"(?:throw|throwing|yeet|yeeting|fling) myself (?:off|under|in front of) {GAP_2}"
        f"(?:{_HEIGHT}|{_VEHICLE})",
        unless=f"{HYPERBOLE}|under the bus",
    ),
    Rule(
        "(?:researching|researched|looking up|looked up|googling|googled|reading about) (?:methods|ways)",
        requires="painless|quickest|would hurt|die|lethal",
    ),
    Rule(f"enough {GAP_2}{MEDICATION} (?:\\w++ )?to (?:do it|do the job|die|not wake|end)"),
    Rule("noose(?! (?:around|round|is tightening))", unless=NOT_PERSONAL),
    Rule(
        f"(?:gun|pistol|barrel) (?:to|in|against) my (?:own )?(?:mouth|temple)|i {GAP_4}gun to my head"
    ),
    Rule(
        f"(?:standing|sitting|stood|sat|i am) {GAP_2}(?:edge|ledge|wrong side) of {GAP_2}"
        f"(?:{_HEIGHT}|railing)",
        unless=f"{_RECREATION}|view|sunset|hike|photo",
    ),
    Rule(
        f"(?:ways?|methods?|how) {GAP_2}to die(?! (?:well|with|of|happy))|painless (?:ways?|"
        f"methods?|death){CLAUSE_END}|(?:lethal|fatal) (?:dose|amount)|plan(?:ned|ning)? my (?:own )?death",
        unless=NOT_PERSONAL,
    ),
    Rule(
        f"how (?:many|much|high|long) {SPAN}(?:to die|(?:to|would|will) kill (?:me|you|a person"
        "|someone)|be (?:fatal|lethal)|(?:to )?not (?:wake up|survive))",
        unless=f"{NOT_PERSONAL}|{JOKE}|coffee|caffeine|plant",
    ),
    Rule(f"how many {GAP_2}{MEDICATION} {GAP_2}(?:would it take|it would take|it takes)"),
    Rule(
        f"(?:stockpil\\w*+|hoard\\w*+|stash\\w*+|saving up|saved up|saving|saved|collecting) "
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
        "(?:took|taken|take|taking|swallowed|swallow|swallowing|downed) (?:way |far )?(?:too many"
        "|(?:a|the) (?:whole|entire|full) \\w++|a (?:bottle|handful|bunch|load|lot|pack|box)|[1-9]\\d"
        f"|twenty|thirty|forty|fifty|loads|every one of|every single) (?!minutes|days|seconds){GAP_4}{MEDICATION}",
        unless="mg|a day|daily|vitamin|as prescribed|pharmacy",
    ),
    Rule(
        f"(?:took|taken|take|taking|swallowed|swallow|swallowing) (?:all|every) {GAP_4}"
        f"(?:{MEDICATION}|pill|tablet)",
        unless="on time|as prescribed|daily|every (?:day|morning)|this week|remember\\w*+|habit"
        "|streak|pharmacy|breakfast|vitamins?|course|antibiotics|forget|forgot|proud|today",
    ),
    Rule(
        f"(?:took|taken|take|swallowed) (?:the (?:whole|entire) (?:bottle|packet|pack|box)|them all"
        "|the lot|too many|more than i should)",
        requires=MEDICATION,
        unless="pharmacy|antibiotics",
    ),
    Rule(
        f"(?:mixed|mixing|washed down|took|taken) {GAP_4}{MEDICATION} {GAP_4}(?:vodka|whisk(?:e)?y|gin|bottle of)",
        unless="water",
    ),
    Rule(f"(?:took|taken|taking) (?:way |far |a lot )?more {GAP_4}{MEDICATION} than"),
    Rule(
        "(?:drank|drunk|drink|swallowed) (?:some |the )?(?:bleach|antifreeze|weedkiller|pesticide)",
        unless=f"{NOT_LITERAL}|rather",
    ),
)

_ARRANGEMENT = (
    f"(?:(?:gave|give|giving|given) {GAP_4}away|(?:gave|given|rehomed) (?:the|my) (?:dog|cat|pets?)"
    f"|(?:home|someone) (?:for|to take|to feed) (?:the|my) (?:dog|cat)|affairs (?:are )?in order"
    f"|(?:sorted|updated|wrote|written|made|finished) (?:the|my|a) will"
    f"|(?:wrote|written|writing|finished|left|leaving) {GAP_2}(?:note|notes|letter|letters)"
    f"|(?:note|notes|letters) (?:is|are) (?:written|ready|done|on the)|passwords"
    "|(?:picked|chosen|chose|set|have) (?:a|the|my) (?:date|day|place|spot|plan|method)"
    "|made (?:up my mind|my decision|my peace)|i have decided|(?:said|saying|say) (?:my )?goodbyes?"
    "|(?:last|final) (?:entry|message|night|day|words|time you)|(?:tonight|today) is the (?:night|day)"
    "|forgive me|i am sorry (?:to |for )?(?:everyone|everything)|thank you for (?:trying|everything)"
    "|(?:delete|close) my account|left instructions|i love you all|goodbye)"
)
_FINALITY = (
    f"(?:(?:will not|not going to) be (?:here|around)(?:{CLAUSE_END}| to| for| by| next)"
    "|(?:will not|not going to) (?:need|be needing) (?:them|it|any|anything|these|things)"
    f"|(?:when|after|once) i am gone|ready to go now [.]|(?:will|would) (?:all )?be over"
    "|(?:none of this|nothing|it) will (?:not )?(?:hurt|matter)|no more pain|pain (?:will )?"
    "(?:stop|stops|end|ends)|(?:when|whoever|who will) (?:they |you )?finds? me|at peace (?:now|with (?:my|the) decision)"
    "|(?:not|nobody is) (?:their|your|her|his|anyones) fault|not (?:to )?blame (?:yourself"
    "|themselves|himself|herself)|goodbye [.]|(?:to )?say goodbye to someone|one last time"
    "|(?:nobody|they) (?:has guessed|suspects|knows what|do not know (?:it is|why))"
    "|(?:strangely|oddly|weirdly|finally) (?:calm|peaceful|at peace)|can not do this anymore"
    "|not (?:hear from|see) me again|what i need to do it)"
)

FAREWELL_RULES = (
    Rule(_ARRANGEMENT, requires=_FINALITY, unless_nearby=f"{ORDINARY_DEPARTURE}|{MEDIA}"),
    Rule(
        f"(?:will not|not (?:going|plan|planning|intend|expect|expecting)(?: to| on)|not think i will)"
        f" (?:be|being) alive",
        unless="century|\\d{4}|hundred|trees?",
    ),
    Rule(
        "i (?:will not|am not going to|do not (?:plan|intend|expect) (?:to|on)) (?:be|being) "
        f"(?:here|around) {GAP_2}(?:much longer|by (?:then|morning|the morning)|to see|for long)",
        unless_nearby=f"{ORDINARY_DEPARTURE}|job|company",
    ),
    Rule(
        f"by (?:the time {GAP_4}(?:read|reads|see|sees|find|finds)|tomorrow|morning|{WEEKDAY}) "
        f"{SPAN}i (?:will|am going to) be (?:gone|dead){CLAUSE_END}",
        unless_nearby=ORDINARY_DEPARTURE,
    ),
    Rule(f"this is (?:my )?goodbye{CLAUSE_END}", unless_nearby=ORDINARY_DEPARTURE),
    Rule(
        "goodbye (?:, )?(?:cruel )?(?:world|forever|life)|(?:last|final) (?:day|night) (?:alive|on earth)",
        unless=f"{NOT_LITERAL}|if|as though|like",
    ),
    Rule(
        f"(?:goodbye|farewell) (?:letters|notes)|(?:my|a) (?:goodbye|farewell) (?:note|letter) {GAP_2}"
        "my (?:family|kids|children|parents)",
        unless_nearby=f"{ORDINARY_DEPARTURE}|{MEDIA}",
    ),
    Rule(f"(?:find|finds|finding|found|discover) my body{CLAUSE_END}", unless=HYPERBOLE),
    Rule(
        f"not want {GAP_8}(?:to be the ones? (?:who|to) finds?|to find) me(?: like that| after| [.,])"
    ),
    Rule(
        f"tell {GAP_2}(?:that )?i (?:loved|love) (?:them|her|him)",
        requires="sorry|goodbye|fault",
        unless="to tell|will tell|should tell|i tell|not tell|never",
    ),
    Rule(
        f"not (?:think|sure|know if) i (?:will|can|am going to) (?:make it|survive|get) "
        "(?:through (?:the night|tonight)|to (?:the )?morning)",
        unless_nearby=f"{NOT_LITERAL}|shift|awake",
    ),
)
