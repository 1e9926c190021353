"""Has a candidate voice say a list of items."""

import json
import re
import subprocess
from dataclasses import replace
from pathlib import Path

from course import ROOT, Item

ESPEAK_SYMBOLS = str.maketrans({"χ": "X", "ʁ": 'Q"', "ʔ": "?", "ʃ": "S", "ɡ": "g", "ʒ": "Z", "ʤ": "dZ", "ʧ": "tS", "ˈ": "'"})


def _relocated(items: list[Item], folder: Path, suffix: str) -> list[Item]:
    return [replace(item, path=folder / f"{item.ipa.encode().hex()}{suffix}") for item in items]


def say_with_espeak(items: list[Item], folder: Path) -> list[Item]:
    spoken = _relocated(items, folder, ".wav")
    for item in spoken:
        stress_on_vowel = re.sub("ˈ([^aeiou]*)", r"\1ˈ", item.ipa)
        phonemes = f"[[{stress_on_vowel.translate(ESPEAK_SYMBOLS)}]]"
        subprocess.run(["espeak-ng", "-v", "he", "-w", str(item.path), phonemes], check=True)
    return spoken


def say_with_kokoro(items: list[Item], folder: Path, voice: str | None = None) -> list[Item]:
    """Runs the generator, in the course's voice unless another is named."""
    spoken = _relocated(items, folder, ".m4a")
    clips = {item.ipa: {"file": item.path.name, "ipa": item.ipa, "itemId": item.hebrew} for item in spoken}
    command = ["npm", "run", "-s", "say", "--", "--folder", str(folder), *(["--voice", voice] if voice else [])]
    request = json.dumps(list(clips.values())).encode()
    subprocess.run(command, cwd=ROOT / "scripts" / "voice", input=request, stdout=subprocess.DEVNULL, check=True)
    return spoken
