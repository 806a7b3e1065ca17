"""Changes to work orders, from phones and from the console."""
