import { categories } from '../../../assets/content/categories';
import finalForms from '../../../assets/content/final-forms.json';
import type forms from '../../../assets/content/forms.json';
import lessons from '../../../assets/content/lessons.json';
import letters from '../../../assets/content/letters.json';
import lines from '../../../assets/content/lines.json';
import rules from '../../../assets/content/rules.json';
import syllables from '../../../assets/content/syllables.json';
import type texts from '../../../assets/content/texts.json';
import vowels from '../../../assets/content/vowels.json';
import words from '../../../assets/content/words.json';
import { buildCourse } from '../../utils/course/buildCourse';
import type { Course } from '../../utils/course/course';

// The two largest files are read on first use, since start-up needs neither.
export const course: Course = buildCourse({
  letters,
  finalForms,
  vowels,
  syllables,
  categories,
  words,
  loadForms: (): typeof forms => require('../../../assets/content/forms.json'),
  lessons,
  rules,
  lines,
  loadTexts: (): typeof texts => require('../../../assets/content/texts.json'),
});
