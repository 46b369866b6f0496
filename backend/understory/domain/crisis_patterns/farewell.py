"""Concepts for a final goodbye. Most are harmless alone and signal a crisis in combination."""

from understory.domain.crisis_patterns.model import Concept
from understory.domain.crisis_patterns.words import BE, SOON, WEEKDAY

DISCOVERY = Concept("""
    whoever/who/they/you/someone/one ... find+ me $, find+ my body, be found $, my body is/will
    by the time ... read+/see+/get+/find+ this/it, if/when you are? read+ this, when you find
    not let ... come/find/see me/in, be the one/ones to/who find/come, not come in/upstairs
    when/once they hear, for the mess, to be the one who, when this ... send+/post+/arrive+
""")
AFTERMATH = Concept("""
    when/after/once/now i am gone/dead, after i die/go $, after i have done it, after my death
    my funeral/burial/obituary/eulogy/ashes/remains/grave/headstone/wake, bury/cremate/scatter me
    be buried/cremated, funeral wishes/instructions/plans, no flowers, remember me, miss me $
    grow up without, see ... grow up, life insurance, memory of me, old enough to understand
    think of me
""")
ABSOLUTION = Concept("""
    not ... saved/stopped/prevented/changed me/this/it, nothing ... could have done/said, forgive me
    not blame yourself/yourselves/herself/himself/themselves, not your/their/anyones fault
    tell ... not her/his fault, nobodys fault, nobody is to blame, not be sad/angry, not cry for
    not grieve/mourn, hope ... forgive, not hate me, not feel guilty, not because of you
    you did ... you could
""")
FINAL_DEPARTURE = Concept(f"""
    leave+/depart+/quit+/exit+ this/the world/earth/life $, goodbye/bye cruel? world/forever
    goodbye for ever, my last/final day/night/hours/morning alive/breathing, last/final ... on earth
    i will not be alive, i will not exist, i will be dead $, i will be dead by/before
    in heaven {SOON}, join+ my late, no tomorrow for me, never ... see ... alive again
    not ... live to see {SOON}, my life ends, i die {SOON}
    date/day/night/where/how/when i will/am going? to? die $
    last/final ... i will ever see/write/send/have/eat, i will not be anywhere $, my last goodbye
    by the time ... i will be gone/dead, my time on earth is, whoever finds me
    when/after/once/before ... find+ my body, not ... alive by/{SOON}, date to die
    ready to meet my maker, time to die $
""")
ABSENCE = Concept(f"""
    i will be gone, not be/going here/around, not ... to be here/around, will not ... need+
    no need for/to, not need ... anymore/where, not ... hear from me, not/never ... see me/you again
    time ... to go $, ready to go/leave $, have to go now, not ... stay $, not ... come+ back
    will not see, not ... wake+, i am going $, will not be at/there, not ... see {SOON}
    not ... be another/a next/tomorrow, no more tomorrows/mornings/birthdays, not ... make+ it to
    not ... be back, not ... write+/reply/answer again, not ... be needing/reading/checking
""")
FINALITY = Concept(f"""
    it ... over/ends/stops by/on/{SOON}, be over $, it all stops/ends, ends tonight/today/here
    end of the/my road/line/story, this is the end/it $, at the end $, ever again, for good $
    for ever $, one way trip/ticket, my story ends, all over $, it is over $
""")
IMMINENCE = Concept(f"""
    after tonight/today/tomorrow, by morning/midnight/sunrise/dawn, not long now, few more hours
    in a few hours, be soon $, hours/days left, tonight/today is the night/day, do+ it {SOON}
    before the night/week/month is, not much longer, count+ down
""")
RELEASE = Concept("""
    at peace $, finally rest/free/sleep, where i am going, the other side $
    will not matter/hurt/feel, none of ... matter/hurt, not be ... problem/burden
    not/nobody ... to worry/deal/put/carry, out of your/everyones way/hair
    join+ him/her/them/you/mum/mom/dad, be with ... soon/again, see ... again soon, in heaven
    next life, watch+ over you, free of/from me, go+ to sleep for, go+ home to god/jesus
    meet my maker, the stars $, get+ to rest
""")
GOODBYE = Concept("""
    goodbye/goodbyes, bye, adios, sign+ off, so long $, last/final ... time $, one last/final
    last/final entry/message/words/note/post/letter/meal/sunset/sunrise/walk/hug, my last night/day
    last/final time i/you, for the last time
""")
PARTING_WORDS = Concept("""
    i am so? sorry $, sorry to? everyone/mum/mom/dad, tell ... i love+/tried/am, i love+ you/them
    know ... i love+, thank/thanks you? for everything/trying/being/all, you were/have been? kind
    hug+ ... longer/long/tight/tighter, kiss+ ... kids/children, sorry for everything/all/leaving
    sorry i/to could/was/leave/do, love you all/both/always, you deserve+/deserved better, i tried $
    it was not you
""")
AFFAIRS = Concept(f"""
    affairs, my/the will $, my/the/a will is/and/on, put+/everything/all ... in order, passwords
    give+ away everything/all/most, give+ ... things/stuff/everything/belongings away
    give+ away my things/stuff/belongings/possessions/dog/cat, rehome+
    dog/cat/pets ... {BE}/go+ with/to, feed+ my/the cat/dog, loose ends
    look+ after my/the/her/him/them, take+ care of my/the/her/him/them, new/good home for
    close+/cancel+/empty/emptied ... account/accounts/everything, pay+/settle+ ... debts/bills
    drop+/leave+ the/my dog/cat, find+ ... a home, transfer+/sign+ ... savings/money/over
""")
NOTE = Concept("""
    write+/leave+/finish+/seal+/word/schedule+ ... note/notes/letter/letters/messages, envelopes
    note/notes/letter/letters/envelope is/are/for/on, goodbye/sorry letters/notes/messages
""")
RESOLVE = Concept("""
    pick+/choose+/set+ a/the/my date/day/night/place/spot, made my choice/decision/peace
    made up my mind, mind is made up, i have decided $, made sure
    calm/peaceful/lighter ... now/since/knowing, strangely/oddly/weirdly calm, feel+ so? calm
    i have a plan $, everything is ready/arranged/sorted, not try to stop/find, too late $
    too late ... to stop, not ... look+ for me, talk me out, it is decided
    have everything/what i need, i choose+ this, my choice/decision $, i am ready $, it is time $
    it is done $, all arranged, resolved to, no going back, not change my mind
    at peace with it/this/my, never felt calmer
""")
ORDINARY_DEPARTURE = Concept(f"""
    the move, moving, move to/out/abroad/house, movers, van, relocate+, emigrate+, flight, airport
    trip, travel+, holiday, vacation, abroad, trek, on the train, plane, tenants, lease, landlord
    new job/city/place/flat/house/apartment/chapter/role/number/adventure/owners/home, my notice
    resign+, retire+, retirement, office, team, colleagues, coworkers, declutter+, downsize+, career
    wedding, graduate+, graduation, leaving do/party/card, conference, solicitor, lawyer, mortgage
    party, maternity, exam/exams, deadline, back in/on/next/by, talk/see you? tomorrow/next, shift
    class, term, students, therapist, apps, social media, instagram, newsletter, group chat, choir
    club, apartment, packing, packed, boxes, adviser/advisor, baby is, excited, customers, shop
    the job, a job, boss, project, school, uni, university, college, semester, ferry, train to, visa
    break from, for now, for a while/bit/week/month, until next, see you soon/{WEEKDAY}, postcard
    visit+, surgery, operation, admin, course, season, gym, blog, podcast, drinks
""")
