"""Whether the parts of syllables are what they should be: short open syllables, and consonants with no vowel."""

import re
from collections.abc import Callable

import numpy as np
from scipy import signal

from course import AUDIO_FOLDER, SAMPLE_RATE, VOWELS, decode, part_clips
from levels import BLOCK_SECONDS, band, block_levels, clip_level, speech_span
from syllable_contrasts import check_vowels, formants

# The level of a whole clip, and so of its vowel.
VOWEL_DB = -16
MIN_CONSONANT_DB = -18
MAX_JOIN_MS = 60
# A vowel is this strong around its formants, for at least twice this long.
VOWEL_LIKE_DB = -10
MAX_VOWEL_LIKE_MS = 40


def _band_db(samples: np.ndarray, low_hertz: float, high_hertz: float) -> float:
    return clip_level(band(samples, low_hertz, high_hertz)) - VOWEL_DB


def voicing_db(samples: np.ndarray) -> float:
    return _band_db(samples, 120, 400)


def centre_khz(samples: np.ndarray) -> float:
    hertz, power = signal.periodogram(band(samples, 1000, 11000), SAMPLE_RATE)
    return np.average(hertz, weights=power) / 1000


def vowel_like_ms(samples: np.ndarray) -> float:
    return 1000 * BLOCK_SECONDS * np.sum(block_levels(band(samples, 500, 2000)) > VOWEL_DB + VOWEL_LIKE_DB)


VOICING_PAIRS = [("p", "b"), ("t", "d"), ("k", "ɡ"), ("f", "v"), ("s", "z"), ("ʃ", "ʒ"), ("ʧ", "ʤ"), ("χ", "ʁ")]
PLACE_PAIRS = [("k", "t"), ("ʃ", "s"), ("χ", "f"), ("ʒ", "z"), ("ʧ", "ts")]


def _check_pairs(bare: dict[str, np.ndarray], pairs: list[tuple[str, str]], measure: Callable) -> list[str]:
    """The first of each pair must measure lower than the second."""
    value = {consonant: measure(samples) for consonant, samples in bare.items()}
    print(f"  {measure.__name__:12} " + "; ".join(f"{a} {value[a]:.1f}, {b} {value[b]:.1f}" for a, b in pairs))
    return [f"bare {a} and {b} don't differ as they should" for a, b in pairs if value[a] >= value[b]]


def _check_bare(bare: dict[str, np.ndarray], kind: str) -> list[str]:
    lengths = {consonant: vowel_like_ms(samples) for consonant, samples in bare.items()}
    levels = {consonant: clip_level(samples) - VOWEL_DB for consonant, samples in bare.items()}
    print(f"{len(bare)} {kind} consonants: at most {max(lengths.values()):.0f} ms like a vowel")
    print(f"  levels {min(levels.values()):.0f} to {max(levels.values()):.0f} dB against a vowel")
    return (
        [f"{kind} {consonant} has a vowel" for consonant in bare if lengths[consonant] > MAX_VOWEL_LIKE_MS]
        + [f"{kind} {consonant} is too quiet" for consonant in bare if levels[consonant] < MIN_CONSONANT_DB]
        + _check_pairs(bare, VOICING_PAIRS, voicing_db)
        + _check_pairs(bare, PLACE_PAIRS, centre_khz)
    )


def check_parts() -> list[str]:
    parts = {ipa: decode(AUDIO_FOLDER / file) for file, ipa in part_clips().items()}

    def matching(pattern: str) -> dict[str, np.ndarray]:
        return {ipa.strip("-"): samples for ipa, samples in parts.items() if re.fullmatch(pattern, ipa)}

    opening = matching(f".*[{VOWELS}]-")
    tails = {ipa: len(samples) / SAMPLE_RATE - speech_span(samples)[1] for ipa, samples in opening.items()}
    print(f"Parts: an open syllable that runs on ends in at most {1000 * max(tails.values()):.0f} ms of silence")
    return (
        [f"{ipa}- ends in silence" for ipa, seconds in tails.items() if 1000 * seconds > MAX_JOIN_MS]
        + check_vowels({ipa: np.array(formants(samples, 0.12)) for ipa, samples in opening.items()}, "short syllables")
        + _check_bare(matching(f"[^{VOWELS}]+-"), "leading")
        + _check_bare(matching("-.+"), "closing")
    )
