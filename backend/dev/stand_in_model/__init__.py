"""A deterministic stand-in for a chat-completions server."""
