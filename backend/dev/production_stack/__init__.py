"""The production entry points on servers of their own, for fault tests and benchmarks."""
