"""Schemas of the synced rows, one module per domain."""
