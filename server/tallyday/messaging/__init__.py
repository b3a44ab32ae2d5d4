"""Automatic messages: reminders are queued in an outbox, sent, and their outcomes recorded."""
