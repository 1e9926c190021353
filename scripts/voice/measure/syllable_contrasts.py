"""Whether the lone syllables' vowels and easily confused consonants differ as they should."""

import re
from collections.abc import Callable

import numpy as np
import parselmouth
from scipy import signal

import course
from course import SAMPLE_RATE, VOWELS, decode
from levels import BLOCK_SECONDS, band, block_levels, clip_level, decibels, speech_span


def vowel_start(samples: np.ndarray) -> float:
    """The start of the unbroken stretch around the loudest moment of the first formant's band."""
    levels = block_levels(band(samples, 280, 1200))
    quiet = np.flatnonzero(levels[: levels.argmax()] < levels.max() - 10)
    return (quiet[-1] + 1) * BLOCK_SECONDS


def _consonant(samples: np.ndarray) -> slice:
    """Stops 25 ms short of the vowel, which leaves out the transition and a voiced stop's burst."""
    start = speech_span(samples)[0]
    return slice(round(start * SAMPLE_RATE), round(max(start + 0.01, vowel_start(samples) - 0.025) * SAMPLE_RATE))


def length_ms(samples: np.ndarray) -> float:
    return 1000 * (vowel_start(samples) - speech_span(samples)[0])


def _band_db(samples: np.ndarray, low_hertz: float, high_hertz: float) -> float:
    return decibels(np.mean(band(samples, low_hertz, high_hertz)[_consonant(samples)] ** 2)) - clip_level(samples)


def friction_db(samples: np.ndarray) -> float:
    return _band_db(samples, 700, 11000)


def voicing_db(samples: np.ndarray) -> float:
    return _band_db(samples, 120, 400)


def centre_khz(samples: np.ndarray) -> float:
    hertz, power = signal.periodogram(samples[_consonant(samples)], SAMPLE_RATE)
    return np.average(hertz, weights=power) / 1000


# The first consonant must measure lower than the second, before each vowel.
CONTRASTS: list[tuple[str, str, Callable[[np.ndarray], float]]] = [
    ("b", "v", friction_db),
    ("p", "f", length_ms),
    ("k", "χ", length_ms),
    ("h", "χ", friction_db),
    ("χ", "ʁ", voicing_db),
    ("ʃ", "s", centre_khz),
    ("ts", "s", length_ms),
    ("ʃ", "ts", centre_khz),
]


def formants(samples: np.ndarray) -> list[float]:
    """Median F1 and F2 near the end, clear of the consonant and of the last 60 ms."""
    tracks = parselmouth.Sound(samples.astype(float), SAMPLE_RATE).to_formant_burg(0.005, 5, 5500)
    times = speech_span(samples)[1] - np.linspace(0.06, 0.18, 13)
    return [np.nanmedian([tracks.get_value_at_time(number, time) for time in times]) for number in (1, 2)]


def _check_vowels(points: dict[str, np.ndarray]) -> list[str]:
    """`points` holds each syllable's F1 and F2."""
    own = {ipa: re.findall(f"[{VOWELS}]", ipa)[0] for ipa in points}
    centres = {vowel: np.median([at for ipa, at in points.items() if own[ipa] == vowel], axis=0) for vowel in VOWELS}
    nearest = {ipa: min(VOWELS, key=lambda v: np.linalg.norm(np.log(at / centres[v]))) for ipa, at in points.items()}
    strays = [ipa for ipa in points if nearest[ipa] != own[ipa]]
    print(f"Vowels: {len(points) - len(strays)} of {len(points)} syllables lie nearest their own vowel's median")
    print("  F1/F2 in Hz: " + ", ".join(f"{vowel} {f1:.0f}/{f2:.0f}" for vowel, (f1, f2) in centres.items()))
    return [f"{ipa} has the formants of {nearest[ipa]}: {points[ipa].round()}" for ipa in strays]


def _check_consonants(clips: dict[str, np.ndarray]) -> list[str]:
    print("Consonants, over the five vowels:")
    faults = []
    for low, high, measure in CONTRASTS:
        lows, highs = ([measure(clips[consonant + vowel]) for vowel in VOWELS] for consonant in (low, high))
        ranges = f"{low} {min(lows):.1f} to {max(lows):.1f}, {high} {min(highs):.1f} to {max(highs):.1f}"
        print(f"  {measure.__name__:12} {ranges}")
        faults += [
            f"{low}{v} and {high}{v} don't differ as they should" for v, a, b in zip(VOWELS, lows, highs) if a >= b
        ]
    return faults


def check_syllables() -> list[str]:
    clips = {item.ipa: decode(item.path) for item in course.syllables()}
    points = {ipa: np.array(formants(samples)) for ipa, samples in clips.items()}
    return _check_vowels(points) + _check_consonants(clips)
