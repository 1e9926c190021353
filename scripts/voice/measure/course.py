"""The course's items and the audio files that say them."""

import functools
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
    # Only a card has a file of its own.
    path: Path | None = None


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


def story_words() -> list[Item]:
    """The forms that only stories and pages have, once each."""
    records = _catalogue()["words"] + [word for line in _catalogue()["lines"] for word in line["words"]]
    records += [example for rule in _catalogue()["rules"] for example in rule["examples"]]
    known = {record["ipa"] for record in records}
    forms = {form["ipa"]: form["hebrew"] for form in _catalogue()["glossary"]}
    return [Item(hebrew, ipa) for ipa, hebrew in forms.items() if ipa not in known]


def words_in(text_file: Path) -> list[Item]:
    """The words of a pointed text as the app reads them, once each."""
    readings = subprocess.check_output(["npm", "run", "-s", "read:json"], cwd=ROOT, input=text_file.read_bytes())
    return list({word["ipa"]: Item(word["hebrew"], word["ipa"]) for word in json.loads(readings) if word["ipa"]}.values())


@functools.cache
def clips() -> dict[str, str]:
    """What each card's file says."""
    manifest = json.loads((AUDIO_FOLDER / "clips.json").read_text(encoding="utf-8"))
    return {file: entry["ipa"] for file, entry in manifest.items()}


def syllables() -> list[Item]:
    """One for each distinct sound."""
    return list({item.ipa: item for item in _items(_catalogue()["syllables"], "text")}.values())


@functools.cache
def decode(path: Path, sample_rate: int = SAMPLE_RATE) -> np.ndarray:
    command = ["ffmpeg", "-v", "error", "-i", str(path), "-ac", "1", "-ar", str(sample_rate), "-f", "f32le", "-"]
    return np.frombuffer(subprocess.check_output(command), np.float32)
