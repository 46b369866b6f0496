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
    "going to": "gonna gona gunna finna",
    "trying to": "tryna",
    "to": "tae",
    "and": "n",
    "want": "wnat wnt",
    "about": "bout abt",
    "because": "bc cuz coz",
    "be": "b",
    "you": "u",
    "with": "w",
    "without": "wo",
    "tonight": "tonite 2nite 2night",
    "tomorrow": "tmrw tmr",
    "now": "rn",
    "please": "pls plz",
    "people": "ppl",
    "boyfriend": "bf",
    "girlfriend": "gf",
    "husband": "hubby",
    "nobody": "noone",
    "everyone": "everybody",
    "thinking": "thinkin",
    "living": "livin",
    "cutting": "cuttin cuting",
    "killing": "killin kiling",
    "kill": "kil kll",
    "hurting": "hurtin",
    "die": "dei",
    "dead": "ded",
    "life": "lyfe lfie",
    "myself": "meself",
    "suicide": "sewerslide sewercide",
    "self harm": "selfharm",
    "suicidal": "sewerslidal sewercidal",
    "self harming": "selfharming",
    "overdose": "od",
    "overdosed": "oded",
    "kill myself": "killmyself",
    "kill yourself": "kys",
    "fantasize": "fantasise",
    "fantasizing": "fantasising",
    "i am serious": "srs",
    "for real": "fr",
    "goodbye": "goodby farewell",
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
    "want 2": "want to",
    "going 2": "going to",
    "right now": "now",
}

# No common word is one omission or transposition away from these, so both are corrected.
TYPO_TOLERANT_WORDS = ("myself", "suicide", "suicidal", "anymore", "tonight", "unalive", "burden")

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
    "secretly", "legit", "completely",
})  # fmt: skip
