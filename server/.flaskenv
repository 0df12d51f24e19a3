# Defaults of the `flask` command. The environment and the project's .env take precedence.
FLASK_APP=checkahead.entrypoints.cli
DATABASE_URL=postgresql://postgres:postgres@127.0.0.1:5432/checkahead
