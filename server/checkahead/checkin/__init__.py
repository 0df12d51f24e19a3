"""Pre check-in submissions and barcode scans."""
