"""Pure business rules. Nothing here imports Flask or touches the database."""
