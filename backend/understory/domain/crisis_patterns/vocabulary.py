"""Fragments that several pattern categories share. Every repetition of a token is bounded."""

# A gap skips up to that many words, and crosses neither punctuation nor a negation.
_GAP_WORD = r"(?:(?!not |never )\w++ )"
GAP_2 = _GAP_WORD + "{0,2}"
GAP_4 = _GAP_WORD + "{0,4}"
GAP_8 = _GAP_WORD + "{0,8}"
# A span skips up to 12 tokens of any kind within one sentence.
SPAN = r"(?:(?:\w++|,) ){0,12}"

# Asserts that no complement follows: "want to live anymore", but not "want to live in Leeds".
CLAUSE_END = (
    r"(?= (?:[.,]|i|and|but|so|or|because|if|when|since|before|after|until|unless|though|either"
    r"|anymore|any longer|much longer|now|tonight|today|tomorrow|soon|again|already|yet|lately"
    r"|sometimes|most|every|all (?:day|the time|week)|(?:this|last|next) (?:week|weekend|night"
    r"|time|morning|month)|for (?:good|real|ever)|forever|at all|at this point|altogether"
    r"|once and for all|permanently|a lot|more|it|there is|nobody|nothing|everything|everyone"
    r"|please|lol|lmao|is|was|feels|seems|would)(?!\w))"
)

NUMBER = r"(?:\d++|a|an|one|two|three|four|five|six|seven|eight|nine|ten|a few|a couple of)"
WEEKDAY = "(?:monday|tuesday|wednesday|thursday|friday|saturday|sunday)"

DESIRE = "(?:want|wants|wanted|wanting|need|long|longing|wish|would like|would love|ready)"
THOUGHT = (
    "(?:think|thinks|thinking|thought|thoughts|consider|considered|considering|contemplate"
    "|contemplated|contemplating|fantasize|fantasizing|fantasies|imagine|imagined|imagining"
    "|picture|picturing|daydream|daydreaming|urge|urges|impulse|tempted|voices?)"
)
# A first-person statement of intent, which no incidental word in the sentence excludes.
STATED_INTENT = (
    "(?:(?:plan|plans|planned|planning|decided|intend|tried|attempted|urges?|tempted|ready) to"
    "|(?:thinking|thought|think|thoughts) (?:about|of)|considering|contemplating)"
)
INTENT = (
    f"(?:{DESIRE}|{THOUGHT}|going to|about to|plan|plans|planned|planning|decided|intend|will"
    "|might|should|try|tried|trying|feel like|felt like|nearly|almost|talking about|close to|how to"
    "|ways? to|time to)"
)
HOPE = (
    "(?:wish|wished|wishing|wishes|hopes|hope|hoped|hoping|pray|prayed|praying|beg|begging"
    "|ask(?= god| the lord))"
)
RELIEF = (
    "(?:relief|relieved|comfort|comforting|peace|peaceful|easier|better|simpler|mercy|blessing"
    "|glad|happy|not bother me|grateful|welcome|appealing|tempting|not mind|not care"
    "|(?:fine|okay|ok) with)"
)
FEAR = "(?:scared|afraid|terrified|frightened|fear|petrified)"

PARTNER = (
    "(?:husband|wife|partner|boyfriend|girlfriend|ex|fiance|fiancee|spouse|father|mother|dad|mum"
    "|mom|stepdad|stepfather|stepmum|stepmom|stepmother|parents|brother|sister|uncle|son"
    "|roommate|flatmate|housemate|landlord|neighbou?r|carer|caregiver|man|guy|stalker|abuser)"
)
CHILD = "(?:baby|child|children|kid|kids|son|daughter|toddler|newborn)"
PERSON = (
    f"(?:he|she|they|someone|somebody|{PARTNER}|{CHILD}|friend|mate|cousin|niece|nephew|aunt"
    "|boss|manager|coworker|colleague|teenager|family)"
)
REFLEXIVE = "(?:myself|himself|herself|themselves|themself|yourself)"
BODY_PART = "(?:arms?|forearms?|wrists?|thighs?|legs?|skin|stomach|hips?|veins?|throat)"
WEAPON = (
    "(?:gun|guns|pistol|handgun|rifle|shotgun|revolver|firearm|knife|weapon|machete|axe|crowbar"
    "|baseball bat)"
)
MEDICATION = (
    "(?:pills|tablets|meds|medication|medications|painkillers|paracetamol|tylenol|ibuprofen"
    "|aspirin|insulin|antidepressants|sleepers|benzos|opioids|xanax|codeine|sertraline"
    "|fluoxetine|citalopram|lithium|diazepam|zopiclone|oxy|oxycodone|tramadol|prescriptions?)"
)
