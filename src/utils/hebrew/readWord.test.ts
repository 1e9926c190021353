import { readWord } from './readWord';
import { withoutExtras } from './spelling';
import { readingParts, transliterate } from './transliteration';
import { joinedClip } from '../voice/clips';

const NO_COURSE = new Map();
const glossaryOf = (...words) =>
  new Map(
    words.map(([hebrew, ipa, meaning]) => [
      withoutExtras(hebrew),
      { hebrew, ipa, meaning, transliteration: transliterate(ipa), audioAsset: `${meaning}.m4a` },
    ]),
  );

/** The reading with any stress in capitals, then any other readings; or why there is none. */
function read(word, glossary = NO_COURSE) {
  const reading = readWord(word, glossary);
  if (reading.source === 'unread') return reading.reason;
  const main = readingParts(reading.ipa).map(({ text, stressed }) => (stressed ? text.toUpperCase() : text));
  return [main.join(''), ...reading.otherReadings.map(({ transliteration }) => transliteration)].join(' / ');
}

const reads = (rows) => test.each(rows)('%s: %s', (word, expected) => expect(read(word)).toBe(expected));

describe('shva', () =>
  reads([
    ['מִשְׁפָּט', 'mishpAt'],
    ['אֶתְכֶם', 'etkhEm'],
    ['יִכְתְּבוּ', 'yikhtevU'],
    ['כָּתַבְתְּ', 'katAvt'],
    ['וַיַּרְא', 'vayAr'],
    ['לְבָנִים', 'levanIm'],
    ['שְׁאֵלָה', "she'elA"],
    ['שְׁתַּיִם', 'shtAyim'],
    ['בְּיוֹם', 'beyOm'],
    ['כְּשֶׁבָּא', 'keshebA'],
    ['כְּשֵׁם', 'keshEm'],
    ['כְּתוֹצָאָה', "ketotsa'a"],
    ['בְּנוֹגֵעַ', "benogE'a"],
    ['דְּזַבִּין', 'dezabIn'],
    ['בְּגָדוֹל', 'begadOl'],
    ['בְּגָדֶיהָ', 'bgadEha / begadeha'],
    ['כְּבוֹדוֹ', 'kvodO / kevodo'],
    ['קִדְּ\u0592שָֽׁנוּ', 'kideshAnu'],
    ['הַמְּלָכִים', 'hamelakhIm'],
    ['הַמְדַבֵּר', 'hamedabEr'],
    ['לַמְרוֹת', 'lamrOt'],
    ['הַמְלָצָה', 'hamlatsA'],
    ['סוֹבְבִים', 'sovevIm'],
    ['לַיְלָה', 'lAyla'],
    ['אֶלֶקְטְרוֹן', 'elektron / elekteron'],
    ['זְמַן', 'zman / zeman'],
    ['בְּרָכָה', 'brakhA / berakha'],
    ['כּוֹתְבִים', 'kotvIm / kotevim'],
    ['גְּבוּרָתְךָ', 'gvuratkhA / gevuratekha'],
    ['מִמְּךָ', 'mimkhA / mimekha'],
    ['וַיְדַבֵּר', 'vayedabEr / vaydaber'],
    ['שָׁכְחוּ', 'shakhekhU'],
    ['נוֹכְחוּת', 'nokhekhUt'],
    ['נִמְסְרָה', 'nimserA'],
    ['טַיְימְס', 'tayms'],
    ['לַיְין', 'layn'],
  ]));

describe('kamatz', () =>
  reads([
    ['כָּל', 'kol'],
    ['וּבְכָל־', 'uvkhOl / uvekhol'],
    ['אָכָל', 'akhAl'],
    ['קָרְבָּן', 'korbAn'],
    ['אָזְנְךָ', 'oznekhA'],
    ['זָכְרֵנוּ', 'zokhrEnu'],
    ['וְקָרְבֵנוּ', 'vekarvEnu / vekarevenu'],
    ['נַעֲבָדְךָ', "na'avodkhA"],
    ['אֶזְכָּרְךָ', 'ezkorkhA'],
    ['לִשְׁמָרְךָ', 'lishmorkhA'],
    ['לִדְבָרְךָ', 'lidvarkhA / lidvarekha'],
    ['יִצְהָרְךָ', 'yitsharkhA / yitsharekha'],
    ['חָנֵּנוּ', 'khonEnu'],
    ['צָהֳרַיִם', 'tsohorAyim'],
    ['הָאֳנִיָּה', "ha'oniyA / ho'oniya"],
    ['וַיָּקָם', 'vayAkom'],
    ['יִשְׁמָר־', 'yishmOr / yishmar'],
    ['בָּתִּים', 'batIm'],
    ['עָמְדָה', 'amdA / omda / ameda'],
    ['שָׁמְרוּ', 'shamrU / shameru'],
    ['יָדְךָ', 'yadkhA / yadekha'],
    ['בָּרְכֵנוּ', 'barkhEnu / barekhenu'],
    ['חָכְמָה', 'khokhmA / khakhma'],
    ['חָֽכְמָה', 'khakhmA / khakhema'],
    ['מָתְנַיִם', 'motnAyim / matnayim'],
    ['כָּתְנֹת', 'kotnOt / katnot'],
    ['צָרְפַת', 'tsarfAt / tsarefat'],
    ['שׇׁמְרָה', 'shomrA'],
    ['הַיָּלְדָה', 'hayaldA / hayaleda'],
    ['מֵהָלְאָה', "mehAla / mehale'a"],
    ['אָמָּן', 'oman'],
    ['הָפְנָה', 'hofnA'],
    ['הָגְלוּ', 'hoglU'],
    ['הָלְכוּ', 'halkhU / halekhu'],
  ]));

describe('stress by pattern', () =>
  reads([
    ['כֶּלֶב', 'kElev'],
    ['וַיֹּאמֶר', 'vayOmer'],
    ['נַעַר', "nA'ar"],
    ['אַחַת', 'akhAt'],
    ['אֲשֶׁר', 'ashEr'],
    ['לָכֶם', 'lakhEm'],
    ['לֶחֶם', 'lEkhem'],
    ['רֵיחַ', "rE'akh"],
    ['יָדַיִם', 'yadAyim'],
    ['חַיִּים', 'khayIm'],
    ['סוּסֵינוּ', 'susEynu'],
    ['עָנוּ', 'anU'],
    ['וּפָנוּ', 'ufanU'],
    ['לָנוּ', 'lAnu'],
    ['הֲרֵינִי', 'harEyni'],
    ['סוּסֶיךָ', 'susEkha'],
    ['שִׁמְךָ', 'shimkhA'],
    ['כָּתַבְתִּי', 'katAvti'],
    ['לָמַדְתִּי', 'lamAdti'],
    ['יָכוֹלְתִּי', 'yakhOlti'],
    ['דַּעְתִּי', 'datI'],
    ['מִשְׁפַּחְתִּי', 'mishpakhtI'],
    ['חוֹדֶשׁ', 'khOdesh'],
    ['אוֹתִי', 'otI'],
    ['שָׁאַל', "sha'Al"],
    ['עֲדַיִין', 'adAyin'],
    ['הִגִּידוּ', 'higIdu'],
    ['הַקְשִׁיבָה', 'hakshIva'],
    ['וַיְהִי', 'vayehI / vayhi'],
    ['יִהְיוּ', 'yihyU'],
    ['וּמֶלֶךְ', 'umElekh'],
    ['בִּיּוֹלוֹגְיָה', 'biyolOgya'],
    ['פָלָאפֶל', 'falAfel'],
  ]));

describe('no stress where the spelling allows two', () =>
  reads([
    ['קָמָה', 'kama'],
    ['וְכָתַבְתָּ', 'vekhatavta'],
    ['אִמָּלֵטָה', 'imaleta'],
    ['הַבָּעַת', "haba'at"],
    ['פִּיתָה', 'pita'],
    ['בָּנָנָה', 'banana'],
  ]));

describe('stress from marks', () =>
  reads([
    ['קָ֣מָה', 'kAma'],
    ['קָמָ֣ה', 'kamA'],
    ['וְכָ֣תַבְתָּ֔', 'vekhatavtA'],
    ['וְכָתַבְתָּ֙', 'vekhatavtA'],
    ['קָ֨מָה֙', 'kAma'],
    ['קָ֙מָה֙', 'kAma'],
    ['כֶּלֶב֒', 'kElev'],
    ['כֶּלֶב֮', 'kElev'],
    ['כֶּלֶב֩', 'kElev'],
    ['קָמָה֩', 'kama'],
    ['גָּ֠דוֹל', 'gadOl'],
    ['גָּ֭דוֹל', 'gadOl'],
    ['קָֽמָה', 'kAma'],
    ['קָמָֽה׃', 'kamA'],
    ['קָמָֽה:', 'kamA'],
    ['הָֽאֲדָמָה', "ha'adamA"],
    ['יִֽהְיֶה', 'yihyE'],
  ]));

describe('as people paste it', () => {
  test.each([
    ['marks in another order', 'ש\u05C1\u05BC\u05B7ב\u05BC\u05B8ת', 'שַּׁבָּת'],
    ['presentation forms', '\uFB2A\u05B8ל\uFB4Bם', 'שָׁלוֹם'],
    ['wide letters', '\uFB21\u05B8\uFB22\u05B8\uFB26', 'אָדָם'],
    ['direction marks and joiners', '\u202Bגָּ\u200Dמָ\u034Fל\u200F', 'גָּמָל'],
    ['a mark typed twice', 'גָּמ\u05B8\u05B8ל', 'גָּמָל'],
    ['rafe', 'כֶּלֶב\u05BF', 'כֶּלֶב'],
    ['brackets and quotes', '("גָּמָל"),', 'גָּמָל'],
    ['single quotes', "'אֶרֶץ'", 'אֶרֶץ'],
    ['a colon after plain text', 'אָמַר:', 'אָמַר'],
    ['a hyphen for maqaf', 'יִשְׁמָר-', 'יִשְׁמָר־'],
    ['a colon for sof pasuk', 'גָּמָֽל:', 'גָּמָֽל׃'],
    ['an apostrophe for geresh', "גִּ'ירָפָה", 'גִּ׳ירָפָה'],
    ['one dot for holam and shin', 'משֶׁה', 'מֹשֶׁה'],
    ['one dot for sin and holam', 'שׂנֵא', 'שֹׂנֵא'],
    ['holam before its vav', 'שָׁל\u05B9ום', 'שָׁלוֹם'],
    ['an upper dot for holam', 'שָׁלו\u05C4ם', 'שָׁלוֹם'],
    ['sin’s dot for holam', 'שָׁלו\u05C2ם', 'שָׁלוֹם'],
    ['a Bible’s upper dots', 'אֵ\u05C4לָי\u05C4ו\u05C4', 'אֵלָיו'],
    ['holam on the aleph', 'זא\u05B9ת', 'זֹאת'],
    ['holam for sin’s dot', 'עָש\u05B8\u05B9ה', 'עָשָׂה'],
    ['full spelling with points', 'תִּקְוָוה', 'תִּקְוָה'],
    ['kubutz and vav', 'שֻׁולְחָן', 'שֻׁלְחָן'],
    ['kamatz and vav', 'חָוכְמָה', 'חׇכְמָה'],
    ['both signs of kamatz', 'כ\u05B8\u05C7\u05BCל', 'כׇּל'],
    ['a doubled vav', 'דַּוְוקָא', 'דַּוְקָא'],
    ['a doubled vav with its vowel second', 'תִּקְווָה', 'תִּקְוָה'],
    ['a doubled vav before shuruk', 'כִּיוּוּן', 'כִּוּוּן'],
    ['a doubled yod', 'הָיְיתָה', 'הָיְתָה'],
    ['a doubled yod at the end', 'עֵינַיי', 'עֵינַי'],
    ['a doubled yod with tsere', 'לְצַיֵּין', 'לְצַיֵּן'],
    ['yod before a dagesh', 'אִימָּא', 'אִמָּא'],
    ['shuruk before a dagesh', 'מְצוּיָּן', 'מְצֻיָּן'],
    ['a hyphen in a name of God', 'אֱ-לֹהֵינוּ', 'אֱלֹהֵינוּ'],
    ['a prefix with no shva', 'לרָצוֹן', 'לְרָצוֹן'],
    ['"and" with no shva', 'והִלַּלְתֶּם', 'וְהִלַּלְתֶּם'],
    ['a prefix with no shva, before shin', 'לשֵׁם', 'לְשֵׁם'],
    ['a prefix with no shva, before an aleph with holam', 'בּאֹהֶל', 'בְּאֹהֶל'],
    ['no sin’s dot, nor its vowel', 'יִשרָאֵל', 'יִשְׂרָאֵל'],
    ['no sin’s dot, nor its kamatz', 'בָּשר', 'בָּשָׂר'],
  ])('%s', (_, pasted, clean) => {
    expect(readWord(clean, NO_COURSE).source).toBe('rule');
    expect({ ...readWord(pasted, NO_COURSE), supplied: undefined }).toEqual(readWord(clean, NO_COURSE));
  });

  test.each(
    `שָׁלוֹם וְלֹא וְנֹאמַר כִּסְאוֹ פִּרְיוֹ צִיּוֹן עָלָיו לָאו מִצְוֺת מִצְווֹת עָוֺן מְאֹד הָאֹהֶל כֹּהֵן בֹּקֶר יִפֹּלוּ לִסְלֹחַ
     לְדֹרֹתָם פַּרְעֹה אֲדֹנָי שִׂמְחָה עֹשֶׂה שֹׂנֵא`.split(/\s+/),
  )('%s reads the same, and has the same tiles, with no holam and no sin’s dot', (word) => {
    const { ipa, tiles } = readWord(word, NO_COURSE);
    expect(readWord(word.replace(/[\u05B9\u05BA\u05C2]/g, ''), NO_COURSE, { holam: 'lacking' })).toMatchObject({
      ipa,
      tiles,
    });
  });

  reads([
    ['וִיבָרֵךְ', 'vivarEkh'],
    ['יֵין', 'yeyn'],
    ['וָו', 'vav'],
    ['הָיִית', 'hayIt'],
    ['תִּהְיֶינָה', 'tihyEna'],
    ['שִמְחָה', 'simkhA / shimkha'],
    ['לְּךָ', 'lekhA'],
    ['תַּנַ"ךְ', 'tanakh'],
    ['יְפֵהפֶה', 'yefefE'],
    ['וַיַּגְבִּיהוּהוּ', 'vayagbihUhu'],
    ['כׇּתְבִי', 'kotvI'],
    ['משֶׁה', 'moshE'],
    ['יְרוּשָׁלִַם', 'yerushalAyim'],
    ['יְרוּשָׁלַ\u034F\u05B4ם', 'yerushalAyim'],
    ['שְׁלשָׁה', 'shloshA / shelosha'],
    ['בּשֶׁת', 'bOshet'],
    ['הִוא', 'hi'],
    ['יִשָּׂשכָר', 'yisakhAr'],
    ['מִצְוֹת', 'mitsvOt'],
    ['שָם', 'sham / sam'],
  ]);

  test('silent marks are left off the tiles, and their rules are named', () => {
    const { tiles, ruleIds } = readWord('(הַגָּמָ֖ל־', NO_COURSE);
    expect(tiles.map(({ hebrew }) => hebrew)).toEqual(['הַ', 'גָּ', 'מָל']);
    expect(ruleIds).toEqual(['r_chant_marks', 'r_maqaf']);
  });
});

test.each([
  ['שְׁמַע', ['r_first_shva']],
  ['בָּרָא', ['r_silent_aleph']],
  ['הַשָּׁמַיִם', []],
  ['צִוָּה', ['r_plain_dagesh', 'r_silent_he']],
  ['יְפֵהפִיִּים', ['r_spoken_shva', 'r_hirik_yod']],
])('the help for %s links only to what could trip a reader', (word, ruleIds) => {
  expect(readWord(word, NO_COURSE).ruleIds).toEqual(ruleIds);
});

test.each([
  ['כּוֹתְבִים', 'koteˈvim'],
  ['שָׁמְרָה', 'ʃomˈʁa'],
])('the other reading of %s keeps the stress on its vowel', (word, ipa) => {
  expect(readWord(word, NO_COURSE).otherReadings[0]?.ipa).toBe(ipa);
});

describe('never guessed', () =>
  reads([
    ['שלום', 'noVowels'],
    ['שׁם', 'noVowels'],
    ['שלוֹם', 'tooFewVowels'],
    ['ישָׁר', 'tooFewVowels'],
    ['כֶּלב', 'tooFewVowels'],
    ['אַתּה', 'tooFewVowels'],
    ['לעֲשׂוֹת', 'tooFewVowels'],
    ['כּל', 'noVowels'],
    ['לְך', 'tooFewVowels'],
    ['תִּנְצְרֵהו', 'tooFewVowels'],
    ['נַפשִׁי', 'tooFewVowels'],
    ['רַמב״ם', 'abbreviation'],
    ['צה"ל', 'abbreviation'],
    ["וְכוּ'", 'abbreviation'],
    ['ר׳', 'abbreviation'],
    ['ג׳', 'noVowels'],
    ['ד\u05B8\u05B6ג', 'unclear'],
    ['בָּ'.repeat(30), 'tooLong'],
  ]));

describe('the Name', () => {
  const name = (first = '', second = '', third = '') => `\u05D9${first}\u05D4${second}\u05D5${third}\u05D4`;
  const [SHVA, HATAF_SEGOL, HIRIK, KAMATZ, HOLAM] = '\u05B0\u05B1\u05B4\u05B8\u05B9';

  test.each([
    ['adonAy', name()],
    ['adonAy', 'יְיֳ'],
    ['adonAy', `${name(SHVA, HOLAM, `${KAMATZ}\u0591`)}׃`],
    ['elohIm', name(HATAF_SEGOL, HOLAM, HIRIK)],
    ['ladonAy', `לַ${name('', '', KAMATZ)}`],
    ['badonAy', `ב${name()}`],
    ['uvadonAy', `וּבַ${name('', '', KAMATZ)}`],
    ["me'adonAy", `מֵ${name(SHVA, '', KAMATZ)}`],
    ['adonAy', name(`${SHVA}-`, '', KAMATZ)],
    ['adonAy', name('-', '-', '-')],
    ['adonAy', 'יי'],
    ['adonAy', 'יְיָ,'],
    ['adonAy', '\u05F2\u05B8'],
    ['ladonAy', 'לַייָ'],
    ['adonAy', 'ה׳'],
    ['ladonAy', "לַה'"],
  ])('is read %s, and has no tiles (%#)', (expected, word) => {
    expect(read(word)).toBe(expected);
    expect(readWord(word, NO_COURSE)).toMatchObject({ source: 'name', tiles: [] });
  });

  test('is not sounded out when it is run into another word', () => {
    expect(read(`בָּא${name(SHVA, HOLAM, KAMATZ)}`)).toBe('holdsTheName');
  });

  test.each(["מַה'", "לָהּ'", 'יְהוּדָה', 'יַיִן'])('is not seen in %s', (word) => {
    expect(readWord(word, NO_COURSE).source).toBe('rule');
  });

  test('is said as one word, with any prefix', () => {
    expect(readWord(name(), NO_COURSE).clip).toBe(joinedClip('adoˈnaj'));
    expect(readWord('לַייָ', NO_COURSE).clip).toBe(joinedClip('ladoˈnaj'));
  });
});

describe('a word that the course has', () => {
  const glossary = glossaryOf(['בָּאָה', 'ˈbaʔa', 'comes'], ['חָכְמָה', 'χoχˈma', 'wisdom'], ['שָׂם', 'sam', 'puts']);

  test.each(['בָּאָה.', 'בָּ֣אָה'])('%s is read as the course reads it', (word) => {
    expect(readWord(word, glossary)).toMatchObject({
      source: 'course',
      stressFromEnd: 2,
      meaning: 'comes',
      clip: 'comes.m4a',
    });
  });

  test('a shva that the book marks as said is said, though the course drops it', () => {
    const writing = glossaryOf(['כּוֹתְבִים', 'kotˈvim', 'write']);
    expect(['כּוֹתְבִים', 'כּוֹתְ\u0592בִים'].map((word) => read(word, writing))).toEqual(['kotvIm', 'kotevIm']);
  });

  test.each([
    ['חׇכְמָה', 'khokhmA', 'wisdom'],
    ['חָכְמָה', 'khokhmA', 'wisdom'],
    ['בָּאָ֣ה', "ba'A", undefined],
    ['חָֽכְמָ֣ה', 'khakhmA / khakhema', undefined],
    ['שָם', 'sam / sham', 'puts'],
  ])('%s is %s, with a meaning only where its marks agree', (word, expected, meaning) => {
    expect([read(word, glossary), readWord(word, glossary).meaning]).toEqual([expected, meaning]);
  });
});
