"""Development and test tooling. The production entries never import this package."""
