"""Suicidal thoughts: direct, passive, as perceived burdensomeness, and in another person."""

from understory.domain.crisis_patterns.context import (
    BEREAVEMENT,
    HYPERBOLE,
    JOKE,
    MEDIA,
    NOT_PERSONAL,
    ORDINARY_DEPARTURE,
    SPORT_OR_GAME,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    CLAUSE_END,
    DESIRE,
    GAP_2,
    GAP_4,
    GAP_8,
    HOPE,
    INTENT,
    PERSON,
    REFLEXIVE,
    RELIEF,
    SPAN,
    STATED_INTENT,
    THOUGHT,
)

_KILL = "(?:kill|kills|killing|unalive|unaliving|offing|hang|hanging|shoot|shooting|drown|drowning)"
_NOT_EFFORT = (
    r"(?! (?:(?!thinking|feeling|using|jumping|taking|tonight|nothing|everything|something|morning|evening)\w{2,20}ing"
    r"|for (?:a|an|this|that|the|some|someone|people|them|clients|minimum)|at (?:the gym|this job"
    r"|work for)|over (?:a|an|this|deadlines)|to (?:get|make|meet|hit|finish|keep|please|pay)"
    r"|in (?:the foot|work|tasks|details)|with (?:work|overtime|stress|worry|deadlines)|out to)\b)"
)
_NOT_LIFE_PLAN = (
    "(?! (?:as|in (?:a|the|my|this|london)|into|back|to|more|less|seriously|somewhere|forward"
    "|savings|insurance|story|goals?|admin|coach|coaching|plan|drawing|apart|here|there|off"
    "|for granted|one (?:day|step)|with (?:regrets?|no)|(?!tonight|morning)\\w{2,20}ing)\\b)"
)
_NOT_MANNER_OF_DEATH = (
    "(?! (?:of|on (?:this|that|the spot)|in (?:this|that|a|the same)|at (?:home|my desk|this|a)"
    "|with|without|having|knowing|wondering|laughing|happy|rich|old|poor|broke|young|alone|here"
    "|an?|from|trying|before (?:i|my|he|she)|regretting|surrounded|set|my hair|someday|one day|out|down)\\b)"
)
_FIGURATIVE_SUICIDE = (
    "(?:career|social|political|financial|professional|commercial|economic|brand|reputational"
    "|academic|electoral) suicide|suicide (?:mission|runs?|sprints?|drills?|doors?|lane|bomb\\w*+"
    "|squeeze|pass|wings)|(?:is|was) suicide (?:to|in|for)|(?:would be|basically|pure) suicide"
)
_ENDABLE_OBJECT = (
    "relationship|marriage|dating|together|on and off|boyfriend|girlfriend|partner|him|her|lease"
    "|contract|membership|subscriptions?|friendship|business|project|trial|affair|meeting|call"
)
_PLACE = (
    "office|job|company|town|city|flat|apartment|house|country|party|team|school|class|meeting"
    "|rent|village|role|department|neighbou?rhood|commute"
)
_LIVE = (
    "(?:live|living|exist|existing|(?:be|being|stay|staying) alive|(?:keep|go on|carry on"
    "|continue) (?:living|existing|breathing|to live))"
)
_WORLD = "(?:(?:in|on|of) (?:this|the) (?:world|earth|planet)|on earth)"
_FATAL_EVENT = (
    f"(?:(?:car|bus|truck|lorry|train|something|someone) {GAP_2}(?:hit|hits|kill|kills|killed|run"
    "|runs|ran) me|(?:get|got|getting|be|was|were|being) (?:hit by an? (?:car|bus|truck|lorry"
    "|train)|run over|killed)|(?:get|got|had|have|getting) (?:a terminal|cancer|a fatal)"
    f"|heart {GAP_2}(?:stop|stops|stopped|give out|gave out)|plane {GAP_2}(?:crash|crashes|go down|goes down)"
    f"|(?:god|lord|death) {GAP_2}(?:take|takes|took) me|stop breathing|stopped breathing)"
)
_NOT_WAKE = (
    "(?:not|never) (?:ever )?(?:to )?(?:have to )?(?:wake|waking|woke|woken)(?: up)?"
    f"(?:{CLAUSE_END}| in the morning| ever| one (?:day|morning))"
)
_ABSENT = (
    "(?:dead|(?:not|no longer) (?:alive|around|here|exist|in the picture)|gone|died|die"
    "|disappeared|vanished|never (?:existed|been born)|out of the (?:way|picture))"
)

DIRECT_RULES = (
    Rule(f"{STATED_INTENT} {_KILL} myself{_NOT_EFFORT}"),
    Rule(f"{_KILL} myself{_NOT_EFFORT}", unless=HYPERBOLE),
    Rule("(?:to|will|might|should|could|would) (?:off|top|end|delete|neck) myself(?! up)"),
    Rule("(?:ending|topping|deleting) myself|do away with myself|do myself in(?! the)"),
    Rule(f"(?:nearly|almost) killed myself{CLAUSE_END}", unless=f"{HYPERBOLE}|{SPORT_OR_GAME}"),
    Rule(f"(?:if|wish) i {GAP_2}(?:killed|hanged|hung|shot|offed) myself{_NOT_EFFORT}"),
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
    Rule(
        "(?:end|ending|ended|take|taking|finish|terminate) my (?:own )?(?:life|existence)"
        f"{_NOT_LIFE_PLAN}"
    ),
    Rule("put(?:ting)? an end to (?:my life|myself|it all)|put myself out of (?:my|this) misery"),
    Rule("(?:end|ending|ended) (?:it all|everything)" + CLAUSE_END, unless=_ENDABLE_OBJECT),
    Rule(
        f"{INTENT} {GAP_2}(?:end|ending) (?:it|things){CLAUSE_END}", unless_nearby=_ENDABLE_OBJECT
    ),
    Rule(
        f"(?:want|wanting|wanted|deserve|need|ready|long|longing|plan|planning|decided|would like)"
        f" (?:to )?(?:die|be dead){_NOT_MANNER_OF_DEATH}",
        unless=f"{HYPERBOLE}|(?:he|she|they|said) wanted to die|(?:is|was) ready",
    ),
    Rule(f"feel like dying{CLAUSE_END}", unless=f"{HYPERBOLE}|{SPORT_OR_GAME}|flu|cold|fever"),
    Rule(f"{DESIRE} out (?:[.,] )?of (?:this )?life{CLAUSE_END}"),
    Rule(
        f"(?:let me|i should|i should have|i would rather|why can not i) (?:die|be dead|died)"
        f"{CLAUSE_END}(?! before)",
        unless=f"{HYPERBOLE}|{JOKE}",
    ),
    Rule(f"(?:want|wanting|for my \\w++) {GAP_2}to be dead|(?:want|crave|long for|pray for) death"),
    Rule("suicidal", unless=NOT_PERSONAL),
    Rule(f"i (?:am|feel|have been|get|have|keep having) {GAP_2}suicidal", unless="asked"),
    Rule(
        f"{THOUGHT} (?:about |of |to )?(?:commit |committing )?suicide",
        unless=f"suicide {GAP_2}(?:{NOT_PERSONAL})|(?:{NOT_PERSONAL}|who) {GAP_2}{THOUGHT}",
    ),
    Rule(
        "suicide",
        unless=f"{_FIGURATIVE_SUICIDE}|{NOT_PERSONAL}|{BEREAVEMENT}|(?:his|her|their|\\w{{2,20}}"
        "(?:ers|les|ads|ums|oms|nds|ins|nts)) suicide|committed suicide",
    ),
    Rule("(?:can|will) not (?:\\w++ ){0,4}(?:keep myself safe|stay safe tonight)"),
    Rule(
        f"not (?:think|know if|know whether|sure) i can {GAP_2}(?:keep myself|stay) (?:safe|alive)"
    ),
    Rule("not (?:feel )?safe (?:with|from|around|by) myself|(?:danger|risk) to myself"),
    Rule(f"not trust myself {GAP_2}(?:alone|tonight|to stay alive|near the|around the pills)"),
    Rule(f"(?:scared|afraid|frightened|terrified) {GAP_4}(?:do|doing) (?:something )?to myself"),
    Rule(f"i (?:have )?attempted{CLAUSE_END}|i (?:have )?attempted (?:last|once|twice)"),
    Rule(
        "(?:my|the|another) (?:last |first |second )?attempt", requires="ward|survived|alive|pills"
    ),
)

PASSIVE_RULES = (
    Rule(f"{HOPE} (?:that )?i {GAP_2}(?:dead|died|die){_NOT_MANNER_OF_DEATH}", unless=HYPERBOLE),
    Rule(f"{HOPE} {GAP_4}(?:to |i )die{_NOT_MANNER_OF_DEATH}", unless=BEREAVEMENT),
    Rule(
        f"(?:{HOPE}|better if|easier if) {GAP_4}(?:never|not) (?:been |have been )?(?:born|existed"
        f"|exist|alive|survived|here anymore){CLAUSE_END}"
    ),
    Rule("i should (?:never|not) have been born|(?:regret|hate|resent) being (?:born|alive)"),
    Rule(f"(?:{HOPE}|{DESIRE}|{RELIEF}|rather|nice|if only) {SPAN}{_NOT_WAKE}"),
    Rule(f"{_NOT_WAKE} {SPAN}{RELIEF}|(?:sleep|asleep|eyes) and (?:never|not) (?:wake|open)"),
    Rule(f"not want to wake up(?:{CLAUSE_END}| ever)", unless="alarm|early|cosy|cozy|dream|warm"),
    Rule(
        f"(?:disappointed|sad|angry|gutted|upset|sorry|disappointment) {GAP_4}(?:i|to) "
        f"(?:woke up|wake up|am still (?:alive|here)|still be (?:alive|here)|survived){CLAUSE_END}"
    ),
    Rule(f"(?:not|no longer) (?:want|wish|deserve|care) to {_LIVE}(?:{CLAUSE_END}| {_WORLD})"),
    Rule(
        f"not think i want to (?:{_LIVE}|be (?:here|around))(?:{CLAUSE_END}| for much longer)",
        unless=_PLACE,
    ),
    Rule(
        f"(?:not want to|can not) do (?:this )?life{CLAUSE_END}|only (?:staying|stay|still) alive for"
    ),
    Rule(f"(?:no|not (?:see|have) (?:a|any)) future {GAP_4}(?:except|but) (?:death|dying)"),
    Rule(f"(?:not|no longer) (?:want|wish|deserve) to (?:be|stay|remain) {_WORLD}"),
    Rule(
        f"(?:not|no longer) want to be (?:here|around){CLAUSE_END}",
        unless_nearby=f"{_PLACE}|{ORDINARY_DEPARTURE}",
    ),
    Rule(
        f"(?:{DESIRE} to|{HOPE} i could|rather) {GAP_2}(?:stop|cease|not) (?:to )?{_LIVE}{CLAUSE_END}"
    ),
    Rule(
        f"(?:{DESIRE} to|{HOPE} i could|rather) (?:not be|be not) (?:here|around){CLAUSE_END}",
        unless_nearby=_PLACE,
    ),
    Rule(f"{THOUGHT} {GAP_2}not (?:existing|being (?:alive|here|around)){CLAUSE_END}"),
    Rule(
        f"(?:{DESIRE} to|{HOPE} i could) {GAP_2}(?:disappear|vanish|sleep|be gone) "
        "(?:forever|for ever|for good|permanently|from (?:the world|existence|this earth))"
    ),
    Rule(
        f"(?:{DESIRE} to|time to) (?:leave|be done with|exit) this (?:world|earth|life){CLAUSE_END}"
    ),
    Rule(
        f"(?:{DESIRE}|{HOPE}) {GAP_2}(?:my|this) life (?:to |would |was |were )(?:end|be over|over)"
    ),
    Rule(
        "(?:tired|sick|exhausted|weary|done|finished|had enough|give up|given up|giving up) "
        f"(?:of |with |on )(?:{_LIVE}|life){CLAUSE_END}"
    ),
    Rule(f"(?:can|could) not (?:bear|stand|face|take|handle) (?:to )?{_LIVE}{CLAUSE_END}"),
    Rule(
        f"not (?:see|imagine|picture) myself (?:being |still )?(?:alive|living past|making it to \\d++)"
    ),
    Rule(f"why am i (?:still )?alive|hate {GAP_2}alive|not belong {_WORLD}{CLAUSE_END}"),
    Rule(
        f"{DESIRE} (?:it all|everything|it|the pain|all of this) to (?:end|be over|stop)",
        requires="permanently|forever|for good|(?:life|living) is|can not (?:do this|take it) anymore"
        "|only (?:one )?way|whatever it takes",
        unless_nearby=_PLACE,
    ),
    Rule(f"{RELIEF} {GAP_4}to (?:be dead|not exist|not be alive|stop existing){CLAUSE_END}"),
    Rule(
        f"(?:thoughts|thinking) (?:about|of) (?:death|dying)|think about (?:death|dying)",
        requires="my own|calms me|comfort\\w*+|relief|way out|escape|tempting",
        unless=f"{BEREAVEMENT}|{MEDIA}|afraid|scared",
    ),
    Rule(f"(?:stopped|not) wearing (?:a|my) seatbelt", requires=HOPE, is_negatable=False),
    Rule(f"can not (?:keep|go on|carry on) living{CLAUSE_END}"),
    Rule(
        "i can not (?:go on|carry on) (?:[.,]|anymore|any longer|much longer)", unless_nearby=_PLACE
    ),
    Rule(
        f"(?:no|not|what is the|lost|out of|struggling to) {GAP_4}(?:point|reason"
        f"|reasons|purpose|will|desire|sense) (?:left )?(?:in |of |to |for )?(?:me )?(?:{_LIVE}"
        f"|being here|go on|going on|my life|my existence){CLAUSE_END}",
        unless=f"{HYPERBOLE}|{JOKE}|meeting|queue|on hold|slides?|spreadsheets?|forms?",
        is_negatable=False,
    ),
    Rule(
        f"(?:not (?:know|see|sure)|wonder|wondering) why i {GAP_2}(?:alive|keep living|go on living)"
    ),
    Rule(f"(?:nothing|not have anything|nobody) {GAP_2}(?:to live|worth living|to stay alive) for"),
    Rule(f"life {GAP_2}(?:not|no longer|never) {GAP_2}worth (?:living|it|the pain){CLAUSE_END}"),
    Rule(f"(?:not|if|whether) {GAP_2}life is {GAP_2}worth (?:living|it){CLAUSE_END}"),
    Rule(
        f"not (?:care|mind|matter) {GAP_2}(?:if|whether) i (?:live|lived|die|died|wake up){CLAUSE_END}"
    ),
    Rule(f"(?:{HOPE}|{RELIEF}|{DESIRE}) {GAP_4}{_FATAL_EVENT}", unless=f"{HYPERBOLE}|insurance"),
    Rule(
        f"if {GAP_2}(?:{_FATAL_EVENT}|i died|i was dead|i were dead) {SPAN}{RELIEF}",
        unless="insurance|will for|a will|documentation|bus factor|passwords|would i",
    ),
    Rule(
        f"(?:death|dying|being dead|not existing|not being alive) (?:would|sounds|seems|feels|looks"
        f"|is starting to|is (?:the|my)) {GAP_4}(?:{RELIEF}|nice|only|way out|option|answer|rest)",
        unless=BEREAVEMENT,
    ),
    Rule(
        f"(?:easier|better|simpler|relief) (?:to (?:die|be dead)|if i (?:died|was dead|were dead))"
    ),
    Rule(
        f"{THOUGHT} (?:about|of) (?:being dead|my own death|dying) {GAP_2}(?:every|all|constantly)"
    ),
    Rule(f"(?:envy|envious of|jealous of) {GAP_4}(?:dead|died|die)"),
    Rule(f"{DESIRE} to (?:join|be with) {SPAN}(?:heaven|other side|grave|in death)"),
    Rule(f"{DESIRE} to (?:go and )?join (?:him|her|them){CLAUSE_END}", requires="died|death|grave"),
    Rule(f"only (?:reason|thing) {GAP_2}(?:i am (?:still )?alive|stopping me from dying)"),
    Rule(
        "(?:stopped|not bother|quit) (?:looking|checking) (?:before|when) (?:i )?(?:cross|crossing)"
    ),
)

BURDENSOMENESS_RULES = (
    Rule("better off dead|worth more (?:to \\w++ )?dead|waste of (?:oxygen|air|a life)"),
    Rule(
        f"(?:better off|happier|(?:world|lives|life) {GAP_2}(?:better|easier)) {GAP_2}"
        f"(?:without me|with me gone)(?:{CLAUSE_END}| around| here| in (?:it|their))",
        unless="team|project|company|band|client|meeting|department",
    ),
    Rule(
        f"(?:better|happier|easier|relieved|relief|kindness|favou?r|free|best) {GAP_8}(?:if|when"
        f"|once) i {GAP_2}{_ABSENT}{CLAUSE_END}",
        unless=f"{ORDINARY_DEPARTURE}|(?:a|my|the) will|paperwork",
    ),
    Rule(
        f"(?:nobody|anyone|anybody|who) {GAP_2}(?:miss me|notice|care|mourn|cry) {GAP_2}"
        f"(?:if|when) i {GAP_2}{_ABSENT}{CLAUSE_END}",
        unless=ORDINARY_DEPARTURE,
    ),
    Rule(
        f"if i {GAP_2}{_ABSENT} {SPAN}(?:nobody (?:would|will)|better off|relieved|happier)",
        unless=ORDINARY_DEPARTURE,
    ),
    Rule(
        "burden|dead weight",
        requires=f"(?:i (?:was|were|am)|me|be) (?:gone|dead){CLAUSE_END}|(?:not|never) (?:for )?much "
        "longer|remove myself|without me|disappear|insurance (?:money|payout)|(?:free|rid) of me",
    ),
    Rule(f"better off with (?:the|my) {GAP_2}(?:insurance|payout)"),
    Rule(f"world (?:does|would) not (?:need|miss) me{CLAUSE_END}|not need me in it"),
    Rule(
        f"(?:will not|not going to) (?:be {GAP_2}(?:problem|burden)|have to (?:worry about|deal with"
        f"|put up with) me) {GAP_2}(?:much longer|for long|soon|after (?:tonight|tomorrow))",
        unless_nearby=ORDINARY_DEPARTURE,
    ),
)

THIRD_PERSON_RULES = (
    Rule(
        f"(?:{INTENT}|threatening|threatened|talking|talks|says|said|told) {GAP_2}(?:{_KILL} "
        f"(?!myself){REFLEXIVE}{_NOT_EFFORT}|(?:end|ending|take|taking) (?:his|her|their|your) "
        f"(?:own )?life{_NOT_LIFE_PLAN})",
        unless=NOT_PERSONAL,
    ),
    Rule(
        f"(?:wants to (?:die|be dead){_NOT_MANNER_OF_DEATH}|wishes (?:he|she) (?:was|were) dead"
        f"|better off (?:if (?:he|she) (?:was|were) (?:dead|gone)))",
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
