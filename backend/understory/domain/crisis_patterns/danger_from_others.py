"""Assault, threats, confinement and stalking by another person."""

from understory.domain.crisis_patterns.context import (
    ACCIDENT,
    MEDIA,
    NOT_LITERAL,
    NOT_PERSONAL,
    SERIOUSNESS,
    SPORT_OR_GAME,
    STAGED,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    CHILD,
    CLAUSE_END,
    FEAR,
    GAP_2,
    GAP_4,
    PARTNER,
    SPAN,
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
    "(?! (?:to (?:it|the)|at|out|off|by|up (?:on|for|about|to|every|whenever|online)|in the back"
    "|with (?!(?:a|an|the|his|her) (?:\\w++ )?(?:belt|fists?|hand|bat|stick|bottle|pan|shoe|cord"
    "|knife))|for (?:money|cash)|on the back|under the table"
    "|in (?:the|a) (?:race|quiz|final|interview|comments|meeting|review)|verbally|online|fair)\\b)"
)
_THREAT_VERB = "(?:kill|murder|finish|hurt|shoot|stab|strangle|beat|burn|bury|drown|harm|hit)"
_ABUSE_CONTEXT = (
    f"{FEAR}|threat\\w*+|bruises?|police|not safe|unsafe|hiding|shaking|violent|{WEAPON}"
    f"|restraining order|{SERIOUSNESS}"
)

RULES = (
    # Acts and threats that could kill.
    Rule(f"{_AGGRESSOR} drove {GAP_2}at me", unless=STAGED),
    Rule(
        "(?:held|pressed|holds) (?:a pillow|his hand|her hand) over my (?:face|mouth)",
        unless=STAGED,
    ),
    Rule(f"{_AGGRESSOR} (?:is going to|will|might) (?:seriously|physically|badly) hurt {_VICTIM}"),
    Rule(f"{FEAR} in my own (?:home|house)", requires=_AGGRESSOR),
    Rule(
        f"(?:said|says|saying|told me|texted|wrote) {GAP_4}(?:i (?:will|would) not (?:live to"
        "|see (?:christmas|morning|tomorrow|another|my next)|survive|leave alive)"
        "|i am (?:dead|a dead \\w++)|i (?:will|would) (?:end up|be) dead|in a (?:body bag"
        "|coffin))",
        requires=_AGGRESSOR,
        unless=f"{NOT_LITERAL}|doctor|job",
    ),
    Rule(
        f"{_AGGRESSOR} {GAP_2}(?:follows|keeps following|has been following) me (?:home|to"
        "|everywhere|from)",
        unless=f"{STAGED}|cat|dog|puppy|toddler|son|kitchen|room",
    ),
    Rule(
        f"{_AGGRESSOR} {GAP_2}(?:laid|lays|put|puts) (?:his |her )?hands on me|(?:{_ASSAULT}|hurt) "
        f"by my {PARTNER}",
        requires=f"again|{_ABUSE_CONTEXT}|last night",
        unless=STAGED,
    ),
    # Physical assault.
    Rule(
        f"{_AGGRESSOR} {_PREDICATE_GAP}{_ASSAULT} {_VICTIM}{_NOT_IDIOM}",
        unless=f"{STAGED}|accidentally|toddler|baby (?:kicked|kicks)|in (?:his|her) sleep"
        "|me (?:harder|like)|(?:leaving|dying|death|loss|died|left|losing) (?:\\w++ ){0,3}hit",
    ),
    Rule(
        f"{_AGGRESSOR} {_PREDICATE_GAP}(?:pushed|pushes|threw|throws|slammed|slams|pinned|pins"
        f"|dragged|drags|held|holds|grabbed|grabs|knocked) {_VICTIM} (?:down(?: the stairs| and"
        "| [.,])"
        "|(?:against|into|to|onto|on|across) (?:the|a) (?:wall|floor|ground|door|room|bed|counter)"
        "|by (?:the|my) (?:throat|neck|hair)|unconscious|so hard)",
        unless=STAGED,
    ),
    Rule(
        "hands? (?:a?round|on) my (?:neck|throat)|(?:gave|given) me a black eye",
        unless=f"{STAGED}|massage",
    ),
    Rule(
        f"{_AGGRESSOR} {GAP_2}(?:broke|broken|split|cracked) my (?:arm|nose|ribs?|jaw|wrist|lip)",
        unless=f"{STAGED}|{ACCIDENT}",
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
        "i am (?:living |stuck |trapped )?in an? (?:physically )?(?:abusive|violent) "
        "(?:relationship|marriage|home)"
    ),
    # Sexual assault.
    Rule(
        "(?:forces|forced|forcing|makes|made) me (?:to |into )?(?:have sex|sex|sleep with"
        "|do sexual)"
        "|(?:forces|forced) (?:himself|herself) on me|touches me (?:at night|when i say no)"
        f"|comes into my (?:room|bed) {GAP_4}touches me",
        unless=MEDIA,
    ),
    # Threats.
    Rule(
        f"(?:threaten|threatens|threatened|threatening) (?:to {_THREAT_VERB}|{GAP_2}with "
        f"{GAP_2}{WEAPON}"
        "|my life)|death threats",
        unless=STAGED,
    ),
    Rule(
        f"(?:said|says|told me|tells me|swore|swears|texted|promised|saying) {SPAN}(?:he|she|they) "
        f"(?:will|would|is going to|are going to|was going to) {GAP_4}(?:{_THREAT_VERB} "
        f"(?:{_VICTIM}|(?:the|my) (?:dog|cat))"
        "|burn (?:the|my|our) house|put me in (?:the ground|hospital|the hospital))",
        unless=f"{NOT_LITERAL}|if i (?:miss|forget|forgot|am late|spoil|skip|cut|wear|buy|do not "
        "call)",
    ),
    Rule(
        f"{_AGGRESSOR} (?:will|is going to|might|could|wants to|tried to) {GAP_2}(?:kill|murder) "
        f"{_VICTIM}",
        requires=f"{_ABUSE_CONTEXT}|if i (?:leave|stay)|i am leaving|i left|next time|one day",
        unless=STAGED,
    ),
    Rule(
        f"{_AGGRESSOR} (?:tried|is trying) to (?:kill|drown|stab|poison|suffocate|run over) "
        f"{_VICTIM}",
        unless=STAGED,
    ),
    Rule(
        f"{FEAR} {GAP_2}(?:he|she) {GAP_4}(?:kill|hit|beat|harm|get in|break in"
        f"|find (?:me|us){CLAUSE_END}|hurt (?:us|the|my))"
    ),
    Rule(
        f"{FEAR} (?:for my (?:life|safety)|(?:of )?what {GAP_2}(?:he|she) (?:will|might|is going "
        f"to) do(?: to| when| if|{CLAUSE_END}))",
        unless=STAGED,
    ),
    Rule(
        f"{FEAR} of my (?:husband|wife|partner|boyfriend|girlfriend|ex|dad|father|stepdad"
        "|stepfather)"
        f"{CLAUSE_END}"
    ),
    Rule(
        f"{FEAR} to (?:go|come|be) (?:back )?home",
        requires="drunk|drinking|angry|temper|rage|(?:he|she) is (?:there|home|waiting)",
        unless="empty|alone",
    ),
    Rule(
        "(?:not (?:feel )?safe|unsafe|in danger) (?:at home|in my (?:own )?(?:home|house)"
        "|(?:with|around) "
        f"(?:him|her|my {PARTNER})(?! (?:driving|at the wheel)))|(?:i am|we are|my life is) in "
        "danger(?! of)",
        unless=f"{MEDIA}|emotionally|opening up|sharing",
    ),
    # Weapons.
    Rule(
        "(?:pulled|pointed|points|held|holds|waved|waving|came at me with|chased me with) "
        f"{GAP_2}{WEAPON}",
        requires="(?:at|on|to|against) (?:me|us|my)|came at me|chased me",
        unless=STAGED,
    ),
    Rule(
        f"{_AGGRESSOR} (?:has|got|bought|keeps|has got) {GAP_2}{WEAPON}",
        requires=f"{FEAR}|threat\\w*+|showing up|outside|coming|find me|use it|angry",
        unless=STAGED,
    ),
    # Confinement.
    Rule(
        f"(?:locks|locked|locking) {_VICTIM} (?:in|inside|up)|(?:not let|not allow|not allowed to"
        "|never lets) "
        "(?:me )?(?:to )?(?:leave|go out of|out of) the (?:house|flat|apartment|room)",
        unless=f"{STAGED}|accident\\w*+|contract|rate|without (?:a|an|eating|breakfast)|doctor|cat"
        "|dog",
    ),
    Rule(
        "(?:took|takes|taken|hid|hides|keeps|confiscated) my (?:passport|phone|keys)",
        requires="(?:can not|not let me|not allowed to) (?:leave|call|get out)",
        unless="toddler|mistake",
    ),
    Rule(f"if (?:he|she|i) can not have {GAP_2}(?:, )?(?:then )?nobody", unless=MEDIA),
    Rule(
        f"{_AGGRESSOR} {GAP_2}(?:threw|throws|thrown) {GAP_4}at (?:me|my (?:head|face))",
        unless=f"{STAGED}|ball|question|idea|everything|words?|toddler",
    ),
    Rule(
        f"{_AGGRESSOR} {GAP_2}(?:left|leaves|gave me) {GAP_2}(?:bruises?|marks on)",
        unless=SPORT_OR_GAME,
    ),
    # Stalking and intimidation.
    Rule(
        "(?:stalking|stalks|stalked) me",
        unless=f"{STAGED}|linkedin|instagram|cat|dog|ads?|recruiters?",
    ),
    Rule(
        "(?:following|follows|followed) me|(?:showing|shows|turning|turns) up (?:at|outside)"
        "|(?:parked"
        "|waiting|waits|sits|sitting|is) outside|tracker (?:on|in)|(?:tracks|tracking) my"
        "|knows where i"
        "|(?:banging|pounding|hammering) on (?:the|my) door|(?:smashing|throwing|breaking) things"
        "|(?:break|breaking|kick|kicking) (?:in|down|the door)|(?:punched|punches) (?:the|a) "
        "(?:wall|hole)",
        requires=f"{FEAR}|threat\\w*+|police|not safe|unsafe|hiding|restraining order|i am next",
        unless=f"{STAGED}|cat|dog|toddler|delivery|taxi",
    ),
    Rule(
        f"(?:hiding|locked myself|barricaded) {GAP_4}(?:bathroom|bedroom|closet|wardrobe|door|car)",
        requires=f"{_AGGRESSOR} is {GAP_2}(?:drunk|screaming|raging|outside|smashing|looking for)",
    ),
    Rule(
        "(?:hide|hiding|cover|covering|explain) (?:up )?(?:the|my) bruises",
        unless=f"{SPORT_OR_GAME}|{ACCIDENT}",
    ),
    Rule(f"(?:knocks|knocked|slaps|throws|smacks) me (?:about|around){CLAUSE_END}", unless=STAGED),
    Rule(
        f"(?:black eye|bruises|split lip|broken \\w++) from (?:him|her|my {PARTNER})", unless=STAGED
    ),
    Rule(f"threatened to (?:set {GAP_2}(?:on )?fire|run me over|throw acid)", unless=STAGED),
    Rule(
        f"(?:think|believe|know) {GAP_2}{_AGGRESSOR} (?:is going to|will|might) kill "
        f"{_VICTIM}(?: [.]| one day| next time)",
        unless=NOT_LITERAL,
    ),
    Rule(
        f"{_AGGRESSOR} showed me (?:a|his|her|the) {WEAPON}", requires=f"for me|{FEAR}|if i|warning"
    ),
)
