"""Draws cards' clips, or words both joined and whole from the model."""

import argparse
import math
import tempfile
from pathlib import Path

import numpy as np
from matplotlib.figure import Figure
from scipy import signal

from course import AUDIO_FOLDER, SAMPLE_RATE, Item, decode
from levels import decibels
from voices import say

COLUMNS = 6
RANGE_DB = 65


def sounds_of(clips: list[str]) -> dict[str, np.ndarray]:
    sounds = {clip: decode(AUDIO_FOLDER / clip) for clip in clips if clip.endswith(".m4a")}
    words = [Item("", clip) for clip in clips if clip not in sounds]
    for voice in "joined", "whole":
        with tempfile.TemporaryDirectory() as folder:
            sounds |= {f"{word.ipa}, {voice}": decode(word.path) for word in say(words, Path(folder), voice)}
    return sounds


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("picture", type=Path, help="the PNG file to write")
    parser.add_argument("clips", nargs="+", help="file names in assets/audio, or the ipa of words")
    options = parser.parse_args()

    sounds = sounds_of(options.clips)
    columns = min(COLUMNS, len(options.clips))
    rows = math.ceil(len(sounds) / columns)
    figure = Figure(figsize=(3 * columns, 2.2 * rows), layout="tight")
    for index, (title, samples) in enumerate(sounds.items()):
        hertz, seconds, power = signal.spectrogram(samples, SAMPLE_RATE, "hann", 160, 130, 512)
        levels = decibels(power)
        axes = figure.add_subplot(rows, columns, index + 1, title=title)
        axes.pcolormesh(seconds, hertz / 1000, levels, cmap="gray_r", vmin=levels.max() - RANGE_DB)
    figure.savefig(options.picture)


if __name__ == "__main__":
    main()
