"""Reads and writes CSV and XLSX files; knows no table of the product."""
