"""Checks the committed clips by their sound alone. Exits with 1 if any clip is flagged."""

import sys

from clip_rules import check_clips
from stress import check_stress
from syllable_contrasts import check_syllables

if __name__ == "__main__":
    faults = check_clips() + check_syllables() + check_stress()
    for fault in faults:
        print(f"FLAGGED: {fault}")
    sys.exit(1 if faults else 0)
