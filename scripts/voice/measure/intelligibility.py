"""Prints Whisper's character error rate for each voice, on the course and on the items that a person recorded."""

import argparse
import tempfile
from pathlib import Path

import course
from course import Item
from klettres import human_items
from recogniser import FULL_WINDOW_SECONDS, Recogniser
from spelling import count_errors, error_rate
from voices import say_with_espeak, say_with_kokoro
from word_sets import HELD_OUT_IDS, TUNING_IDS

SET_NAMES = "klettres", "names", "tuning", "held-out", "later", "lines", "stories"
YARDSTICK, NAMES, TUNING, HELD_OUT, LATER, LINES, STORIES = SET_NAMES


def item_set(name: str) -> list[Item]:
    if name == YARDSTICK:
        return human_items()
    words = course.words()
    return {
        NAMES: course.letter_names(),
        TUNING: [words[word_id] for word_id in TUNING_IDS],
        HELD_OUT: [words[word_id] for word_id in HELD_OUT_IDS],
        LATER: [word for word_id, word in words.items() if word_id not in TUNING_IDS + HELD_OUT_IDS],
        LINES: course.line_words(),
        STORIES: course.story_words(),
    }[name]


def spoken_by(voice: str, sets: dict[str, list[Item]], folder: Path) -> dict[str, list[Item]]:
    if voice == "human":
        return {name: items for name, items in sets.items() if name == YARDSTICK}
    if voice == "shipped":
        return {name: say_with_kokoro(items, folder) if name == YARDSTICK else items for name, items in sets.items()}
    items = [item for members in sets.values() for item in members]
    spoken = iter(say_with_espeak(items, folder) if voice == "espeak" else say_with_kokoro(items, folder, voice))
    return {name: [next(spoken) for _ in members] for name, members in sets.items()}


def report(voice: str, sets: dict[str, list[Item]], recogniser: Recogniser, show_misses: bool) -> None:
    pairs = {name: [(item.hebrew, recogniser.transcribe(item.path)) for item in items] for name, items in sets.items()}
    if {NAMES, TUNING, HELD_OUT, LATER} <= pairs.keys():
        pairs["all words and names"] = pairs[NAMES] + pairs[TUNING] + pairs[HELD_OUT] + pairs[LATER]
    print(voice)
    for name, results in pairs.items():
        misses = [index for index, pair in enumerate(results) if count_errors(*pair)[0]]
        exact = f"{len(results) - len(misses)} of {len(results)} exact"
        print(f"  {name:20} {error_rate(results):5.1f}%   {exact}", flush=True)
        if show_misses and name in sets:
            for index in misses:
                print(f"      {sets[name][index].ipa:14} {results[index][1]}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "voices",
        nargs="*",
        default=["human", "espeak", "shipped"],
        help='human, espeak, shipped, or Kokoro voices such as "if_sara" and "pf_dora+ff_siwis"',
    )
    parser.add_argument("--screen", action="store_true", help="a faster 8 s window, on klettres and the tuning words")
    parser.add_argument("--sets", nargs="+", choices=SET_NAMES, default=SET_NAMES)
    parser.add_argument("--misses", action="store_true", help="list what was misheard")
    parser.add_argument("--threads", type=int, default=2)
    options = parser.parse_args()

    chosen = (YARDSTICK, TUNING) if options.screen else options.sets
    sets = {name: item_set(name) for name in chosen}
    recogniser = Recogniser(8 if options.screen else FULL_WINDOW_SECONDS, options.threads)
    for voice in options.voices:
        with tempfile.TemporaryDirectory() as folder:
            report(voice, spoken_by(voice, sets, Path(folder)), recogniser, options.misses)


if __name__ == "__main__":
    main()
