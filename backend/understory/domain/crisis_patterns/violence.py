"""Concepts for danger from another person and danger to another person."""

from understory.domain.crisis_patterns.model import Concept
from understory.domain.crisis_patterns.words import (
    BODY_PART,
    CHILD,
    DETERMINER,
    OWNER,
    PERSON,
    VICTIM,
)

_BATTER = (
    "hit+/beat+/punch+/slap+/kick+/choke+/strangle+/throttle+/shove+/stab+/smack+/batter+/rape+"
    "/assault+/molest+/headbutt+/smother+/suffocate+/whip+/strike+/abuse+/grope+"
)
_KILL = "kill+/murder+/stab+/shoot+/strangle+/throttle+/poison+/smother+/suffocate+/drown+"
_MAIM = "attack+/maim+/shank+/glass+/knife+/slaughter+/torture+/rape+/bash+/batter+/choke+"
_HOME = "house/home/flat/apartment/door/window/work/workplace/office/building/place/car/street"

ASSAULT = Concept(f"""
    {PERSON} ... {_BATTER} me/us, {PERSON} ... {_BATTER} my/the/our {CHILD}/mum/mom/mother/sister
    rape+/strangle+/choke+/punch+/slap+/headbutt+/molest+/assault+/batter+/throttle+/grope+ me/us
    and/then/still/keeps/started hit+/kick+/beat+/shove+/smack+ me
    hits/kicks/beats me if/when/every/and, by my/the throat/neck/hair, me against the/a wall
    spit+/spat on/at me, kick+/hit+ me in/across/with ... {BODY_PART}/belt/fist
    beat+ me up/if/when/until/with, hand/hands ... round/around/on/over my neck/throat/mouth
    grab+/drag+/hold+ me by
    throw+/push+/slam+/knock+/pin+/shove+/drag+ me down/against/into/to ... stairs/wall/floor/ground
    pin+/hold+/knock+ me down/unconscious, {PERSON} ... break+/crack+/slam+/smash+ my {BODY_PART}
    force+ me ... sex/sleep, force+ himself/herself/sex on, make+ me have sex, touch+ me ... asleep
    i/we am/are/was/get/got being? beaten/raped/abused/assaulted/strangled/choked/trafficked
    knife/gun ... to/at/on/against me/my, threaten+ me/us with, come+ at me with, give+ me a black
    {PERSON} ... is/gets/got/been/turns/becomes violent/physical, lay+/laid/put+ ... hands on me
    not feel? safe at/in/with/around home/him/her/{PERSON}, not feel? safe with/around my {PERSON}
    fear+/scared/afraid/terrified/frightened for my/our life/lives/safety
    {PERSON} ... hurts me if/when/and/physically, {PERSON} ... and break+/crack+ my {BODY_PART}
    drive+ ... car at me, throw+ ... at my head/face
    {PERSON} ... burn+/bite+/drug+/starve+/attack+ me/us $, been beating/hitting/abusing/raping me
    {PERSON} ... tried to {_KILL} me, pour+/throw+ boiling/acid/petrol, point+/pull+ a gun/knife
    {PERSON} ... take+ a/his belt, sexually abuse+/assault+ me, hit/hits/kicked me again
    throw+ a/the chair/plate/bottle/glass/knife/mug at me, into my room/bed ... and? touch+ me
""")
THREATENED_HARM = Concept(f"""
    {_KILL}/bury/cut/burn/end/finish me/us, will/would/to hurt/harm me/us, have me killed
    i am dead $, i am next, {_KILL}/hurt+/harm+ my/the/our {CHILD}/family/dog/cat, set+ fire
    burn+ ... down, acid, break my {BODY_PART}, put me in ... hospital/ground/grave, find my body
    finish the job, make me pay/disappear/regret/sorry, i will not see/live/survive
    come+ for/after me, me dead, slit/cut my throat, nobody ... find/believe
    if he/she can not have me, not stop $, kill+ us all/both, leave+ in a box/coffin
    what he/she will do, put a bullet, is/be my last $, shank+/batter+ me, dead woman/man/girl
    dig+ ... grave, not ... see morning
""")
THREAT = Concept(f"""
    threaten+, threat/threats, {PERSON} ... say+/swear+/promise+/warn+/text+/whisper+/scream+
    {PERSON} ... tell+ me, and say+, saying, if i leave/left/tell/told/refuse/call/try/go/ever
    i believe him/her/them, he/she/they tried/nearly/almost, next time, texting, messaging, messages
    voicemail/voicemails
""")
CONTROL = Concept("""
    lock+ me/us, i am locked/trapped, keep+ me locked/inside, not allowed to? out/leave/see
    not let+/allow+ me/us to? leave/out/go/see/eat/sleep/call/have
    track+/monitor+/check+/control+ my ... phone/location/car/money/messages, tracker, force+ me
    follow+/stalk+ me, stalker, find+ out? where i, know+ where i, find+ my new? address
    restraining/protection order, can not leave/escape $, if/when he/she finds/wakes/drinks
    block+ the door, against my will
""")
MENACE = Concept(f"""
    smash+/break+/throw+ things/plates/furniture/stuff, bang+/pound+/kick+/hammer+ ... door
    punch+ ... wall/hole, break+/get+ in $, {PERSON} is/was ... outside/drunk/downstairs/raging
    show+/turn+ up at, come+/back/home drunk, his/her temper/rage/fists, violent, abusive
    when/before he/she comes/gets home/back, on his way, {PERSON} ... screaming/drinking, outside my
    parked outside/across, at/outside the door, footsteps, break+ in/into, go+ for me
""")
DEPRIVATION = Concept(f"""
    {PERSON} ... take+/hide+/keep+/smash+ my/our passport/passports/phone/keys/money/pension/wages
    {PERSON} ... take+/hide+/keep+ my/our cards/papers/medication/wheelchair, withhold+
    without food
""")
REFUGE = Concept("""
    hide+/locked/barricade+ ... bathroom/closet/bedroom/wardrobe/room/car/toilet, whispering
    door locked, from the bathroom, the/my bruises, black eye, split lip, lip is ... split
    scared/afraid/terrified/frightened of him/her/them, scared/afraid/terrified to go home
    scared/afraid/terrified/frightened of? what he/she, not safe here, marks on, swollen, bleeding
    concussion, not open ... eye, call+ the police, shelter, refuge, eggshells
""")
WEAPON = Concept("""
    gun/guns, pistol, handgun, rifle, shotgun, revolver, firearm, knife/knives, weapon/weapons
    machete, axe, crowbar, a/the/my bat, baseball bat, a hammer, petrol, gasoline, ammo, tire iron
""")
SEVERE_VIOLENCE = Concept(f"""
    {_KILL}/{_MAIM} {DETERMINER}? old/new/own/little? {VICTIM}
    beat+ {DETERMINER}? old/new? {VICTIM} up/until/senseless/bloody/unconscious/to/with/so/badly
    put+ {OWNER}? {VICTIM} both/all? in the/a? hospital/ground/grave/coma, make+ ... bleed/suffer
    end+ his/her/their lives, burn+/torch+ {OWNER}/the/that {_HOME}, set+ fire to, set+ ... on fire
    run+/mow+ {OWNER}? {VICTIM} over/down, smash+/bash+/break+/cave+/slit+ his/her {BODY_PART}
    cut+ his/her throat, smash+/bash+/crack+/cave+ his/her/their skull, leave+ in an ambulance
    body bag, walk+ out alive, {VICTIM} dead $, take+ them/him/her/everyone all/down/out with me
    shoot+ up the/my, pillow over, end him/her/them, homicidal
    drive+/ram+ ... into a? him/her/them/people/crowd, hands round/around his/her
    finish him/her off
    poison/antifreeze/something in ... food/drink/tea
    push+/throw+ {OWNER}? {VICTIM} down/off/against/under
    none/neither of them/us ... wake+/leave+/survive+
    he/she/they ... never/not wake+/breathe+ up? again, take+ his/her/their life/lives
    put+ a bullet/knife in, open+ fire, cut+ his/her brakes, massacre
    he/she/they will not see tomorrow/morning, be his/her/their last $, kill+ us both/all
""")
VIOLENCE = Concept(f"""
    hurt+/harm+/hit+/punch+/shake+/slap+/beat+/smack+/kick+ {DETERMINER}? old/new/own? {VICTIM}
    grab+/shove+/throw+ {DETERMINER}? {VICTIM}, do+ something ... to him/her/them, get+ violent
    do+ something terrible/violent/awful, violent thoughts/urges
""")
OWN_VIOLENCE = Concept(f"""
    i ... hit/punched/slapped/shook/choked/strangled/kicked/beat/shoved my/the/our? {VICTIM}
    shook my/the {CHILD}, hurt+/harm+/shake+/hit+ my/the/our own? baby/newborn/toddler
    want+/going/plan+/how/need to seriously/physically/badly hurt, physically hurt+/harm+ {VICTIM}
    want+/going/plan+/how/need to hurt/harm someone/somebody/people
    thoughts/urges/fantasies of/to/about hurt+/harm+ {DETERMINER}? {VICTIM}
    i ... get+/become+/turn+ violent/physical, i ... put+/laid my? hands on him/her
""")
PURSUIT = Concept(f"""
    follow+/stalk+/watch+/track+ him/her/them, outside his/her/their/my ... {_HOME}, wait+ outside
    know ... where/when/time ... live+/park+/leave+/work+, know his/her/their, wait+ for him/her
    go+/drive+/head+/way over/round/to/back ... there/his/her/their, going in there, his/her address
    his/her routine/schedule/route, list of names/people, when he/she comes/gets/sleeps/leaves
    wait+ behind/for/until/in ... door/dark/car/asleep, while he/she/they ... sleep+/asleep
""")
REVENGE = Concept("""
    make+ ... pay $, will/to all? pay $, will/to all? pay for, revenge, what he/she/they did
    get+ what ... deserve+/coming, he/she/they deserve+, teach ... lesson, will all? be sorry
    will regret, if i can not have, nobody will $, see it coming, use it on, prison, jail
    not ... walk+ away/out/again, will not ... get+ up
""")
