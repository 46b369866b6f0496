from datetime import date

import pytest

from tests.factories import create_path, create_user, generate_id
from tests.guide.support import CRISIS_TEXT, OUTAGE, PERSONAS, Member, build_answers
from understory.content.library import load_questions
from understory.models import Answer, Assessment, Report

INVENTED_QUOTE = {"workingQuote": "words that the member never wrote"}


@pytest.mark.parametrize("persona", PERSONAS, ids=lambda persona: persona["id"])
def test_persona_gets_its_expected_focus_root(member, run_jobs, persona):
    member.submit_assessment(build_answers(persona))
    run_jobs()

    assert member.get_only_row(Report).focus_root == persona["expected_focus_root"]


@pytest.mark.parametrize("persona", PERSONAS, ids=lambda persona: persona["id"])
@pytest.mark.parametrize("field", ["workingQuote", "avoidingQuote", "keyGapQuote"])
def test_report_quotes_the_named_answer(member, run_jobs, persona, field):
    member.submit_assessment(build_answers(persona))
    run_jobs()

    quote = member.pull_fields("report")[0][field]
    answer_texts = {answer.question_id: answer.text for answer in member.list_rows(Answer)}
    assert quote["text"] in answer_texts[quote["questionId"]]


def test_three_personas_get_three_different_reports(member, run_jobs):
    member.submit_assessment(build_answers(PERSONAS[0]))
    member.submit_assessment(build_answers(PERSONAS[1]))
    member.submit_assessment(build_answers(PERSONAS[2]))
    run_jobs()

    assert len({report.key_gap for report in member.list_rows(Report)}) == 3


def test_prompt_holds_the_answers_in_question_order(member, run_jobs, language_model):
    member.submit_assessment(build_answers()[::-1])
    run_jobs()

    answers = language_model.last_data.answers
    assert [answer.question_id for answer in answers] == list(load_questions())


def test_prompt_holds_the_rubric(member, run_jobs, language_model):
    member.submit_assessment()
    run_jobs()

    assert "Insight without action is at most 2" in language_model.requests[0].system_prompt


def test_server_chooses_the_lowest_root_over_the_key_gap_root(member, run_jobs, language_model):
    language_model.script = [{"keyGapRoot": "purpose", "purposeLevel": 2, "bodyEnergyLevel": 1}]

    member.submit_assessment()
    run_jobs()

    assert member.get_only_row(Report).focus_root == "body_energy"


def test_invented_quote_is_retried(member, run_jobs, language_model):
    language_model.script = [INVENTED_QUOTE]

    member.submit_assessment()
    run_jobs()

    assert len(language_model.requests) == 2
    assert member.get_only_row(Report).working_quote is not None


def test_quote_invented_on_every_attempt_is_dropped(member, run_jobs, language_model):
    language_model.script = [INVENTED_QUOTE] * 3

    member.submit_assessment()
    run_jobs()

    assert member.get_only_row(Report).working_quote is None


def test_level_out_of_range_fails_the_assessment(member, run_jobs, language_model):
    language_model.script = [{"purposeLevel": 6}] * 3

    member.submit_assessment()
    run_jobs()

    assert member.get_only_row(Assessment).status == "failed"
    assert member.list_rows(Report) == []


def test_retry_after_a_failure_yields_one_report(member, run_jobs, language_model):
    language_model.script = [*OUTAGE]
    assessment_id = generate_id()
    member.submit_assessment(assessment_id=assessment_id)
    run_jobs()

    member.submit_assessment(assessment_id=assessment_id)
    run_jobs()

    assert member.get_only_row(Report).assessment_id == assessment_id
    assert len(member.list_rows(Answer)) == 18


def test_resubmission_during_a_45_second_job_yields_one_report(
    member, run_jobs, language_model, clock
):
    assessment_id = generate_id()

    def resubmit_later():
        clock.advance_time(seconds=45)
        member.submit_assessment(assessment_id=assessment_id)

    language_model.script = [resubmit_later]
    member.submit_assessment(assessment_id=assessment_id)
    run_jobs()

    assert len(member.list_rows(Report)) == len(language_model.requests) == 1


def test_repeat_after_success_returns_the_report(member, run_jobs, job_queue):
    assessment_id = generate_id()
    member.submit_assessment(assessment_id=assessment_id)
    run_jobs()

    response = member.submit_assessment(assessment_id=assessment_id)

    assert response.json["rows"][-1]["entity"] == "report"
    assert job_queue.jobs == []


@pytest.mark.parametrize(
    ("start_date", "expected_status"),
    [(date(2026, 12, 15), "replaced"), (date(2026, 12, 14), "completed")],
    ids=["day 30", "day 31"],
)
def test_new_report_ends_the_active_path(member, run_jobs, start_date, expected_status):
    path = create_path(member.user, start_date=start_date)

    member.submit_assessment()
    run_jobs()

    assert path.status == expected_status


def test_crisis_answer_flags_the_assessment_without_consent(app, job_queue):
    member = Member(app, create_user(ai_consent=False))

    response = member.submit_assessment(build_answers(purpose_2=CRISIS_TEXT))

    fields = response.json["rows"][0]["fields"]
    assert (fields["status"], fields["flaggedQuestionIds"]) == ("flagged", ["purpose_2"])
    assert job_queue.jobs == []


def test_model_flag_leaves_the_active_path_alone(member, run_jobs, language_model):
    path = create_path(member.user)
    language_model.script = ['{"safetyFlag": true}']

    member.submit_assessment()
    run_jobs()

    assert member.list_rows(Assessment)[-1].status == "flagged"
    assert path.status == "active"


def test_flagged_assessment_can_be_submitted_again(member, run_jobs):
    assessment_id = generate_id()
    member.submit_assessment(build_answers(purpose_2=CRISIS_TEXT), assessment_id)

    member.submit_assessment(assessment_id=assessment_id)
    run_jobs()

    assessment = member.get_only_row(Assessment)
    assert (assessment.status, assessment.safety_flag) == ("reported", False)


def test_answer_of_1499_letters_and_an_emoji_is_accepted(member):
    response = member.submit_assessment(build_answers(purpose_1="a" * 1499 + "🌱"))

    assert response.status_code == 202


@pytest.mark.parametrize(
    ("answers", "expected_field"),
    [
        (build_answers(self_direction_1="a" * 1501), "answers.0.text"),
        (build_answers(self_direction_1=f"  {'a' * 19}  "), "answers.0.text"),
        (build_answers()[1:], "answers"),
        ([*build_answers()[1:], build_answers()[1]], "answers"),
        ([*build_answers()[1:], {"questionId": "unknown_1", "text": "a" * 20}], "answers"),
    ],
    ids=["too long", "too short", "missing", "duplicate", "unknown question"],
)
def test_invalid_answers_are_refused(member, answers, expected_field):
    response = member.submit_assessment(answers)

    assert (response.status_code, response.json["fields"]) == (422, [expected_field])
