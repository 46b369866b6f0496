"""Data of the crisis screen: `model` defines the notation and `rules` combines the concepts."""
