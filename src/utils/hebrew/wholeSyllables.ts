/**
 * The closed and clustered syllables that have a clip of their own: those of the cards' words and of early near misses,
 * and the commonest in prayer and Bible text. Run `npm run voice` after a change.
 */
export const WHOLE_SYLLABLES = `
  ad af aj ak al am an as at ats av az aɡ aʁ aʃ aχ ban bat baʁ baχ bej bejn bejt ben beʒ bim bit bnej bus bʁa daj dam
  dan dav daɡ daʁ daʃ dej deʃ dim diɡ dol dom dov doʁ doʃ duʁ dvaʃ dvo ed ej ejn el et ets ev eʃ faʁ fej feʁ feʃ foʁ
  haf haj hal ham haʁ hej hem hen heʁ him hit hov if im in it its iv iʁ iʃ iχ jad jal jam jaʁ jef jeʃ jim jin jis jit
  jod jom jon kad kal kam kaʁ kaχ kej ken keʁ kil kmo kof kol kos kov kuf kul laj lal lam lat lav laχ led lej let lev
  leɡ leχ lim lom lon loʃ maf mal man maʁ maχ mej men met meʁ meʃ mid mik mil mim min mits miz miʃ mon moʁ naj nan nav
  naʁ naχ nej neʁ nim nit nok od oj on ot oʁ pal paʁ pil pnej poʁ pʁi sam sav saʁ sed seʁ sim sli sos sus taj tak tal
  tam tan tav tej ten teʁ tfi tik tim tni tom tos tov tsav tson tsuv tul tus tut tuv uj ul uv uʃ vad vaj val van vat
  vaz vaʁ vej vel ves vet vim zaz zeb zen zeʁ zman zot ɡal ɡam ɡan ɡaɡ ɡel ɡil ɡim ɡin ɡiɡ ɡli ɡvi ʁak ʁat ʁats ʁav
  ʁaχ ʁed ʁej ʁet ʁets ʁev ʁeχ ʁim ʁod ʁok ʁon ʁot ʁoʃ ʁuχ ʃam ʃan ʃav ʃaʃ ʃej ʃel ʃem ʃen ʃet ʃeʁ ʃeʃ ʃeχ ʃim ʃma ʃmo
  ʃta ʃuk ʃul ʤins ʧips χad χaj χan χat χav χaɡ χaʁ χaʃ χej χem χen χol χot χoʁ χoχ χum
`;
