"""The price list as a CSV file."""
