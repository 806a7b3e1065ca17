"""Import of accounts and templates from CSV and XLSX files."""
