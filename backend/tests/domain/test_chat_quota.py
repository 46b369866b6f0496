from datetime import date

from understory.domain.chat_quota import ChatQuota, refund_message, spend_message

TODAY = date(2027, 3, 10)
YESTERDAY = date(2027, 3, 9)


def test_fifth_message_is_counted():
    assert spend_message(ChatQuota(TODAY, 4), TODAY) == ChatQuota(TODAY, 5)


def test_sixth_message_is_refused():
    assert spend_message(ChatQuota(TODAY, 5), TODAY) is None


def test_count_resets_on_a_later_date():
    assert spend_message(ChatQuota(YESTERDAY, 5), TODAY) == ChatQuota(TODAY, 1)


def test_earlier_date_keeps_the_count_and_its_date():
    assert spend_message(ChatQuota(TODAY, 2), YESTERDAY) == ChatQuota(TODAY, 3)


def test_refund_of_an_earlier_date_leaves_the_count_unchanged():
    assert refund_message(ChatQuota(TODAY, 2), spent_on=YESTERDAY) == ChatQuota(TODAY, 2)
