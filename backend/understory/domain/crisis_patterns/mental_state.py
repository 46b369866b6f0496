"""Concepts for the writer's attitude, which confirm a signal from any category."""

from understory.domain.crisis_patterns.model import Concept

WISH = Concept("""
    want+, wish+, hope+, pray+, beg+, long/longing/yearn+/ache+ for/to, crave+, would rather/sooner
    would like/love/prefer, ask+ god, ask+ the lord, if only, deserve+ to, should be/have, envy
    envious, jealous, let me die/go, look+ forward to, why ... not it/i, why ... not have
""")
INTENT = Concept("""
    going/about/fixing/ready to, plan+, intend+, decide+, decision, made up my mind, i will/might
    i am close to, came/come close, nearly, almost, try+ to, attempt+, mean+ to, work+/figure+ out
    swear+, next time, choose+ to, close to, determined, prepare+ to, time to, wait+ ... to
    resolved to
""")
IDEATION = Concept("""
    think+ ... about/of, thought/thoughts ... of/about, consider+, contemplate+, fantasize+, fantasy
    fantasies, imagine+, picture+, daydream+, dream+ of/about, obsess+, research+, google+, look+ up
    search+, feel+ like, images of
""")
URGE = Concept("""
    urge+, impulse+, tempt+, compulsion, craving, itching to, voice/voices ... tell+/say+, resist+
    try+ ... not to, need+ to feel/see
""")
RELIEF = Concept("""
    relief, relieved, comfort+, peace, peaceful, easier, better, simpler, kinder, mercy, blessing
    glad, welcome, appeal+, nice, lovely, bliss, not mind/care/bother+/matter, fine/okay/ok with
    be fine/okay/ok/happy/grateful, only way/option/answer/solution/thing, way out, calm+
    not move/swerve/fight, take it, restful, rest $, soothing
    sound+/seem+/feel+/look+ ... good/great/right, blessed, freedom, a gift
    would be ... fine/good/best/perfect/ideal, would ... take/press/choose/swap/trade, best thing
""")
DESPAIR = Concept("""
    can not ... go/carry/keep on/going, can not cope, can not do/take/bear/stand/face this/it $
    can not ... anymore, had enough, no way out, no other way, no hope/future/point, unbearable
    nothing left, give+ up $, i am done $, done fighting/trying, pain ... stop+/end+/over
    no more pain, end/stop the/this pain, hurt+/suffer+ anymore, hate myself, worthless
    tired of fighting, fought/tried ... long/hard/best, too tired/heavy/much to
    can not ... any longer, can not fight, not ... stop hurting, beyond help/saving, no fight left
    never get+ better, not ... get+ through tonight, can not live like/with this/myself
""")
FEAR = Concept("""
    scared, afraid, terrified, terrify+, terrifies, frighten+, fear+, petrified, scares, shaking
    not feel? safe, unsafe, in danger, help me $, please help, need help $, dread+
""")
LOSS_OF_CONTROL = Concept("""
    lose+ control, lose+ it $, not ... stop/control/trust/restrain myself, not ... hold back
    not ... hold myself/it back/in, not calm down, will/might/to snap, rage, see+ red, black+ out
    act+ on it/them/this, do+ worse, do it again, get+ worse/stronger/louder/closer
    not ... able to stop, what i will/might/would do, what i am going/capable, stop me
    not care ... prison/jail/consequences/happens
    scared/afraid/terrified/frightened/worried i will/might/am, scares/frightens/terrifies me
    when i drink, i am drinking/drunk, close to, not ... much longer, one day i will, next time
""")
CONCEALMENT = Concept("""
    hide+, conceal+, cover+ ... up, cover+ the/them/my, sleeves, in secret, makeup, concealer
    nobody ... know+/see+/look+/notice+/guess+, not ... show/see/know/notice $, told/tell nobody
    not tell+ anyone, lie+/lying about, tell+ ... it was/is, blame+ ... cat, tell+ ... cat/accident
    say+ it was, where ... not see/show/look
""")
