import pytest

from dev.purchases import SandboxPurchaseVerifier
from tests.factories import create_subscriber
from tests.guide.support import Member


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"llm_retry_delay_seconds": 0})


@pytest.fixture
def purchase_verifier(clock):
    return SandboxPurchaseVerifier(clock)


@pytest.fixture
def member(app, user):
    return Member(app, user)


@pytest.fixture
def subscriber(app):
    return Member(app, create_subscriber())
