"""Levels of decoded audio over time."""

import numpy as np
from scipy import ndimage, signal

from course import SAMPLE_RATE

BLOCK_SECONDS = 0.005
BLOCK = round(BLOCK_SECONDS * SAMPLE_RATE)


def decibels(power: np.ndarray | float) -> np.ndarray:
    return 10 * np.log10(np.maximum(power, 1e-12))


def block_levels(samples: np.ndarray) -> np.ndarray:
    """The RMS level of each 5 ms block, in dB of full scale."""
    return decibels(np.mean(samples[: len(samples) // BLOCK * BLOCK].reshape(-1, BLOCK) ** 2, axis=1))


def clip_level(samples: np.ndarray) -> float:
    """The RMS level of the loudest 100 ms."""
    window = SAMPLE_RATE // 10
    return float(decibels(np.convolve(samples**2, np.ones(window) / window).max()))


def speech_span(samples: np.ndarray, below_level_db: float = 45) -> tuple[float, float]:
    """The first and last moments, in seconds, at which the clip is near enough to its level to be heard."""
    audible = np.flatnonzero(block_levels(samples) > clip_level(samples) - below_level_db)
    return audible[0] * BLOCK_SECONDS, (audible[-1] + 1) * BLOCK_SECONDS


def band(samples: np.ndarray, low_hertz: float, high_hertz: float) -> np.ndarray:
    sections = signal.butter(4, [low_hertz, high_hertz], "bandpass", fs=SAMPLE_RATE, output="sos")
    return signal.sosfiltfilt(sections, samples)


def loudness_peaks(samples: np.ndarray) -> list[tuple[float, float]]:
    """Where the vowel band is loud, as (seconds, dB above the dips on either side), most prominent first."""
    power = 10 ** (block_levels(band(samples, 300, 3000)) / 10)
    levels = decibels(ndimage.gaussian_filter1d(power, 3))
    blocks, found = signal.find_peaks(levels, height=levels.max() - 18, prominence=0.3)
    peaks = [((block + 0.5) * BLOCK_SECONDS, height) for block, height in zip(blocks, found["prominences"])]
    return sorted(peaks, key=lambda peak: -peak[1])
