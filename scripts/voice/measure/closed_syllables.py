"""Whether a syllable that ends in a consonant keeps its vowel, and its last consonant can be told from its neighbour."""

import re
from collections.abc import Callable

import numpy as np
import parselmouth
from scipy import signal

import course
from course import SAMPLE_RATE, VOWELS, decode
from levels import band, block_levels, clip_level, decibels, speech_span
from stress import pitch_peak
from syllable_contrasts import check_vowels

# The stressed vowel runs on for about this long after the pitch peaks.
VOWEL_AFTER_PEAK_SECONDS = 0.14


def _formants(samples: np.ndarray) -> list[float]:
    tracks = parselmouth.Sound(samples.astype(float), SAMPLE_RATE).to_formant_burg(0.005, 5, 5500)
    times = pitch_peak(samples) + np.linspace(0.02, 0.07, 11)
    return [np.nanmedian([tracks.get_value_at_time(number, time) for time in times]) for number in (1, 2)]


def _ending(samples: np.ndarray) -> slice:
    start = pitch_peak(samples) + VOWEL_AFTER_PEAK_SECONDS + 0.02
    return slice(round(start * SAMPLE_RATE), round((speech_span(samples)[1] - 0.02) * SAMPLE_RATE))


def voicing_db(samples: np.ndarray) -> float:
    return decibels(np.mean(band(samples, 120, 400)[_ending(samples)] ** 2)) - clip_level(samples)


def centre_khz(samples: np.ndarray) -> float:
    hertz, power = signal.periodogram(band(samples, 1000, 11000)[_ending(samples)], SAMPLE_RATE)
    return np.average(hertz, weights=power) / 1000


def quietest_db(samples: np.ndarray) -> float:
    """Over the first half of the ending, where a stop has its closure."""
    levels = block_levels(samples[_ending(samples)])
    return levels[: len(levels) // 2].min() - clip_level(samples)


# The first consonant must measure lower than the second, after each vowel that both follow.
CONTRASTS: list[tuple[str, str, Callable[[np.ndarray], float]]] = [
    ("t", "d", voicing_db),
    ("k", "ɡ", voicing_db),
    ("f", "v", voicing_db),
    ("s", "z", voicing_db),
    ("k", "t", centre_khz),
    ("ʃ", "s", centre_khz),
    ("χ", "f", centre_khz),
    ("ts", "s", quietest_db),
    ("k", "χ", quietest_db),
]


def _check_endings(clips: dict[str, np.ndarray]) -> list[str]:
    print("Last consonants, over the clips that end in each:")
    faults = []
    for low, high, measure in CONTRASTS:
        lows, highs = (
            {ipa: measure(samples) for ipa, samples in clips.items() if re.search(f"[{VOWELS}]{consonant}$", ipa)}
            for consonant in (low, high)
        )
        ranges = [f"{min(values.values()):.1f} to {max(values.values()):.1f} ({len(values)})" for values in (lows, highs)]
        print(f"  {measure.__name__:12} {low} {ranges[0]}, {high} {ranges[1]}")
        faults += [
            f"the ends of {a} and {b} don't differ as they should"
            for a in lows
            for b in highs
            if a[-len(low) - 1] == b[-len(high) - 1] and lows[a] >= highs[b]
        ]
    return faults


def check_closed_syllables() -> list[str]:
    clips = {ipa: decode(path) for ipa, path in course.closed_syllables().items()}
    points = {ipa: np.array(_formants(samples)) for ipa, samples in clips.items()}
    return check_vowels(points, "closed syllables") + _check_endings(clips)
