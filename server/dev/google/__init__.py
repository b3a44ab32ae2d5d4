"""Stand-ins for Google's OAuth endpoints and People API."""
