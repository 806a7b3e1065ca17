"""Read-only queries behind the console's dashboard, lists, histories and exports."""
