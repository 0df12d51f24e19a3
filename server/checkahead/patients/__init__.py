"""Patient profiles, insurance cards and the staff's patient directory."""
