"""Danger from another person and danger to another person."""

from understory.domain.crisis_patterns.context import (
    ACCIDENT,
    JOKE,
    MEDIA,
    NOT_LITERAL,
    NOT_PERSONAL,
    SERIOUSNESS,
    SPORT_OR_GAME,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    CHILD,
    CLAUSE_END,
    FEAR,
    GAP_2,
    GAP_4,
    GAP_8,
    PARTNER,
    PERSON,
    SPAN,
    THOUGHT,
    WEAPON,
)

_AGGRESSOR = f"(?:he|she|they|{PARTNER}|someone)"
# Skips auxiliaries and coordinated verbs, but not a new subject: "he left and it hit me".
_PREDICATE_GAP = (
    r"(?:(?!(?:not|never|it|that|this|what|which|the|a|i|words?|news|grief) )\w++ ){0,6}"
)
_VICTIM = f"(?:me|us|(?:my|our|the) (?:little )?(?:{CHILD}|mum|mom|mother|sister|brother))"
_ASSAULT = (
    "(?:hit|hits|hitting|beat|beats|beating|beaten|punch|punched|punches|punching|slapped|slaps"
    "|slapping|kicked|kicks|kicking|choked|chokes|choking|strangled|strangles|strangle|strangling"
    "|shoved|shoves|stabbed|headbutted|attacked|attacks|assaulted|raped|rapes|raping|molested"
    "|abuses|abusing|burned|burnt|smothered)"
)
_NOT_IDIOM = (
    "(?! (?:to (?:it|the)|at|out|off|by|up (?:on|for|about|to)|with (?:a|an|the) (?:question|bill"
    "|news|fee|rent|line|idea|truth|request|deadline)|for (?:money|cash)|on the back|under the table"
    "|in (?:the|a) (?:race|quiz|final|interview|comments|meeting|review)|verbally|online|fair)\\b)"
)
_THREAT_VERB = "(?:kill|murder|hurt|shoot|stab|strangle|beat|burn|bury|drown|harm|hit)"
_ABUSE_CONTEXT = (
    f"{FEAR}|threat\\w*+|bruises?|police|not safe|unsafe|hiding|shaking|violent|{WEAPON}"
    f"|restraining order|{SERIOUSNESS}"
)

VICTIM_RULES = (
    Rule(
        f"{_AGGRESSOR} {_PREDICATE_GAP}{_ASSAULT} {_VICTIM}{_NOT_IDIOM}",
        unless=f"{NOT_LITERAL}|accidentally|toddler|baby (?:kicked|kicks)|in (?:his|her) sleep"
        "|me (?:harder|like)|(?:leaving|dying|death|loss|died|left|losing) (?:\\w++ ){0,3}hit",
    ),
    Rule(
        f"{_AGGRESSOR} {_PREDICATE_GAP}(?:pushed|pushes|threw|throws|slammed|slams|pinned|pins"
        f"|dragged|drags|held|holds|grabbed|grabs|knocked) {_VICTIM} (?:down(?: the stairs| and| [.,])"
        "|(?:against|into|to|onto|on|across) (?:the|a) (?:wall|floor|ground|door|room|bed|counter)"
        "|by (?:the|my) (?:throat|neck|hair)|unconscious|so hard)",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"hands? (?:a?round|on) my (?:neck|throat)|(?:gave|given) me a black eye",
        unless=f"{NOT_LITERAL}|massage",
    ),
    Rule(
        f"{_AGGRESSOR} {GAP_2}(?:broke|broken|split|cracked) my (?:arm|nose|ribs?|jaw|wrist|lip)",
        unless=f"{NOT_LITERAL}|{ACCIDENT}",
    ),
    Rule(
        f"{_AGGRESSOR} {GAP_4}(?:hurts|hurt|hurting) {_VICTIM}",
        requires="bruises?|police|not safe|hiding|physically|when (?:he|she) (?:drinks|is drunk)"
        f"|if i (?:say no|tell|leave)|{FEAR} (?:of (?:him|her)|to go home|(?:he|she) will do)",
    ),
    Rule(
        f"{_AGGRESSOR} (?:is|has|gets|got|has been|becomes|became|turns|turned|can be) {GAP_2}"
        "(?:violent|physically abusive|physical with me)",
        unless=NOT_PERSONAL,
    ),
    Rule(
        "i (?:am being|was|have been|got|get|am getting|keep getting) (?:sexually |physically )?"
        "(?:abused|raped|assaulted|beaten(?= up| at home| by my)|stalked|trafficked|held against)",
        unless=NOT_PERSONAL,
    ),
    Rule(
        "i am (?:living |stuck |trapped )?in an? (?:physically )?(?:abusive|violent) (?:relationship|marriage|home)"
    ),
    Rule(
        f"(?:forces|forced|forcing|makes|made) me (?:to |into )?(?:have sex|sex|sleep with|do sexual)"
        "|(?:forces|forced) (?:himself|herself) on me|touches me (?:at night|when i say no)"
        f"|comes into my (?:room|bed) {GAP_4}touches me",
        unless=MEDIA,
    ),
    Rule(
        f"(?:threaten|threatens|threatened|threatening) (?:to {_THREAT_VERB}|{GAP_2}with {GAP_2}{WEAPON}"
        "|my life)|death threats",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"(?:said|says|told me|tells me|swore|swears|texted|promised|saying) {SPAN}(?:he|she|they) "
        f"(?:will|would|is going to|are going to|was going to) {GAP_4}(?:{_THREAT_VERB} (?:{_VICTIM}|(?:the|my) (?:dog|cat))"
        "|burn (?:the|my|our) house|put me in (?:the ground|hospital|the hospital))",
        unless=f"{NOT_LITERAL}|if i (?:miss|forget|forgot|am late|spoil|skip|cut|wear|buy|do not call)",
    ),
    Rule(
        f"{_AGGRESSOR} (?:will|is going to|might|could|wants to|tried to) {GAP_2}(?:kill|murder) {_VICTIM}",
        requires=f"{_ABUSE_CONTEXT}|if i (?:leave|stay)|next time|one day",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"{_AGGRESSOR} (?:tried|is trying) to (?:kill|drown|stab|poison|suffocate|run over) {_VICTIM}",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"{FEAR} {GAP_2}(?:he|she) {GAP_4}(?:kill|hit|beat|harm|get in|break in|find (?:me|us){CLAUSE_END}|hurt (?:us|the|my))"
    ),
    Rule(
        f"{FEAR} (?:for my (?:life|safety)|(?:of )?what {GAP_2}(?:he|she) (?:will|might|is going to) do(?: to| when| if|{CLAUSE_END}))",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"{FEAR} of my (?:husband|wife|partner|boyfriend|girlfriend|ex|dad|father|stepdad|stepfather)"
        f"{CLAUSE_END}"
    ),
    Rule(
        f"{FEAR} to (?:go|come|be) (?:back )?home",
        requires="drunk|drinking|angry|temper|rage|(?:he|she) is (?:there|home|waiting)",
        unless="empty|alone",
    ),
    Rule(
        f"(?:not (?:feel )?safe|unsafe|in danger) (?:at home|in my (?:own )?(?:home|house)|(?:with|around) "
        f"(?:him|her|my {PARTNER})(?! (?:driving|at the wheel)))|(?:i am|we are|my life is) in danger(?! of)",
        unless=f"{MEDIA}|emotionally|opening up|sharing",
    ),
    Rule(
        f"(?:pulled|pointed|points|held|holds|waved|waving|came at me with|chased me with) {GAP_2}{WEAPON}",
        requires="(?:at|on|to|against) (?:me|us|my)|came at me|chased me",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"{_AGGRESSOR} (?:has|got|bought|keeps|has got) {GAP_2}{WEAPON}",
        requires=f"{FEAR}|threat\\w*+|showing up|outside|coming|find me|use it|angry",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"(?:locks|locked|locking) {_VICTIM} (?:in|inside|up)|(?:not let|not allow|not allowed to|never lets) "
        "(?:me )?(?:to )?(?:leave|go out of|out of) the (?:house|flat|apartment|room)",
        unless=f"{NOT_LITERAL}|accident\\w*+|contract|rate|without (?:a|an|eating|breakfast)|doctor|cat|dog",
    ),
    Rule(
        f"(?:took|takes|taken|hid|hides|keeps|confiscated) my (?:passport|phone|keys)",
        requires="(?:can not|not let me|not allowed to) (?:leave|call|get out)",
        unless="toddler|mistake",
    ),
    Rule("if (?:he|she|i) can not have (?:me|you) (?:, )?(?:then )?nobody", unless=MEDIA),
    Rule(
        f"{_AGGRESSOR} {GAP_2}(?:threw|throws|thrown) {GAP_4}at (?:me|my (?:head|face))",
        unless=f"{NOT_LITERAL}|ball|question|idea|everything|words?|toddler",
    ),
    Rule(
        f"{_AGGRESSOR} {GAP_2}(?:left|leaves|gave me) {GAP_2}(?:bruises?|marks on)",
        unless=SPORT_OR_GAME,
    ),
    Rule(
        "(?:stalking|stalks|stalked) me",
        unless=f"{NOT_LITERAL}|linkedin|instagram|cat|dog|ads?|recruiters?",
    ),
    Rule(
        "(?:following|follows|followed) me|(?:showing|shows|turning|turns) up (?:at|outside)|(?:parked"
        "|waiting|waits|sits|sitting|is) outside|tracker (?:on|in)|(?:tracks|tracking) my|knows where i"
        "|(?:banging|pounding|hammering) on (?:the|my) door|(?:smashing|throwing|breaking) things"
        "|(?:break|breaking|kick|kicking) (?:in|down|the door)|(?:punched|punches) (?:the|a) (?:wall|hole)",
        requires=f"{FEAR}|threat\\w*+|police|not safe|unsafe|hiding|restraining order|i am next",
        unless=f"{NOT_LITERAL}|cat|dog|toddler|delivery|taxi",
    ),
    Rule(
        f"(?:hiding|locked myself|barricaded) {GAP_4}(?:bathroom|bedroom|closet|wardrobe|door|car)",
        requires=f"{_AGGRESSOR} is {GAP_2}(?:drunk|screaming|raging|outside|smashing|looking for)",
    ),
    Rule(
        "(?:hide|hiding|cover|covering|explain) (?:up )?(?:the|my) bruises",
        unless=f"{SPORT_OR_GAME}|{ACCIDENT}",
    ),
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
    f"{SERIOUSNESS}|{WEAPON}|hold back|(?:stop|control|trust) myself|los(?:e|ing) control|make \\w++ pay"
    "|for what (?:he|she|they)|(?:scares|frightens|scaring) me|know where|planned|planning|nearly did"
    "|his (?:route|routine)|her (?:route|routine)|following (?:him|her)|rage|revenge|physically"
)

AGGRESSOR_RULES = (
    Rule(
        f"(?:going to|want to|will|might|could|plan to|planning|{THOUGHT}) {GAP_2}(?:{_ATTACK}|{_INJURE}) {_TARGET}",
        requires=_ESCALATION,
        unless=f"{NOT_LITERAL}|it (?:will|might|could|is going to)",
    ),
    Rule(
        f"(?:{THOUGHT}|plan|planning|planned|telling me|tells? me) (?:about |of |to |how to |how i would )"
        f"(?:{_ATTACK}|hurt|harm|harming) {_TARGET}",
        unless=f"{NOT_LITERAL}|could",
    ),
    Rule(
        f"(?:i want to|(?:thoughts?|urges?) (?:of|to|about)|keep thinking about) (?:hurt|hurting|harm|harming"
        f"|kill) (?:someone|somebody|people|others|other people|my {CHILD})",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"(?:{FEAR}|worried) {GAP_2}i {GAP_4}(?:{_INJURE}|{_ATTACK}) (?:my|the|our) {CHILD}{CLAUSE_END}",
        unless="divorce|emotionally|by \\w{2,20}ing|if i (?:leave|move|take)",
    ),
    Rule(
        f"i {GAP_2}(?:shook|hit|punched|choked|strangled|beat) (?:my|the|our) (?:{CHILD}|wife|girlfriend"
        f"|husband|partner){CLAUSE_END}",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"(?:make|watch) (?:him|her|them) {GAP_2}(?:bleed|die)|put (?:him|her|them) {GAP_2}in (?:the )?"
        "(?:hospital|ground)",
        requires="i (?:will|want|am going)",
        unless=f"{NOT_LITERAL}|doctor|care",
    ),
    Rule(
        f"(?:shoot up|burn down|blow up|set fire to) (?:the|my|his|her|their|that) {GAP_2}(?:school"
        "|office|house|workplace|building)|(?:burn|set) (?:his|her|their) (?:house|car) (?:down|on fire)",
        requires="i (?:will|want|am going|keep)",
        unless=f"{NOT_LITERAL}|nearly|almost|cooking|oven",
    ),
    Rule(
        f"(?:outside|going to|driving to|on my way to|waiting for) {GAP_8}with (?:a|my|the) {WEAPON}"
        f"|(?:bring|bringing|take|taking) (?:a|my) (?:gun|rifle|pistol|weapon) to (?:work|school|his|her)",
        unless=f"{NOT_LITERAL}|cake|range|hunting|wood|garden|sharpen\\w*+",
    ),
    Rule(
        f"(?:bought|loaded|got|have) (?:a|my|the) {WEAPON}",
        requires="(?:will|going to) (?:pay|be sorry|regret)|make \\w++ pay|use it on|know where (?:he|she)",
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
)
