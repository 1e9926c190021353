"""The course's items and the audio files that say them."""

import functools
import hashlib
import json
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


def words() -> list[Item]:
    """In an order that is fixed but owes nothing to their sound or topic."""
    records = sorted(_catalogue()["words"], key=lambda word: hashlib.sha256(word["id"].encode()).hexdigest())
    return _items(records, "hebrew")


def syllables() -> list[Item]:
    """One for each distinct sound."""
    return list({item.ipa: item for item in _items(_catalogue()["syllables"], "text")}.values())


def decode(path: Path, sample_rate: int = SAMPLE_RATE) -> np.ndarray:
    command = ["ffmpeg", "-v", "error", "-i", str(path), "-ac", "1", "-ar", str(sample_rate), "-f", "f32le", "-"]
    return np.frombuffer(subprocess.check_output(command), np.float32)
