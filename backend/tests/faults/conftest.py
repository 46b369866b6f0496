"""Each test gets a production stack of its own; no shared server is contacted."""

import pytest

from dev.production_stack.stack import run_production_stack


@pytest.fixture
def stack():
    # A job's lease is the model timeout plus a margin, so a short timeout shortens recovery.
    with run_production_stack(LLM_TIMEOUT_SECONDS="5") as stack:
        yield stack


@pytest.fixture
def device(stack):
    return stack.sign_in()
