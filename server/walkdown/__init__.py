"""The Walkdown site: sync API, web console and completion notices."""
