"""Whether the pitch accent, found in the audio alone, falls on the syllable that `ipa` marks."""

import re
from dataclasses import dataclass

import numpy as np
import parselmouth

from course import AUDIO_FOLDER, SAMPLE_RATE, VOWELS, clips, decode
from levels import BLOCK_SECONDS, band, block_levels, loudness_peaks

# Adjacent vowels, as in taˈpuaχ, make one peak of loudness. F1 at the accent tells them apart.
NUCLEUS = re.compile(f"[{VOWELS}]+")
SHOWN = ["ˈjeled", "ˈsefeʁ", "taˈpuaχ", "ʃaˈlom", "toˈda"]
# Voicing weaker than this is a closure or a fricative, where the tracker can read an octave too high.
PITCH_RANGE_DB = 12
# The tracker reads the creak before the stressed vowel as 320 Hz, far above the accent.
MISTRACKED = {"tsoˈʔek"}


@dataclass(frozen=True)
class Accent:
    syllable: int
    first_formant: float


def pitch_peak(samples: np.ndarray) -> float:
    """When, in seconds, the pitch of the voice is highest."""
    pitch = parselmouth.Sound(samples.astype(float), SAMPLE_RATE).to_pitch(pitch_floor=100, pitch_ceiling=400)
    levels = block_levels(band(samples, 120, 400))[(pitch.xs() / BLOCK_SECONDS).astype(int)]
    hertz = pitch.selected_array["frequency"] * (levels > levels.max() - PITCH_RANGE_DB)
    return pitch.xs()[np.convolve(hertz, np.ones(5), "same").argmax()]


def find_accent(samples: np.ndarray, syllable_count: int) -> Accent | None:
    """The syllable nearest to the highest pitch, or None where the syllables run together and can't be counted."""
    sound = parselmouth.Sound(samples.astype(float), SAMPLE_RATE)
    pitch = sound.to_pitch(pitch_floor=100, pitch_ceiling=400)
    voiced_peaks = [time for time, _ in loudness_peaks(samples) if not np.isnan(pitch.get_value_at_time(time))]
    if len(voiced_peaks) < syllable_count:
        return None
    nuclei = np.sort(voiced_peaks[:syllable_count])
    highest = pitch_peak(samples)
    return Accent(int(np.abs(nuclei - highest).argmin()), sound.to_formant_burg().get_value_at_time(1, highest))


def check_stress() -> list[str]:
    paths = {ipa: AUDIO_FOLDER / file for file, ipa in clips().items() if " " not in ipa}
    counts = {ipa: len(NUCLEUS.findall(ipa)) for ipa in paths}
    accents = {ipa: find_accent(decode(paths[ipa]), count) for ipa, count in counts.items() if count > 1}
    found = {ipa: accent for ipa, accent in accents.items() if accent}
    wrong = [ipa for ipa, accent in found.items() if accent.syllable != len(NUCLEUS.findall(ipa.split("ˈ")[0]))]
    print(f"Stress: on the marked syllable in {len(found) - len(wrong)} of {len(accents)} words")
    print(f"  syllables not separable: {', '.join(ipa for ipa in accents if ipa not in found) or 'none'}")
    for ipa in filter(found.__contains__, SHOWN):
        print(f"  {ipa:10} syllable {found[ipa].syllable + 1}, F1 {found[ipa].first_formant:.0f} Hz")
    return [f"{ipa} is highest on syllable {found[ipa].syllable + 1}" for ipa in wrong if ipa not in MISTRACKED]
