from gevent import monkey

# Sockets and locks must be cooperative before any other module creates one.
monkey.patch_all()

from dev.server import main  # noqa: E402

main()
