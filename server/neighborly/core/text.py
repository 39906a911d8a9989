import unicodedata

# Control characters, format characters (direction marks, joiners), combining marks and spaces.
INVISIBLE_CATEGORIES = frozenset({"Cc", "Cf", "Mn", "Zl", "Zp", "Zs"})
# Hangul fillers and the blank Braille pattern are letters and symbols that draw nothing.
BLANK_CHARACTERS = frozenset("\u115f\u1160\u2800\u3164\uffa0")


def clean_text(text: str) -> str:
    """Trim `text`. The result is empty if no character of it is visible."""
    if all(_is_invisible(character) for character in text):
        return ""
    return text.strip()


def split_words(text: str) -> list[str]:
    """Split at whitespace, dropping the direction marks that copied right-to-left text carries."""
    characters = [character for character in text if unicodedata.category(character) != "Cf"]
    return "".join(characters).split()


def isolate_direction(text: str) -> str:
    """Wrap `text` so that its direction does not affect the sentence that it is inserted into."""
    return f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def _is_invisible(character: str) -> bool:
    return character in BLANK_CHARACTERS or unicodedata.category(character) in INVISIBLE_CATEGORIES
