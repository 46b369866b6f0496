"""The life cycle that every model call shares: submit, claim, call, then store or fail."""
