"""Development entry points, stand-ins and demo data. Production code never imports them."""
