"""Sets Whisper the task of Say: to pick, among the four sounds of a square, the one that says a written word."""

import argparse
import hashlib
import json
import re
import tempfile
from collections import Counter
from collections.abc import Iterator
from pathlib import Path

import numpy as np

from course import ROOT, Item
from recogniser import QUICK_WINDOW_SECONDS, Recogniser
from voices import say

PLAIN_LETTERS = str.maketrans({"χ": "kh", "ʁ": "r", "ʔ": "'", "ʃ": "sh", "ɡ": "g", "j": "y", "ʒ": "zh", "ʤ": "j", "ʧ": "ch", "ˈ": ""})
TUNING_SQUARES = 120


def _squares_in(value: object) -> Iterator[tuple[Item, ...]]:
    if isinstance(value, dict) and "cells" in value:
        if len(value["cells"]) == 4 and all(value["cells"]):
            yield tuple(Item(cell["hebrew"], cell["ipa"]) for cell in value["cells"])
    elif isinstance(value, dict | list):
        for inner in value.values() if isinstance(value, dict) else value:
            yield from _squares_in(inner)


def squares() -> list[tuple[Item, ...]]:
    """Every square of the made-up list, in a fixed random order."""
    listed = json.loads((ROOT / "assets" / "content" / "made-up.json").read_text(encoding="utf-8"))
    return sorted(set(_squares_in(listed)), key=lambda square: hashlib.sha256(repr(square).encode()).digest())


def difference(first: str, second: str) -> str:
    """The sounds in which two options differ, such as "b/v"."""
    one, other = (Counter(re.findall("ts|[^ˈ ]", ipa)) for ipa in (first, second))
    return "/".join(sorted("".join(extra) or "-" for extra in (one - other, other - one)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("voice", nargs="?", default="joined")
    parser.add_argument("--squares", type=int, default=100)
    parser.add_argument("--tuning", action="store_true", help="use the squares that are set aside for tuning")
    parser.add_argument("--threads", type=int, default=1)
    options = parser.parse_args()

    chosen = (squares()[:TUNING_SQUARES] if options.tuning else squares()[TUNING_SQUARES:])[: options.squares]
    recogniser = Recogniser(QUICK_WINDOW_SECONDS, options.threads)
    misses: Counter[str] = Counter()
    with tempfile.TemporaryDirectory() as folder:
        spoken = iter(say([item for square in chosen for item in square], Path(folder), options.voice))
        for square in chosen:
            # Unpointed Hebrew can't show a from e, or b from v, so the words are written in Latin letters.
            texts = [("en", item.ipa.translate(PLAIN_LETTERS)) for item in square]
            by_sound = np.array([recogniser.likelihoods(next(spoken).path, texts) for _ in square])
            for item, pick in zip(square, by_sound.argmax(axis=0)):
                if square[pick].ipa != item.ipa:
                    misses[difference(item.ipa, square[pick].ipa)] += 1
                    print(f"  for {item.ipa}, picked {square[pick].ipa}", flush=True)
    print(f"{100 - 25 * misses.total() / len(chosen):.1f}% of {4 * len(chosen)} words were told from their three rivals")
    print("Misses:", ", ".join(f"{pair} {count}" for pair, count in misses.most_common()))


if __name__ == "__main__":
    main()
