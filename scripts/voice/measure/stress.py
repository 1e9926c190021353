"""Whether the pitch accent, found in the audio alone, falls on the syllable that `ipa` marks."""

import argparse
import json
import re
import subprocess
import tempfile
from pathlib import Path

import numpy as np
import parselmouth

from course import AUDIO_FOLDER, ROOT, SAMPLE_RATE, VOWELS, clips, decode, words_in
from levels import BLOCK_SECONDS, band, block_levels, loudness_peaks
from voices import say

# A last vowel that glides into a, as in taˈpuaχ, makes one peak of loudness with it.
NUCLEUS = re.compile(f"[eiou]a(?=χ?$)|[{VOWELS}]")
# Voicing weaker than this is a closure or a fricative, where the tracker can read an octave too high.
PITCH_RANGE_DB = 12
HALF_VOWEL_SECONDS = 0.07


def pitch_peak(samples: np.ndarray) -> float:
    """When, in seconds, the pitch of the voice is highest."""
    pitch = parselmouth.Sound(samples.astype(float), SAMPLE_RATE).to_pitch(pitch_floor=100, pitch_ceiling=400)
    levels = block_levels(band(samples, 120, 400))[(pitch.xs() / BLOCK_SECONDS).astype(int)]
    hertz = pitch.selected_array["frequency"] * (levels > levels.max() - PITCH_RANGE_DB)
    return pitch.xs()[np.convolve(hertz, np.ones(5), "same").argmax()]


def find_accent(samples: np.ndarray, syllable_count: int) -> int | None:
    """The syllable nearest to the highest pitch, or None where the syllables run together and can't be counted."""
    pitch = parselmouth.Sound(samples.astype(float), SAMPLE_RATE).to_pitch(pitch_floor=100, pitch_ceiling=400)
    voiced_peaks = [time for time, _ in loudness_peaks(samples) if not np.isnan(pitch.get_value_at_time(time))]
    if len(voiced_peaks) < syllable_count:
        return None
    nuclei = np.sort(voiced_peaks[:syllable_count])
    return int(np.abs(nuclei - pitch_peak(samples)).argmin())


def check_stress() -> list[str]:
    paths = {ipa: AUDIO_FOLDER / file for file, ipa in clips().items() if "ˈ" in ipa and " " not in ipa}
    counts = {ipa: len(NUCLEUS.findall(ipa)) for ipa in paths}
    accents = {ipa: find_accent(decode(paths[ipa]), count) for ipa, count in counts.items() if count > 1}
    found = {ipa: accent for ipa, accent in accents.items() if accent is not None}
    wrong = [ipa for ipa, accent in found.items() if accent != len(NUCLEUS.findall(ipa.split("ˈ")[0]))]
    print(f"Stress: on the marked syllable in {len(found) - len(wrong)} of {len(accents)} words")
    print(f"  syllables not separable: {', '.join(ipa for ipa in accents if ipa not in found) or 'none'}")
    return [f"{ipa} is highest on syllable {found[ipa] + 1}" for ipa in wrong]


def report_joined(text_file: Path) -> None:
    """A joined word needs no counting of syllables, since its pieces tell where its stressed vowel lies."""
    words = [word for word in words_in(text_file) if "ˈ" in word.ipa]
    request = json.dumps([word.ipa for word in words]).encode()
    command = ["npm", "run", "-s", "stress-times"]
    stresses = json.loads(subprocess.check_output(command, cwd=ROOT / "scripts" / "voice", input=request))
    with tempfile.TemporaryDirectory() as folder:
        peaks = [pitch_peak(decode(word.path)) for word in say(words, Path(folder), "joined")]
    wrong = [word.ipa for word, peak, stress in zip(words, peaks, stresses) if abs(peak - stress) > HALF_VOWEL_SECONDS]
    print(f"The pitch peaks in the stressed vowel of {len(words) - len(wrong)} of {len(words)} words", *wrong, sep="\n  ")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("text", type=Path, help="a file of pointed words, which are joined from pieces")
    report_joined(parser.parse_args().text)
