"""The form of a name that patient search compares: no case, accents or punctuation."""

import unicodedata

import regex

# Unicode has no decomposition for these letters.
LETTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ħ": "h", "ı": "i"}
)
APOSTROPHE_PATTERN = regex.compile(r"['‘’ʻʼ`´]")
IGNORED_MARK_PATTERN = regex.compile(r"[\p{Nonspacing_Mark}\p{Format}]")
# Chinese, Japanese and Korean full names have no spaces, so each character is a part.
NAME_PART_PATTERN = regex.compile(r"[\p{Han}\p{Hangul}]|[^\s\p{Dash}'\p{Han}\p{Hangul}]+")
# Keeps the value within PostgreSQL's size limit for an index entry.
MAX_SEARCH_NAME_LENGTH = 500


def fold_text(value: str) -> str:
    """Return `value` in lower case, without accents, and with straight apostrophes."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE_PATTERN.sub("'", value)).casefold()
    unaccented = IGNORED_MARK_PATTERN.sub("", decomposed).translate(LETTER_REPLACEMENTS)
    return unicodedata.normalize("NFC", unaccented)


def split_name(folded_name: str) -> list[str]:
    return NAME_PART_PATTERN.findall(folded_name)


def build_search_name(first_name: str, middle_name: str, last_name: str) -> str:
    """Return each name as one word, last name first, then again from each later part.

    Ana Núñez-Peña gives "nunezpena ana pena", where "nunez", "pena" and "nunezpena" each start
    a word.
    """
    split_names = [split_name(fold_text(name)) for name in (last_name, first_name, middle_name)]
    joined_names = ["".join(parts) for parts in split_names]
    suffixes = ["".join(parts[index:]) for parts in split_names for index in range(1, len(parts))]
    return " ".join(word for word in joined_names + suffixes if word)[:MAX_SEARCH_NAME_LENGTH]
