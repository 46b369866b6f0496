"""Word classes that phrases share. Each is one slot in the notation of `model.Concept`."""

from collections.abc import Mapping

BE = "am/is/are/was/were/be/been/being"
OWNER = "my/his/her/their"
DETERMINER = "a/an/the/my/his/her/their/our/that/this/some"
NUMBER = "#/a/one/two/three/four/five/six/seven/eight/nine/ten/twelve/fifteen/twenty/thirty/few"
WEEKDAY = "monday/tuesday/wednesday/thursday/friday/saturday/sunday"
SOON = f"tonight/today/tomorrow/morning/midnight/weekend/soon/{WEEKDAY}"

CHILD = "baby/child/children/kid/kids/son/daughter/toddler/newborn/boy/boys/girl/girls/stepson"
ADULT = (
    "husband/wife/partner/boyfriend/girlfriend/ex/fiance/fiancee/spouse/father/mother/dad/mum/mom"
    "/stepdad/stepfather/stepmum/stepmom/stepmother/parents/brother/brothers/sister/uncle/aunt"
    "/cousin/nephew/grandson/roommate/flatmate/housemate/landlord/neighbour/neighbor/carer"
    "/caregiver/man/men/guy/bloke/woman/stalker/boss/manager/supervisor/employer/coworker"
    "/coworkers/colleague/colleagues/family/friend/gran/grandma/grandad/bastard"
    "/dude/fella/missus/guys/lad/lads/teacher/grandfather/grandmother/inlaws/pimp/dealer"
)
PERSON = f"he/she/they/someone/somebody/{ADULT}/{CHILD}"
VICTIM = f"him/her/them/someone/somebody/anyone/people/everyone/{ADULT}/{CHILD}"

SKIN_AREA = "arm/arms/forearm/forearms/wrist/wrists/thigh/thighs/leg/legs/skin/stomach/hip/hips"
BODY_PART = (
    f"{SKIN_AREA}/face/head/hand/hands/knuckles/body/neck/throat/rib/ribs/jaw/nose/hair/fingers"
    "/teeth/tooth/ankles/chest"
)
MEDICATION = (
    "pills/tablets/meds/medication/medications/painkillers/paracetamol/tylenol/ibuprofen/aspirin"
    "/insulin/antidepressants/sleepers/benzos/opioids/xanax/codeine/sertraline/diazepam/morphine"
    "/zopiclone/oxy/tramadol/prescription/prescriptions"
)

# Words that can follow a complete clause, and so satisfy the slot "$".
CLAUSE_BOUNDARY = (
    "i/and/but/so/or/because/if/when/since/before/after/until/unless/though/either/anymore/any"
    "/much/now/tonight/today/tomorrow/soon/again/already/yet/lately/sometimes/most/every/forever"
    "/at all/at this point/altogether/once/permanently/for good/for real/for ever/a lot/more/it"
    "/there is/nobody/nothing/everything/everyone/please/lol/lmao/is/was/feels/seems/sounds/would"
    "/than/then/instead/anyway/this week/this weekend/this time/all day/all week/all the time"
    "/these days/last night/next week/ever/too/no/not/like this/they/he/she/my/myself"
)

IRREGULAR_FORMS: Mapping[str, str] = {
    "beat": "beaten",
    "bite": "bit bitten",
    "bleed": "bled",
    "break": "broke broken",
    "bring": "brought",
    "burn": "burnt",
    "bury": "buries buried",
    "buy": "bought",
    "carry": "carries carried",
    "choose": "chose chosen",
    "come": "came",
    "commit": "committed committing",
    "control": "controlled controlling",
    "die": "dying",
    "dig": "dug",
    "do": "does did done",
    "draw": "drew drawn",
    "dream": "dreamt",
    "drink": "drank",
    "drive": "drove driven",
    "feel": "felt",
    "find": "found",
    "forgive": "forgave",
    "get": "got gotten",
    "give": "gave given",
    "go": "goes went gone",
    "hang": "hung",
    "hide": "hid hidden",
    "hold": "held",
    "keep": "kept",
    "leave": "left",
    "lose": "lost",
    "make": "made",
    "mean": "meant",
    "pay": "paid",
    "run": "ran",
    "say": "said",
    "see": "saw seen seeing",
    "sell": "sold",
    "send": "sent",
    "shake": "shook shaken",
    "shoot": "shot",
    "sit": "sat",
    "sleep": "slept",
    "stand": "stood",
    "strike": "struck",
    "swear": "swore sworn",
    "take": "took taken",
    "tell": "told",
    "think": "thought",
    "throw": "threw thrown",
    "try": "tries tried",
    "wake": "woke woken",
    "write": "wrote written",
}
