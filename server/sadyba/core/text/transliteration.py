"""Writes Ukrainian in Latin letters, for outside systems that accept only ASCII."""

LATIN_LETTERS = "a b v h g d e ie zh z y i i i k l m n o p r s t u f kh ts ch sh shch iu ia"
LOWERCASE_TABLE = dict(zip("абвгґдеєжзиіїйклмнопрстуфхцчшщюя", LATIN_LETTERS.split(), strict=True))
UPPERCASE_TABLE = {letter.upper(): latin.capitalize() for letter, latin in LOWERCASE_TABLE.items()}
TRANSLATION_TABLE = str.maketrans({**LOWERCASE_TABLE, **UPPERCASE_TABLE, "ь": "", "Ь": ""})


def transliterate_text(text: str) -> str:
    return text.translate(TRANSLATION_TABLE)
