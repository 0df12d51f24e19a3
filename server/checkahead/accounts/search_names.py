"""The form of a name that patient search compares: no case, accents or punctuation."""

import unicodedata

import regex

# Unicode has no decomposition for these letters.
LETTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ħ": "h", "ı": "i"}
)
APOSTROPHE_PATTERN = regex.compile(r"['‘’ʻʼ`´]")
IGNORED_MARK_PATTERN = regex.compile(r"[\p{Nonspacing_Mark}\p{Format}]")
NAME_SEPARATOR_PATTERN = regex.compile(r"[\s\p{Dash}']+")


def fold_text(value: str) -> str:
    """Return `value` in lower case, without accents, and with straight apostrophes."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE_PATTERN.sub("'", value)).casefold()
    unaccented = IGNORED_MARK_PATTERN.sub("", decomposed).translate(LETTER_REPLACEMENTS)
    return unicodedata.normalize("NFC", unaccented)


def build_search_name(first_name: str, middle_name: str, last_name: str) -> str:
    """Return each name as one word, last name first, followed by the names' later parts.

    Ana Núñez-Peña gives "nunezpena ana pena", where "nunez", "pena" and "nunezpena" each start
    a word.
    """
    split_names = [
        NAME_SEPARATOR_PATTERN.split(fold_text(name))
        for name in (last_name, first_name, middle_name)
    ]
    joined_names = ["".join(parts) for parts in split_names]
    later_parts = [part for parts in split_names for part in parts[1:]]
    return " ".join(word for word in joined_names + later_parts if word)
