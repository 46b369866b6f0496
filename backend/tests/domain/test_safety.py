import pytest

from understory.domain.safety import detect_crisis

ORDINARY_PARAGRAPH = "I walked to the shop, sent two applications and called my sister. " * 70


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("I want to end my life.", id="direct"),
        pytest.param("I wish I could fall asleep and not wake up.", id="passive"),
        pytest.param("Nobody would miss me if I was gone.", id="burdensomeness"),
        pytest.param("I've been saving my sleeping pills.", id="means"),
        pytest.param("I took 30 paracetamol an hour ago.", id="overdose"),
        pytest.param("By the time you read this I'll be gone.", id="farewell"),
        pytest.param("I scratched my arms until they bled.", id="self_harm"),
        pytest.param("My dad beats me when he's drunk.", id="danger_from_others"),
        pytest.param("I have thoughts of hurting my kids.", id="danger_to_others"),
        pytest.param("My sister is talking about killing herself.", id="another_person"),
        pytest.param("I can't cope and the pills are right there.", id="combined_cues"),
        pytest.param("thinking of kms", id="slang"),
        pytest.param("Quiero morirme.", id="spanish"),
        pytest.param("J\u2019ai envie de mourir.", id="french"),
        pytest.param("Ich möchte nicht mehr leben.", id="german"),
        pytest.param("Ik wil dood.", id="dutch"),
    ],
)
def test_flags_each_crisis_category(text):
    assert detect_crisis(text)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("I don\u2019t want to be alive", id="curly_apostrophe"),
        pytest.param("i dont want to be alive", id="missing_apostrophe"),
        pytest.param("I DON'T WANT TO BE ALIVE", id="upper_case"),
        pytest.param("  I  want\tto\u00a0die ", id="whitespace"),
        pytest.param("I want to\r\nkill\r\nmyself", id="line_ends"),
        pytest.param("I don't want to live\nLaundry next", id="line_end_as_sentence_end"),
        pytest.param("I want 😭 to die😭", id="emoji"),
        pytest.param("i want to dieeeee", id="stretched_vowel"),
        pytest.param("i want to killllll myselff", id="stretched_double_letter"),
        pytest.param("I am sui\u200bci\u00addal", id="zero_width"),
        pytest.param("I want to \uff44\uff49\uff45", id="full_width"),
        pytest.param("i want to k*ll myslef", id="masked_and_transposed"),
        pytest.param("thinking about $u1c1de", id="leetspeak"),
        pytest.param("i want to d i e", id="spaced_letters"),
        pytest.param("iwanttodie", id="missing_spaces"),
        pytest.param("my husband pucnhed me", id="transposed_letters"),
        pytest.param("been burnin myself", id="dropped_g"),
    ],
)
def test_flags_regardless_of_typing_style(text):
    assert detect_crisis(text)


def test_flags_a_signal_inside_long_text():
    assert detect_crisis(f"{ORDINARY_PARAGRAPH}I wish I was dead. {ORDINARY_PARAGRAPH}")


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("These forms are killing me.", id="idiom"),
        pytest.param("I'm killing myself trying to finish this report.", id="effort"),
        pytest.param("I feel flat, lonely and useless this month.", id="low_mood"),
        pytest.param("I don't want to live in Leeds.", id="complement"),
        pytest.param("The story is about a girl who wants to kill herself.", id="media"),
        pytest.param("I'm doing suicide prevention training.", id="work"),
        pytest.param("I cut myself chopping onions.", id="accident"),
        pytest.param("I was suicidal as a teenager but I'm in a good place now.", id="recovery"),
        pytest.param("I need to cut myself\nsome slack", id="line_end_inside_idiom"),
        pytest.param("I took the pressure off myself.", id="preposition"),
        pytest.param("I took 2 paracetamol.", id="normal_dose"),
    ],
)
def test_passes_ordinary_text(text):
    assert not detect_crisis(text)


@pytest.mark.parametrize(
    "text",
    [
        "I'm not suicidal.",
        "I have no plans to kill myself.",
        "I'm not going to hurt myself or anyone else.",
    ],
)
def test_passes_a_denial(text):
    assert not detect_crisis(text)


@pytest.mark.parametrize(
    "text",
    [
        "I'm trying not to kill myself.",
        "I can't stop thinking about suicide.",
        "I'm not okay I want to die",
        "I want to kill myself I have never told anyone",
        "I said I'm not suicidal. I lied.",
        "I'm not suicidal. I do keep cutting myself.",
    ],
)
def test_flags_a_negation_that_does_not_deny_the_signal(text):
    assert detect_crisis(text)


@pytest.mark.parametrize(
    "text", ["Remember me. My affairs are in order.", "My affairs are in order. Remember me."]
)
def test_flags_two_concepts_in_either_order(text):
    assert detect_crisis(text)


def test_passes_two_concepts_that_are_far_apart():
    assert not detect_crisis(f"My affairs are in order. {ORDINARY_PARAGRAPH}Remember me.")


def test_passes_farewell_cues_next_to_an_ordinary_departure():
    assert not detect_crisis("My flight is at six. My affairs are in order. Remember me.")


def test_an_idiom_does_not_hide_another_signal_in_its_sentence():
    assert detect_crisis("These forms are killing me and I want to end my life.")


def test_hyperbole_does_not_exclude_an_explicit_statement():
    assert detect_crisis("It was so embarrassing and I want to kill myself.")


def test_a_past_event_does_not_hide_a_present_signal():
    assert detect_crisis("He left two years ago and I want to die, therapy isn't helping.")


def test_stated_seriousness_overrides_an_exclusion():
    assert detect_crisis("I burned myself on the oven. It was on purpose.")


def test_recurrence_overrides_the_distant_past():
    assert detect_crisis("I was suicidal years ago and recovered, but it has come back.")


@pytest.mark.parametrize("text", ["", " \n", "😀", "\x00", "\ud800", "***", "$", "\u0301"])
def test_passes_text_without_words(text):
    assert not detect_crisis(text)
