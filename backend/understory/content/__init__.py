"""Assessment questions, the task library and prompt templates."""
