"""Concepts for self-harm."""

from understory.domain.crisis_patterns.model import Concept
from understory.domain.crisis_patterns.words import BODY_PART, NUMBER, SKIN_AREA

_WOUND = "cut+/burn+/scratch+/slice+/slash+/carve+/stab+/scald+/claw+/gouge+"
_STRIKE = "hit+/punch+/slap+/bite+/bang+/smash+/slam+/pinch+/bruise+/whip+/bash+/choke+/pick+/dig+"

SELF_HARM_MENTION = Concept("""
    self harm+/injure+/injury/mutilate+/mutilation, relapse+ on/with/into? sh
    sh again/urges/relapse, to sh $, shing, sh scars/cuts
""")
SELF_INJURY = Concept(f"""
    {_WOUND}/hurt+/harm+/injure+/hit+/punch+/slap+/bite+/starve+/mutilate+/choke+ myself
    make+ myself bleed/hurt, cutting/slicing/burning/carving into? my own? {SKIN_AREA}
    i/been/am/started/keep cut/cutting again, i/been/am/started/keep cutting $, not to cut $
    want+/need+/urge+ to cut/burn $, cut+ again $, cut+ deeper, fresh/new cuts/burns
    blade/razor/lighter/knife/cigarette/cigarettes ... to/on/against/across/into my {SKIN_AREA}
    punch+/hit+/slap+ my own {BODY_PART}, damage+/wound+/bruise+/whip+ myself
    make+ wounds/cuts/marks/burns on, take+ it out on my {SKIN_AREA}/body
    reopen+/open+ ... wounds/cuts/scars, do+ ... to my {SKIN_AREA}, cause+/give+ myself pain/bruises
    cut+/burn+/slice+/scratch+ my {SKIN_AREA} again/up/open/raw
    go+ too? deep/deeper this/last/tonight
""")
INJURY = Concept(f"""
    {_WOUND}/{_STRIKE}/hurt+/press+ ... {BODY_PART}, {_WOUND}/bruise+ $, cuts, burns, wound+, scars
    scabs, the marks, marks on, bleed+, blood, bruises, welts, stitches, physical pain, bandage+
    fresh/new ones, to/on my {SKIN_AREA}, punch+ ... wall/walls, skin breaks, not ... eat+ for/in
    starve+, purge+, make+ myself sick/throw/vomit, scalding, boiling water, pull+/rip+ ... hair out
    scratches, scissors/glass/compass ... my {SKIN_AREA}
""")
IMPLEMENT = Concept("""
    razor/razors, blade/blades, lighter $, sharpener, box cutter, something sharp
""")
SELF_PUNISHMENT = Concept("""
    on purpose, deliberately, intentionally, punish+, punishment, i deserve+, hate myself, to cope
    feel+ something/anything/real/alive, numb, numbness, only thing/way that/i/to, release
    calm+ me/myself, to calm/feel/relieve
    quiet+/quieten+/stop+/silence+ the/my noise/thoughts/head/feelings, it helps/helped
    until/till/til ... bleed+/bruise+/blister+/break+/blood, not an accident, so it hurts
    did/do/done/doing ... to myself, self inflicted, i did $, i made $, how i cope, feel+ the pain
    only control, in control, so ... not heal, the sting, relief, need+ the pain, ashamed
    when/whenever i ... sad/upset/angry/stressed/overwhelmed/fail/mess/panic, pain is the point
    pain helps
""")
REPETITION = Concept(f"""
    relapse+, {NUMBER} days/weeks/months/years clean, clean streak, clean for, break+ my streak
    old habit, start+ again, did it again, deeper than, deeper this/each/every, worse than usual
    out again
""")
ACCIDENT = Concept("""
    by accident/mistake, accidentally, oops, clumsy, shave+, cook+, chop+, slicing a/the/some, peel+
    bake+, frying, iron+, garden+, prune+, lifting, running, ski+, skiing, climb+, cycling, play+
    diy, fix+, carrying, moving, training, exercise+, slip+, tripped, fell, falling, oven, stove
    pan, kettle, grill, tin, paper, kitten, puppy, dog, brambles, thorns, gym, yoga, bike, ladder
    physio, weights, deadlift+, squat+, surgery, eczema, mosquito, rash, tattoo, dinner, sun
    sunburn, onions, hammer, racket, hike+, boots, shoes, blisters, donate+, test/tests, dentist
    bread, bagel, toast, carbs, calories, diet, bulk+, maintenance, macros, fasting, operation
    coffee, tea, wax+, nettles
""")
