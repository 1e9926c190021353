"""Has a candidate voice say a list of items."""

import json
import re
import subprocess
from dataclasses import replace
from pathlib import Path

from course import ROOT, Item

ESPEAK_SYMBOLS = str.maketrans({"χ": "X", "ʁ": 'Q"', "ʔ": "?", "ʃ": "S", "ɡ": "g", "ʒ": "Z", "ʤ": "dZ", "ʧ": "tS", "ˈ": "'"})


def _say_with_espeak(item: Item) -> None:
    stress_on_vowel = re.sub("ˈ([^aeiou]*)", r"\1ˈ", item.ipa)
    phonemes = f"[[{stress_on_vowel.translate(ESPEAK_SYMBOLS)}]]"
    subprocess.run(["espeak-ng", "-v", "he", "-w", str(item.path), phonemes], check=True)


def say(items: list[Item], folder: Path, voice: str) -> list[Item]:
    """`voice` is "joined", "whole" for the model's own words, "espeak", or another Kokoro voice."""
    spoken = [replace(item, path=folder / f"{item.ipa.encode().hex()}.wav") for item in items]
    if voice == "espeak":
        for item in spoken:
            _say_with_espeak(item)
    elif spoken:
        request = json.dumps({str(item.path): item.ipa for item in spoken}).encode()
        command = ["npm", "run", "-s", "say", "--", "--voice", voice]
        subprocess.run(command, cwd=ROOT / "scripts" / "voice", input=request, check=True)
    return spoken
