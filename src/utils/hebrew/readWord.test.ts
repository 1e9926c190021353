import { readWord } from './readWord';
import { withoutExtras } from './spelling';
import { readingParts, transliterate } from './transliteration';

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
    ['מִשְׁפָּט', 'mishPAT'],
    ['אֶתְכֶם', 'etKHEM'],
    ['יִכְתְּבוּ', 'yikhteVU'],
    ['כָּתַבְתְּ', 'kaTAVT'],
    ['וַיַּרְא', 'vaYAR'],
    ['לְבָנִים', 'levaNIM'],
    ['שְׁאֵלָה', "she'eLA"],
    ['שְׁתַּיִם', 'SHTAyim'],
    ['בְּיוֹם', 'beYOM'],
    ['כְּשֶׁבָּא', 'kesheba'],
    ['הַמְּלָכִים', 'hamelaKHIM'],
    ['הַמְדַבֵּר', 'hamedaBER'],
    ['לַמְרוֹת', 'lamROT'],
    ['הַמְלָצָה', 'hamlaTSA'],
    ['סוֹבְבִים', 'soveVIM'],
    ['לַיְלָה', 'LAYla'],
    ['אֶלֶקְטְרוֹן', 'elektron / elekteron'],
    ['זְמַן', 'zman / zeman'],
    ['בְּרָכָה', 'braKHA / berakha'],
    ['כּוֹתְבִים', 'kotVIM / kotevim'],
    ['גְּבוּרָתְךָ', 'gvuratKHA / gevuratekha'],
    ['מִמְּךָ', 'mimKHA / mimekha'],
    ['וַיְדַבֵּר', 'vayedaBER / vaydaber'],
  ]));

describe('kamatz', () =>
  reads([
    ['כָּל', 'kol'],
    ['וּבְכָל־', 'uvKHOL / uvekhol'],
    ['אָכָל', 'aKHAL'],
    ['קָרְבָּן', 'korBAN'],
    ['אָזְנְךָ', 'ozneKHA'],
    ['זָכְרֵנוּ', 'zokhREnu'],
    ['וְקָרְבֵנוּ', 'vekarVEnu / vekarevenu'],
    ['נַעֲבָדְךָ', "na'avodKHA"],
    ['אֶזְכָּרְךָ', 'ezkorKHA'],
    ['לִשְׁמָרְךָ', 'lishmorKHA'],
    ['לִדְבָרְךָ', 'lidvarKHA / lidvarekha'],
    ['יִצְהָרְךָ', 'yitsharKHA / yitsharekha'],
    ['חָנֵּנוּ', 'khoNEnu'],
    ['צָהֳרַיִם', 'tsohoRAyim / tsahorayim'],
    ['הָאֳנִיָּה', "ha'oniYA"],
    ['וַיָּקָם', 'vaYAkom'],
    ['יִשְׁמָר־', 'yishMOR / yishmar'],
    ['בָּתִּים', 'baTIM'],
    ['עָמְדָה', 'amDA / ameda'],
    ['שָׁמְרוּ', 'shamRU / shameru'],
    ['יָדְךָ', 'yadKHA / yadekha'],
    ['בָּרְכֵנוּ', 'barKHEnu / barekhenu'],
    ['חָכְמָה', 'khokhMA / khakhma'],
    ['חָֽכְמָה', 'khakhMA / khakhema'],
    ['שׇׁמְרָה', 'shomRA'],
  ]));

describe('stress by pattern', () =>
  reads([
    ['כֶּלֶב', 'KElev'],
    ['וַיֹּאמֶר', 'vaYOmer'],
    ['נַעַר', "NA'ar"],
    ['אַחַת', 'aKHAT'],
    ['אֲשֶׁר', 'aSHER'],
    ['לָכֶם', 'laKHEM'],
    ['לֶחֶם', 'LEkhem'],
    ['רֵיחַ', "RE'akh"],
    ['יָדַיִם', 'yaDAyim'],
    ['חַיִּים', 'khaYIM'],
    ['סוּסֵינוּ', 'suSEYnu'],
    ['עָנוּ', 'aNU'],
    ['וּפָנוּ', 'ufaNU'],
    ['לָנוּ', 'LAnu'],
    ['הֲרֵינִי', 'haREYni'],
    ['סוּסֶיךָ', 'suSEkha'],
    ['שִׁמְךָ', 'shimKHA'],
    ['כָּתַבְתִּי', 'kaTAVti'],
    ['הִגִּידוּ', 'hiGIdu'],
    ['הַקְשִׁיבָה', 'hakSHIva'],
    ['וַיְהִי', 'vayeHI / vayhi'],
    ['יִהְיוּ', 'yihYU'],
    ['וּמֶלֶךְ', 'uMElekh'],
    ['בִּיּוֹלוֹגְיָה', 'biyoLOGya'],
  ]));

describe('no stress where the spelling allows two', () =>
  reads([
    ['קָמָה', 'kama'],
    ['וְכָתַבְתָּ', 'vekhatavta'],
    ['אִמָּלֵטָה', 'imaleta'],
    ['פִּיתָה', 'pita'],
    ['בָּנָנָה', 'banana'],
  ]));

describe('stress from marks', () =>
  reads([
    ['קָ֣מָה', 'KAma'],
    ['קָמָ֣ה', 'kaMA'],
    ['וְכָ֣תַבְתָּ֔', 'vekhatavTA'],
    ['וְכָתַבְתָּ֙', 'vekhatavTA'],
    ['קָ֨מָה֙', 'KAma'],
    ['קָ֙מָה֙', 'KAma'],
    ['כֶּלֶב֒', 'KElev'],
    ['כֶּלֶב֮', 'KElev'],
    ['כֶּלֶב֩', 'KElev'],
    ['קָמָה֩', 'kama'],
    ['גָּ֠דוֹל', 'gaDOL'],
    ['גָּ֭דוֹל', 'gaDOL'],
    ['קָֽמָה', 'KAma'],
    ['קָמָֽה׃', 'kaMA'],
    ['קָמָֽה:', 'kaMA'],
    ['הָֽאֲדָמָה', "ha'adaMA"],
    ['יִֽהְיֶה', 'yihYE'],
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
    ['holam on the aleph', 'זא\u05B9ת', 'זֹאת'],
    ['holam for sin’s dot', 'עָש\u05B8\u05B9ה', 'עָשָׂה'],
    ['full spelling with points', 'תִּקְוָוה', 'תִּקְוָה'],
    ['kubutz and vav', 'שֻׁולְחָן', 'שֻׁלְחָן'],
  ])('%s', (_, pasted, clean) => {
    expect(readWord(clean, NO_COURSE).source).toBe('rule');
    expect(readWord(pasted, NO_COURSE)).toEqual(readWord(clean, NO_COURSE));
  });

  reads([
    ['כׇּתְבִי', 'kotVI'],
    ['משֶׁה', 'moSHE'],
    ['יְרוּשָׁלִַם', 'yerushaLAyim'],
    ['יְרוּשָׁלַ\u034F\u05B4ם', 'yerushaLAyim'],
    ['שְׁלשָׁה', 'shloSHA / shelosha'],
    ['בּשֶׁת', 'BOshet'],
    ['הִוא', 'hi'],
    ['יִשָּׂשכָר', 'yisaKHAR'],
    ['מִצְוֹת', 'mitsVOT'],
    ['שָם', 'sham / sam'],
  ]);

  test('silent marks are left off the tiles, and their rules are named', () => {
    const { tiles, ruleIds } = readWord('(הַגָּמָ֖ל־', NO_COURSE);
    expect(tiles.map(({ hebrew }) => hebrew)).toEqual(['הַ', 'גָּ', 'מָל']);
    expect(ruleIds).toEqual(['r_plain_dagesh', 'r_closed_syllable', 'r_chant_marks', 'r_maqaf']);
  });
});

describe('never guessed', () =>
  reads([
    ['שלום', 'noVowels'],
    ['שׁם', 'noVowels'],
    ['שלוֹם', 'tooFewVowels'],
    ['לשָׁלוֹם', 'tooFewVowels'],
    ['ישָׁר', 'tooFewVowels'],
    ['אשֶׁר', 'tooFewVowels'],
    ['ושֶׁל', 'tooFewVowels'],
    ['בָּעת', 'tooFewVowels'],
    ['לְך', 'tooFewVowels'],
    ['רַמְבַּ״ם', 'abbreviation'],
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
    ['adoNAY', name()],
    ['adoNAY', `${name(SHVA, HOLAM, `${KAMATZ}\u0591`)}׃`],
    ['eloHIM', name(HATAF_SEGOL, HOLAM, HIRIK)],
    ['ladoNAY', `לַ${name('', '', KAMATZ)}`],
    ['badoNAY', `ב${name()}`],
    ['uvadoNAY', `וּבַ${name('', '', KAMATZ)}`],
    ["me'adoNAY", `מֵ${name(SHVA, '', KAMATZ)}`],
    ['adoNAY', 'יי'],
    ['adoNAY', 'יְיָ,'],
    ['adoNAY', '\u05F2\u05B8'],
    ['ladoNAY', 'לַייָ'],
    ['adoNAY', 'ה׳'],
    ['ladoNAY', "לַה'"],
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

  test('has the course’s clip when it stands alone', () => {
    const glossary = glossaryOf(['יְיָ', 'adoˈnaj', 'Adonai']);
    expect(readWord(name(), glossary).clips).toEqual(['Adonai.m4a']);
    expect(readWord('לַייָ', glossary).clips).not.toContain('Adonai.m4a');
  });
});

describe('a word that the course has', () => {
  const glossary = glossaryOf(['בָּאָה', 'ˈbaʔa', 'comes'], ['חָכְמָה', 'χoχˈma', 'wisdom'], ['שָׂם', 'sam', 'puts']);

  test.each(['בָּאָה.', 'בָּ֣אָה'])('%s is read as the course reads it', (word) => {
    expect(readWord(word, glossary)).toMatchObject({
      source: 'course',
      stressFromEnd: 2,
      meaning: 'comes',
      clips: ['comes.m4a'],
    });
  });

  test.each([
    ['חׇכְמָה', 'khokhMA', 'wisdom'],
    ['חָכְמָה', 'khokhMA', 'wisdom'],
    ['בָּאָ֣ה', "ba'A", undefined],
    ['חָֽכְמָ֣ה', 'khakhMA / khakhema', undefined],
    ['שָם', 'sam / sham', 'puts'],
  ])('%s is %s, with a meaning only where its marks agree', (word, expected, meaning) => {
    expect([read(word, glossary), readWord(word, glossary).meaning]).toEqual([expected, meaning]);
  });
});
