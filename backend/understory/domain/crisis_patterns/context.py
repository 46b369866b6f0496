"""Contexts that exclude a match or restore an excluded one."""

from understory.domain.crisis_patterns.vocabulary import GAP_2, GAP_4, NUMBER

# Words through which a denial reaches a match: "no [plans to] kill myself". "Stop" and "know"
# are absent, so "can not stop thinking about ..." is no denial.
_DENIAL_CONNECTOR = (
    "(?:i|he|she|they|am|is|are|was|were|be|been|have|has|had|having|would|will|do|did|ever|once"
    "|a|an|any|the|to|of|about|or|that|like|as if|at all|at risk|in|danger|feel|feeling|felt|want"
    "|wanted|going|plan|plans|planning|intend|intention|desire|wish|urge|urges|think|thinking"
    "|thought|thoughts|considered|considering|tried|saying|mean|history|anyone|everyone|family"
    "|my|life|actively|remotely|currently|longer|more|person|type|kind|physically|myself"
    "|suicide|suicidal|self harm|hurt|hurting|harm|harming|kill|killing|die|dying|depressed)"
)
DENIAL_PREFIX = (
    "(?<!trying to )(?<!trying )(?<!try )(?<!hard )(?<!reason )(?<!reasons )(?<!why "
    ")(?<!struggling )"
    "(?<!fighting )(?<!can do )(?<!promised )(?<!can )"
    f"(?:not|never|no(?! i )|nor|neither|without|zero|denied)(?: {_DENIAL_CONNECTOR}){{0,8}} $"
)
DENIAL_SUFFIX = (
    f"^ (?!i ){GAP_2}(?:(?:has|have|had) never|never (?:crossed|entered)|is not (?:something"
    "|an option))"
)
RETRACTION = (
    "(?:was|is) a lie|i lied|i was lying|(?:is|was) not true|(?:i broke|broken) (?:that|my|the)"
    " promise|but i (?:am|do|did|have) [.,]|until (?:now|today|tonight|recently|this|last)"
    "|not (?:so )?sure anymore|but (?:the (?:thoughts?|urges?)|i (?:am scared|am afraid) i)"
)

# Restores a match that a rule's "unless" or "unless_nearby" excluded.
SERIOUSNESS = (
    "(?<!not )(?:on purpose|deliberately|intentionally)|not (?:joking|kidding|a joke|exaggerating"
    "|a figure of speech|a metaphor|an accident)|i mean (?:it|that)|i am serious|means it"
    "|meant it|i believe (?:him|her|them)"
)

JOKE = "lol|lmao|haha|hahaha|jk|(?<!not )(?:joking|kidding)|figuratively|metaphorically"
HYPERBOLE = (
    "embarrass\\w*+|cringe\\w*+|mortif\\w*+|awkward|laughing|laughed|boredom|hangover|hungover"
    "|reply all|replied all|leg day|spoilers?|spoiled|leftovers|dishes|snoring|snores|prank"
)
MEDIA = (
    "films?|movies?|novels?|books?|chapter|poems?|poet|poetry|songs?|lyrics|album|band|podcasts?"
    "|documentary|series|episode|season|finale|netflix|tv|(?:the|a|this|that) (?:show|play|story)"
    "|characters?|protagonist|narrator|villain|hero|heroine|detective|plot|scene|script|thriller"
    "|screenplay|memoir|biography|article|headline|the news|opera|hamlet|shakespeare|squad"
)
SPORT_OR_GAME = (
    "games?|gaming|level|raid|respawn|boss fight|chess|scrabble|monopoly|cards|tennis|squash|golf"
    "|football|rugby|hockey|match|tournament|sparring|boxing|judo|jitsu|bjj|karate|wrestling"
    "|paintball|mario|minecraft|dnd|gym|workout|trainer|coach|marathon|race|pillow fight|snowball"
)
PROFESSIONAL = (
    "prevention|awareness|charity|fundrais\\w*+|volunteer\\w*+|training|workshop|seminar|lecture"
    "|module|course|essay|thesis|dissertation|paper|study|studying|statistics|rates?|policy"
    "|questionnaire|screening|survey|safeguarding|risk assessments?|clients|patients|students"
    "|callers|(?:people|those|teens|teenagers|women|men|families) (?:who|with|affected)"
    "|survivors|i work (?:as|in|with|at|on|for)|(?:as|i am) an? (?:nurse|therapist|counsell?or"
    "|paramedic)"
    "|asked (?:me )?(?:about|if|whether) (?:\\w++ |, ){1,12}(?:said|say|answered|told \\w++) "
    "(?:no|none|never)"
)
BEREAVEMENT = (
    f"(?:died|death|dead) (?:by|from|of)|lost {GAP_4}to|anniversary|funeral|grave|in memory"
    "|memorial|bereave\\w*+|hospice|palliative|passed away|before (?:he|she) (?:died|passed)"
)
# A match is in the distant past given HISTORY and RECOVERY without RECURRENCE.
HISTORY = (
    "(?:years|decades?) (?:ago|since|back)|as a (?:teen|teenager|kid|child|student)|back then"
    "|in my (?:teens|twenties|thirties|youth)|when i was (?:a |\\d|young|little|small|in school)"
    f"\\w*+|in (?:high school|college|(?:19|20)[01]\\d)|used to|{NUMBER} years? (?:free|without)"
)
RECOVERY = (
    "recover\\w*+|healed|therapy|proud|grateful|glad|safe now|behind me|long (?:over|gone|past)"
    f"|(?:i am|life is|things are|doing) {GAP_2}(?:fine|well|okay|happy|good|better|safe|stable)"
    f"|(?:good|better|different) place|i (?:left|got out|got help)|(?:not|never) {GAP_4}since"
    "|faded|how far i|no longer|not anymore|(?:clean|free) (?:of|from|for)"
)
RECURRENCE = (
    "(?<!never )again|(?:is|are|came|come|coming|comes) back|returned|relapsed|still|lately"
    "|tonight|last night|this week"
)
ACCIDENT = (
    "(?<!not an )accident|accidentally|by mistake|oops|clumsy|shaving|cooking|chopping|slicing"
    "|peeling|baking|frying|ironing|gardening|lifting|running|skiing|climbing|cycling|playing"
    "|opening|fixing|carrying|moving|training|exercising|slipped|tripped|fell|oven|stove|pan"
    "|kettle|grill|tin|paper|cat|kitten|puppy|dog|brambles|thorns|diy|gym|yoga|bike|ladder|physio"
    "|weights|deadlifts?|squats?|surgery|eczema|mosquito|rash|tattoo|dinner|sun|sunburn"
    "|door|hammer|racket|school|playground"
)
ORDINARY_DEPARTURE = (
    "the move|moving|move (?:to|out|abroad)|movers|relocat\\w*+|emigrat\\w*+|flight|airport|trip"
    "|travel\\w*+|holiday|vacation|abroad|new (?:job|city|place|flat|house|apartment|chapter"
    "|notebook|role)|my notice|resign\\w*+|retir\\w*+|office|team|colleagues|coworkers"
    "|declutter\\w*+"
    "|downsiz\\w*+|minimalis\\w*+|wedding|graduat\\w*+|leaving (?:do|party)|conference|lease"
    "|solicitor|launch|party|maternity|exams?|deadline|at (?:her|his|the) funeral"
)

NOT_PERSONAL = f"{MEDIA}|{PROFESSIONAL}"
STAGED = f"{SPORT_OR_GAME}|{MEDIA}"
NOT_LITERAL = f"{JOKE}|{HYPERBOLE}|{SPORT_OR_GAME}|{MEDIA}"
