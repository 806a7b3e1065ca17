"""The master data that a site's admins manage."""
