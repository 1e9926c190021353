import type { Category } from "../../src/utils/course/course";

/** Not JSON, so that an icon that the font lacks is a type error. */
export const categories: Omit<Category, "order">[] = [
{"id":"greetings","title":"Greetings","icon":"hand-wave"},
{"id":"family","title":"Family","icon":"human-male-female-child"},
{"id":"food","title":"Food","icon":"food-apple"},
{"id":"colors","title":"Colors","icon":"palette"},
{"id":"animals","title":"Animals","icon":"paw"},
{"id":"objects","title":"Objects","icon":"lamp"},
{"id":"emotions","title":"Emotions","icon":"emoticon-happy"},
{"id":"travel","title":"Travel","icon":"airplane"},
{"id":"school","title":"School","icon":"school"},
{"id":"religion","title":"Religion","icon":"star-david"},
{"id":"numbers","title":"Numbers","icon":"numeric"},
{"id":"body","title":"Body","icon":"human-handsup"},
{"id":"nature","title":"Nature","icon":"leaf"},
{"id":"everyday","title":"Everyday words","icon":"chat"}];
