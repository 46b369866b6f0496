"""Seeded test accounts."""
