"""Constants of the test component."""

DOMAIN = "companion_test"
