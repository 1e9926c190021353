"""The rules that every clip keeps, checked on the decoded file."""

import re
import subprocess
from pathlib import Path

import numpy as np
import parselmouth

from course import AUDIO_FOLDER, SAMPLE_RATE, VOWELS, clips, decode
from levels import band, clip_level, decibels, loudness_peaks, speech_span

MAX_ONSET_MS = 100
MIN_TAIL_MS = 80
MAX_LEVEL_SPREAD_DB = 3
MAX_PEAK_DB = -1
CLICK_DB = 15
SYLLABLE_PROMINENCE_DB = 6

# Peaks that count as syllables, and that the spectrogram shows to be part of a consonant.
CONSONANT_PEAKS = {
    "s_zi.m4a": 1,  # the voicing of z, 23 dB below the vowel
    "w_brakha.m4a": 1,  # 30 ms between the release of b and the roll of r
}


def _is_mono_aac(path: Path) -> bool:
    command = ["ffprobe", "-v", "error", "-show_entries", "stream=codec_name,channels", "-of", "csv=p=0", str(path)]
    return subprocess.check_output(command, text=True).strip() == "aac,1"


def has_click(samples: np.ndarray) -> bool:
    """A click is an audible millisecond of treble that stands far above the 15 ms on both sides of it."""
    per_ms = SAMPLE_RATE // 1000
    treble = band(samples, 2000, 11000)[: len(samples) // per_ms * per_ms]
    levels = np.pad(decibels(np.mean(treble.reshape(-1, per_ms) ** 2, axis=1)), 15, mode="edge")
    audible = np.flatnonzero(levels[15:-15] > clip_level(samples) - 35) + 15
    return any(levels[at] - max(*levels[at - 15 : at - 2], *levels[at + 3 : at + 16]) > CLICK_DB for at in audible)


def count_syllables(samples: np.ndarray) -> int:
    """Loud, voiced peaks. Two vowels with no dip between them count once, so this finds only extra syllables."""
    pitch = parselmouth.Sound(samples.astype(float), SAMPLE_RATE).to_pitch(pitch_floor=100, pitch_ceiling=400)
    peaks = [time for time, prominence in loudness_peaks(samples) if prominence >= SYLLABLE_PROMINENCE_DB]
    return sum(not np.isnan(pitch.get_value_at_time(time)) for time in peaks)


def check_clips() -> list[str]:
    faults, onsets, tails, peaks, levels = [], [], [], [], {}
    for file, ipa in clips().items():
        samples = decode(AUDIO_FOLDER / file)
        start, end = speech_span(samples)
        onsets.append(1000 * start)
        tails.append(1000 * (len(samples) / SAMPLE_RATE - end))
        peaks.append(decibels(np.max(samples**2)))
        levels[file] = clip_level(samples)
        expected_peaks = len(re.findall(f"[{VOWELS}]", ipa)) + CONSONANT_PEAKS.get(file, 0)
        broken = {
            "is not mono AAC": not _is_mono_aac(AUDIO_FOLDER / file),
            "starts late": onsets[-1] > MAX_ONSET_MS,
            "ends in too little silence": tails[-1] < MIN_TAIL_MS,
            "is near clipping": peaks[-1] > MAX_PEAK_DB,
            "has a click": has_click(samples),
            "has an added syllable": count_syllables(samples) > expected_peaks,
        }
        faults += [f"{file} {rule}" for rule, is_broken in broken.items() if is_broken]

    quietest, loudest = min(levels, key=levels.get), max(levels, key=levels.get)
    if levels[loudest] - levels[quietest] > MAX_LEVEL_SPREAD_DB:
        faults.append(f"{loudest} is over {MAX_LEVEL_SPREAD_DB} dB louder than {quietest}")
    total_bytes = sum(path.stat().st_size for path in AUDIO_FOLDER.glob("*.m4a"))

    print(f"{len(clips())} clips, {total_bytes / 1e6:.2f} MB with the effects")
    print(f"  latest start {max(onsets):.0f} ms, shortest tail {min(tails):.0f} ms, highest peak {max(peaks):.1f} dB")
    print(f"  levels {levels[quietest]:.1f} to {levels[loudest]:.1f} dB")
    return faults
