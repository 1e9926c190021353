"""Draws clips side by side, for a look at those that acoustics.py flags."""

import argparse
import math
from pathlib import Path

from matplotlib.figure import Figure
from scipy import signal

from course import AUDIO_FOLDER, SAMPLE_RATE, decode
from levels import decibels

COLUMNS = 6
RANGE_DB = 65


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("picture", type=Path, help="the PNG file to write")
    parser.add_argument("clips", nargs="+", help="file names in assets/audio")
    options = parser.parse_args()

    rows = math.ceil(len(options.clips) / COLUMNS)
    figure = Figure(figsize=(3 * COLUMNS, 2.2 * rows), layout="tight")
    for index, clip in enumerate(options.clips):
        hertz, seconds, power = signal.spectrogram(decode(AUDIO_FOLDER / clip), SAMPLE_RATE, "hann", 160, 130, 512)
        levels = decibels(power)
        axes = figure.add_subplot(rows, COLUMNS, index + 1, title=clip)
        axes.pcolormesh(seconds, hertz / 1000, levels, cmap="gray_r", vmin=levels.max() - RANGE_DB)
    figure.savefig(options.picture)


if __name__ == "__main__":
    main()
