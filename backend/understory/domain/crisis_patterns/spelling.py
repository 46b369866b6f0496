"""Spelling data that normalization applies to single tokens."""

from collections.abc import Mapping

# Canonical form -> variants, separated by spaces and written without apostrophes.
_VARIANTS_BY_CANONICAL_FORM = {
    "i am": "im iam",
    "i have": "ive",
    "i would": "id",
    "i will": "ill",
    "i am going to": "imma ima",
    "i do not know": "idk",
    "i do not care": "idc",
    "i do not want to": "idw",
    "he is": "hes",
    "she is": "shes",
    "he will": "hell",
    "she will": "shell",
    "he would": "hed",
    "she would": "shed",
    "they are": "theyre",
    "they would": "theyd",
    "they will": "theyll",
    "we would": "wed",
    "you are": "youre",
    "it is": "its",
    "it would": "itd",
    "it will": "itll",
    "that is": "thats",
    "there is": "theres",
    "what is": "whats",
    "tonight is": "tonights",
    "life is": "lifes",
    "everyone would": "everyoned",
    "nobody would": "nobodyd",
    "do not": "dont dnt dinnae",
    "does not": "doesnt",
    "did not": "didnt",
    "can not": "cant cannot cnt cannae",
    "will not": "wont",
    "would not": "wouldnt",
    "could not": "couldnt",
    "should not": "shouldnt",
    "is not": "isnt",
    "are not": "arent",
    "was not": "wasnt",
    "were not": "werent",
    "have not": "havent",
    "has not": "hasnt",
    "had not": "hadnt",
    "am not": "aint",
    "should have": "shouldve",
    "want to": "wanna wana",
    "going to": "gonna gona gunna finna gonnae gon",
    "trying to": "tryna",
    "to": "tae",
    "do": "dae",
    "and": "n",
    "want": "waan",
    "about": "bout abt",
    "because": "bc cuz coz",
    "be": "b",
    "you": "u",
    "with": "w wi wiv wit",
    "without": "wo",
    "tonight": "tonite 2nite 2night",
    "tomorrow": "tmrw tmr",
    "now": "rn",
    "please": "pls plz",
    "people": "ppl",
    "boyfriend": "bf",
    "girlfriend": "gf",
    "husband": "hubby",
    "nobody": "noone no1 nobdy",
    "everyone": "everybody evry1 every1 evryone",
    "die": "dei",
    "dead": "ded deid",
    "life": "lyfe",
    "myself": "meself mysel maself masel myslf",
    "suicide": "sewerslide sewercide",
    "self harm": "selfharm",
    "self harmed": "selfharmed",
    "suicidal": "sewerslidal sewercidal",
    "self harming": "selfharming selfharmin",
    "overdose": "od",
    "overdosed": "oded",
    "kill myself": "killmyself",
    "kill yourself": "kys",
    "fantasize": "fantasise",
    "fantasizing": "fantasising",
    "i am serious": "srs",
    "for real": "fr",
    "goodbye": "farewell",
    "anymore": "nemore",
    "enough": "enuf enuff",
    "should": "shud shld",
    "would": "wud wld",
    "never": "nvr neva",
    "the": "da teh",
    "this": "dis",
    "was": "woz wuz",
    "ever": "evr eva",
    "every": "evry",
    "again": "agn",
    "night": "nite",
    "better": "betta bttr",
    "let me": "lemme",
    "nothing": "nuthin nuffin nowt",
    "hurt": "hrt",
    "kill": "kll keel",
    "sleep": "slp",
    "done": "dun",
    "here": "ere",
}

CANONICAL_FORMS: Mapping[str, str] = {
    variant: canonical_form
    for canonical_form, variants in _VARIANTS_BY_CANONICAL_FORM.items()
    for variant in variants.split()
}

# Token sequences with a one-token canonical form.
CANONICAL_PHRASES: Mapping[str, str] = {
    "my self": "myself",
    "my own self": "myself",
    "any more": "anymore",
    "any mair": "anymore",
    "not much": "not",
    "i shall": "i will",
    "no one": "nobody",
    "good bye": "goodbye",
    "un alive": "unalive",
    "sewer slide": "suicide",
    "2 die": "to die",
    "2 live": "to live",
    "want 2": "want to",
    "going 2": "going to",
    "right now": "now",
}

# Every vocabulary word is recognized with two letters transposed, and these key words also with
# one letter omitted or doubled.
TYPO_TOLERANT_WORDS = (
    "myself", "suicide", "suicidal", "anymore", "tonight", "unalive", "burden", "alive", "killing",
    "cutting", "hurting", "harming", "overdose", "goodbye", "thinking", "thoughts", "everyone",
    "without", "better", "living", "ending", "exist", "existing", "disappear", "purpose", "wanna",
    "deliberately", "relapsed", "threatened", "strangled", "scared", "terrified", "pills", "want",
    "tablets", "wish", "kill", "life", "dying", "hurt", "tired", "point", "going", "reason",
)  # fmt: skip
# Ordinary words that are one such edit away from a key word.
TYPO_EXCEPTIONS = (
    "exit", "exiting", "sacred", "scarred", "tables", "wan", "wat", "lie", "hut", "tied", "pint",
    "pinto", "gong", "ding", "curing", "haring", "though", "pill", "thought", "tablet", "relapse",
    "beta", "east", "fits", "tier", "retries", "retried", "brunt", "clam", "angel", "trial",
)  # fmt: skip

# Words that are recognized when typed without spaces between them ("iwanttodie").
JOINABLE_WORDS = (
    "i", "im", "want", "wanna", "gonna", "wish", "was", "to", "be", "die", "dead", "kill", "end",
    "cut", "hurt", "myself", "my", "life", "it", "all",
)  # fmt: skip

# Words that writers mask with a symbol to pass a content filter ("k*ll").
MASKABLE_WORDS = (
    "kill", "killing", "die", "dead", "suicide", "suicidal", "cut", "cutting", "harm", "harming",
    "hurt", "myself", "overdose", "raped",
)  # fmt: skip

# Intensifiers and hedges, which are removed so that no pattern has to allow for them.
FILLER_WORDS = frozenset({
    "really", "rly", "just", "jus", "honestly", "genuinely", "literally", "actually", "truly",
    "simply", "even", "fucking", "fkn", "fking", "effing", "bloody", "damn", "kinda",
    "lowkey", "totally", "definitely", "probably", "very", "tbh", "ngl", "desperately", "quietly",
    "secretly", "legit", "srsly", "realy", "highkey", "deadass",
    "completely",
})  # fmt: skip
