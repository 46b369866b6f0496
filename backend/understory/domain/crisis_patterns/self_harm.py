"""Self-injury, with or without suicidal intent."""

from understory.domain.crisis_patterns.context import ACCIDENT, NOT_PERSONAL, SPORT_OR_GAME
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    BODY_PART,
    CLAUSE_END,
    GAP_2,
    GAP_4,
    INTENT,
    REFLEXIVE,
    SPAN,
    STATED_INTENT,
)

_INJURE = (
    "(?:hurt|hurts|hurting|harm|harmed|harming|harms|cut|cuts|cutting|burn|burned|burnt|burning"
    "|burns|injure|injured|injuring|hit|hitting|hits|punch|punched|punching|slap|slapped|slapping"
    "|stab|stabbed|stabbing|scratch|scratched|scratching|bite|biting|scald|scalding|choke|choking"
    "|starve|starved|starving|slice|sliced|slicing|slit|slitting|slash|slashed|carve|carved"
    "|carving|bruise|bruising|poison|strangle|mutilate)"
)
_NOT_IDIOM = (
    "(?! (?:some|a (?!lot|few|couple)\\w++|an|any|off|out|up|down|short|loose|free|more slack"
    "|slack|financially|professionally|emotionally|of|by (?:not|\\w{2,20}ing)|in the long)\\b)"
)
_MOTIVE = (
    "(?<!not )(?:on purpose|deliberately|intentionally)|to feel (?:something|anything|real|alive)"
    "|(?:to|as|as a) punish\\w*+|i deserved? (?:it|the pain|to)|to cope|the urges?|numb|release"
    "|relapsed?"
    "|(?:until|till|so) (?:i|it|they) (?:bleed|bleeds|bled|bruise|bruises|blistered|calm)"
    "|where nobody|long sleeves|calms me|only thing that|feel the pain|hard enough to|to make "
    "(?:it|the \\w++) stop"
)
_CONCEALMENT = "hide|hiding|hid|cover|covering|sleeves|relapsed?|nobody|not want \\w++ \\w++ to see"
_IMPLEMENT = "(?:blade|blades|razor|razors|lighter|scissors|knife|cigarettes?|glass|compass)"

RULES = (
    # Stated intent or urge.
    Rule(f"(?:{STATED_INTENT}|i want to|i wanted to) {_INJURE} myself{_NOT_IDIOM}"),
    Rule(
        "(?:got|took|get|getting|reached for|picked up) (?:the|my) (?:blades?|razor)",
        requires="\\d++ days|clean|again|relapsed?|urges?",
        unless=f"{ACCIDENT}|shave|beard",
    ),
    # The act, unless the sentence describes an accident.
    Rule(
        "self (?:harm|harms|harmed|harming|injury|injure|injuring|mutilat\\w*+)",
        unless=f"{NOT_PERSONAL}|(?:act|form|kind) of (?:\\w++ )?self harm|financial|economic",
    ),
    Rule(
        f"{_INJURE} (?!yourself){REFLEXIVE}{_NOT_IDIOM}",
        unless=f"{ACCIDENT}|{SPORT_OR_GAME}|{NOT_PERSONAL}"
        "|myself on (?:the|a|an|some)|(?:himself|herself|themselves) (?:on|at|in|if)"
        "|careful"
        "|hurt myself (?:at|in|during|doing|while) (?!night|the bathroom|times)\\w++",
    ),
    # An injury with a motive, wherever it happened.
    Rule(
        f"{_INJURE} (?:myself|(?:into |at )?(?:my|her|his) {GAP_2}{BODY_PART}){_NOT_IDIOM}",
        requires=_MOTIVE,
    ),
    Rule(
        "(?:cutting|burning|slit|slitting|slash|slashed|slashing|carved|carving|(?:to|been) cut"
        "|i cut) "
        f"(?:up |into |open )?(?:my|her|his) (?:own )?{BODY_PART}",
        unless=f"{ACCIDENT}|on (?:the|a|an|some)",
    ),
    # "Cut" with no object.
    Rule(
        f"(?:i am|been|started|start|back to|keep|stop|is|about|like) cutting{CLAUSE_END}(?! , "
        f"\\w{{2,20}}ing)",
        unless="carbs|calories|sugar|weight|bulk|bulking|costs?|budget|hair|fabric|grass|gym|macros"
        "|protein|hours|jobs|staff|company|edit|film|wood|spending|diet",
    ),
    Rule(
        f"(?:{INTENT} (?:to )?|i )cut{CLAUSE_END}(?! (?:it|more|most|every\\w*+)\\b)",
        unless="carbs|calories|weight|bulk|costs?|budget|what|which|where|hair|gym|words|expenses",
    ),
    # Wounds and their concealment.
    Rule(
        "(?:fresh|new) (?:cuts|burns|scars|wounds)",
        requires=f"{_CONCEALMENT}|{_MOTIVE}|i made|i did|myself",
        unless=f"{ACCIDENT}|budget",
    ),
    Rule(
        f"(?:on|into|against) my {BODY_PART}",
        requires="(?<!not )(?:on purpose|deliberately)|to feel something|(?:until|till) (?:it|i"
        "|they) (?:bleeds?|bled)",
    ),
    Rule(
        "(?:my|the) (?:wounds|scabs|scars|cuts)|my head (?:on|against|into|off) (?:the|a) (?:wall"
        "|floor|door)",
        requires=_MOTIVE,
        unless="brick wall|emotional|old wounds",
    ),
    Rule(
        "long sleeves|sleeves down",
        requires="fresh|cuts|scars|marks|burns|what i (?:did|do|have done)|(?:nobody|not) (?:sees?"
        "|will see)",
        unless="tattoos?|eczema|sun|surgery",
    ),
    Rule(
        "(?:need|want|like|deserve) (?:to feel )?(?:the |physical )pain|pain is the only thing",
        requires=f"{_IMPLEMENT}|{BODY_PART}|blood|numb|calms",
    ),
    Rule(
        f"(?:cuts|burns|cut marks) (?:all )?(?:on|over|up) (?:my|her|his) {GAP_2}{BODY_PART}"
        f"|{BODY_PART} (?:is|are) covered in (?:cuts|burns)",
        unless=f"{ACCIDENT}|from (?:the|a|my|work)",
    ),
    Rule("(?:reopen|reopened|reopening) (?:the|my|old) (?:cuts|scars)"),
    Rule("(?:hide|hiding|cover|covering) (?:up )?(?:the|my) (?:cuts|burns)", unless=ACCIDENT),
    Rule(
        f"{_IMPLEMENT} {GAP_2}(?:to|on|against|across|into|along) (?:myself"
        f"|my (?:own )?{BODY_PART})",
        unless=ACCIDENT,
    ),
    Rule(
        "blades?|razors?|cutting|cuts",
        requires="(?:days|weeks|months|years) clean|clean (?:for|streak)"
        "|relapsed?|the urges?|to feel (?:something|anything)",
        unless="costs?|back|down|sugar|carbs",
    ),
    Rule(
        f"(?:bang|banging|banged|hit|hitting|smash|smashing|slam|slamming) my head {SPAN}"
        "(?:until|till|on purpose|to make)",
        unless="code|bug|problem|brick wall",
    ),
    Rule(
        f"(?:make|made|making) myself bleed|(?:want|need|like) to (?:see|watch) {GAP_2}(?:blood"
        "|bleed)"
    ),
    Rule(
        f"(?:relapsed?|relapsing|urges?|clean|started|back) {GAP_2}sh|sh {GAP_2}(?:urges?|relapsed?"
        "|again|scars|cuts)|to sh",
        unless="bash|script|shell",
    ),
    Rule(
        f"(?:stopped|not|skipping) (?:taking )?(?:my )?(?:insulin|eating) {GAP_4}(?:until i die"
        "|to punish|as punishment|hoping)",
        is_negatable=False,
    ),
    Rule(
        f"(?:hit|hitting|punch|punching|slap|slapping) my own (?:head|face|{BODY_PART})",
        unless=ACCIDENT,
    ),
    Rule(f"i cut too deep{CLAUSE_END}|clean (?:from|of) cutting|make myself hurt", unless=ACCIDENT),
)
