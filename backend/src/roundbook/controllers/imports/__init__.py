"""Import and export of equipment and parts as spreadsheets."""
