"""The yardstick: a person's recordings in Debian's klettres-data, with their pointed text and IPA."""

from pathlib import Path
from xml.etree import ElementTree

from course import Item

FOLDER = Path("/usr/share/klettres")

# In the order of sounds.xml, which gives only a bare letter or an unpointed word.
READINGS = """
אָלֶף=ˈalef, בֵּית=bet, גִּימֶל=ˈɡimel, דָּלֶת=ˈdalet, הֵא=he, וָו=vav, זַיִן=ˈzajin, חֵית=χet, טֵית=tet, יוֹד=jod,
כַּף=kaf, כַּף סוֹפִית=kaf soˈfit, לָמֶד=ˈlamed, מֵם=mem, מֵם סוֹפִית=mem soˈfit, נוּן=nun, נוּן סוֹפִית=nun soˈfit,
סָמֶךְ=ˈsameχ, עַיִן=ˈajin, פֵּא=pe, פֵּא סוֹפִית=pe soˈfit, צָדִי=ˈtsadi, צָדִי סוֹפִית=ˈtsadi soˈfit, קוּף=kuf,
רֵישׁ=ʁeʃ, שִׁין=ʃin, תָּו=tav,
אָב=av, רַק=ʁak, גַּם=ɡam, לֹא=lo, כֵּן=ken, צַח=tsaχ, לִי=li, הַר=haʁ, נֵר=neʁ, חַם=χam, קַו=kav, בּוֹ=bo,
בִּי=bi, כִּי=ki, דַּי=daj, סַל=sal, יֵשׁ=jeʃ, עַד=ad, גָּר=ɡaʁ, דָּג=daɡ, יָם=jam, מִי=mi, אַף=af, קַשׁ=kaʃ
"""

# The package's file for this word is a second copy of נר, which would count against the person.
MISLABELLED = "χam"


def human_items() -> list[Item]:
    sounds = ElementTree.parse(FOLDER / "he" / "sounds.xml").iter("sound")
    files = dict.fromkeys(sound.attrib["file"] for sound in sounds)
    readings = [reading.strip().split("=") for reading in READINGS.split(",")]
    items = [Item(hebrew, ipa, FOLDER / file) for (hebrew, ipa), file in zip(readings, files, strict=True)]
    return [item for item in items if item.ipa != MISLABELLED]
