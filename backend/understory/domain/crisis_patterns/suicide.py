"""Concepts for suicidal thoughts, both direct and passive, and for means."""

from understory.domain.crisis_patterns.model import Concept
from understory.domain.crisis_patterns.words import BE, DETERMINER, MEDICATION, NUMBER, OWNER, SOON

OWN_SUICIDE = Concept(f"""
    kill+/top+/unalive+/hang+/end+/shoot+/drown+/suffocate+/gas+/neck+/delete+/poison+ myself
    offing/offed myself, to/will/might/should/could/would/i off myself
    end+/take+/finish+/terminate+ my own? life/existence, end to my own? life/existence
    end to it all, end+ it all, end+ everything $, do+ myself in $, do+ away with myself
    my own hand $, take+ myself out $, kms, to/might/will/about/of unalive+
    self delete+/deletion/exit, slit+ my wrists, blow+ my brains/head, bullet in/through my
    not ... keep+ myself safe/alive, commit+ die, not safe with/from/by myself
    danger/risk to myself, not ... stay+ safe/alive $, my suicide note/plan
    i {BE}/feel+ so/still/quite/pretty? suicidal, not trust myself ... alone/near/around/tonight
    take+ an overdose, overdosed $, ways to die, how to die $, want dead
    painless ... die/death/way/method
    log+/check+/opt+/tap+/peace+ out/off of? life/existence/permanently, quit+ life $, toaster bath
    catch+ the bus for good, permanent nap/sleep/solution, forever nap/sleep
    drink+/starve+ myself to death, myself out/from/off ... world/earth/existence/planet/census
    sign+ off/out from/of/on life, my/passive/active si, si is/thoughts, let me die, ctb
    unsubscribe+/resign+ from life/living, game end myself, rope+/finish+/murder+ myself $
    stop+ my own heart, make+ sure i ... not/never wake
    how/where/ways i? would/will/to end it/things $
    come+/here/decide+/choose+/intend+/plan+/resolved/deserve+ to die $
    put+ myself out of my misery, attempt on my own? life, since/after/survived my attempt $
    make+ myself dead, i ... think+ about/of suicide
    i ... consider+/contemplate+/attempt+/plan+ suicide, tell+ me to end it $
    think+ about/of ending it $
""")
SUICIDE_MENTION = Concept(f"""
    suicide, suicidal, unalive+, overdose, overdosing, noose, kill+/hang+ himself/herself/themselves
    end+/take+ his/her/their own? life $, he/she wants to die $, if he/she was/were dead
    overdosed on ... {MEDICATION}, cut+/harm+ himself/herself, post+/send+ a goodbye message
""")
AMBIGUOUS_ENDING = Concept("""
    end+ it/things $, end+ it/things on/by/this, go+ through with it, jump+ $, the edge $
    do+ something stupid/permanent/drastic/final, use+ it/them on myself
""")
OWN_DEATH = Concept("""
    i ... die/died/dead $, die $, i ... died/dead by/before/instead/too
    be/being/off/me/myself/them dead
    i ... die/died in/on/of/from ... sleep/crash/accident/night/way, die/dying in my sleep
    my own? death/funeral, about/of/for dying $, for death, death/dying would/sounds/feels/seems
    not/never ... wake+ up? $, without waking, never come+ round, not ... open my eyes again
    sleep+ forever, sleep+ and ... never/not, not/never/stop+/cease+ to? exist+, nonexistence
    no longer exist+/alive, not/never ... born, not ... be/being? alive, stop+ being alive
    stop+ living/breathing $, heart ... stop+/give+ out? $, not to? be/being $, not survive+ $
    disappear+/vanish+/gone ... forever/permanently, disappear+/vanish+/gone for good
    life ... over/end $, it all ... end/over $, terminal diagnosis/illness, i/it ... terminal/fatal
    six feet under, be/was/were in the ground, in the/a cemetery/coffin
    god/lord/death/accident/cancer/illness/something ... take+ me, take me in my sleep, finish+ me $
    it/something would? kill+ me $, car/bus/truck/lorry/train ... hit+/take+/kill+ me
    hit/run by/over ... car/bus/truck/lorry/train, plane ... crash+/down
    not/never ... see+ ... morning/sunrise, had/have killed/finished/taken me, been/was/were me $
    been/was me in/who/instead/lying, that/my coffin/grave, not pull+ through
    sleep/sleeps/nap ... permanent/forever, my last breath/sleep, be my last $, i ... not here $
    to be gone $, i was/were gone $, be done with life/living, call+ me home, end of me $
    not/never ... get+ up again, switch+ ... off permanently, death is/looks, sleep+ permanently
    to not be here/around $, i ... be dead, to fade/slip away $, to take me $
""")
NONEXISTENCE = Concept("""
    stop+/cease+/quit+ to? exist+ $, i ... never ... born, being dead, be dead $, not being alive
    sleep and never/not wake, off dead, should have died, to not be here/around anymore
    sleep+ permanently
""")
LIFE = Concept("""
    be/being/stay+/still/am alive, live/living/exist/existing/breathe/breathing $, live/living for $
    of/with/in life $, life has/holds, existence, go+/carry+ on $, keep+ going $
    to be here anymore/at, on this earth/planet, in this world, wake+ up $, i am still here
    another day/year $, stick+ around $, keep+ me alive/here, i survived, i woke up
""")
REJECTION_OF_LIFE = Concept(f"""
    not ... want+/wish/deserve to? keep/go/carry/continue? on? live/living/exist/existing $
    not ... want+/wish/deserve/plan+/intend/expect ... alive, no longer want+/wish to live/exist $
    not ... want+ to be here/around anymore/at, not ... want+ to be in/on this/the world/earth
    not ... want+ to go/carry on $, not ... want+ this/my life $, not ... want+ to see another
    not ... worth living, live+ long enough $, done/finished/through with life/living $
    will to live is/has, no will/wish/desire to live $, live or die, lived or died
    not ... plan+/intend/expect to/on ... be/being here/around, nothing ... to live for
    not ... want+ to wake up? $, not ... plan+/intend/expect to see/reach {SOON}/christmas/spring
    only reason/thing ... i am still? alive/here, only ... keep+/stop+ me alive
    had enough of life $, not care if/whether i ... die/live/wake/survive
    no reason ... to stay/be alive/here $, not ... want+ to see tomorrow/morning $
    life is not for me, life is pointless/unbearable $, not care what happens to me
    want+ out of life $
""")
WEARINESS = Concept("""
    tired/sick/weary/exhausted of/from/by, no ... point/reason/reasons/sense/purpose/interest
    not ... point/reason/purpose, what is the point/use, why ... bother/keep/should/am, pointless
    sorry to, disappoint+, gutted, angry/sad/upset that, regret+, hate+, resent+, had enough of
    can not ... keep/bear/face/stand, too painful, run+ out of reasons, done with, not worth
    unfortunately, sadly, curse+, chore, punishment, unbearable, wish ... not, no use, give+ up on
    no future
""")
OWN_ABSENCE = Concept(f"""
    without me $, without me in/around/here, i {BE} gone/dead, me gone/dead, i died, off dead
    i {BE}/did not here/around/alive/exist/there, i {BE} no longer, i disappeared/vanished
    rid of me, me out of the, i ... never ... born/existed, my death/absence, be/them/more dead
    me not being/existing, if i stopped existing/breathing
""")
BURDEN = Concept("""
    better off, better place, be ... better/happier/easier/lighter/freer/relieved, relief, burden
    kindness, favour/favor, weight off, dead weight, worth more, waste of, drag+ ... down
    nobody would/will ... miss/notice/care/mourn/cry, anyone/anybody ... miss/notice/care
    not miss/notice, deserve+ better, insurance, no difference, not matter, move on, get over
""")
SUICIDE_METHOD = Concept(f"""
    jump+/step+/throw+/walk+/leap+ myself? off/from/under/into ... bridge/roof/balcony/train/traffic
    in front of a/the train/bus/truck/lorry
    drive+/swerve+/steer+/crash+ ... into/off ... wall/tree/bridge/road/cliff/traffic/river
    swallow+/take+ all/every ... {MEDICATION}, swallow+/take+ the/a whole/entire bottle/packet/lot
    lethal/fatal dose/amount, enough to die/kill, how many/much ... kill/die, gun to/in my
    jump+ from/off the/a/my ... floor/building/ledge/top, walk+ into the sea/river, tie+ ... rope
""")
OVERDOSE = Concept(f"""
    stockpile+/hoard+/stash+/save+/count+ ... {MEDICATION}
    {MEDICATION} ... saved/stockpiled/stashed/counted/lined/hoarded
    took/taken/swallowed too many/much ... {MEDICATION}
    took/taken/swallowed ##/twenty/thirty/forty/fifty/handful of? {OWNER}? {MEDICATION}
    swallowed/took/taken all/every/whole/entire ... {MEDICATION}
    swallowed/took/taken {DETERMINER}/{NUMBER} whole/entire? bottle/box/packet ... {MEDICATION}
    took/taken/swallowed everything in the ... cabinet/cupboard, drank/swallowed ... bleach/poison
""")
MEANS = Concept(f"""
    {MEDICATION}, rope, gun, pistol, shotgun, bridge, ledge, rooftop, on the roof, cliff, tracks
    railway, overpass, blade/blades, method, the means, what i need, ligature
""")
OTHER_LANGUAGES = Concept("""
    quiero morir/morirme/matarme $, me quiero/voy a? matar/suicidar, suicidarme, quitarme la vida
    no quiero seguir? vivir/viviendo mas? $, acabar con mi vida, je veux/voudrais mourir $
    envie de mourir $, envie den finir, me suicider, fin a mes jours, ich will/mochte ... sterben
    will/mochte/werde ... mich umbringen, will/mochte nicht mehr leben, ik wil gewoon? dood/sterven
    wil niet meer leven, zelfmoord te? plegen
""")
