from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# While Redis is down, each process counts in its own memory.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, headers_enabled=True)
