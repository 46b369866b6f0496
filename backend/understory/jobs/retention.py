"""Periodic deletion of expired data."""

from celery import shared_task

from understory.services import account, export_files, sign_in


@shared_task(name="retention.purge_exports")
def purge_exports() -> None:
    export_files.purge_expired_exports()


@shared_task(name="retention.purge_sign_in_codes")
def purge_sign_in_codes() -> None:
    sign_in.purge_expired_codes()


@shared_task(name="retention.purge_deleted_account_tokens")
def purge_deleted_account_tokens() -> None:
    account.purge_expired_tokens()
