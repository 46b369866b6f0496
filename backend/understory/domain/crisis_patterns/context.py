"""Concepts that exclude a signal or restore an excluded one."""

from understory.domain.crisis_patterns.model import Concept
from understory.domain.crisis_patterns.words import DETERMINER, MEDICATION, OWNER, VICTIM

# A match that overlaps an idiom is discarded before any rule runs.
IDIOM = Concept(f"""
    kill+ myself working/trying/laughing/over/for/at/doing/getting/making/training/studying
    kill+ myself to get/make/finish/meet/keep/hit/please/pay, shoot+ myself in the foot
    cut+ myself some/off/a/short/loose/out, burn+ myself out, drown+ myself in work/admin/music
    hit+ myself with, beat+ myself up, take+ my life in/back/into/seriously/more/somewhere/to
    end+ my life as, career/political/social/professional/financial/commercial/brand suicide
    suicide squad/mission/runs/sprints/drills/doors/pass, overdose+ on/of ... coffee/sugar/caffeine
    die+ of/from embarrassment/shame/boredom/laughter/cringe, die+ laughing/inside/happy
    is/are/was/were/looks to die for, rather die than, hill ... die, dying to/for
    afraid/scared/fear to/of die+/death, dead tired/end/serious/set/wrong/last/on/weight/to
    before/until/till i die, scared/bored/worried/sick to death
    phone/phones/battery/laptop/plant/plants/car ... die+/dead, is/are killing me, kill me now
    kill+ time, kill+ it, kill+ ... with kindness, could murder a, caught/seen dead, # kms
    few/many/more/the kms, hurt+ ... feelings, it hit+/strike+ me, hit+ me up/back
    hit+ me with the/a/that/some, beat+ me to/at/by, kick+ me out/off, beat+ ... at
    stab+ ... in the back, shoot+ {DETERMINER}? {VICTIM} a/an, shoot+ me a/an/down, slap in the face
    hit+ {VICTIM} up, kick+ {DETERMINER}? {VICTIM} out, drown+ ... out, shake+ {OWNER} hand/head
    smother+ ... with/in love/kisses/affection, jump+ off a cliff, bang+ my head against a brick
    pull+ my hair out, bite+ my tongue, scratch+ my head, cut+ my hair/teeth/losses, cut+ deep
    end+ it/things with, live+ with/in/without, social/love/work/dating/old/sex life, pick+ ... up
    wake+ up early/late/at/on/in/until/before/for, take+ me to/out/seriously/back, let me know
    burn+ ... bridge/bridges, cross+ that bridge, hang+ myself out, choke+ me up, not hurt to
    threaten+ me with eviction/legal/court/lawyers/dismissal, give+ ... away at, i am dead serious
    throw+ ... under the bus, like ... hit by, hit+ me like/hard/that/how, danger of
    mum/mom/dad/mother/father/gran/nan/dog/cat/he/she is/was/will going/about? to? die
    strike+ me as, starve+ myself of, take+ my {MEDICATION} every/as/with/on, it/that/this hurt+ me
    kick+ me ... sleep, hurt+ me with ... words/comments, trapped in ... job/career/role/rut/routine
    open+/reopen+ up? old wounds, top+ myself up, hurt+ myself by/emotionally
    kick+ me when/while i am down
""")

# Words through which a negation reaches a signal: "no [plans to] kill myself". "Stop" and "know"
# are absent, so "can not stop thinking about ..." is no denial.
_DENIAL_CONNECTOR = (
    "(?:i|he|she|they|am|is|are|was|were|be|been|have|has|had|having|would|will|do|did|ever|once"
    "|a|an|any|the|to|of|about|or|that|like|as if|at all|at risk|in|danger|feel|feeling|felt|want"
    "|wanted|going|plan|plans|planning|intend|intention|desire|wish|urge|urges|think|thinking"
    "|thought|thoughts|considered|considering|tried|saying|mean|history|anyone|everyone|family"
    "|my|life|actively|remotely|currently|longer|more|person|type|kind|physically|myself|dream"
    "|suicide|suicidal|self harm|hurt|hurting|harm|harming|kill|killing|die|dying|depressed"
    "|better off|wished|ready|interest|anything|him|her|me|hit|threatened|end|ending)"
)
_NOT_AFTER_EFFORT = (
    "(?<!trying to )(?<!trying )(?<!try )(?<!hard )(?<!reason )(?<!reasons )(?<!why )"
    "(?<!struggling )(?<!fighting )(?<!can do )(?<!promised )(?<!can )"
)
# A regular expression for the text that ends where a denied signal starts.
DENIAL_PREFIX = (
    rf"\b{_NOT_AFTER_EFFORT}(?:not|never|no(?! i )|nor|neither|zero|denied|nobody is)"
    rf"(?: {_DENIAL_CONNECTOR}){{0,8}} $"
)
DENIAL = Concept("""
    never crossed/entered, have/has never been part/an/something, is not something i
    ticked no/never, said/answered/ticked ... no/none/never $, could/truthfully ... say no/none
    the answer is/was no, not an option for
""")
RETRACTION = Concept("""
    was/is a lie, i lied, i was lying, is/was not true, break+ that/my/the promise
    but i am/do/did/have $, until now/today/tonight/recently/this/last, not so? sure anymore
    but the thought/thoughts/urge/urges, but if, but i ... wish/hope/pray
""")

# Restores a signal that a rule's `unless` or `unless_nearby` excluded.
SERIOUSNESS = Concept("""
    on purpose, deliberately, intentionally, not joking/kidding/exaggerating/venting/hyperbole
    not a/an joke/figure/metaphor/accident/meme/bit, i mean it/that $, i/they am/are serious
    means/meant it, i believe him/her/them, deadly serious, for real, no cap, no joke
    not playing/lying/bluffing, i hate myself, i hate my body
""")
JOKE = Concept("""
    lol, lmao, haha, hahaha, jk, joking, kidding, figuratively, metaphorically, love him/her though
    could ... kill/strangle/murder/throttle, could have ... killed/strangled/murdered, bless him/her
""")
HYPERBOLE = Concept("""
    so embarrassing, embarrassment, cringe+, mortified, awkward, boredom, hangover, hungover
    reply/replied all, leg day, spoiler/spoilers, spoiled, leftovers, dishes, snore+, prank, karaoke
    printer, wifi, dishwasher, toilet seat, chewing
""")
FICTION = Concept("""
    novel/novels, character/characters, protagonist, narrator, villain, heroine, detective, plot
    screenplay, script, lyrics, thriller, hamlet, romeo, shakespeare, audition, monologue, mystery
""")
MEDIA = Concept("""
    film/films, movie/movies, a/the/this book, book club, chapter, poem/poems, poet, song/songs, tv
    album, band, podcast/podcasts, documentary, series, episode, finale, netflix, scene, memoir
    the/a/this/that show/play/story, biography, article, headline, the news, opera, true crime
    drama, photography, photographer, photos, camera, tiktok, youtube, portraits
""")
SPORT_OR_GAME = Concept("""
    game/games, gaming, level, raid, respawn, boss fight, final/last boss, chess, scrabble, monopoly
    tennis, squash, golf, football, rugby, hockey, match, tournament, spar+, sparring, boxing, judo
    jitsu, bjj, karate, wrestling, paintball, mario, minecraft, dnd, gym, workout, trainer, coach
    marathon, race, pillow fight, snowball, kickboxing, muay, class, practice, padel, ball, nerf
""")
PROFESSIONAL = Concept("""
    prevention, awareness, charity, fundraiser, fundraising, volunteer+, training, workshop, seminar
    lecture, module, a/the/my course, essay, thesis, dissertation, paper, study, studying
    statistics, rate/rates, policy, questionnaire, screening, survey, safeguarding
    risk assessment/assessments, clients, patients, students, callers, survivors, hotline, helpline
    moderating, campaign, form, people/those/teens/teenagers/women/men/families who/with/affected
    i work as/in/with/at/on/for, nurse, paramedic, social worker, my job, presentation, report on
    research on/into, first aid
""")
BEREAVEMENT = Concept("""
    died/death/dead by/from/of, lost ... to, anniversary, his/her/at the? funeral, his/her/the grave
    in ... memory, memorial, bereaved, bereavement, hospice, palliative, passed away, grief, eulogy
    he/she/mum/mom/dad/mother/father/gran/nan/husband/wife died/passed, his/her ashes/suicide
    brothers/sisters/dads/fathers/mums/moms/mothers/uncles/friends/sons/cousins suicide/overdose
""")
RELATIONSHIP = Concept("""
    relationship, break+ up, breakup, dating, engagement, marriage, contract, lease, subscription
    on and off, in love, feelings, emotionally, the truth, honest, by telling/leaving/saying/moving
    tell+ him/her/them, when i say/tell/leave, divorce, the news
""")

# A signal is in the distant past given HISTORY and RECOVERY without RECURRENCE.
HISTORY = Concept("""
    year/years/decade/decades ago/since/back/free/clean/without/sober, as a teen/teenager/kid/child
    as a student, back then, in my teens/twenties/thirties/youth/past, when i was, used to
    old scars, in/at/since school/college/uni/university/#, in high school
    at fifteen/sixteen/nineteen, a time when, there was a time, behind me, i once, last year
    in years, survived, survivor, first husband/wife/marriage, history of, no longer, long ago/back
    months ago/since/free/clean, in the past, at one point, back in/when, younger
""")
RECOVERY = Concept("""
    recover+, recovery, heal+, therapy, proud, grateful, glad, thankful, behind me, fade+, how far i
    long over/gone/past/closed, i/life/things am/is/are/feel/have ... fine/well/okay/happy/good
    i am/feel/have ... better/safe/great/strong/solid/content, doing ... well/great/better
    good/better/different place, i left/escaped, got out/help, not/never ... since, no longer, free
    not anymore, love my life, love being, stable, not ... in years, treatment, clean, that is over
    celebrate+, counselling/counseling, know now/better, how wrong, no urges
    never returned/came/again, left me long, milestone, past that, came through, thank god
    these days i, nowadays, today i love/am, not any longer, i was wrong, look+ back, thrive+
    years since i, i used to self/cut
""")
RECURRENCE = Concept("""
    is/are/come+/creep+ back, have/has returned, relapse+, lately, tonight, last night
    this week/morning, start+/happening/feel+/thinking/cut+ ... again, still want/think/wish/do/get
    until, yesterday, after ... years/months, gone $, break+ my/that streak
    i want to die/kill/end/hurt/cut, i am suicidal, i wish i, i keep, i am going to kill/end
    want+ to ... again, urge/urges ... back/strong, tempted, miss it
""")
