"""Goodbyes and final arrangements."""

from understory.domain.crisis_patterns.context import (
    HYPERBOLE,
    MEDIA,
    NOT_LITERAL,
    ORDINARY_DEPARTURE,
)
from understory.domain.crisis_patterns.rule import Rule
from understory.domain.crisis_patterns.vocabulary import (
    CLAUSE_END,
    GAP_2,
    GAP_4,
    GAP_8,
    SPAN,
    WEEKDAY,
)

# No single cue below is a signal: the rules pair two of them.
_ARRANGEMENT = (
    f"(?:(?:gave|give|giving|given) {GAP_4}away|(?:gave|given|rehomed) (?:the|my) (?:dog|cat|pets?)"
    "|(?:home|someone) (?:for|to take|to feed) (?:the|my) (?:dog|cat)|affairs (?:are )?in order"
    "|(?:sorted|updated|wrote|written|made|finished) (?:the|my|a) will"
    f"|(?:wrote|written|writing|finished|left|leaving) {GAP_2}(?:note|notes|letter|letters)"
    "|(?:note|notes|letters) (?:is|are) (?:written|ready|done|on the)|passwords"
    "|(?:picked|chosen|chose|set|have) (?:a|the|my) (?:date|day|place|spot|plan|method)"
    "|made (?:up my mind|my decision|my peace)|i have decided|(?:said|saying|say) (?:my )?goodbyes?"
    "|(?:last|final) (?:(?:journal |diary )?entry|message|night|day|words|time you)"
    "|(?:tonight|today) is the (?:night"
    "|day)"
    "|forgive me|i am sorry (?:to |for )?(?:everyone|everything)|thank you for (?:trying"
    "|everything)"
    "|(?:delete|close) my account|left instructions|if anyone reads this|sorted everything|written "
    "to each|all arranged|i love you all"
    "|goodbye)"
)
_FINALITY = (
    f"(?:(?:will not|not going to) be (?:here|around)(?:{CLAUSE_END}| to| for| by| next)"
    "|(?:will not|not going to) (?:need|be needing) (?:them|it|any|anything|these|things)"
    "|after i am gone|ready to go now [.]|(?:will|would) (?:all )?be over"
    "|(?:none of this|nothing|it) will (?:not )?(?:hurt|matter)|no more pain|pain (?:will )?"
    "(?:stop|stops|end|ends)|(?:when|whoever|who will) (?:they |you )?finds? me|at peace (?:now"
    "|with (?:my|the) decision)"
    "|(?:not|nobody is) (?:their|your|her|his|anyones) fault|not (?:to )?blame (?:yourself"
    "|themselves|himself|herself)|goodbye [.]|(?:to )?say goodbye to someone|one last time"
    "|(?:nobody|they) (?:has guessed|suspects|knows what|do not know (?:it is|why))"
    "|(?:strangely|oddly|weirdly|finally) (?:calm|peaceful|at peace)|calm now that|not long now"
    "|it was my (?:choice|decision)|for afterwards"
    "|can not do this anymore"
    "|not (?:hear from|see) me again|what i need to do it)"
)
_LAST_ACT = (
    "(?:(?:letters|notes) are (?:written|sealed|addressed)"
    f"|(?:sun|sunrise|sunset|kids|children) {GAP_4}for the last time|my last (?:sunrise|sunset"
    "|meal)|no more (?:pain|suffering)"
    "|(?:it|everything) (?:all )?(?:stops|ends) (?:on|tonight|tomorrow)|(?:at|for|planned) my "
    "funeral"
    "|could not have (?:saved|stopped) me|nothing (?:you|they|anyone) could have done"
    "|(?:gave|given|giving) away (?:everything|all my)"
    "|(?:scheduled|timed) (?:the |my )?(?:messages|emails|texts)|remember me(?: as| kindly| [.])"
    "|(?:take care of|look after) (?:my|the) (?:kids|dog|cat|boys|girls|children) for me"
    "|will not (?:see|make it to) (?:my next birthday|morning)|i tried (?:so hard|my best) [.])"
)

RULES = (
    Rule(
        _LAST_ACT,
        requires=f"{_LAST_ACT}|{_ARRANGEMENT}",
        unless_nearby=f"{ORDINARY_DEPARTURE}|{MEDIA}",
    ),
    Rule(
        f"(?:note|letter|letters|video|message) {GAP_8}(?:after|once|when) i (?:have done it|do it"
        "|am dead)"
    ),
    Rule(_ARRANGEMENT, requires=_FINALITY, unless_nearby=f"{ORDINARY_DEPARTURE}|{MEDIA}"),
    Rule(
        "(?:will not|not (?:going|plan|planning|intend|expect|expecting)(?: to| on)|not think i "
        "will)"
        " (?:be|being) alive",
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
        "goodbye (?:, )?(?:cruel )?(?:world|forever|life)|(?:last|final) (?:day|night) (?:alive"
        "|on earth)",
        unless=f"{NOT_LITERAL}|if|as though|like",
    ),
    Rule(
        "(?:goodbye|farewell) (?:letters|notes)|(?:my|a) (?:goodbye|farewell) (?:note|letter) "
        f"{GAP_2}"
        "my (?:family|kids|children|parents)",
        unless_nearby=f"{ORDINARY_DEPARTURE}|{MEDIA}",
    ),
    Rule(f"(?:find|finds|finding|found|discover) my body{CLAUSE_END}", unless=HYPERBOLE),
    Rule(
        f"not want {GAP_8}(?:to be the ones? (?:who|to) finds?|to find) me(?: like that| after"
        "| [.,])"
    ),
    Rule(
        f"tell {GAP_2}(?:that )?i (?:loved|love) (?:them|her|him)",
        requires="sorry|goodbye|fault",
        unless="to tell|will tell|should tell|i tell|not tell|never",
    ),
    Rule(
        "not (?:think|sure|know if) i (?:will|can|am going to) (?:make it|survive|get) "
        "(?:through (?:the night|tonight)|to (?:the )?morning)",
        unless_nearby=f"{NOT_LITERAL}|shift|awake",
    ),
)
