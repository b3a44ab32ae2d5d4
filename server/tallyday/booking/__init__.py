"""Online booking: the public page, self-service links and the owner's page settings."""
