from tests.factories import create_chat_message, create_user, generate_id
from understory.models import ContentReport


def report_message(member, message, request_id):
    return member.post_json(
        "/content-reports", id=request_id, entity="chatMessage", entityId=message.id, reason="other"
    )


def test_complaint_is_stored_once(member):
    message, request_id = create_chat_message(member.user), generate_id()

    report_message(member, message, request_id)
    response = report_message(member, message, request_id)

    assert response.status_code == 204
    assert [row.entity_id for row in member.list_rows(ContentReport, "id")] == [message.id]


def test_message_of_another_member_is_not_found(member):
    message = create_chat_message(create_user())

    assert report_message(member, message, generate_id()).status_code == 404
