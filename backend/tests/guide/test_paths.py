from datetime import date

from tests.factories import create_report, create_user
from tests.guide.support import Member
from understory.content.library import load_tasks
from understory.domain.enums import Root
from understory.models import Path


def start_path(member, report):
    return member.post_json("/paths", reportId=report.id)


def list_titles(response):
    return [row["fields"]["title"] for row in response.json["rows"][1:]]


def test_subscriber_gets_the_30_tasks_of_the_focus_root(subscriber):
    report = create_report(subscriber.user, focus_root=Root.CONNECTION)

    response = start_path(subscriber, report)

    assert list_titles(response) == [task.title for task in load_tasks(Root.CONNECTION)]


def test_free_member_gets_no_text_after_day_3(member):
    titles = list_titles(start_path(member, create_report(member.user)))

    assert all(titles[:3])
    assert titles[3:] == [None] * 27


def test_path_starts_on_the_local_date(app):
    member = Member(app, create_user(timezone="Pacific/Auckland"))

    start_path(member, create_report(member.user))

    assert member.get_only_row(Path).start_date == date(2027, 1, 14)


def test_repeat_returns_the_same_rows(member, clock):
    report = create_report(member.user)
    first_response = start_path(member, report)
    clock.advance_time(days=1)

    assert start_path(member, report).json == first_response.json


def test_earlier_report_is_outdated(member):
    earlier_report = create_report(member.user)
    create_report(member.user)

    assert start_path(member, earlier_report).json["code"] == "report_outdated"


def test_report_of_another_member_is_not_found(member):
    assert start_path(member, create_report(create_user())).status_code == 404
