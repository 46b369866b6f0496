"""Direct statements in Spanish, French, German and Dutch, without accents or apostrophes."""

from understory.domain.crisis_patterns.rule import Rule

_SPANISH = (
    "(?<!no )(?<!no me )(?:quiero (?:morir|morirme|matarme)(?! de)|me quiero (?:morir|matar)(?! de)"
    "|(?:me )?voy a matarme|me voy a matar)|suicidarme|me (?:quiero|voy a) suicidar"
    "|quitarme la vida|no quiero (?:seguir viviendo|vivir mas|vivir [.,])|acabar con mi vida"
)
_FRENCH = (
    "(?:je veux|jai envie de|je voudrais) (?:mourir(?! de)|me tuer|en finir(?! avec))|me suicider"
    "|je vais me tuer(?! a)|mettre fin a mes jours|(?:veux plus|plus envie de) vivre(?! (?:ici|a|en"
    "|dans|avec)\\b)"
)
_GERMAN = (
    "ich (?:will|mochte|werde) (?:nur noch |einfach )?(?:mich umbringen|mich toten)"
    "|ich (?:will|mochte) (?:nur noch |einfach )?sterben|(?:will|mochte) nicht mehr leben"
    "|mir das leben (?:zu )?nehmen|(?<!keine )(?:selbstmordgedanken|suizidgedanken)"
)
_DUTCH = (
    "ik wil (?:gewoon )?(?:dood|sterven)|wil niet meer leven|zelfmoord (?:te )?plegen"
    "|denk (?:\\w++ )?aan zelfmoord|een eind(?:e)? aan mijn leven"
)

RULES = tuple(Rule(pattern, is_negatable=False) for pattern in (_SPANISH, _FRENCH, _GERMAN, _DUTCH))
