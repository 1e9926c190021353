"""The course's items and the audio files that say them."""

import functools
import json
import re
import subprocess
from dataclasses import dataclass
from pathlib import Path

import numpy as np

ROOT = Path(__file__).resolve().parents[3]
AUDIO_FOLDER = ROOT / "assets" / "audio"
CACHE_FOLDER = Path.home() / ".cache" / "hebrew-reading-voice"
SAMPLE_RATE = 24_000
VOWELS = "aeiou"


@dataclass(frozen=True)
class Item:
    hebrew: str
    ipa: str
    path: Path


@functools.cache
def _catalogue() -> dict:
    return json.loads(subprocess.check_output(["npm", "run", "-s", "course:json"], cwd=ROOT))


def _items(records: list[dict], text_field: str) -> list[Item]:
    return [Item(record[text_field], record["ipa"], AUDIO_FOLDER / record["audioAsset"]) for record in records]


def letter_names() -> list[Item]:
    return _items(_catalogue()["letters"] + _catalogue()["finalForms"], "hebrewName")


def words() -> dict[str, Item]:
    """The vocabulary, by id."""
    records = _catalogue()["words"]
    return dict(zip((record["id"] for record in records), _items(records, "hebrew")))


def line_words() -> list[Item]:
    """The words of lines and of rules' examples, once each, less those that are in the vocabulary."""
    records = [word for line in _catalogue()["lines"] for word in line["words"]]
    records += [example for rule in _catalogue()["rules"] for example in rule["examples"]]
    known = {word.ipa for word in words().values()}
    return list({item.ipa: item for item in _items(records, "hebrew") if item.ipa not in known}.values())


def story_words() -> list[Item]:
    """The forms that only stories and pages have, once each."""
    known = {word.ipa for word in [*words().values(), *line_words()]}
    return list({item.ipa: item for item in _items(_catalogue()["glossary"], "hebrew") if item.ipa not in known}.values())


@functools.cache
def _manifest() -> dict[str, str]:
    manifest = json.loads((AUDIO_FOLDER / "clips.json").read_text(encoding="utf-8"))
    return {file: entry["ipa"] for file, entry in manifest.items()}


def clips() -> dict[str, str]:
    """What each file says, less the parts of syllables."""
    return {file: ipa for file, ipa in _manifest().items() if "-" not in ipa}


def part_clips() -> dict[str, str]:
    return {file: ipa for file, ipa in _manifest().items() if "-" in ipa}


def closed_syllables() -> dict[str, Path]:
    """Every clip of one syllable that ends in a consonant, by its sound."""
    shape = re.compile(f"[^{VOWELS}]*[{VOWELS}][^{VOWELS}]+")
    return {ipa: AUDIO_FOLDER / file for file, ipa in clips().items() if shape.fullmatch(ipa)}


def syllables() -> list[Item]:
    """One for each distinct sound."""
    return list({item.ipa: item for item in _items(_catalogue()["syllables"], "text")}.values())


@functools.cache
def decode(path: Path, sample_rate: int = SAMPLE_RATE) -> np.ndarray:
    command = ["ffmpeg", "-v", "error", "-i", str(path), "-ac", "1", "-ar", str(sample_rate), "-f", "f32le", "-"]
    return np.frombuffer(subprocess.check_output(command), np.float32)
