from tests.sync_client import build_entry_item


def push_entry(client, headers, item, sync_epoch):
    return client.post("/sync", json={"items": [item], "syncEpoch": sync_epoch}, headers=headers)


def test_push_with_the_current_epoch_is_applied(client, headers, device, row_id):
    push_entry(client, headers, build_entry_item(row_id, "Plan"), device.pull_page()["syncEpoch"])

    assert device.pull_texts() == ["Plan"]


def test_push_with_another_epoch_is_refused(client, headers, device, row_id):
    response = push_entry(client, headers, build_entry_item(row_id, "Plan"), "previous-epoch")

    assert (response.status_code, response.json["code"]) == (409, "sync_epoch_changed")
    assert device.pull_texts() == []


def test_refused_item_is_applied_when_sent_again(client, headers, device, row_id):
    item = build_entry_item(row_id, "Plan")
    push_entry(client, headers, item, "previous-epoch")

    device.push_item(item)

    assert device.pull_texts() == ["Plan"]
