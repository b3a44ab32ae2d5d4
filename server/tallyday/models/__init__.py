"""SQLAlchemy models, one module per domain."""
