"""Child processes for work that would hold an API worker's GIL or enlarge its heap."""
