"""An in-memory stand-in for the site's API, with switches that inject faults."""
