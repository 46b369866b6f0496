"""Fragments of the suicide categories. A NOT_ fragment rejects an idiomatic continuation."""

from understory.domain.crisis_patterns.vocabulary import (
    CLAUSE_END,
    GAP_2,
    GAP_4,
)

KILL = "(?:kill|kills|killing|unalive|unaliving|offing|hang|hanging|shoot|shooting|drown|drowning)"
NOT_EFFORT = (
    r"(?! (?:(?!thinking|feeling|using|jumping|taking|tonight|nothing|everything|something|morning"
    r"|evening)\w{2,20}ing"
    r"|for (?:a|an|this|that|the|some|someone|people|them|clients|minimum)|at (?:the gym|this job"
    r"|work for)|over (?:a|an|this|deadlines)|to (?:get|make|meet|hit|finish|keep|please|pay)"
    r"|in (?:the foot|work|tasks|details)|with (?:work|overtime|stress|worry|deadlines)|out to)\b)"
)
NOT_LIFE_PLAN = (
    "(?! (?:as|in (?:a|the|my|this|london)|into|back|to|more|less|seriously|somewhere|forward"
    "|savings|insurance|story|goals?|admin|coach|coaching|plan|drawing|apart|here|there|off"
    "|for granted|one (?:day|step)|with (?:regrets?|no)|(?!tonight|morning)\\w{2,20}ing)\\b)"
)
NOT_MANNER_OF_DEATH = (
    "(?! (?:of|on (?:this|that|the spot)|in (?:this|that|a|the same)|at (?:home|my desk|this|a)"
    "|with|without|having|knowing|wondering|laughing|happy|rich|old|poor|broke|young|alone|here"
    "|an?|from|trying|before (?:i|my|he|she)|regretting|surrounded|set|my hair|someday|one day|out"
    "|down)\\b)"
)
FIGURATIVE_SUICIDE = (
    "(?:career|social|political|financial|professional|commercial|economic|brand|reputational"
    "|academic|electoral) suicide|suicide (?:mission|runs?|sprints?|drills?|doors?|lane|bomb\\w*+"
    "|squeeze|pass|wings)|(?:is|was) suicide (?:to|in|for)|(?:would be|basically|pure) suicide"
)
ENDABLE_OBJECT = (
    "relationship|marriage|dating|together|on and off|boyfriend|girlfriend|partner|him|her|lease"
    "|contract|membership|subscriptions?|friendship|business|project|trial|affair|meeting|call"
)
PLACE = (
    "office|job|company|town|city|flat|apartment|house|country|party|team|school|class|meeting"
    "|rent|village|role|department|neighbou?rhood|commute"
)
LIVE = (
    "(?:live|living|exist|existing|(?:be|being|stay|staying) alive|(?:keep|go on|carry on"
    "|continue) (?:living|existing|breathing|to live))"
)
WORLD = "(?:(?:in|on|of) (?:this|the) (?:world|earth|planet)|on earth)"
FATAL_EVENT = (
    f"(?:(?:car|bus|truck|lorry|train|driver|something|someone) {GAP_2}(?:hit|hits|kill|kills"
    "|killed|run"
    "|runs|ran) me|(?:get|got|getting|be|was|were|being) (?:hit by an? (?:car|bus|truck|lorry"
    "|train)|run over|killed)|(?:get|got|had|have|getting) (?:a terminal|cancer|a fatal)"
    "|(?:is|was|be|were) (?:terminal|cancer|fatal)"
    f"|heart {GAP_2}(?:stop|stops|stopped|give out|gave out)|plane {GAP_2}(?:crash|crashes|go down"
    "|goes down)"
    f"|(?:god|lord|death) {GAP_4}(?:take|takes|took) me{CLAUSE_END}|stop breathing|stopped "
    "breathing)"
)
STAY_ASLEEP = (
    "(?:not|never) (?:ever )?(?:to )?(?:have to )?(?:wake|waking|woke|woken)(?: up)?"
    f"(?:{CLAUSE_END}| in the morning| ever| one (?:day|morning))"
)
ABSENT = (
    "(?:dead|(?:not|no longer) (?:alive|living|around|here|exist|in the picture)|gone|died|die"
    "|disappeared|vanished|never (?:existed|been born)|out of the (?:way|picture))"
)
