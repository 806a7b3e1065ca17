"""Text rules that the phone applies in the same way."""

import re

# The set that JavaScript's String.prototype.trim removes. Python's default set differs.
TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


def trim_text(text: str) -> str:
    return text.strip(TRIMMED_CHARACTERS)


def is_storable_text(text: str) -> bool:
    return UNSTORABLE_CHARACTER_PATTERN.search(text) is None


def normalize_host_name(host_name: str) -> str:
    """Return `host_name` in lower case, without its port or a trailing dot."""
    return re.sub(r"\.?(:\d+)?$", "", trim_text(host_name).lower())
