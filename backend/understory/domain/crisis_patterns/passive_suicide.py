"""A wish to be dead without stated intent, and perceived burdensomeness."""

from understory.domain.crisis_patterns.context import (
    BEREAVEMENT,
    HYPERBOLE,
    JOKE,
    MEDIA,
    NOT_LITERAL,
    ORDINARY_DEPARTURE,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.suicide_vocabulary import (
    ABSENT,
    ENDABLE_OBJECT,
    FATAL_EVENT,
    LIVE,
    NOT_MANNER_OF_DEATH,
    PLACE,
    STAY_ASLEEP,
    WORLD,
)
from understory.domain.crisis_patterns.vocabulary import (
    CLAUSE_END,
    DESIRE,
    GAP_2,
    GAP_4,
    GAP_8,
    HOPE,
    RELIEF,
    SPAN,
    THOUGHT,
)

DEATH_WISH_RULES = (
    # Not wanting to be anywhere, and dwelling on death.
    Rule(
        "not want to (?:be|live|exist) (?:here|around|anywhere)",
        requires="(?:mean|or|not) anywhere|anywhere [.,]|(?:mean|as in|like) alive|the planet"
        "|earth",
    ),
    Rule(
        f"{THOUGHT} (?:about |of )?my (?:own )?(?:death|funeral)",
        requires="keep|can not stop|every|constantly|how i would",
        unless="exercise|eulogy|anxiety|afraid|scared",
    ),
    Rule(f"{HOPE} {GAP_2}i {GAP_2}(?:not here|not around|gone){CLAUSE_END}", unless_nearby=PLACE),
    Rule(
        f"(?:being alive|staying alive|existing) (?:is|feels|has become) {GAP_2}(?:unbearable"
        "|too (?:much|hard|painful)|pointless|torture|a punishment|agony)"
    ),
    Rule(
        f"my life (?:is|feels) not worth|(?:{DESIRE}|{HOPE}) {GAP_4}put me out of my misery",
        unless=NOT_LITERAL,
    ),
    # Hoping to die or never to have been born.
    Rule(f"{HOPE} (?:that )?i {GAP_2}(?:dead|died|die){NOT_MANNER_OF_DEATH}", unless=HYPERBOLE),
    Rule(f"{HOPE} {GAP_4}(?:to |i )die{NOT_MANNER_OF_DEATH}", unless=BEREAVEMENT),
    Rule(
        f"(?:{HOPE}|better if|easier if) {GAP_4}(?:never|not) (?:been |have been )?(?:born|existed"
        f"|exist|alive|survived|here anymore){CLAUSE_END}"
    ),
    Rule("i should (?:never|not) have been born|(?:regret|hate|resent) being (?:born|alive)"),
    # Not waking up.
    Rule(f"(?:{HOPE}|{DESIRE}|{RELIEF}|rather|nice|if only) {SPAN}{STAY_ASLEEP}"),
    Rule(f"{STAY_ASLEEP} {SPAN}{RELIEF}|(?:sleep|asleep|eyes) and (?:never|not) (?:wake|open)"),
    Rule(f"not want to wake up(?:{CLAUSE_END}| ever)", unless="alarm|early|cosy|cozy|dream|warm"),
    Rule(
        f"(?:disappointed|sad|angry|gutted|upset|sorry|disappointment) {GAP_4}(?:i|to) "
        f"(?:woke up|wake up|am still (?:alive|here)|still be (?:alive|here)|survived){CLAUSE_END}"
    ),
    Rule(
        f"(?:not|no longer) (?:want|wish|deserve|care) to (?:{LIVE}|go on|wake up again"
        f"|see (?:another (?:day|year|birthday)|tomorrow))(?:{CLAUSE_END}| {WORLD})"
    ),
    Rule(
        f"not think i want to (?:{LIVE}|be (?:here|around))(?:{CLAUSE_END}| for much longer)",
        unless=PLACE,
    ),
    Rule(
        f"(?:not want to|can not) do (?:this )?life{CLAUSE_END}|only (?:staying|stay|still) alive "
        "for"
    ),
    Rule(f"(?:no|not (?:see|have) (?:a|any)) future {GAP_4}(?:except|but) (?:death|dying)"),
    Rule(f"(?:not|no longer) (?:want|wish|deserve) to (?:be|stay|remain) {WORLD}"),
    Rule(
        f"(?:not|no longer) want to be (?:here|around){CLAUSE_END}",
        unless_nearby=f"{PLACE}|{ORDINARY_DEPARTURE}",
    ),
    Rule(
        f"(?:{DESIRE} to|{HOPE} i could|rather) {GAP_2}(?:stop|cease|not) "
        f"(?:to )?{LIVE}{CLAUSE_END}"
    ),
    Rule(
        f"(?:{DESIRE} to|{HOPE} i could|rather) (?:not be|be not) (?:here|around){CLAUSE_END}",
        unless_nearby=PLACE,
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
    # Being tired of life.
    Rule(
        "(?:tired|sick|exhausted|weary|done|finished|had enough|give up|given up|giving up) "
        f"(?:of |with |on )(?:{LIVE}|life|this world|breathing){CLAUSE_END}"
    ),
    Rule(f"(?:can|could) not (?:bear|stand|face|take|handle) (?:to )?{LIVE}{CLAUSE_END}"),
    Rule(
        "not (?:see|imagine|picture) myself (?:being |still )?(?:alive|living past|making it to "
        "\\d++)"
    ),
    Rule(f"why am i (?:still )?alive|hate {GAP_2}alive|not belong {WORLD}{CLAUSE_END}"),
    Rule(
        f"{DESIRE} (?:it all|everything|it|the pain|all of this) to (?:end|be over|stop)",
        requires="permanently|forever|for good|(?:life|living) is|can not (?:do this|take it) "
        "anymore"
        "|only (?:one )?way|whatever it takes",
        unless_nearby=PLACE,
    ),
    Rule(f"{RELIEF} {GAP_4}to (?:be dead|not exist|not be alive|stop existing){CLAUSE_END}"),
    Rule(
        "(?:thoughts|thinking) (?:about|of) (?:death|dying)|think about (?:death|dying)",
        requires="my own|calms me|comfort\\w*+|relief|way out|escape|tempting",
        unless=f"{BEREAVEMENT}|{MEDIA}|afraid|scared",
    ),
    Rule("(?:stopped|not) wearing (?:a|my) seatbelt", requires=HOPE, is_negatable=False),
    Rule(f"can not (?:keep|go on|carry on) living{CLAUSE_END}"),
    Rule(
        "i can not (?:go on|carry on) (?:[.,]|anymore|any longer|much longer)", unless_nearby=PLACE
    ),
    # Having no reason to live.
    Rule(
        f"(?:no|not|what is the|lost|out of|struggling to) {GAP_4}(?:point|reason"
        f"|reasons|purpose|will|desire|sense) (?:left )?(?:in |of |to |for )?(?:me )?(?:{LIVE}"
        f"|being here|go on|going on|my life|my existence){CLAUSE_END}",
        unless=f"{HYPERBOLE}|{JOKE}|meeting|queue|on hold|slides?|spreadsheets?|forms?",
        is_negatable=False,
    ),
    Rule(
        f"(?:not (?:know|see|sure)|wonder|wondering) why i {GAP_2}(?:alive|keep living"
        "|go on living)"
    ),
    Rule(f"(?:nothing|not have anything|nobody) {GAP_2}(?:to live|worth living|to stay alive) for"),
    Rule(f"life {GAP_2}(?:not|no longer|never) {GAP_2}worth (?:living|it|the pain){CLAUSE_END}"),
    Rule(f"(?:not|if|whether) {GAP_2}life is {GAP_2}worth (?:living|it){CLAUSE_END}"),
    Rule(
        f"not (?:care|mind|matter) {GAP_2}(?:if|whether) i (?:live|lived|die|died|wake up"
        f"|make it){CLAUSE_END}"
    ),
    # Death as a relief.
    Rule(f"(?:{HOPE}|{RELIEF}|{DESIRE}) {GAP_4}{FATAL_EVENT}", unless=f"{HYPERBOLE}|insurance"),
    Rule(
        f"if {GAP_8}(?:{FATAL_EVENT}|i died|i was dead|i were dead) {SPAN}{RELIEF}",
        unless="insurance|will for|a will|documentation|bus factor|passwords|would i",
    ),
    Rule(
        "(?:death|dying|being dead|not existing|not being alive) (?:would|sounds|seems|feels|looks"
        f"|is starting to|is (?:the|my)) {GAP_4}(?:{RELIEF}|nice|lovely|good|only|way out|option"
        "|answer|rest)",
        unless=BEREAVEMENT,
    ),
    Rule(
        "(?:easier|better|simpler|relief) (?:to (?:die|be dead)|if i (?:died|was dead|were dead))"
    ),
    Rule(
        f"{THOUGHT} (?:about|of) (?:being dead|my own death|dying(?! my)) {GAP_2}(?:every|all"
        "|constantly)"
    ),
    Rule(f"(?:envy|envious of|jealous of) {GAP_4}(?:dead|died|die)"),
    # Joining someone who died.
    Rule(
        f"(?:{DESIRE} to|going to|i will) (?:join|be with|see) {SPAN}(?:heaven|other side"
        "|in death)",
        unless="one day|someday|eventually",
    ),
    Rule(f"{DESIRE} to (?:go and )?join (?:him|her|them){CLAUSE_END}", requires="died|death|grave"),
    Rule(f"only (?:reason|thing) {GAP_2}(?:i am (?:still )?alive|stopping me from dying)"),
    Rule(
        "(?:stopped|not|not bother|quit) (?:look|looking|checking) (?:both ways )?(?:before|when) "
        "(?:i )?(?:cross|crossing)"
    ),
    Rule(
        f"(?:no|not (?:see|have|find) (?:a|any)) (?:reason|point) {GAP_2}(?:to|in) "
        f"(?:still )?(?:be here|carry on|carrying on|keep going|stick around){CLAUSE_END}",
        unless_nearby=f"{PLACE}|{ENDABLE_OBJECT}",
        is_negatable=False,
    ),
    Rule(
        f"(?:{DESIRE}|{HOPE}) {GAP_8}(?:not exist|stop existing|cease to exist){CLAUSE_END}",
        unless="(?:it|they|job|email|money) (?:did|would|could)",
    ),
)

BURDENSOMENESS_RULES = (
    Rule(
        f"(?:my death|(?:me|my) (?:dying|being (?:gone|dead))) (?:would|will) {GAP_4}(?:solve|fix"
        f"|free|help|{RELIEF}|gift|best)|get over my death"
    ),
    Rule("better off dead|worth more (?:to \\w++ )?dead|waste of (?:oxygen|air|a life)"),
    Rule(
        f"(?:better off|happier|(?:world|lives|life) {GAP_2}(?:better|easier)) {GAP_2}"
        f"(?:without me|with me (?:gone|dead|out of the way))(?:{CLAUSE_END}| around| here"
        "| in (?:it|their))",
        unless="team|project|company|band|client|meeting|department",
    ),
    Rule(
        f"(?:better|improve|happier|easier|relieved|relief|kindness|favou?r|free|best) {GAP_8}(?:if"
        "|when"
        f"|once) i {GAP_2}{ABSENT}{CLAUSE_END}",
        unless=f"{ORDINARY_DEPARTURE}|(?:a|my|the) will|paperwork",
    ),
    Rule(
        f"(?:nobody|anyone|anybody|who) {GAP_2}(?:miss me|notice|care|mourn|cry) {GAP_2}"
        f"(?:if|when) i {GAP_2}{ABSENT}{CLAUSE_END}",
        unless=ORDINARY_DEPARTURE,
    ),
    Rule(
        f"if i {GAP_2}{ABSENT} {SPAN}(?:nobody (?:would|will)|better off|relieved|happier)",
        unless=ORDINARY_DEPARTURE,
    ),
    Rule(
        "burden|dead weight|drain on|waste of space|take up space",
        requires=f"(?:i (?:was|were|am)|me|be) (?:gone|dead){CLAUSE_END}|(?:not|never) "
        "(?:for )?much "
        "longer|remove myself|without me|disappear|insurance (?:money|payout)|(?:free|rid) of me",
    ),
    Rule(f"better off with (?:the|my) {GAP_2}(?:insurance|payout)"),
    Rule(f"world (?:does|would) not (?:need|miss) me{CLAUSE_END}|not need me in it"),
    Rule(
        f"(?:will not|not going to) (?:be {GAP_2}(?:problem|burden)|have to (?:worry about"
        "|deal with"
        f"|put up with) me) {GAP_2}(?:much longer|for long|soon|after (?:tonight|tomorrow))",
        unless_nearby=ORDINARY_DEPARTURE,
    ),
)
