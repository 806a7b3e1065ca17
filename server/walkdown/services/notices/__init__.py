"""Completion notices: creating, composing and delivering them."""
