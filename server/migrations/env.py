from importlib import import_module
from pathlib import Path

from alembic import context

import checkahead
from checkahead.database import Base, db

for models_path in Path(checkahead.__file__).parent.glob("*/models.py"):
    import_module(f"checkahead.{models_path.parent.name}.models")

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
