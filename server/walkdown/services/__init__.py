"""Business operations, shared by the API, the console, the tasks and the CLI."""
