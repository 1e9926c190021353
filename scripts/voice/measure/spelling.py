"""Character errors of a transcript against pointed Hebrew, forgiving spellings that sound alike."""

import re
import unicodedata
from dataclasses import dataclass

DAGESH, SIN_DOT, HIRIK = "\u05bc", "\u05c2", "\u05b4"
ROUND_VOWELS = "\u05b9\u05bb\u05b3"  # holam, kubutz, hataf kamatz
PLAIN_FORMS = str.maketrans("ךםןףץ", "כמנפצ")
SAME_SOUND = {"ט": "טת", "ת": "טת", "ק": "קכ", "ח": "חכ", "א": "אע", "ע": "אע", "ס": "סש"}


@dataclass(frozen=True)
class Slot:
    """One place in a word, and the letters that can spell it."""

    letters: str
    optional: bool = False


def _spellings(letter: str, marks: str, is_last: bool) -> str:
    if is_last and letter in "אהע":
        return "אהע"
    if letter == "כ":
        return "כק" if DAGESH in marks else "כח"
    if letter == "ב" and DAGESH not in marks:
        return "בו"
    if letter == "ו" and marks not in (DAGESH, "\u05b9"):
        return "בו"
    if letter == "ש" and SIN_DOT in marks:
        return "סש"
    return SAME_SOUND.get(letter, letter)


def slots_of(pointed: str) -> list[Slot]:
    slots: list[Slot] = []
    for word in unicodedata.normalize("NFD", pointed).translate(PLAIN_FORMS).split():
        clusters = re.findall("([א-ת])([^א-ת]*)", word)
        for index, (letter, marks) in enumerate(clusters):
            slots.append(Slot(_spellings(letter, marks, index == len(clusters) - 1)))
            # Unpointed text adds a vav or a yod where pointed text has only a mark.
            if letter != "ו" and any(mark in ROUND_VOWELS for mark in marks):
                slots.append(Slot("ו", optional=True))
            elif HIRIK in marks:
                slots.append(Slot("י", optional=True))
    return slots


def count_errors(pointed: str, transcript: str) -> tuple[int, int]:
    """Edit distance and word length. The distance is capped, so one runaway transcript can't swamp a set."""
    heard = re.sub("[^א-ת]", "", transcript).translate(PLAIN_FORMS)
    heard = re.sub(r"([וי])\1", r"\1", heard) if pointed != "וָו" else heard
    slots = slots_of(pointed)
    row = list(range(len(heard) + 1))
    for slot in slots:
        skip = 0 if slot.optional else 1
        next_row = [row[0] + skip]
        for index, letter in enumerate(heard):
            next_row.append(min(row[index] + (letter not in slot.letters), row[index + 1] + skip, next_row[-1] + 1))
        row = next_row
    length = sum(not slot.optional for slot in slots)
    return min(row[-1], length), length


def error_rate(pairs: list[tuple[str, str]]) -> float:
    """Percentage of wrong characters over (pointed text, transcript) pairs."""
    counts = [count_errors(pointed, transcript) for pointed, transcript in pairs]
    return 100 * sum(errors for errors, _ in counts) / sum(length for _, length in counts)
