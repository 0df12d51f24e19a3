"""The PDF record of a visit."""
